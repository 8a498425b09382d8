import {
  findDateSpan,
  getLaterDate,
  getWeekday,
  isDateInRange,
  listDates,
  toSingleDateRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './dates';
import type { AttendanceStatus, Course, CourseSlot, SessionKey, SessionOverride, Timetable } from './model';
import { resolveSlotTime } from './periods';
import { findHoliday, findSubstituteDay, getWeekNumber, isDateInTerm } from './terms';
import { compareStrings } from './text';
import { toInstant, type Instant, type TimeRange } from './times';

/** One meeting of a slot. It is computed, never stored. */
export type Session = SessionKey &
  TimeRange & {
    /** Differs from `scheduledDate` when the session was moved. */
    date: LocalDate;
    room: string | null;
    course: Course;
    slot: CourseSlot;
    override: SessionOverride | null;
    /** The stored record's status; null while unrecorded. */
    attendanceStatus: AttendanceStatus | null;
    isCancelled: boolean;
  };

type SessionSource = { course: Course; slot: CourseSlot; scheduledDate: LocalDate };

/** The weekday and week number whose weekly slots meet on a date. `weekNumber` is null without a term. */
type TeachingDay = { weekday: Weekday; weekNumber: number | null };

export function getSessionId({ slotId, scheduledDate }: SessionKey): string {
  return `${slotId}/${scheduledDate}`;
}

export function getSessionStart(session: Session): Instant {
  return toInstant(session.date, session.startTime);
}

export function getSessionEnd(session: Session): Instant {
  return toInstant(session.date, session.endTime);
}

export function compareSessions(first: Session, second: Session): number {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.startTime, second.startTime) ||
    compareStrings(first.endTime, second.endTime) ||
    compareStrings(first.course.name, second.course.name)
  );
}

/** Returns every session held in `range`, cancelled ones included, in chronological order. */
export function listSessions(timetable: Timetable, range: DateRange): Session[] {
  const overrideById = new Map(timetable.overrides.map((override) => [getSessionId(override), override]));
  const sources = [
    ...listScheduledSources(timetable, range).filter(
      ({ slot, scheduledDate }) => !overrideById.get(getSessionId({ slotId: slot.id, scheduledDate }))?.newDate,
    ),
    ...listMovedSources(timetable, range),
  ];
  const scheduledDates = new Set(sources.map((source) => source.scheduledDate));
  const statusById = new Map(
    timetable.attendanceRecords
      .filter((record) => scheduledDates.has(record.scheduledDate))
      .map((record) => [getSessionId(record), record.status]),
  );

  return sources
    .map((source) => {
      const sessionId = getSessionId({ slotId: source.slot.id, scheduledDate: source.scheduledDate });
      return buildSession(timetable, source, overrideById.get(sessionId) ?? null, statusById.get(sessionId) ?? null);
    })
    .sort(compareSessions);
}

/** Returns undefined when the slot does not exist or does not meet on `key.scheduledDate`. */
export function findSession(timetable: Timetable, key: SessionKey): Session | undefined {
  const sessionId = getSessionId(key);
  const date =
    timetable.overrides.find((override) => getSessionId(override) === sessionId)?.newDate ?? key.scheduledDate;
  return listSessions(timetable, toSingleDateRange(date)).find((session) => getSessionId(session) === sessionId);
}

/** Returns `timetable` with only the course `courseId`, so that listSessions yields that course's sessions. */
export function selectCourse(timetable: Timetable, courseId: string): Timetable {
  const courses = timetable.courses.filter((course) => course.id === courseId);
  const slotIds = new Set(courses.flatMap((course) => course.slots.map((slot) => slot.id)));
  const belongsToCourse = ({ slotId }: SessionKey): boolean => slotIds.has(slotId);
  return {
    ...timetable,
    courses,
    overrides: timetable.overrides.filter(belongsToCourse),
    attendanceRecords: timetable.attendanceRecords.filter(belongsToCourse),
  };
}

/** Returns the dates of one-date slots and moved sessions: the only sessions that can fall outside the term. */
export function listExceptionDates({ courses, overrides }: Timetable): LocalDate[] {
  const slots = courses.flatMap((course) => course.slots);
  return [
    ...slots.flatMap(({ recurrence }) => (recurrence.kind === 'oneDate' ? recurrence.date : [])),
    ...overrides.flatMap(({ newDate }) => newDate ?? []),
  ];
}

/** Returns `term`, extended to the one-date and moved sessions. Returns null when there is neither. */
export function findTimetableSpan(timetable: Timetable, term: DateRange | null): DateRange | null {
  return findDateSpan([...(term === null ? [] : [term.from, term.to]), ...listExceptionDates(timetable)]);
}

/** No session is later than the result, provided that no weekly slot meets after `lastWeeklyDate`. */
export function getLastSessionDateBound(timetable: Timetable, lastWeeklyDate: LocalDate): LocalDate {
  return listExceptionDates(timetable).reduce(getLaterDate, lastWeeklyDate);
}

/** Also builds the history entry of an attendance record whose slot no longer meets on `scheduledDate`. */
export function buildSession(
  timetable: Pick<Timetable, 'periods'>,
  { course, slot, scheduledDate }: SessionSource,
  override: SessionOverride | null,
  attendanceStatus: AttendanceStatus | null,
): Session {
  const { startTime, endTime } = override?.time ?? resolveSlotTime(slot.time, timetable.periods);
  return {
    slotId: slot.id,
    scheduledDate,
    date: override?.newDate ?? scheduledDate,
    startTime,
    endTime,
    room: override?.room ?? slot.room ?? course.room,
    course,
    slot,
    override,
    attendanceStatus,
    isCancelled: attendanceStatus === null ? override?.isCancelled === true : attendanceStatus === 'cancelled',
  };
}

function listScheduledSources(timetable: Timetable, range: DateRange): SessionSource[] {
  const sources: SessionSource[] = [];
  for (const scheduledDate of listDates(range)) {
    const teachingDay = findTeachingDay(timetable, scheduledDate);
    for (const course of timetable.courses) {
      for (const slot of course.slots) {
        if (doesSlotMeet(slot, scheduledDate, teachingDay)) sources.push({ course, slot, scheduledDate });
      }
    }
  }
  return sources;
}

/** A holiday or a substitute day on the original date is a common reason for a move, so neither removes the session. */
function listMovedSources(timetable: Timetable, range: DateRange): SessionSource[] {
  const withoutHolidays = { ...timetable, holidays: [] };
  const withoutSubstituteDays = { ...withoutHolidays, substituteDays: [] };
  return timetable.overrides
    .filter(({ newDate }) => newDate !== null && isDateInRange(newDate, range))
    .flatMap((key) => findSource(withoutHolidays, key) ?? findSource(withoutSubstituteDays, key) ?? []);
}

function findSource(timetable: Timetable, { slotId, scheduledDate }: SessionKey): SessionSource | undefined {
  const sources = listScheduledSources(timetable, toSingleDateRange(scheduledDate));
  return sources.find(({ slot }) => slot.id === slotId);
}

/** Returns null when no weekly slot meets on `date`. A substitute day takes precedence over a holiday. */
function findTeachingDay({ term, holidays, substituteDays }: Timetable, date: LocalDate): TeachingDay | null {
  if (!isDateInTerm(date, term)) return null;
  const substituteDay = findSubstituteDay(substituteDays, date);
  if (substituteDay === undefined && findHoliday(holidays, date) !== undefined) return null;
  const sourceDate = substituteDay?.sourceDate ?? date;
  return { weekday: getWeekday(sourceDate), weekNumber: term === null ? null : getWeekNumber(term, sourceDate) };
}

function doesSlotMeet(slot: CourseSlot, date: LocalDate, teachingDay: TeachingDay | null): boolean {
  const { recurrence, effectiveFrom, effectiveUntil } = slot;
  if (recurrence.kind === 'oneDate') return recurrence.date === date;
  if (teachingDay === null || recurrence.weekday !== teachingDay.weekday) return false;
  if (effectiveFrom !== null && date < effectiveFrom) return false;
  if (effectiveUntil !== null && date > effectiveUntil) return false;
  const { weekNumbers } = recurrence;
  return weekNumbers === null || (teachingDay.weekNumber !== null && weekNumbers.includes(teachingDay.weekNumber));
}
