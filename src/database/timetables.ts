import { desc, eq, sql } from 'drizzle-orm';

import type { LocalDate } from '../domain/dates';
import type { SessionKey, Timetable, TimetableSummary } from '../domain/model';
import { findSession, type Session } from '../domain/sessions';
import { findCoveringTimetable } from '../domain/terms';
import { listAttendanceRecords, upsertAttendanceRecords } from './attendanceRecords';
import { listCourses, upsertCourse } from './courses';
import { definePreparedQuery, type Database } from './database';
import { courses, courseSlots, holidays, periodTimes, substituteDays, timetables } from './schema';
import { listSessionOverrides, upsertSessionOverrides } from './sessionOverrides';
import { upsertRows } from './upsertRows';

export type TimetableSettings = Omit<Timetable, 'courses' | 'overrides' | 'attendanceRecords'>;

export type StoredSession = { timetable: Timetable; session: Session };

type TimetableRow = typeof timetables.$inferSelect;

const getQueries = definePreparedQuery((database) => {
  const timetableId = sql.placeholder('timetableId');
  return {
    all: database
      .select()
      .from(timetables)
      .orderBy(desc(timetables.createdAt), sql`rowid DESC`)
      .prepare(),
    byId: database.select().from(timetables).where(eq(timetables.id, timetableId)).prepare(),
    active: database
      .select()
      .from(timetables)
      .where(sql`${timetables.isActive} = 1`)
      .prepare(),
    periods: database
      .select({ startTime: periodTimes.startTime, endTime: periodTimes.endTime })
      .from(periodTimes)
      .where(eq(periodTimes.timetableId, timetableId))
      .orderBy(periodTimes.period)
      .prepare(),
    holidays: database
      .select({ id: holidays.id, name: holidays.name, startDate: holidays.startDate, endDate: holidays.endDate })
      .from(holidays)
      .where(eq(holidays.timetableId, timetableId))
      .orderBy(holidays.startDate)
      .prepare(),
    substituteDays: database
      .select({ date: substituteDays.date, sourceDate: substituteDays.sourceDate })
      .from(substituteDays)
      .where(eq(substituteDays.timetableId, timetableId))
      .orderBy(substituteDays.date)
      .prepare(),
  };
});

/** Newest first. */
export function listTimetableSummaries(database: Database): TimetableSummary[] {
  return getQueries(database).all.all().map(toSummary);
}

export function findTimetable(database: Database, timetableId: string): Timetable | null {
  const row = getQueries(database).byId.get({ timetableId });
  return row === undefined ? null : loadTimetable(database, row);
}

export function findActiveTimetable(database: Database): Timetable | null {
  const row = getQueries(database).active.get();
  return row === undefined ? null : loadTimetable(database, row);
}

export function findTimetableByCourseId(database: Database, courseId: string): Timetable | null {
  const row = database.select({ timetableId: courses.timetableId }).from(courses).where(eq(courses.id, courseId)).get();
  return row === undefined ? null : findTimetable(database, row.timetableId);
}

export function findTimetableBySlotId(database: Database, slotId: string): Timetable | null {
  const row = database
    .select({ courseId: courseSlots.courseId })
    .from(courseSlots)
    .where(eq(courseSlots.id, slotId))
    .get();
  return row === undefined ? null : findTimetableByCourseId(database, row.courseId);
}

/** Returns the timetable that the calendar shows on `date`. */
export function findTimetableByDate(database: Database, date: LocalDate): Timetable | null {
  const summary = findCoveringTimetable(listTimetableSummaries(database), date);
  return summary === undefined ? findActiveTimetable(database) : findTimetable(database, summary.id);
}

export function findStoredSession(database: Database, key: SessionKey): StoredSession | null {
  const timetable = findTimetableBySlotId(database, key.slotId);
  const session = timetable === null ? undefined : findSession(timetable, key);
  return timetable === null || session === undefined ? null : { timetable, session };
}

/** Inserts or updates the timetable and replaces its periods, holidays and substitute days. An active one deactivates the others. */
export function upsertTimetableSettings(database: Database, settings: TimetableSettings): void {
  const { id: timetableId, title, days, isActive, createdAt, term } = settings;
  if (isActive) deactivateTimetables(database);
  upsertRows(database, timetables, [
    { id: timetableId, title, days, isActive, createdAt, termStart: term?.from ?? null, termEnd: term?.to ?? null },
  ]);
  for (const table of [periodTimes, holidays, substituteDays]) {
    database.delete(table).where(eq(table.timetableId, timetableId)).run();
  }
  upsertRows(
    database,
    periodTimes,
    settings.periods.map((range, index) => ({ ...range, timetableId, period: index + 1 })),
  );
  upsertRows(
    database,
    holidays,
    settings.holidays.map((holiday) => ({ ...holiday, timetableId })),
  );
  upsertRows(
    database,
    substituteDays,
    settings.substituteDays.map((substituteDay) => ({ ...substituteDay, timetableId })),
  );
}

/** Stores `timetable` with everything that it contains. */
export function insertTimetable(database: Database, timetable: Timetable): void {
  upsertTimetableSettings(database, timetable);
  for (const course of timetable.courses) upsertCourse(database, { ...course, timetableId: timetable.id });
  upsertSessionOverrides(database, timetable.overrides);
  upsertAttendanceRecords(database, timetable.attendanceRecords, timetable.createdAt);
}

/** Changes nothing when `timetableId` does not exist, so one timetable always stays active. */
export function activateTimetable(database: Database, timetableId: string): void {
  if (getQueries(database).byId.get({ timetableId }) === undefined) return;
  deactivateTimetables(database);
  database.update(timetables).set({ isActive: true }).where(eq(timetables.id, timetableId)).run();
}

function deactivateTimetables(database: Database): void {
  database
    .update(timetables)
    .set({ isActive: false })
    .where(sql`${timetables.isActive} = 1`)
    .run();
}

function toSummary({ id, title, isActive, createdAt, termStart, termEnd }: TimetableRow): TimetableSummary {
  return {
    id,
    title,
    isActive,
    createdAt,
    term: termStart === null || termEnd === null ? null : { from: termStart, to: termEnd },
  };
}

function loadTimetable(database: Database, row: TimetableRow): Timetable {
  const queries = getQueries(database);
  const timetableId = row.id;
  return {
    ...toSummary(row),
    days: row.days,
    periods: queries.periods.all({ timetableId }),
    holidays: queries.holidays.all({ timetableId }),
    substituteDays: queries.substituteDays.all({ timetableId }),
    courses: listCourses(database, timetableId),
    overrides: listSessionOverrides(database, timetableId),
    attendanceRecords: listAttendanceRecords(database, timetableId),
  };
}
