import { and, eq, gt, gte, isNotNull, isNull, sql } from 'drizzle-orm';

import type { ReminderSources } from '../domain/reminders/selectReminders';
import { toLocalDate, type Instant } from '../domain/times';
import { buildAssignmentQuery } from './assignments';
import { definePreparedQuery, runTransaction, type Database } from './database';
import { toPlan } from './plans';
import { assignments, courseSlots, plans, reminders } from './schema';
import { findActiveTimetable } from './timetables';
import { upsertRows } from './upsertRows';

export type ReminderRow = typeof reminders.$inferSelect;

const getQueries = definePreparedQuery((database) => {
  const now = sql.placeholder('now');
  const hasPlanReminder = isNotNull(plans.reminderOffsetMinutes);
  return {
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
    assignmentsDueLater: buildAssignmentQuery(database)
      .where(and(isNull(assignments.doneAt), gt(assignments.deadline, now)))
      .prepare(),
    assignmentsRemindedLater: buildAssignmentQuery(database).where(gt(assignments.customReminderAt, now)).prepare(),
    timedPlans: database
      .select()
      .from(plans)
      .where(and(hasPlanReminder, gt(plans.endAt, now)))
      .prepare(),
    allDayPlans: database
      .select()
      .from(plans)
      .where(and(hasPlanReminder, gte(plans.endDate, sql.placeholder('today'))))
      .prepare(),
  };
});

/** Loads the records that can have a reminder after `now`. Each query is an index range, so it reads no history. */
export function loadReminderSources(database: Database, now: Instant): ReminderSources {
  const queries = getQueries(database);
  return {
    timetable: findActiveTimetable(database),
    assignments: [
      ...queries.assignmentsDueLater.all({ now }),
      // A custom reminder can be later than the deadline.
      ...queries.assignmentsRemindedLater.all({ now }).filter(({ deadline }) => deadline <= now),
    ],
    plans: [...queries.timedPlans.all({ now }), ...queries.allDayPlans.all({ today: toLocalDate(now) })].map(toPlan),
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
