import { useFormRecord, type FormRecord } from '../../commands/useFormRecord';
import { createId } from '../../database/createId';
import type { Database } from '../../database/database';
import { getPreferences } from '../../database/preferences';
import { findActiveTimetable, findTimetableByCourseId } from '../../database/timetables';
import { buildNewCourse } from '../../domain/courses/courseForm';
import type { Course, Timetable } from '../../domain/model';
import type { CourseEditParams } from '../../routes';

export type CourseEditTarget = { timetable: Timetable; course: Course };

function loadTarget(database: Database, params: CourseEditParams): CourseEditTarget | null {
  if (params.kind === 'edit') {
    const timetable = findTimetableByCourseId(database, params.courseId);
    const course = timetable?.courses.find(({ id }) => id === params.courseId);
    return timetable === null || course === undefined ? null : { timetable, course };
  }
  const timetable = findActiveTimetable(database);
  if (timetable === null) return null;
  const slots = params.slot === undefined ? [] : [params.slot];
  return { timetable, course: buildNewCourse(createId(), slots, timetable, getPreferences(database)) };
}

export function useCourseEditTarget(params: CourseEditParams): FormRecord<CourseEditTarget> {
  return useFormRecord((database) => loadTarget(database, params));
}
