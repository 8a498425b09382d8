import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { findActiveTimetable, findTimetableByCourseId } from '../../database/timetables';
import type { Timetable } from '../../domain/model';
import { selectCourse } from '../../domain/sessions';

/** Returns the timetable of `courseId` with only that course; without `courseId`, the whole active timetable. */
export function useCourseTimetable(courseId: string | undefined): Timetable | null {
  return useDatabaseQuery(['singleCourseTimetable', courseId], (database) => {
    if (courseId === undefined) return findActiveTimetable(database);
    const timetable = findTimetableByCourseId(database, courseId);
    return timetable === null ? null : selectCourse(timetable, courseId);
  });
}
