import type { AttendanceStatus, SessionKey } from '../domain/model';
import { findSession, getSessionId } from '../domain/sessions';
import { toLocalDate, type Instant } from '../domain/times';
import { deleteAttendanceRecord, upsertAttendanceRecords } from './attendanceRecords';
import type { Database } from './database';
import { findTimetableBySlotId } from './timetables';

export type RecordAttendanceResult = { kind: 'recorded' } | { kind: 'sessionNotFound' } | { kind: 'notRecordable' };

/** A null `status` deletes the record. Exams and sessions after today take no record. */
export function recordAttendance(
  database: Database,
  { slotId, scheduledDate }: SessionKey,
  status: AttendanceStatus | null,
  now: Instant,
): RecordAttendanceResult {
  const key = { slotId, scheduledDate };
  if (status === null) {
    deleteAttendanceRecord(database, key);
    return { kind: 'recorded' };
  }
  const timetable = findTimetableBySlotId(database, slotId);
  if (timetable === null) return { kind: 'sessionNotFound' };

  // An existing record stays editable after an edit has removed its session.
  const hasRecord = timetable.attendanceRecords.some((record) => getSessionId(record) === getSessionId(key));
  if (!hasRecord) {
    const session = findSession(timetable, key);
    if (session === undefined) return { kind: 'sessionNotFound' };
    if (session.slot.isExam || session.date > toLocalDate(now)) return { kind: 'notRecordable' };
  }
  upsertAttendanceRecords(database, [{ ...key, status }], now);
  return { kind: 'recorded' };
}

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
