import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildPlan, buildTimetable } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { upsertAssignments } from '../../database/assignments';
import { upsertPlans } from '../../database/plans';
import { getPreferences } from '../../database/preferences';
import { assignments, courses, plans, timetables } from '../../database/schema';
import { insertTimetable } from '../../database/timetables';

async function openSettings(options = {}) {
  const app = await renderApp({
    seed(database) {
      insertTimetable(database, buildTimetable({ courses: [buildCourse()] }));
      upsertAssignments(database, [buildAssignment()]);
      upsertPlans(database, [buildPlan()]);
    },
    ...options,
  });
  await app.press('Settings');
  return app;
}

const countRows = ({ database }) =>
  [timetables, courses, assignments, plans].map((table) => database.select().from(table).all().length);

test("the week start follows the phone's region by default", async () => {
  await openSettings({ locale: { firstWeekday: 0 } });

  expect(screen.getByRole('button', { name: /Week starts on/ })).toHaveTextContent(/Sunday/);
});

test('a chosen week start is stored', async () => {
  const app = await openSettings();
  await app.press(/Week starts on/);

  await app.press('Saturday');

  expect(getPreferences(app.database).weekStart).toBe(6);
});

test('the weekend switch is stored', async () => {
  const app = await openSettings();

  await app.press('Show Sat and Sun');

  expect(getPreferences(app.database).showWeekend).toBe(true);
});

test('a chosen appearance is stored', async () => {
  const app = await openSettings();
  await app.press(/Appearance/);

  await app.press('Dark');

  expect(getPreferences(app.database).appearance).toBe('dark');
});

test('confirming "Delete all data" deletes every record', async () => {
  const app = await openSettings();
  await app.press('Delete all data');

  await app.press('Delete everything');

  expect(countRows(app)).toEqual([0, 0, 0, 0]);
});

test('cancelling "Delete all data" keeps every record', async () => {
  const app = await openSettings();
  await app.press('Delete all data');

  await app.press('Cancel');

  expect(countRows(app)).toEqual([1, 1, 1, 1]);
});

test('"Delete all data" withdraws a pending Undo', async () => {
  const app = await openSettings();
  await app.press(/^Tasks/);
  await app.performAction(/^Problem set 5, /, 'Delete');
  await app.press('Settings');
  await app.press('Delete all data');

  await app.press('Delete everything');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
