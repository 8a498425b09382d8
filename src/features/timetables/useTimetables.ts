import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { useFormRecord, type FormRecord } from '../../commands/useFormRecord';
import {
  findActiveTimetable,
  findTimetable,
  findTimetableByCourseId,
  listTimetableSummaries,
} from '../../database/timetables';
import type { Timetable, TimetableSummary } from '../../domain/model';
import { selectCourse } from '../../domain/sessions';

export function useActiveTimetable(): Timetable | null {
  return useDatabaseQuery(['activeTimetable'], findActiveTimetable);
}

/** Newest first. */
export function useTimetableSummaries(): TimetableSummary[] {
  return useDatabaseQuery(['timetableSummaries'], listTimetableSummaries);
}

/** The record is null for a null or unknown `timetableId`. */
export function useFormTimetable(timetableId: string | null): FormRecord<Timetable> {
  return useFormRecord((database) => (timetableId === null ? null : findTimetable(database, timetableId)));
}

/** Returns the timetable of `courseId` with only that course; without `courseId`, the whole active timetable. */
export function useCourseTimetable(courseId: string | undefined): Timetable | null {
  return useDatabaseQuery(['singleCourseTimetable', courseId], (database) => {
    if (courseId === undefined) return findActiveTimetable(database);
    const timetable = findTimetableByCourseId(database, courseId);
    return timetable === null ? null : selectCourse(timetable, courseId);
  });
}
