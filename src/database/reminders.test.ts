import { openSqliteConnection } from '../../test/sqlite/openSqliteConnection';
import { toInstant } from '../domain/times';
import { initializeDatabase } from './initializeDatabase';
import { loadReminderSources } from './reminders';

test('every query of assignments and plans searches an index range that starts at the current time', async () => {
  const connection = openSqliteConnection();
  const database = await initializeDatabase(connection);
  const prepareSync = jest.spyOn(connection, 'prepareSync');

  loadReminderSources(database, toInstant('2025-05-12', '08:00'));

  const planSteps = prepareSync.mock.calls
    .map(([source]) => source)
    .flatMap((source) => connection.prepareSync(`EXPLAIN QUERY PLAN ${source}`).executeSync([]).getAllSync())
    .map((row) => (row as { detail: string }).detail);
  expect(planSteps.filter((step) => /^\w+ (assignments|plans) /.test(`${step} `))).toEqual([
    'SEARCH assignments USING INDEX assignments_incomplete (deadline>?)',
    'SEARCH assignments USING INDEX assignments_custom_reminder (custom_reminder_at>?)',
    'SEARCH plans USING INDEX plans_timed (end_at>?)',
    'SEARCH plans USING INDEX plans_all_day (end_date>?)',
  ]);
});
