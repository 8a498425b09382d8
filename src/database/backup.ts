import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  COUNTED_TABLE_NAMES,
  TABLE_NAMES,
  type Backup,
  type BackupTables,
  type RecordCounts,
} from '../domain/backup/backup';
import { groupBy } from '../domain/collections';
import type { Instant } from '../domain/times';
import { upsertAssignments } from './assignments';
import { toSlot, upsertCourse } from './courses';
import { countRows, type Database } from './database';
import { deleteAllData } from './deleteAllData';
import { toPlan, upsertPlans } from './plans';
import { getPreferences, updatePreferences } from './preferences';
import * as schema from './schema';
import { upsertRows } from './upsertRows';

/** Lists use the order of insertion, so a backup keeps it. */
function selectRows(database: Database, table: SQLiteTable): unknown[] {
  return database
    .select()
    .from(table)
    .orderBy(sql`rowid`)
    .all();
}

export function loadBackup(database: Database, now: Instant): Backup {
  const { lastBackupAt: _lastBackupAt, ...preferences } = getPreferences(database);
  const tableEntries = TABLE_NAMES.map((tableName) => [tableName, selectRows(database, schema[tableName])]);
  return { createdAt: now, preferences, tables: Object.fromEntries(tableEntries) as BackupTables };
}

export function countRecords(database: Database): RecordCounts {
  const countEntries = COUNTED_TABLE_NAMES.map((tableName) => [tableName, countRows(database, schema[tableName])]);
  return Object.fromEntries(countEntries) as RecordCounts;
}

/** Replaces all stored data with a validated `backup`. Run it as a command, in one transaction. */
export function restoreBackup(database: Database, { createdAt, preferences, tables }: Backup): void {
  deleteAllData(database);
  upsertRows(database, schema.timetables, tables.timetables);
  upsertRows(database, schema.periodTimes, tables.periodTimes);
  upsertRows(database, schema.holidays, tables.holidays);
  upsertRows(database, schema.substituteDays, tables.substituteDays);
  const slotRowsByCourseId = groupBy(tables.courseSlots, ({ courseId }) => courseId);
  for (const course of tables.courses) {
    upsertCourse(database, { ...course, slots: (slotRowsByCourseId.get(course.id) ?? []).map(toSlot) });
  }
  upsertRows(database, schema.sessionOverrides, tables.sessionOverrides);
  upsertRows(database, schema.attendanceRecords, tables.attendanceRecords);
  upsertAssignments(database, tables.assignments);
  upsertPlans(database, tables.plans.map(toPlan));
  updatePreferences(database, { ...preferences, lastBackupAt: createdAt });
}
