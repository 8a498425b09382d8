import { eq } from 'drizzle-orm';

import { hasImportedValueChanged } from '../domain/courses/courseForm';
import { listSlotConflicts } from '../domain/courses/slotConflicts';
import { reviseSlots, type SlotRevision } from '../domain/courses/slotRevision';
import type { Course, SessionKey, Timetable } from '../domain/model';
import { getSessionId } from '../domain/sessions';
import { toLocalDate, type Instant } from '../domain/times';
import { deleteAttendanceRecord, upsertAttendanceRecords } from './attendanceRecords';
import { deleteSlot, upsertCourse } from './courses';
import { createId } from './createId';
import type { Database } from './database';
import { assignments, courses } from './schema';
import { deleteSessionOverride, upsertSessionOverrides } from './sessionOverrides';
import { findTimetable } from './timetables';

export type SaveCourseMode = 'create' | 'update';

export type SaveCourseResult = { kind: 'saved' } | { kind: 'notFound' } | { kind: 'slotConflict'; courseName: string };

/**
 * `course.slots` holds the current slots only; retired ones are kept as they are stored.
 * Repeating a call changes nothing more. With `mode` 'update', a deleted course is not created again.
 */
export function saveCourse(database: Database, course: Course, mode: SaveCourseMode, now: Instant): SaveCourseResult {
  const timetable = findTimetable(database, course.timetableId);
  const storedCourse = timetable?.courses.find(({ id }) => id === course.id);
  if (timetable === null || (mode === 'update' && storedCourse === undefined)) return { kind: 'notFound' };

  const revision = reviseSlots({ timetable, course, today: toLocalDate(now), createSlotId: () => createId() });
  const revisedCourse = { ...course, slots: revision.slots };
  const conflict = listSlotConflicts(timetable, revisedCourse).find(({ isBlocking }) => isBlocking);
  if (conflict !== undefined) return { kind: 'slotConflict', courseName: conflict.course.name };

  upsertCourse(database, { ...revisedCourse, isUserEdited: isEditedAfterImport(storedCourse, revisedCourse) });
  if (storedCourse !== undefined) writeRevision(database, timetable, storedCourse, revision, now);
  return { kind: 'saved' };
}

function isEditedAfterImport(storedCourse: Course | undefined, course: Course): boolean {
  if (storedCourse === undefined || storedCourse.importKey === null) return false;
  return storedCourse.isUserEdited || hasImportedValueChanged(storedCourse, course);
}

function subtractByKey<Row extends SessionKey>(rows: readonly Row[], excludedRows: readonly SessionKey[]): Row[] {
  const excludedIds = new Set(excludedRows.map(getSessionId));
  return rows.filter((row) => !excludedIds.has(getSessionId(row)));
}

function writeRevision(
  database: Database,
  timetable: Timetable,
  storedCourse: Course,
  revision: SlotRevision,
  now: Instant,
): void {
  const belongsToCourse = ({ slotId }: SessionKey): boolean => storedCourse.slots.some(({ id }) => id === slotId);
  const storedOverrides = timetable.overrides.filter(belongsToCourse);
  const storedRecords = timetable.attendanceRecords.filter(belongsToCourse);

  for (const key of subtractByKey(storedOverrides, revision.overrides)) deleteSessionOverride(database, key);
  upsertSessionOverrides(database, revision.overrides);
  for (const key of subtractByKey(storedRecords, revision.attendanceRecords)) deleteAttendanceRecord(database, key);
  upsertAttendanceRecords(database, subtractByKey(revision.attendanceRecords, storedRecords), now);
  for (const slot of storedCourse.slots) {
    if (!revision.slots.some(({ id }) => id === slot.id)) {
      deleteSlot(database, slot.id);
    }
  }
}

/** What happens to the assignments of a deleted course. Kept ones become unlinked. */
export type AssignmentDeletionChoice = 'keep' | 'delete';

/** Foreign keys delete the slots, overrides and attendance records. */
export function deleteCourse(database: Database, courseId: string, assignmentChoice: AssignmentDeletionChoice): void {
  if (assignmentChoice === 'delete') database.delete(assignments).where(eq(assignments.courseId, courseId)).run();
  database.delete(courses).where(eq(courses.id, courseId)).run();
}
