import { sql } from 'drizzle-orm';

import type { Database } from '../../src/database/database';
import { findTimetable, listTimetableSummaries } from '../../src/database/timetables';
import { addDays, type LocalDate } from '../../src/domain/dates';
import { listSessionHistory } from '../../src/domain/attendance/sessionHistory';
import { listSessions } from '../../src/domain/sessions';

/** Returns a description of each broken invariant of the stored rows. */
export function listRowViolations(database: Database): string[] {
  const summaries = listTimetableSummaries(database);
  const activeCount = summaries.filter(({ isActive }) => isActive).length;
  const orphans = database.values(sql`SELECT "table", parent FROM pragma_foreign_key_check`);
  return [
    ...(activeCount === Math.min(summaries.length, 1) ? [] : [`${activeCount} timetables are active`]),
    ...orphans.map(([table, parent]) => `a row of ${table} has no parent in ${parent}`),
  ];
}

/** Computes the history and the coming weeks of every timetable. It throws where a screen would. */
export function listAllSessions(database: Database, today: LocalDate) {
  return listTimetableSummaries(database)
    .flatMap(({ id }) => findTimetable(database, id) ?? [])
    .flatMap((timetable) => [
      ...listSessionHistory(timetable, today),
      ...listSessions(timetable, { from: today, to: addDays(today, 28) }),
    ]);
}
