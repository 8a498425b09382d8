import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildTimetable } from '../../../test/builders';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { deleteAssignment } from '../../database/assignmentCommands';
import { selectAssignments, upsertAssignments } from '../../database/assignments';
import { insertTimetable } from '../../database/timetables';
import type { Assignment } from '../../domain/model';
import { addCalendarDays, toInstant } from '../../domain/times';

const deadline = toInstant('2025-05-14', '23:59');

async function openTasks(overrides: Partial<Assignment> = {}, otherRecords: Assignment[] = []) {
  const essay = buildAssignment({ id: 'essay', title: 'Essay', deadline, ...overrides });
  const app = await renderApp({
    seed(database) {
      insertTimetable(database, buildTimetable({ courses: [buildCourse({ id: 'statistics' })] }));
      const oldCourse = buildCourse({ id: 'history', name: 'History' });
      insertTimetable(database, buildTimetable({ isActive: false, courses: [oldCourse] }));
      upsertAssignments(database, [essay, ...otherRecords]);
    },
  });
  await app.press(/^Tasks/);
  return app;
}

async function openEssay(overrides: Partial<Assignment> = {}, otherRecords: Assignment[] = []) {
  const app = await openTasks(overrides, otherRecords);
  await app.press(/^Essay, /);
  return app;
}

function listAssignments(app: TestApp) {
  return selectAssignments(app.database, undefined);
}

test('an untouched deadline keeps its seconds', async () => {
  const app = await openEssay({ deadline: deadline + 59_000 });
  await app.typeText('Title', 'Final essay');

  await app.press('Save');

  expect(listAssignments(app)).toMatchObject([{ title: 'Final essay', deadline: deadline + 59_000 }]);
});

test('choosing a class keeps the deadline', async () => {
  const app = await openEssay();
  await app.press('Class, No class');
  await app.press('Statistics');

  await app.press('Save');

  expect(listAssignments(app)).toMatchObject([{ courseId: 'statistics', deadline }]);
});

test('the class of an inactive timetable is shown', async () => {
  await openEssay({ courseId: 'history' });

  expect(screen.getByRole('button', { name: 'Class, History' })).toBeOnTheScreen();
});

test('an offset follows a moved deadline, and a custom time stays', async () => {
  const customReminderAt = toInstant('2025-05-13', '12:00');
  const app = await openEssay({ reminderOffsetsMinutes: [60], customReminderAt });
  await app.pickValue('Due date', '2025-05-20');

  await app.press('Save');

  expect(app.services.notificationScheduler.pending).toMatchObject([
    { fireAt: customReminderAt },
    { fireAt: toInstant('2025-05-20', '22:59') },
  ]);
});

test('the Done switch completes an imported assignment without setting isUserEdited', async () => {
  const app = await openEssay({ importKey: 'uid' });
  await app.press(screen.getByRole('switch', { name: 'Done' }));

  await app.press('Save');

  expect(listAssignments(app)).toMatchObject([{ doneAt: app.services.clock.now, isUserEdited: false }]);
});

test('a link in the memo opens', async () => {
  const app = await openEssay({ memo: 'Upload to https://example.edu/essay.' });

  await app.press('https://example.edu/essay');

  expect(app.services.system.openUrl).toHaveBeenCalledWith('https://example.edu/essay');
});

describe('deleting', () => {
  test('returns to the list without the assignment', async () => {
    const app = await openEssay();

    await app.press('Delete assignment');

    expect(screen.getByRole('heading', { name: 'No assignments yet' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const app = await openEssay();
    const expectedRows = listAssignments(app);
    await app.press('Delete assignment');

    await app.press('Undo');

    expect(listAssignments(app)).toEqual(expectedRows);
  });
});

describe('in a series', () => {
  const nextWeek = buildAssignment({ title: 'Next essay', seriesId: 'series', deadline: addCalendarDays(deadline, 7) });

  test.each([
    ['This one', ['quiz', 'report']],
    ['This and following', ['quiz', 'quiz']],
    ['Cancel', ['report', 'report']],
  ])('"%s" gives the kinds %j', async (choice, expectedKinds) => {
    const app = await openEssay({ seriesId: 'series' }, [nextWeek]);
    await app.press('Quiz');
    await app.press('Save');

    await app.press(choice);

    expect(listAssignments(app).map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test('changing only the done state asks nothing', async () => {
    const app = await openEssay({ seriesId: 'series' }, [nextWeek]);
    await app.press(screen.getByRole('switch', { name: 'Done' }));

    await app.press('Save');

    expect(listAssignments(app).map(({ doneAt }) => doneAt)).toEqual([app.services.clock.now, null]);
  });
});

describe('a deleted record', () => {
  test('opens with an explanation', async () => {
    const app = await openTasks();
    deleteAssignment(app.database, 'essay', 'single');

    await app.press(/^Essay, /);

    expect(screen.getByRole('heading', { name: 'This assignment was deleted' })).toBeOnTheScreen();
  });

  test('is announced in the open form after the next commit', async () => {
    const quiz = buildAssignment({ title: 'Quiz', customReminderAt: toInstant('2025-05-12', '08:30') });
    const app = await openEssay({}, [quiz]);
    await app.setNow('2025-05-12T08:30');
    deleteAssignment(app.database, 'essay', 'single');
    const [notification] = app.services.notificationScheduler.tray;

    await app.emitEvent(() => app.services.notificationResponses.emit({ action: 'done', notification: notification! }));

    expect(screen.getByText('This assignment was deleted')).toBeOnTheScreen();
  });

  test('is stored again, with the typed text, when it was deleted while the form was open', async () => {
    const app = await openEssay();
    await app.typeText('Memo', 'Chapter 7');
    deleteAssignment(app.database, 'essay', 'single');

    await app.press('Save');

    expect(listAssignments(app)).toMatchObject([{ title: 'Essay', memo: 'Chapter 7' }]);
  });
});
