import { eq, isNotNull } from 'drizzle-orm';

import type { ExportRecords } from '../domain/calendar-export/exportCalendar';
import type { TimetableChanges } from '../domain/calendar-import/planCourses';
import type { ImportChanges } from '../domain/calendar-import/planImport';
import type { StoredRecords } from '../domain/calendar-import/types';
import { doDateRangesOverlap, type DateRange } from '../domain/dates';
import type { ImportState, Timetable } from '../domain/model';
import { listAssignmentsInRange, selectAssignments, upsertAssignments } from './assignments';
import { moveAttendanceRecord } from './attendanceRecords';
import { deleteSlot, upsertCourse } from './courses';
import type { Database } from './database';
import { listPlansInRange, selectPlans, upsertPlans } from './plans';
import { assignments, plans, sessionOverrides } from './schema';
import { upsertSessionOverrides } from './sessionOverrides';
import { findActiveTimetable, findTimetable, listTimetableSummaries, upsertTimetableSettings } from './timetables';

/** Returns the active timetable and those whose term can overlap `range`, newest first. */
export function listCandidateTimetables(database: Database, range: DateRange): Timetable[] {
  return listTimetableSummaries(database)
    .filter(({ isActive, term }) => isActive || term === null || doDateRangesOverlap(term, range))
    .flatMap(({ id }) => findTimetable(database, id) ?? []);
}

/** Imported records are loaded for all dates, because an updated file can move one into `range`. */
export function loadStoredRecords(database: Database, timetableId: string | null, range: DateRange): StoredRecords {
  const isUserCreated = ({ importKey }: ImportState): boolean => importKey === null;
  return {
    timetable: timetableId === null ? null : findTimetable(database, timetableId),
    assignments: [
      ...selectAssignments(database, isNotNull(assignments.importKey)),
      ...listAssignmentsInRange(database, range).filter(isUserCreated),
    ],
    plans: [
      ...selectPlans(database, isNotNull(plans.importKey)),
      ...listPlansInRange(database, range).filter(isUserCreated),
    ],
  };
}

function applyTimetableChanges(
  database: Database,
  { timetable, replacedSlotIds, deletedSlotIds, attendanceMoves }: TimetableChanges,
): void {
  upsertTimetableSettings(database, { ...timetable, isActive: true });
  for (const slotId of replacedSlotIds)
    database.delete(sessionOverrides).where(eq(sessionOverrides.slotId, slotId)).run();
  for (const course of timetable.courses) upsertCourse(database, course);
  upsertSessionOverrides(database, timetable.overrides);
  // Deleting a slot deletes its records, so they move first.
  for (const move of attendanceMoves) moveAttendanceRecord(database, move, move.newSlotId);
  for (const slotId of deletedSlotIds) deleteSlot(database, slotId);
}

/** A timetable that receives classes or holidays becomes the active one. Run it as a command, in one transaction. */
export function applyImport(database: Database, changes: ImportChanges): void {
  if (changes.timetableChanges) applyTimetableChanges(database, changes.timetableChanges);
  upsertAssignments(database, changes.assignments);
  upsertPlans(database, changes.plans);
}

export function loadExportRecords(database: Database): ExportRecords {
  return {
    timetable: findActiveTimetable(database),
    assignments: selectAssignments(database, undefined),
    plans: selectPlans(database, undefined),
  };
}
