import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildCourse,
  buildPeriodTime,
  buildPlan,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../test/builders';
import { observeReads } from '../test/observeReads';
import { renderApp, type TestApp } from '../test/renderApp';
import { upsertAssignments } from './database/assignments';
import { upsertPlans } from './database/plans';
import { insertTimetable } from './database/timetables';
import { toInstant } from './domain/times';

/** Statistics starts at 10:40, and Algorithms is tomorrow. */
async function renderAllTabs(options: Parameters<typeof renderApp>[0] = {}) {
  const tuesdaySlot = buildSlot({ recurrence: buildWeeklyRecurrence(2), time: buildPeriodTime(1) });
  const courses = [buildCourse({ notifyEnabled: true }), buildCourse({ name: 'Algorithms', slots: [tuesdaySlot] })];
  const app = await renderApp({
    now: '2025-05-12T10:20',
    seed: (database) => {
      insertTimetable(database, buildTimetable({ courses }));
      upsertAssignments(database, [buildAssignment({ deadline: toInstant('2025-05-14', '12:00') })]);
      upsertPlans(database, [buildPlan()]);
    },
    ...options,
  });
  for (const tabName of ['Timetable', 'Tasks', 'Plans', 'Settings', 'Home']) await app.press(tabName);
  return app;
}

/** React gives a host element a new props object whenever it renders that element again. */
async function listTextsRenderedByTick(app: TestApp) {
  const propsByText = new Map(screen.getAllByText(/./).map((text) => [text, text.props]));
  await app.advanceMinutes(1);
  return screen
    .getAllByText(/./)
    .filter((text) => propsByText.get(text) !== text.props)
    .map((text) => text.children.join(''));
}

test('with every tab mounted, the minute tick runs no query', async () => {
  const onRead = jest.fn();
  const app = await renderAllTabs({ configureServices: (services) => observeReads(services, onRead) });
  const readCountBeforeTick = onRead.mock.calls.length;

  await app.advanceMinutes(1);

  expect(readCountBeforeTick).toBeGreaterThan(0);
  expect(onRead).toHaveBeenCalledTimes(readCountBeforeTick);
});

test('the minute tick makes no call to the notification scheduler', async () => {
  const app = await renderAllTabs();
  const { calls } = app.services.notificationScheduler;
  const countBeforeTick = calls.length;

  await app.advanceMinutes(1);

  expect(calls.slice(countBeforeTick)).toEqual([]);
});

test('on Home, the minute tick renders only the countdown and the relative deadline', async () => {
  const app = await renderAllTabs();

  expect(await listTextsRenderedByTick(app)).toEqual(['in 19 min', 'Wed 12:00']);
});

test('on Tasks, the minute tick renders only the relative deadline', async () => {
  const app = await renderAllTabs();
  await app.press('Tasks');

  expect(await listTextsRenderedByTick(app)).toEqual(['Wed 12:00']);
});

test.each(['Timetable', 'Plans', 'Settings'])('on %s, the minute tick renders no text', async (tabName) => {
  const app = await renderAllTabs();
  await app.press(tabName);

  expect(await listTextsRenderedByTick(app)).toEqual([]);
});
