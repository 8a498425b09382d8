import { screen } from '@testing-library/react-native';

import { buildCourse, buildHoliday, buildOverride, buildSlot, buildWeeklyRecurrence } from '../../../test/builders';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { openTimetableTab } from '../../../test/timetableTab';

const term = { from: '2025-04-07', to: '2025-07-25' } as const;
const courses = [buildCourse({ slots: [buildSlot({ id: 'slot' })] })];
const oddWeekCourse = buildCourse({
  name: 'Physics',
  slots: [buildSlot({ recurrence: buildWeeklyRecurrence(1, [1, 3, 5, 7]) })],
});
const STATISTICS_CELL = 'Monday, period 2, Statistics, B201';

function changeWeek(app: TestApp, actionLabel: string) {
  return app.performAction(screen.getByRole('adjustable', { name: 'Week' }), actionLabel);
}

test('without a timetable, the tab offers to set one up', async () => {
  const app = await renderApp();

  await app.press('Timetable');

  expect(screen.getByRole('button', { name: 'Set up timetable' })).toBeOnTheScreen();
});

test('the header shows the week number, the dates and the credits', async () => {
  await openTimetableTab({ term, courses });

  expect(screen.getByText('Week 6 · 12–16 May · 2 credits')).toBeOnTheScreen();
});

test.each([
  ['Next week', 'Week 7 · 19–23 May'],
  ['Previous week', 'Week 5 · 5–9 May'],
])('the action "%s" shows "%s"', async (actionLabel, expectedSummary) => {
  const app = await openTimetableTab({ term });

  await changeWeek(app, actionLabel);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('Today returns to the current week', async () => {
  const app = await openTimetableTab({ term });
  await changeWeek(app, 'Next week');

  await app.press('Today');

  expect(screen.getByText('Week 6 · 12–16 May')).toBeOnTheScreen();
});

test('the grid advances when a new week begins', async () => {
  const app = await openTimetableTab({ term }, { now: '2025-05-11T23:59' });

  await app.advanceMinutes(1);

  expect(screen.getByText('Week 6 · 12–16 May')).toBeOnTheScreen();
});

test('before the term, the grid opens on week 1', async () => {
  await openTimetableTab({ term }, { now: '2025-03-01T08:00' });

  expect(screen.getByText('Week 1 · 7–11 Apr')).toBeOnTheScreen();
});

test('a holiday is labelled', async () => {
  await openTimetableTab({ holidays: [buildHoliday({ name: 'Open day', startDate: '2025-05-13' })] });

  expect(screen.getByRole('button', { name: 'Tuesday 13 May, Open day' })).toBeOnTheScreen();
});

test('a substitute day is labelled', async () => {
  await openTimetableTab({ substituteDays: [{ date: '2025-05-15', sourceDate: '2025-05-12' }] });

  expect(screen.getByText('Follows Mon 12 May')).toBeOnTheScreen();
});

test('a cancelled session says so', async () => {
  await openTimetableTab({
    courses,
    overrides: [buildOverride({ slotId: 'slot', scheduledDate: '2025-05-12', isCancelled: true })],
  });

  expect(screen.getByRole('button', { name: `${STATISTICS_CELL}, Cancelled` })).toBeOnTheScreen();
});

test('a filled cell opens the course', async () => {
  const app = await openTimetableTab({ term, courses });

  await app.press(STATISTICS_CELL);

  expect(screen.getByRole('button', { name: 'Add assignment' })).toBeOnTheScreen();
});

test('a free cell opens the course form with its weekday and period', async () => {
  const app = await openTimetableTab();

  await app.press('Tuesday, period 3, add class');

  expect(screen.getByRole('button', { name: /^Tue.*Period 3/ })).toBeOnTheScreen();
});

test('a long press opens the session menu', async () => {
  const app = await openTimetableTab({ courses });

  await app.longPress(STATISTICS_CELL);

  expect(screen.getByText('Statistics · Mon 12 May')).toBeOnTheScreen();
});

test('an accessibility action opens the session menu', async () => {
  const app = await openTimetableTab({ courses });

  await app.performAction(STATISTICS_CELL, 'Change this class');

  expect(screen.getByText('Statistics · Mon 12 May')).toBeOnTheScreen();
});

test('the cell of a course in its off week takes another course', async () => {
  const app = await openTimetableTab({ term, courses: [oddWeekCourse] });
  await app.press('Monday, period 2, Physics, B201, Not this week');

  await app.press('Add another class here');

  expect(screen.getByRole('button', { name: /^Mon.*Period 2/ })).toBeOnTheScreen();
});

test('a course added in an off-week cell takes the free weeks, so it saves without a conflict', async () => {
  const app = await openTimetableTab({ term, courses: [oddWeekCourse] });
  await app.press('Monday, period 2, Physics, B201, Not this week');
  await app.press('Add another class here');
  await app.typeText('Class name', 'Chemistry');

  await app.press('Save');

  expect(screen.getByRole('button', { name: 'Monday, period 2, Chemistry' })).toBeOnTheScreen();
});

test('a course whose cell is taken this week opens from below the grid', async () => {
  const app = await openTimetableTab({ term, courses: [...courses, oddWeekCourse] });

  await app.press('Physics, Not this week');

  expect(screen.getByRole('button', { name: 'Add assignment' })).toBeOnTheScreen();
});
