import { eq, getTableColumns, sql } from 'drizzle-orm';

import { groupBy } from '../domain/collections';
import type { Course, CourseSlot, SlotRecurrence, SlotTime } from '../domain/model';
import { buildSearchText } from '../domain/text';
import { definePreparedQuery, type Database } from './database';
import { courses, courseSlots } from './schema';
import { upsertRows } from './upsertRows';

type SlotRow = typeof courseSlots.$inferSelect;

const { searchText: _searchText, ...courseColumns } = getTableColumns(courses);

/** Matches the courses of the `timetableId` placeholder. */
export const isCourseInTimetable = eq(courses.timetableId, sql.placeholder('timetableId'));

const getCoursesQuery = definePreparedQuery((database) =>
  database
    .select(courseColumns)
    .from(courses)
    .where(isCourseInTimetable)
    .orderBy(sql`rowid`)
    .prepare(),
);

const getSlotsQuery = definePreparedQuery((database) =>
  database
    .select(getTableColumns(courseSlots))
    .from(courseSlots)
    .innerJoin(courses, eq(courses.id, courseSlots.courseId))
    .where(isCourseInTimetable)
    .orderBy(sql`${courseSlots}.rowid`)
    .prepare(),
);

/** Courses and their slots are in creation order. */
export function listCourses(database: Database, timetableId: string): Course[] {
  const slotRowsByCourseId = groupBy(getSlotsQuery(database).all({ timetableId }), (row) => row.courseId);
  return getCoursesQuery(database)
    .all({ timetableId })
    .map((row) => ({ ...row, slots: (slotRowsByCourseId.get(row.id) ?? []).map(toSlot) }));
}

/** Inserts or updates `course` and its slots. It deletes no slot, so no attendance record is lost. */
export function upsertCourse(database: Database, { slots, ...course }: Course): void {
  const searchText = buildSearchText([
    course.name,
    course.room,
    course.instructor,
    course.memo,
    ...slots.map((slot) => slot.room),
  ]);
  upsertRows(database, courses, [{ ...course, searchText }]);
  upsertRows(
    database,
    courseSlots,
    slots.map((slot) => toSlotRow(course.id, slot)),
  );
}

/** Foreign keys delete the slot's overrides and attendance records. */
export function deleteSlot(database: Database, slotId: string): void {
  database.delete(courseSlots).where(eq(courseSlots.id, slotId)).run();
}

function toSlotRow(courseId: string, { time, recurrence, ...slot }: CourseSlot): SlotRow {
  return {
    ...slot,
    courseId,
    periodFrom: time.kind === 'periods' ? time.periodFrom : null,
    periodTo: time.kind === 'periods' ? time.periodTo : null,
    startTime: time.kind === 'customTime' ? time.startTime : null,
    endTime: time.kind === 'customTime' ? time.endTime : null,
    weekday: recurrence.kind === 'weekly' ? recurrence.weekday : null,
    weekNumbers: recurrence.kind === 'weekly' ? recurrence.weekNumbers : null,
    date: recurrence.kind === 'oneDate' ? recurrence.date : null,
  };
}

export function toSlot(row: SlotRow): CourseSlot {
  const { id, label, room, isExam, notify, effectiveFrom, effectiveUntil } = row;
  return {
    id,
    label,
    room,
    isExam,
    notify,
    effectiveFrom,
    effectiveUntil,
    time: toSlotTime(row),
    recurrence: toSlotRecurrence(row),
  };
}

function toSlotTime({ id, periodFrom, periodTo, startTime, endTime }: SlotRow): SlotTime {
  if (periodFrom !== null && periodTo !== null) return { kind: 'periods', periodFrom, periodTo };
  if (startTime !== null && endTime !== null) return { kind: 'customTime', startTime, endTime };
  throw new Error(`course_slots row ${id} has neither periods nor startTime and endTime`);
}

function toSlotRecurrence({ id, weekday, weekNumbers, date }: SlotRow): SlotRecurrence {
  if (weekday !== null) return { kind: 'weekly', weekday, weekNumbers };
  if (date !== null) return { kind: 'oneDate', date };
  throw new Error(`course_slots row ${id} has neither weekday nor date`);
}
