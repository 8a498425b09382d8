import { and, eq, gt, gte, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import type { ReminderSources } from '../domain/reminders/selectReminders';
import { toLocalDate, type Instant } from '../domain/times';
import { selectAssignments } from './assignments';
import { definePreparedQuery, runTransaction, type Database } from './database';
import { selectPlans } from './plans';
import { assignments, courseSlots, plans, reminders } from './schema';
import { findActiveTimetable } from './timetables';
import { upsertRows } from './upsertRows';

export type ReminderRow = typeof reminders.$inferSelect;

const getQueries = definePreparedQuery((database) => ({
  all: database.select().from(reminders).prepare(),
  deleteById: database
    .delete(reminders)
    .where(eq(reminders.id, sql.placeholder('id')))
    .prepare(),
  slotById: database
    .select({ id: courseSlots.id })
    .from(courseSlots)
    .where(eq(courseSlots.id, sql.placeholder('slotId')))
    .prepare(),
}));

/** Loads the records that can have a reminder after `now`. Each query is an index range, so it reads no history. */
export function loadReminderSources(database: Database, now: Instant): ReminderSources {
  const isIncomplete = isNull(assignments.doneAt);
  const hasPlanReminder = isNotNull(plans.reminderOffsetMinutes);
  return {
    timetable: findActiveTimetable(database),
    assignments: [
      ...selectAssignments(database, and(isIncomplete, gt(assignments.deadline, now))),
      // The unary plus keeps SQLite from scanning the past deadlines instead of the custom reminder index.
      ...selectAssignments(
        database,
        and(isIncomplete, gt(assignments.customReminderAt, now), lte(sql`+${assignments.deadline}`, now)),
      ),
    ],
    plans: [
      ...selectPlans(database, and(hasPlanReminder, gt(plans.endAt, now))),
      ...selectPlans(database, and(hasPlanReminder, gte(plans.endDate, toLocalDate(now)))),
    ],
  };
}

export function hasSlot(database: Database, slotId: string): boolean {
  return getQueries(database).slotById.get({ slotId }) !== undefined;
}

export function listReminderRows(database: Database): ReminderRow[] {
  return getQueries(database).all.all();
}

/** Writes only the rows that differ from the stored ones. */
export function replaceReminderRows(database: Database, rows: readonly ReminderRow[]): void {
  const storedRowById = new Map(listReminderRows(database).map((row) => [row.id, row]));
  const changedRows = rows.filter(({ id, fireAt, osNotificationId }) => {
    const storedRow = storedRowById.get(id);
    return storedRow?.fireAt !== fireAt || storedRow.osNotificationId !== osNotificationId;
  });
  const retainedIds = new Set(rows.map(({ id }) => id));
  const obsoleteIds = [...storedRowById.keys()].filter((id) => !retainedIds.has(id));
  if (changedRows.length === 0 && obsoleteIds.length === 0) return;

  runTransaction(database, () => {
    for (const id of obsoleteIds) getQueries(database).deleteById.run({ id });
    upsertRows(database, reminders, changedRows);
  });
}
