import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildTimetable } from '../../../test/builders';
import { openTimetableTab } from '../../../test/timetableTab';
import { findAssignment, upsertAssignments } from '../../database/assignments';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';

test('deleting the active timetable shows the remaining one', async () => {
  const app = await openTimetableTab(
    {},
    { seed: (database) => insertTimetable(database, buildTimetable({ title: 'Fall', isActive: false })) },
  );
  await app.chooseMenuItem('Delete');

  await app.press('Delete');

  expect(screen.getByRole('button', { name: 'Fall' })).toBeOnTheScreen();
});

test('a cancelled deletion keeps the timetable', async () => {
  const app = await openTimetableTab();
  await app.chooseMenuItem('Delete');

  await app.press('Cancel');

  expect(findActiveTimetable(app.database)?.title).toBe('Spring 2025');
});

test('deleting a timetable offers to keep its assignments', async () => {
  const app = await openTimetableTab(
    { courses: [buildCourse({ id: 'course' })] },
    { seed: (database) => upsertAssignments(database, [buildAssignment({ id: 'report', courseId: 'course' })]) },
  );
  await app.chooseMenuItem('Delete');

  await app.press(/keep/i);

  expect(findAssignment(app.database, 'report')).toMatchObject({ courseId: null });
});

test('the message after duplicating opens the copy', async () => {
  const app = await openTimetableTab();
  await app.chooseMenuItem('Duplicate');

  await app.press('Open');

  expect(findActiveTimetable(app.database)?.title).toBe('Spring 2025 (copy)');
});
