import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildPlan, buildTimetable } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { upsertAssignments } from '../../database/assignments';
import { upsertPlans } from '../../database/plans';
import { insertTimetable } from '../../database/timetables';

async function searchFor(query: string) {
  const app = await renderApp({
    seed(database) {
      insertTimetable(database, buildTimetable({ courses: [buildCourse({ name: 'Café culture' })] }));
      upsertAssignments(database, [buildAssignment({ title: 'Essay', memo: 'Interview in a café' })]);
      upsertPlans(database, [buildPlan({ title: 'Shift', location: 'Station Café' })]);
    },
  });
  await app.press(/^Tasks/);
  await app.press('Search');
  await app.typeText('Search', query);
  return app;
}

test('a blank query explains what can be found', async () => {
  await searchFor('');

  expect(screen.getByRole('heading', { name: 'Search everything' })).toBeOnTheScreen();
});

test('a query without a match says so', async () => {
  await searchFor('physics');

  expect(screen.getByText(/Nothing matches “physics”/)).toBeOnTheScreen();
});

test('Clear empties the query', async () => {
  const app = await searchFor('physics');

  await app.press('Clear');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('a class result opens Class Detail', async () => {
  const app = await searchFor('CAFE');

  await app.press(/^Café culture/);

  expect(screen.getByRole('heading', { name: 'Café culture' })).toBeOnTheScreen();
});

test.each([
  ['an assignment', 'Essay'],
  ['a plan', 'Shift'],
])('%s result opens its form', async (_description, title) => {
  const app = await searchFor('CAFE');

  await app.press(new RegExp(`^${title}`));

  expect(screen.getByDisplayValue(title)).toBeOnTheScreen();
});

test('the results show a saved change', async () => {
  const app = await searchFor('cafe');
  await app.press(/^Essay/);
  await app.typeText('Title', 'Final essay');

  await app.press('Save');

  expect(screen.getByRole('button', { name: /^Final essay/ })).toBeOnTheScreen();
});
