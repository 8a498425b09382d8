import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildTimetable } from '../../../test/builders';
import { observeReads } from '../../../test/observeReads';
import { renderApp, type RenderAppOptions, type TestApp } from '../../../test/renderApp';
import { selectAssignments, upsertAssignments } from '../../database/assignments';
import { insertTimetable } from '../../database/timetables';
import type { Assignment } from '../../domain/model';
import { addCalendarDays, toInstant } from '../../domain/times';

const tonight = toInstant('2025-05-12', '23:59');
const essay = { title: 'Essay', deadline: tonight, reminderOffsetsMinutes: [60] };

async function openTasks(records: Partial<Assignment>[], options: RenderAppOptions = {}) {
  const app = await renderApp({
    ...options,
    seed(database) {
      insertTimetable(database, buildTimetable({ courses: [buildCourse({ id: 'statistics' })] }));
      upsertAssignments(database, records.map(buildAssignment));
    },
  });
  await app.press(/^Tasks/);
  return app;
}

function listTitles() {
  return screen
    .queryAllByRole('checkbox', { name: /^Done: / })
    .map(({ props }) => props.accessibilityLabel.replace('Done: ', ''));
}

function listReminderTimes(app: TestApp) {
  return app.services.notificationScheduler.pending.map(({ fireAt }) => fireAt);
}

function buildPastRecords(recordCount: number, doneAt: number | null) {
  return Array.from({ length: recordCount }, (_, index) => ({
    title: `Sheet ${index + 1}`,
    deadline: addCalendarDays(tonight, -1 - index),
    doneAt,
  }));
}

describe('the list', () => {
  test('has a heading for each group', async () => {
    await openTasks([-1, 0, 3, 20].map((dayCount) => ({ deadline: addCalendarDays(tonight, dayCount) })));

    const headings = screen.getAllByRole('heading').map(({ children }) => children[0]);
    expect(headings).toEqual(['Tasks', 'Overdue', 'Today', 'Next 7 days', 'Later']);
  });

  test.each([
    ['Incomplete', ['Essay']],
    ['Done', ['Quiz']],
    ['All', ['Essay', 'Quiz']],
  ])('the filter %s shows %j', async (filterName, expectedTitles) => {
    const app = await openTasks([essay, { title: 'Quiz', deadline: addCalendarDays(tonight, 1), doneAt: 1 }]);

    await app.press(screen.getByRole('radio', { name: filterName }));

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('a row under Today shows only its time', async () => {
    await openTasks([essay]);

    expect(screen.getByText('23:59')).toBeOnTheScreen();
  });

  test('an assignment becomes overdue on the minute tick', async () => {
    const app = await openTasks([{ deadline: toInstant('2025-05-12', '09:00') }]);

    await app.setNow('2025-05-12T09:01');

    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  });

  test('the minute tick runs no query', async () => {
    const onRead = jest.fn();
    const app = await openTasks([essay], { configureServices: (services) => observeReads(services, onRead) });
    const startupReadCount = onRead.mock.calls.length;

    await app.advanceMinutes(1);

    expect(startupReadCount).toBeGreaterThan(0);
    expect(onRead).toHaveBeenCalledTimes(startupReadCount);
  });

  test('All starts with the current assignments, before a long history', async () => {
    const app = await openTasks([...buildPastRecords(2000, 1), essay]);

    await app.press('All');

    expect(listTitles().slice(0, 3)).toEqual(['Essay', 'Sheet 1', 'Sheet 2']);
  });

  test('shows only the ten latest overdue assignments at first', async () => {
    await openTasks(buildPastRecords(12, null));

    expect(listTitles()[0]).toBe('Sheet 10');
  });

  test('"Show older" adds the older overdue assignments', async () => {
    const app = await openTasks(buildPastRecords(12, null));

    await app.press('Show older (2)');

    expect(listTitles()).toEqual(expect.arrayContaining(['Sheet 11', 'Sheet 12']));
  });
});

describe('the class filter', () => {
  async function filterByStatistics() {
    const app = await openTasks([essay, { title: 'Quiz', courseId: 'statistics', deadline: tonight + 1 }]);
    await app.press('Filter by class');
    await app.press('Statistics');
    return app;
  }

  test('shows only the assignments of the class', async () => {
    await filterByStatistics();

    expect(listTitles()).toEqual(['Quiz']);
  });

  test('can be removed', async () => {
    const app = await filterByStatistics();

    await app.press('Remove the filter Statistics');

    expect(listTitles().sort()).toEqual(['Essay', 'Quiz']);
  });

  test('gives its class to a new assignment', async () => {
    const app = await filterByStatistics();

    await app.press('Add assignment');

    expect(screen.getByRole('button', { name: 'Class, Statistics' })).toBeOnTheScreen();
  });
});

describe('the tab', () => {
  test('counts the overdue assignments and those due today', async () => {
    await openTasks([-1, 0, 1].map((dayCount) => ({ deadline: addCalendarDays(tonight, dayCount) })));

    expect(screen.getByLabelText('Tasks, 2 due')).toBeOnTheScreen();
  });

  test('counts the next day at midnight', async () => {
    const app = await openTasks([{ deadline: addCalendarDays(tonight, 1) }]);

    await app.setNow('2025-05-13T00:00');

    expect(screen.getByLabelText('Tasks, 1 due')).toBeOnTheScreen();
  });
});

describe('completing', () => {
  test('the swipe action stores the time of completion', async () => {
    const app = await openTasks([essay]);

    await app.performAction(/^Essay, /, 'Done');

    expect(selectAssignments(app.database, undefined)).toMatchObject([{ doneAt: app.services.clock.now }]);
  });

  test('plays haptic feedback', async () => {
    const app = await openTasks([essay]);

    await app.press('Done: Essay');

    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('cancels the reminder', async () => {
    const app = await openTasks([essay]);

    await app.press('Done: Essay');

    expect(listReminderTimes(app)).toEqual([]);
  });

  test('Undo 2 hours before the deadline restores the 1-hour reminder, but not the 1-day one', async () => {
    const app = await openTasks([{ ...essay, reminderOffsetsMinutes: [1440, 60] }], { now: '2025-05-12T21:59' });
    await app.press('Done: Essay');

    await app.press('Undo');

    expect(listReminderTimes(app)).toEqual([toInstant('2025-05-12', '22:59')]);
  });

  test('Undo after reopening restores the original time of completion', async () => {
    const app = await openTasks([{ ...essay, doneAt: 1000 }]);
    await app.press('All');
    await app.performAction(/^Essay, /, 'Not done');

    await app.press('Undo');

    expect(selectAssignments(app.database, undefined)).toMatchObject([{ doneAt: 1000 }]);
  });

  async function completeWithFailedWrite() {
    const app = await openTasks([essay]);
    app.failWrites();
    await app.press('Done: Essay');
    return app;
  }

  test('a failed write shows an error', async () => {
    const app = await completeWithFailedWrite();

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('a failed write offers no Undo', async () => {
    await completeWithFailedWrite();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('deleting', () => {
  test('the swipe action removes the row', async () => {
    const app = await openTasks([essay]);

    await app.performAction(/^Essay, /, 'Delete');

    expect(listTitles()).toEqual([]);
  });

  test('Undo restores the reminder', async () => {
    const app = await openTasks([essay]);
    await app.performAction(/^Essay, /, 'Delete');

    await app.press('Undo');

    expect(listReminderTimes(app)).toEqual([toInstant('2025-05-12', '22:59')]);
  });

  test.each([
    ['This one', ['Quiz 0', 'Quiz 2']],
    ['This and following', ['Quiz 0']],
    ['Cancel', ['Quiz 0', 'Quiz 1', 'Quiz 2']],
  ])('in a series, "%s" leaves %j', async (choice, expectedTitles) => {
    const app = await openTasks(
      [0, 1, 2].map((index) => ({
        title: `Quiz ${index}`,
        seriesId: 'quiz',
        deadline: addCalendarDays(tonight, index),
      })),
    );
    await app.performAction(/^Quiz 1, /, 'Delete');

    await app.press(choice);

    expect(listTitles()).toEqual(expectedTitles);
  });
});

test.each([
  ['no assignment', [], 'Incomplete', 'No assignments yet'],
  ['only a completed assignment', [{ doneAt: 1 }], 'Incomplete', 'All caught up'],
  ['only an incomplete assignment', [essay], 'Done', 'Nothing done yet'],
])('with %s, the empty list explains itself', async (_description, records, filterName, expectedTitle) => {
  const app = await openTasks(records);

  await app.press(screen.getByRole('radio', { name: filterName }));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
