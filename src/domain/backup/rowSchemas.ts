/**
 * The rules for one row of each table. They accept everything that a form or a calendar import can store, so they are
 * looser than the form schemas, and they transform nothing. The order of the fields is the column order in the file.
 */
import * as v from 'valibot';

import { MAX_ABSENCE_LIMIT } from '../courses/courseForm';
import { MAX_CREDITS, MAX_PERIOD_COUNT, MAX_TERM_WEEK_COUNT, MAX_TEXT_LENGTH } from '../limits';
import { APPEARANCES, ASSIGNMENT_KINDS, ATTENDANCE_STATUSES, COURSE_COLORS, PLAN_CATEGORIES } from '../model';
import { countCodePoints } from '../text';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../times';
import { localDateSchema, timeOfDaySchema, weekdaySchema } from '../validation';

const MAX_ID_LENGTH = 200;
/** The years that a `LocalDate` can hold. */
const MIN_INSTANT = Date.UTC(999, 11, 31);
const MAX_INSTANT = Date.UTC(10000, 0, 2);

function buildIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.custom<number>((value) => Number.isInteger(value) && Number(value) >= minimum && Number(value) <= maximum);
}

/** It accepts empty text, which is how SQLite drivers return an imported text that starts with U+0000. */
function buildTextSchema(maxLength: number): v.GenericSchema<string> {
  // The comparison of UTF-16 lengths avoids counting code points for nearly every text.
  return v.custom<string>(
    (value) => typeof value === 'string' && (value.length <= maxLength || countCodePoints(value) <= maxLength),
  );
}

function hasNoDuplicates<Item>(items: Item[]): boolean {
  return new Set(items).size === items.length;
}

function isAscending(numbers: number[]): boolean {
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? number));
}

/** A time that the app read from the phone's clock. */
export const timestampSchema = buildIntegerSchema(0, MAX_INSTANT);

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const instant = buildIntegerSchema(MIN_INSTANT, MAX_INSTANT);
const period = buildIntegerSchema(1, MAX_PERIOD_COUNT);
const courseOffset = buildIntegerSchema(0, MINUTES_PER_HOUR);
const offset = buildIntegerSchema(0, MINUTES_PER_DAY);
const offsetList = v.pipe(v.array(offset), v.check(hasNoDuplicates));
const optionalDate = v.nullable(localDateSchema);
const optionalTime = v.nullable(timeOfDaySchema);
const room = v.nullable(buildTextSchema(MAX_TEXT_LENGTH.room));
const memo = v.nullable(buildTextSchema(MAX_TEXT_LENGTH.memo));
const importState = { importKey: v.nullable(v.string()), isUserEdited: v.boolean() };
/** A week number can lie past the end of the term, because shortening a term keeps the week lists. */
const weekNumbers = v.pipe(v.array(buildIntegerSchema(1, MAX_TERM_WEEK_COUNT ** 2)), v.check(isAscending));

/** Parents precede their children. */
export const ROW_SCHEMAS = {
  timetables: v.object({
    id,
    title: buildTextSchema(MAX_TEXT_LENGTH.timetableTitle),
    days: v.pipe(v.array(weekdaySchema), v.nonEmpty(), v.check(hasNoDuplicates)),
    isActive: v.boolean(),
    createdAt: timestampSchema,
    termStart: optionalDate,
    termEnd: optionalDate,
  }),
  periodTimes: v.object({ timetableId: id, period, startTime: timeOfDaySchema, endTime: timeOfDaySchema }),
  holidays: v.object({
    id,
    timetableId: id,
    name: v.nullable(buildTextSchema(MAX_TEXT_LENGTH.holidayName)),
    startDate: localDateSchema,
    endDate: localDateSchema,
  }),
  substituteDays: v.object({ timetableId: id, date: localDateSchema, sourceDate: localDateSchema }),
  courses: v.object({
    id,
    timetableId: id,
    name: buildTextSchema(MAX_TEXT_LENGTH.courseName),
    room,
    instructor: v.nullable(buildTextSchema(MAX_TEXT_LENGTH.instructor)),
    credits: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_CREDITS)),
    memo,
    color: v.picklist(COURSE_COLORS),
    absenceLimit: v.nullable(buildIntegerSchema(0, MAX_ABSENCE_LIMIT)),
    notifyEnabled: v.boolean(),
    notifyMinutesBefore: courseOffset,
    notifyIncludeRoom: v.boolean(),
    ...importState,
  }),
  courseSlots: v.object({
    id,
    courseId: id,
    label: v.nullable(buildTextSchema(MAX_TEXT_LENGTH.slotLabel)),
    room,
    isExam: v.boolean(),
    notify: v.boolean(),
    effectiveFrom: optionalDate,
    effectiveUntil: optionalDate,
    periodFrom: v.nullable(period),
    periodTo: v.nullable(period),
    startTime: optionalTime,
    endTime: optionalTime,
    weekday: v.nullable(weekdaySchema),
    weekNumbers: v.nullable(weekNumbers),
    date: optionalDate,
  }),
  sessionOverrides: v.object({
    slotId: id,
    scheduledDate: localDateSchema,
    isCancelled: v.boolean(),
    newDate: optionalDate,
    room,
    startTime: optionalTime,
    endTime: optionalTime,
  }),
  attendanceRecords: v.object({
    slotId: id,
    scheduledDate: localDateSchema,
    status: v.picklist(ATTENDANCE_STATUSES),
    updatedAt: timestampSchema,
  }),
  assignments: v.object({
    id,
    courseId: v.nullable(id),
    title: buildTextSchema(MAX_TEXT_LENGTH.assignmentTitle),
    kind: v.picklist(ASSIGNMENT_KINDS),
    deadline: instant,
    memo,
    doneAt: v.nullable(timestampSchema),
    reminderOffsetsMinutes: offsetList,
    customReminderAt: v.nullable(instant),
    seriesId: v.nullable(id),
    ...importState,
  }),
  plans: v.object({
    id,
    title: buildTextSchema(MAX_TEXT_LENGTH.planTitle),
    category: v.picklist(PLAN_CATEGORIES),
    startAt: v.nullable(instant),
    endAt: v.nullable(instant),
    startDate: optionalDate,
    endDate: optionalDate,
    location: v.nullable(buildTextSchema(MAX_TEXT_LENGTH.planLocation)),
    memo,
    reminderOffsetMinutes: v.nullable(offset),
    seriesId: v.nullable(id),
    ...importState,
  }),
};

/** It lacks `lastBackupAt`, which a restore sets to the backup's `createdAt`. */
export const preferencesSchema = v.object({
  weekStart: v.nullable(weekdaySchema),
  showWeekend: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  defaultCourseOffsetMinutes: v.nullable(courseOffset),
  defaultAssignmentOffsetsMinutes: offsetList,
  defaultPlanOffsetMinutes: v.nullable(offset),
});
