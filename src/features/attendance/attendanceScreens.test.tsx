import { screen } from '@testing-library/react-native';

import { buildCourse, buildSlot, buildTimetable } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { findActiveTimetable, insertTimetable } from '../../database/timetables';

const term = { from: '2025-04-21', to: '2025-07-25' };
const absence = { slotId: 'slot', scheduledDate: '2025-04-21', status: 'absent' };

/** Three Mondays have passed: one absent, two unrecorded. */
async function openOverview(absenceLimit = null) {
  const courses = [buildCourse({ absenceLimit, slots: [buildSlot({ id: 'slot' })] })];
  const app = await renderApp({
    now: '2025-05-12T08:00',
    seed: (database) => insertTimetable(database, buildTimetable({ term, courses, attendanceRecords: [absence] })),
  });
  await app.press('Attendance');
  return app;
}

const listStatuses = (app) => findActiveTimetable(app.database).attendanceRecords.map((record) => record.status);

test('the overview shows the times attended and the absences left', async () => {
  await openOverview(5);

  expect(screen.getByText('Attended 0 times · 4 absences left')).toBeOnTheScreen();
});

test.each([
  [5, 'You can miss 4 more classes'],
  [1, "You can't miss any more classes"],
  [0, '1 absence over the limit'],
])('with a limit of %i and one absence, Class Detail says "%s"', async (absenceLimit, expectedText) => {
  const app = await openOverview(absenceLimit);

  await app.press(/Attended 0 times/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Class Detail counts the unrecorded past sessions', async () => {
  const app = await openOverview();

  await app.press(/Attended 0 times/);

  expect(screen.getByText('2 classes unrecorded')).toBeOnTheScreen();
});

describe('catch-up', () => {
  test('"Mark all attended" records every unrecorded past session', async () => {
    const app = await openOverview();
    await app.press(/Catch up/);

    await app.press('Mark all attended');

    expect(listStatuses(app)).toEqual(['absent', 'attended', 'attended']);
  });

  test('"Mark all attended" keeps a session that was marked absent in the list', async () => {
    const app = await openOverview();
    await app.press(/Catch up/);
    await app.press(/5 May.*Unrecorded/);
    await app.press(/5 May.*Attended/);

    await app.press('Mark all attended');

    expect(listStatuses(app)).toEqual(['absent', 'attended', 'absent']);
  });

  test('Undo removes only the added records', async () => {
    const app = await openOverview();
    await app.press(/Catch up/);
    await app.press('Mark all attended');

    await app.press('Undo');

    expect(listStatuses(app)).toEqual(['absent']);
  });
});
