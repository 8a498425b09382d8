import { and, eq } from 'drizzle-orm';

import type { AttendanceRecord, AttendanceStatus, SessionKey } from '../domain/model';
import type { Instant } from '../domain/times';
import { isCourseInTimetable } from './courses';
import { definePreparedQuery, type Database } from './database';
import { attendanceRecords, courses, courseSlots } from './schema';
import { upsertRows } from './upsertRows';

const getRecordsQuery = definePreparedQuery((database) =>
  database
    .select({
      slotId: attendanceRecords.slotId,
      scheduledDate: attendanceRecords.scheduledDate,
      status: attendanceRecords.status,
    })
    .from(attendanceRecords)
    .innerJoin(courseSlots, eq(courseSlots.id, attendanceRecords.slotId))
    .innerJoin(courses, eq(courses.id, courseSlots.courseId))
    .where(isCourseInTimetable)
    .prepare(),
);

export function listAttendanceRecords(database: Database, timetableId: string): AttendanceRecord[] {
  return getRecordsQuery(database).all({ timetableId });
}

export function upsertAttendanceRecords(database: Database, records: readonly AttendanceRecord[], now: Instant): void {
  upsertRows(
    database,
    attendanceRecords,
    records.map((record) => ({ ...record, updatedAt: now })),
  );
}

/** With `expectedStatus`, a record that has another status stays. */
export function deleteAttendanceRecord(
  database: Database,
  { slotId, scheduledDate }: SessionKey,
  expectedStatus?: AttendanceStatus,
): void {
  const hasExpectedStatus = expectedStatus === undefined ? undefined : eq(attendanceRecords.status, expectedStatus);
  database
    .delete(attendanceRecords)
    .where(
      and(eq(attendanceRecords.slotId, slotId), eq(attendanceRecords.scheduledDate, scheduledDate), hasExpectedStatus),
    )
    .run();
}

export function moveAttendanceRecord(
  database: Database,
  { slotId, scheduledDate }: SessionKey,
  newSlotId: string,
): void {
  database
    .update(attendanceRecords)
    .set({ slotId: newSlotId })
    .where(and(eq(attendanceRecords.slotId, slotId), eq(attendanceRecords.scheduledDate, scheduledDate)))
    .run();
}
