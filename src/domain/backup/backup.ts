import type * as v from 'valibot';

import { hasEnabledReminder as hasAssignmentReminder } from '../assignments/assignmentForm';
import type { Instant } from '../times';
import { ROW_SCHEMAS, type preferencesSchema } from './rowSchemas';

export const BACKUP_FORMAT = 'timetable-organiser-backup';
export const BACKUP_VERSION = 1;

export type TableName = keyof typeof ROW_SCHEMAS;

export type Row<Name extends TableName> = v.InferOutput<(typeof ROW_SCHEMAS)[Name]>;

export type BackupTables = { [Name in TableName]: Row<Name>[] };

/** Everything that the app stores, except the reminders table and the search texts, which are derived. */
export type Backup = {
  createdAt: Instant;
  preferences: v.InferOutput<typeof preferencesSchema>;
  tables: BackupTables;
};

/** The tables whose row counts a summary shows. */
export const COUNTED_TABLE_NAMES = ['timetables', 'courses', 'assignments', 'plans', 'attendanceRecords'] as const;

export type RecordCounts = Record<(typeof COUNTED_TABLE_NAMES)[number], number>;

/** Parents precede their children. */
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** In the file, these columns hold the parent's row index instead of its 36-character id. */
export const PARENT_TABLE_BY_COLUMN: Partial<Record<string, 'timetables' | 'courses' | 'courseSlots'>> = {
  timetableId: 'timetables',
  courseId: 'courses',
  slotId: 'courseSlots',
};

/** `rowIndex` is null when the problem concerns the whole table. */
export type BackupProblem = {
  kind: 'invalidValue' | 'missingParent' | 'duplicate' | 'activeTimetableCount' | 'invalidPeriods';
  tableName: TableName | 'preferences';
  rowIndex: number | null;
};

export type BackupRefusal =
  | {
      cause:
        | 'fileTooLarge'
        | 'emptyFile'
        | 'notUtf8'
        | 'webPage'
        | 'calendarFile'
        | 'truncatedFile'
        | 'notBackup'
        | 'newerVersion'
        | 'damagedFile';
    }
  | { cause: 'invalidData'; problem: BackupProblem };

export function listColumnNames(tableName: TableName): string[] {
  return Object.keys(ROW_SCHEMAS[tableName].entries);
}

export function countBackupRecords({ tables }: Backup): RecordCounts {
  return Object.fromEntries(COUNTED_TABLE_NAMES.map((name) => [name, tables[name].length])) as RecordCounts;
}

export function hasEnabledReminder({ tables: { courses, assignments, plans } }: Backup): boolean {
  return (
    courses.some((course) => course.notifyEnabled) ||
    assignments.some((assignment) => hasAssignmentReminder({ ...assignment, isDone: assignment.doneAt !== null })) ||
    plans.some((plan) => plan.reminderOffsetMinutes !== null)
  );
}
