import {
  buildChangedOverride,
  doesOverrideInvalidateRecord,
  isOverrideEmpty,
  type SessionChange,
} from '../domain/courses/sessionChanges';
import type { AttendanceStatus, SessionKey } from '../domain/model';
import { findSession } from '../domain/sessions';
import { toLocalDate, type Instant } from '../domain/times';
import { deleteAttendanceRecord } from './attendanceRecords';
import { upsertCourse } from './courses';
import type { Database } from './database';
import { deleteSessionOverride, upsertSessionOverrides } from './sessionOverrides';
import { findTimetableBySlotId } from './timetables';

export type ChangeSessionResult =
  { kind: 'changed' } | { kind: 'sessionNotFound' } | { kind: 'attendanceConflict'; status: AttendanceStatus };

/** A change that invalidates the session's attendance record is refused unless `canDeleteRecord` is true. */
export type ChangeSessionRequest = { key: SessionKey; change: SessionChange; canDeleteRecord: boolean };

export function changeSession(
  database: Database,
  { key, change, canDeleteRecord }: ChangeSessionRequest,
  now: Instant,
): ChangeSessionResult {
  const timetable = findTimetableBySlotId(database, key.slotId);
  const session = timetable === null ? undefined : findSession(timetable, key);
  if (timetable === null || session === undefined) return { kind: 'sessionNotFound' };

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
