import type { SessionKey } from '../domain/model';
import type { Instant } from '../domain/times';
import { deleteAttendanceRecord, upsertAttendanceRecords } from './attendanceRecords';
import type { Database } from './database';

/** Marks each of `unrecordedSessions` attended. */
export function backfillAttendance(database: Database, unrecordedSessions: readonly SessionKey[], now: Instant): void {
  const records = unrecordedSessions.map(({ slotId, scheduledDate }) => ({
    slotId,
    scheduledDate,
    status: 'attended' as const,
  }));
  upsertAttendanceRecords(database, records, now);
}

/** Keeps a record whose status the student has changed since the backfill. */
export function revertAttendanceBackfill(database: Database, sessions: readonly SessionKey[]): void {
  for (const session of sessions) deleteAttendanceRecord(database, session, 'attended');
}
