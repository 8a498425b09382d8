import { addDays, DAYS_PER_WEEK, getEarlierDate, getLaterDate, type DateRange, type LocalDate } from '../dates';
import type { Timetable } from '../model';
import {
  buildSession,
  compareSessions,
  getLastSessionDateBound,
  getSessionId,
  listExceptionDates,
  listSessions,
  type Session,
} from '../sessions';
import { toLocalDate } from '../times';

/** The length of one page of history for a timetable without a term. */
export const HISTORY_PAGE_WEEK_COUNT = 15;

/** `isRecordOnly` is true when an edit has removed the session and only its attendance record remains. */
export type HistoryEntry = Session & { isRecordOnly: boolean };

function getHistoryRange(timetable: Timetable, today: LocalDate, pageCount: number): DateRange {
  const { term } = timetable;
  if (term === null) return { from: addDays(today, -pageCount * HISTORY_PAGE_WEEK_COUNT * DAYS_PER_WEEK), to: today };
  return {
    from: listExceptionDates(timetable).reduce(getEarlierDate, term.from),
    to: getEarlierDate(today, getLastSessionDateBound(timetable, term.to)),
  };
}

/**
 * Returns the sessions that take attendance up to `today`, newest first, and an entry for each record whose session
 * an edit has removed. `pageCount` applies only to a timetable without a term.
 */
export function listSessionHistory(timetable: Timetable, today: LocalDate, pageCount = 1): HistoryEntry[] {
  const range = getHistoryRange(timetable, today, pageCount);
  const sessions = listSessions(timetable, range).filter((session) => !session.slot.isExam);
  const recordOnlySessions = listRecordOnlySessions(timetable, sessions).filter(
    (session) => timetable.term !== null || session.date >= range.from,
  );
  return [
    ...sessions.map((session) => ({ ...session, isRecordOnly: false })),
    ...recordOnlySessions.map((session) => ({ ...session, isRecordOnly: true })),
  ].sort((first, second) => compareSessions(second, first));
}

/** Returns the unrecorded sessions before `today`, newest first. Without a term, none predates the timetable. */
export function listUnrecordedSessions(timetable: Timetable, today: LocalDate): Session[] {
  const range = getHistoryRange(timetable, today, 1);
  const from = timetable.term === null ? getLaterDate(range.from, toLocalDate(timetable.createdAt)) : range.from;
  return listSessions(timetable, { from, to: range.to })
    .filter(
      (session) =>
        session.date < today && session.attendanceStatus === null && !session.isCancelled && !session.slot.isExam,
    )
    .reverse();
}

function listRecordOnlySessions(timetable: Timetable, sessions: readonly Session[]): Session[] {
  const sessionIds = new Set(sessions.map(getSessionId));
  const records = timetable.attendanceRecords.filter((record) => !sessionIds.has(getSessionId(record)));
  const overrideById = new Map(timetable.overrides.map((override) => [getSessionId(override), override]));
  return timetable.courses.flatMap((course) =>
    course.slots.flatMap((slot) =>
      records
        .filter((record) => record.slotId === slot.id)
        .map((record) =>
          buildSession(
            timetable,
            { course, slot, scheduledDate: record.scheduledDate },
            overrideById.get(getSessionId(record)) ?? null,
            record.status,
          ),
        ),
    ),
  );
}
