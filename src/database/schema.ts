/** Instants are epoch milliseconds (UTC), dates are `YYYY-MM-DD`, and times of day are `HH:mm`. */
import { sql } from 'drizzle-orm';
import {
  check,
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { LocalDate, Weekday } from '../domain/dates';
import {
  APPEARANCES,
  ASSIGNMENT_KINDS,
  ATTENDANCE_STATUSES,
  COURSE_COLORS,
  PLAN_CATEGORIES,
  REMINDER_OWNER_TYPES,
} from '../domain/model';
import type { TimeOfDay } from '../domain/times';

/** A JSON array. drizzle's own JSON mode would bind a null placeholder value as the text "null". */
const integerList = customType<{ data: number[]; driverData: string | null }>({
  dataType: () => 'text',
  toDriver: (list: number[] | null) => (list === null ? null : JSON.stringify(list)),
  fromDriver: (json) => JSON.parse(String(json)) as number[],
});

const importStateColumns = {
  importKey: text(),
  isUserEdited: integer({ mode: 'boolean' }).notNull(),
};

export const timetables = sqliteTable(
  'timetables',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    days: integerList().$type<Weekday[]>().notNull(),
    isActive: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
    termStart: text().$type<LocalDate>(),
    termEnd: text().$type<LocalDate>(),
  },
  (table) => [
    uniqueIndex('timetables_active')
      .on(table.isActive)
      .where(sql`is_active = 1`),
    check('timetables_term', sql`(term_start IS NULL) = (term_end IS NULL) AND term_end >= term_start`),
  ],
);

export const periodTimes = sqliteTable(
  'period_times',
  {
    timetableId: text()
      .notNull()
      .references(() => timetables.id, { onDelete: 'cascade' }),
    period: integer().notNull(),
    startTime: text().$type<TimeOfDay>().notNull(),
    endTime: text().$type<TimeOfDay>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.timetableId, table.period] }),
    check('period_times_order', sql`end_time > start_time`),
  ],
);

export const holidays = sqliteTable(
  'holidays',
  {
    id: text().primaryKey(),
    timetableId: text()
      .notNull()
      .references(() => timetables.id, { onDelete: 'cascade' }),
    name: text(),
    startDate: text().$type<LocalDate>().notNull(),
    endDate: text().$type<LocalDate>().notNull(),
  },
  (table) => [index('holidays_timetable').on(table.timetableId), check('holidays_order', sql`end_date >= start_date`)],
);

export const substituteDays = sqliteTable(
  'substitute_days',
  {
    timetableId: text()
      .notNull()
      .references(() => timetables.id, { onDelete: 'cascade' }),
    date: text().$type<LocalDate>().notNull(),
    sourceDate: text().$type<LocalDate>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.timetableId, table.date] }),
    check('substitute_days_source', sql`source_date <> date`),
  ],
);

export const courses = sqliteTable(
  'courses',
  {
    id: text().primaryKey(),
    timetableId: text()
      .notNull()
      .references(() => timetables.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    room: text(),
    instructor: text(),
    credits: real().notNull(),
    memo: text(),
    color: text({ enum: COURSE_COLORS }).notNull(),
    absenceLimit: integer(),
    notifyEnabled: integer({ mode: 'boolean' }).notNull(),
    notifyMinutesBefore: integer().notNull(),
    notifyIncludeRoom: integer({ mode: 'boolean' }).notNull(),
    ...importStateColumns,
    searchText: text().notNull(),
  },
  (table) => [index('courses_timetable').on(table.timetableId)],
);

export const courseSlots = sqliteTable(
  'course_slots',
  {
    id: text().primaryKey(),
    courseId: text()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    label: text(),
    room: text(),
    isExam: integer({ mode: 'boolean' }).notNull(),
    notify: integer({ mode: 'boolean' }).notNull(),
    effectiveFrom: text().$type<LocalDate>(),
    effectiveUntil: text().$type<LocalDate>(),
    periodFrom: integer(),
    periodTo: integer(),
    startTime: text().$type<TimeOfDay>(),
    endTime: text().$type<TimeOfDay>(),
    weekday: integer().$type<Weekday>(),
    weekNumbers: integerList(),
    date: text().$type<LocalDate>(),
  },
  (table) => [
    index('course_slots_course').on(table.courseId),
    check(
      'course_slots_time',
      sql`(period_from >= 1 AND period_to >= period_from AND start_time IS NULL AND end_time IS NULL) IS TRUE OR (end_time > start_time AND period_from IS NULL AND period_to IS NULL) IS TRUE`,
    ),
    check(
      'course_slots_recurrence',
      sql`(weekday BETWEEN 0 AND 6 AND date IS NULL) IS TRUE OR (date IS NOT NULL AND weekday IS NULL AND week_numbers IS NULL)`,
    ),
  ],
);

export const sessionOverrides = sqliteTable(
  'session_overrides',
  {
    slotId: text()
      .notNull()
      .references(() => courseSlots.id, { onDelete: 'cascade' }),
    scheduledDate: text().$type<LocalDate>().notNull(),
    isCancelled: integer({ mode: 'boolean' }).notNull(),
    newDate: text().$type<LocalDate>(),
    room: text(),
    startTime: text().$type<TimeOfDay>(),
    endTime: text().$type<TimeOfDay>(),
  },
  (table) => [
    primaryKey({ columns: [table.slotId, table.scheduledDate] }),
    check('session_overrides_time', sql`(start_time IS NULL) = (end_time IS NULL) AND end_time > start_time`),
  ],
);

export const attendanceRecords = sqliteTable(
  'attendance_records',
  {
    slotId: text()
      .notNull()
      .references(() => courseSlots.id, { onDelete: 'cascade' }),
    scheduledDate: text().$type<LocalDate>().notNull(),
    status: text({ enum: ATTENDANCE_STATUSES }).notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.slotId, table.scheduledDate] })],
);

export const assignments = sqliteTable(
  'assignments',
  {
    id: text().primaryKey(),
    courseId: text().references(() => courses.id, { onDelete: 'set null' }),
    title: text().notNull(),
    kind: text({ enum: ASSIGNMENT_KINDS }).notNull(),
    deadline: integer().notNull(),
    memo: text(),
    doneAt: integer(),
    reminderOffsetsMinutes: integerList().notNull(),
    customReminderAt: integer(),
    seriesId: text(),
    ...importStateColumns,
    searchText: text().notNull(),
  },
  (table) => [
    index('assignments_deadline').on(table.deadline),
    index('assignments_incomplete')
      .on(table.deadline)
      .where(sql`done_at IS NULL`),
    index('assignments_custom_reminder')
      .on(table.customReminderAt)
      .where(sql`custom_reminder_at IS NOT NULL`),
    index('assignments_course').on(table.courseId, table.deadline),
    index('assignments_series')
      .on(table.seriesId)
      .where(sql`series_id IS NOT NULL`),
    index('assignments_import_key')
      .on(table.importKey)
      .where(sql`import_key IS NOT NULL`),
  ],
);

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    category: text({ enum: PLAN_CATEGORIES }).notNull(),
    startAt: integer(),
    endAt: integer(),
    startDate: text().$type<LocalDate>(),
    endDate: text().$type<LocalDate>(),
    location: text(),
    memo: text(),
    reminderOffsetMinutes: integer(),
    seriesId: text(),
    ...importStateColumns,
    searchText: text().notNull(),
  },
  (table) => [
    index('plans_timed').on(table.endAt, table.startAt),
    index('plans_all_day').on(table.endDate, table.startDate),
    index('plans_series')
      .on(table.seriesId)
      .where(sql`series_id IS NOT NULL`),
    index('plans_import_key')
      .on(table.importKey)
      .where(sql`import_key IS NOT NULL`),
    check(
      'plans_timing',
      sql`(end_at >= start_at AND start_date IS NULL AND end_date IS NULL) IS TRUE OR (end_date >= start_date AND start_at IS NULL AND end_at IS NULL) IS TRUE`,
    ),
  ],
);

/** Derived from the reminder settings of courses, assignments and plans. */
export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  ownerType: text({ enum: REMINDER_OWNER_TYPES }).notNull(),
  ownerId: text().notNull(),
  fireAt: integer().notNull(),
  osNotificationId: text(),
});

/** Has no row until a preference changes. */
export const preferences = sqliteTable(
  'preferences',
  {
    id: integer().primaryKey(),
    weekStart: integer().$type<Weekday>(),
    showWeekend: integer({ mode: 'boolean' }).notNull(),
    appearance: text({ enum: APPEARANCES }).notNull(),
    defaultCourseOffsetMinutes: integer(),
    defaultAssignmentOffsetsMinutes: integerList().notNull(),
    defaultPlanOffsetMinutes: integer(),
    lastBackupAt: integer(),
  },
  () => [check('preferences_single_row', sql`id = 1`)],
);
