import { addDays, DAYS_PER_WEEK, toSingleDateRange, type LocalDate } from './dates';
import { MAX_TERM_WEEK_COUNT } from './limits';
import type { Timetable } from './model';
import {
  getLastSessionDateBound,
  getSessionEnd,
  getSessionStart,
  listSessions,
  selectCourse,
  type Session,
} from './sessions';
import { MILLISECONDS_PER_MINUTE, toLocalDate, type Instant } from './times';

const SEARCH_STEP_DAY_COUNT = 14;
const RECENT_SESSION_MINUTES = 30;
const EXAM_COUNTDOWN_DAY_COUNT = 14;

/** Without a term, weekly slots never end, so the search covers the length of the longest term. */
function getSearchEnd(timetable: Timetable, from: LocalDate): LocalDate {
  const lastWeeklyDate = timetable.term?.to ?? addDays(from, MAX_TERM_WEEK_COUNT * DAYS_PER_WEEK);
  return getLastSessionDateBound(timetable, lastWeeklyDate);
}

/** Returns the uncancelled sessions of the first date on or after `from` that has any; an empty list when none does. */
export function listNextDaySessions(timetable: Timetable, from: LocalDate): Session[] {
  if (timetable.courses.length === 0) return [];
  const searchEnd = getSearchEnd(timetable, from);
  for (let stepStart = from; stepStart <= searchEnd; stepStart = addDays(stepStart, SEARCH_STEP_DAY_COUNT)) {
    const range = { from: stepStart, to: addDays(stepStart, SEARCH_STEP_DAY_COUNT - 1) };
    const sessions = listSessions(timetable, range).filter((session) => !session.isCancelled);
    if (sessions.length > 0) return sessions.filter((session) => session.date === sessions[0]?.date);
  }
  return [];
}

/** Returns the first uncancelled session that starts after `now`, of any course when `courseId` is omitted. */
export function findNextSession(timetable: Timetable, now: Instant, courseId?: string): Session | undefined {
  const searchedTimetable = courseId === undefined ? timetable : selectCourse(timetable, courseId);
  const today = toLocalDate(now);
  return (
    listNextDaySessions(searchedTimetable, today).find((session) => getSessionStart(session) > now) ??
    listNextDaySessions(searchedTimetable, addDays(today, 1))[0]
  );
}

/** Returns the first uncancelled member of `sessions` that ends after `now`. */
export function findCurrentOrNextSession(sessions: readonly Session[], now: Instant): Session | undefined {
  return sessions.find((session) => !session.isCancelled && getSessionEnd(session) > now);
}

/** Returns the session in progress, otherwise the latest one that ended within RECENT_SESSION_MINUTES. */
export function findRecentSession(timetable: Timetable, now: Instant): Session | undefined {
  const today = toLocalDate(now);
  const startedSessions = listSessions(timetable, toSingleDateRange(today))
    .filter((session) => getSessionStart(session) <= now)
    .reverse();
  return (
    findCurrentOrNextSession(startedSessions, now) ??
    findCurrentOrNextSession(startedSessions, now - RECENT_SESSION_MINUTES * MILLISECONDS_PER_MINUTE)
  );
}

/** Returns the uncancelled exams from tomorrow to EXAM_COUNTDOWN_DAY_COUNT days after `today`. */
export function listUpcomingExams(timetable: Timetable, today: LocalDate): Session[] {
  const range = { from: addDays(today, 1), to: addDays(today, EXAM_COUNTDOWN_DAY_COUNT) };
  return listSessions(timetable, range).filter((session) => session.slot.isExam && !session.isCancelled);
}

/** Returns every session after `today`, cancelled ones included. Without a term, weekly slots cover `weekCount` weeks. */
export function listFutureSessions(timetable: Timetable, today: LocalDate, weekCount: number): Session[] {
  const lastWeeklyDate = timetable.term?.to ?? addDays(today, weekCount * DAYS_PER_WEEK);
  const to = getLastSessionDateBound(timetable, lastWeeklyDate);
  return listSessions(timetable, { from: addDays(today, 1), to });
}
