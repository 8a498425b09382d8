import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { LocalDate } from '../domain/dates';
import { MAX_TEXT_LENGTH } from '../domain/limits';
import type { Holiday, SubstituteDay, Timetable } from '../domain/model';
import { listCurrentSlots } from '../domain/courses/slots';
import { findSubstituteDay } from '../domain/terms';
import { countCodePoints, truncateCodePoints } from '../domain/text';
import type { Instant } from '../domain/times';
import {
  adaptCourses,
  findTimetableConflict,
  type TimetableConflict,
  type WeekListPolicy,
} from '../domain/timetables/timetableChanges';
import type { TimetableInput } from '../domain/timetables/timetableSchemas';
import type { AssignmentDeletionChoice } from './courseCommands';
import { upsertCourse } from './courses';
import { createId } from './createId';
import { countRows, type Database } from './database';
import { assignments, courses, holidays, substituteDays, timetables } from './schema';
import {
  activateTimetable,
  findTimetable,
  insertTimetable,
  listTimetableSummaries,
  upsertTimetableSettings,
} from './timetables';
import { upsertRows } from './upsertRows';

type SaveResult = { kind: 'saved' } | { kind: 'timetableNotFound' };

export type UpdateTimetableResult = SaveResult | { kind: 'conflict'; conflict: TimetableConflict };

/** The new timetable becomes active. */
export function createTimetable(database: Database, input: TimetableInput, now: Instant): void {
  upsertTimetableSettings(database, { ...input, id: createId(), isActive: true, createdAt: now });
}

export function updateTimetable(
  database: Database,
  timetableId: string,
  input: TimetableInput,
  policy: WeekListPolicy,
): UpdateTimetableResult {
  const timetable = findTimetable(database, timetableId);
  if (timetable === null) return { kind: 'timetableNotFound' };
  const conflict = findTimetableConflict(timetable, input, policy);
  if (conflict !== undefined) return { kind: 'conflict', conflict };

  upsertTimetableSettings(database, { ...timetable, ...input });
  for (const course of adaptCourses(timetable, input, policy)) upsertCourse(database, course);
  return { kind: 'saved' };
}

/**
 * Copies the settings and the current slots, without overrides, attendance or assignments. The copy is inactive.
 * Its title ends with `titleSuffix`. Returns null when `timetableId` does not exist.
 */
export function duplicateTimetable(
  database: Database,
  timetableId: string,
  titleSuffix: string,
  now: Instant,
): Pick<Timetable, 'id' | 'title'> | null {
  const original = findTimetable(database, timetableId);
  if (original === null) return null;

  const maxPrefixLength = MAX_TEXT_LENGTH.timetableTitle - countCodePoints(titleSuffix);
  const title = truncateCodePoints(original.title, maxPrefixLength) + titleSuffix;
  const id = createId();
  insertTimetable(database, {
    ...original,
    id,
    title,
    isActive: false,
    createdAt: now,
    holidays: original.holidays.map((holiday) => ({ ...holiday, id: createId() })),
    courses: original.courses.map((course) => ({
      ...course,
      id: createId(),
      importKey: null,
      isUserEdited: false,
      slots: listCurrentSlots(course).map((slot) => ({ ...slot, id: createId(), effectiveFrom: null })),
    })),
    overrides: [],
    attendanceRecords: [],
  });
  return { id, title };
}

function matchTimetableAssignments(database: Database, timetableId: string): SQL {
  const courseIds = database.select({ id: courses.id }).from(courses).where(eq(courses.timetableId, timetableId));
  return inArray(assignments.courseId, courseIds);
}

export function countTimetableAssignments(database: Database, timetableId: string): number {
  return countRows(database, assignments, matchTimetableAssignments(database, timetableId));
}

/** Kept assignments become unlinked. Deleting the active timetable activates the newest remaining one. */
export function deleteTimetable(
  database: Database,
  timetableId: string,
  assignmentChoice: AssignmentDeletionChoice,
): void {
  if (assignmentChoice === 'delete') {
    database.delete(assignments).where(matchTimetableAssignments(database, timetableId)).run();
  }
  database.delete(timetables).where(eq(timetables.id, timetableId)).run();

  const remainingTimetables = listTimetableSummaries(database);
  const [newestTimetable] = remainingTimetables;
  if (newestTimetable !== undefined && !remainingTimetables.some(({ isActive }) => isActive)) {
    activateTimetable(database, newestTimetable.id);
  }
}

export function upsertHoliday(database: Database, timetableId: string, holiday: Holiday): void {
  upsertRows(database, holidays, [{ ...holiday, timetableId }]);
}

export function saveHoliday(database: Database, timetableId: string, holiday: Holiday): SaveResult {
  if (findTimetable(database, timetableId) === null) return { kind: 'timetableNotFound' };
  upsertHoliday(database, timetableId, holiday);
  return { kind: 'saved' };
}

export function deleteHoliday(database: Database, holidayId: string): void {
  database.delete(holidays).where(eq(holidays.id, holidayId)).run();
}

export function upsertSubstituteDay(database: Database, timetableId: string, substituteDay: SubstituteDay): void {
  upsertRows(database, substituteDays, [{ ...substituteDay, timetableId }]);
}

/** Replaces the substitute day on `previousDate`, if there is one. */
export function saveSubstituteDay(
  database: Database,
  timetableId: string,
  previousDate: LocalDate,
  substituteDay: SubstituteDay,
): SaveResult | { kind: 'duplicateDate' } {
  const timetable = findTimetable(database, timetableId);
  if (timetable === null) return { kind: 'timetableNotFound' };
  if (substituteDay.date !== previousDate && findSubstituteDay(timetable.substituteDays, substituteDay.date)) {
    return { kind: 'duplicateDate' };
  }
  deleteSubstituteDay(database, timetableId, previousDate);
  upsertSubstituteDay(database, timetableId, substituteDay);
  return { kind: 'saved' };
}

export function deleteSubstituteDay(database: Database, timetableId: string, date: LocalDate): void {
  database
    .delete(substituteDays)
    .where(and(eq(substituteDays.timetableId, timetableId), eq(substituteDays.date, date)))
    .run();
}
