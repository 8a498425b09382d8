import type { Database } from './database';
import { assignments, plans, preferences, reminders, timetables } from './schema';

/** Every other table is emptied by the cascade from `timetables`. */
export function deleteAllData(database: Database): void {
  for (const table of [assignments, plans, reminders, preferences, timetables]) database.delete(table).run();
}
