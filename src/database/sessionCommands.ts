import {
  buildChangedOverride,
  doesOverrideInvalidateRecord,
  isOverrideEmpty,
  type SessionChange,
} from '../domain/courses/sessionChanges';
import type { AttendanceStatus, SessionKey } from '../domain/model';
import { toLocalDate, type Instant } from '../domain/times';
import { deleteAttendanceRecord } from './attendanceRecords';
import { upsertCourse } from './courses';
import type { Database } from './database';
import { deleteSessionOverride, upsertSessionOverrides } from './sessionOverrides';
import { findStoredSession } from './timetables';

export type ChangeSessionResult =
  { kind: 'changed' } | { kind: 'sessionNotFound' } | { kind: 'attendanceConflict'; status: AttendanceStatus };

/** A change that invalidates the session's attendance record is refused unless `canDeleteRecord` is true. */
export type ChangeSessionRequest = { key: SessionKey; change: SessionChange; canDeleteRecord: boolean };

export function changeSession(
  database: Database,
  { key, change, canDeleteRecord }: ChangeSessionRequest,
  now: Instant,
): ChangeSessionResult {
  const storedSession = findStoredSession(database, key);
  if (storedSession === null) return { kind: 'sessionNotFound' };
  const { timetable, session } = storedSession;

  const override = buildChangedOverride(timetable, session, change);
  const status = session.attendanceStatus;
  if (status !== null && doesOverrideInvalidateRecord(session, override, toLocalDate(now))) {
    const isRevokingCancellation = change.kind === 'restore' && status === 'cancelled';
    if (!canDeleteRecord && !isRevokingCancellation) return { kind: 'attendanceConflict', status };
    deleteAttendanceRecord(database, key);
  }

  if (isOverrideEmpty(override)) deleteSessionOverride(database, key);
  else upsertSessionOverrides(database, [override]);

  // An import writes overrides too, so importing again would revert this change.
  const hasOverrideChanged = session.override !== null || !isOverrideEmpty(override);
  if (session.course.importKey !== null && hasOverrideChanged) {
    upsertCourse(database, { ...session.course, isUserEdited: true });
  }
  return { kind: 'changed' };
}
