import { doDateRangesOverlap, getLaterDate, listDates, type DateRange, type LocalDate } from '../dates';
import type { AssignmentWithCourse, Holiday, Plan, SubstituteDay, Timetable, TimetableSummary } from '../model';
import { compareSessions, listSessions, type Session } from '../sessions';
import { findCoveringTimetable } from '../terms';

/** Everything that the calendar shows in a date range. */
export type Agenda = {
  sessions: Session[];
  holidays: Holiday[];
  substituteDays: SubstituteDay[];
  assignments: AssignmentWithCourse[];
  plans: Plan[];
};

/**
 * Returns the timetable that covers `date`. Between terms it is the one that ended last, because exams often follow
 * the term's end. `timetables` must be ordered newest first.
 */
export function findCalendarTimetable<Summary extends TimetableSummary>(
  timetables: readonly Summary[],
  date: LocalDate,
): Summary | undefined {
  const coveringTimetable = findCoveringTimetable(timetables, date);
  if (coveringTimetable !== undefined) return coveringTimetable;
  const termEnds = timetables.flatMap(({ term }) => (term !== null && term.to < date ? term.to : []));
  return termEnds.length === 0 ? undefined : findCoveringTimetable(timetables, termEnds.reduce(getLaterDate));
}

/** Returns the active timetable and each one that the calendar shows in `range`. `timetables` must be ordered newest first. */
export function selectCalendarTimetables(
  timetables: readonly TimetableSummary[],
  range: DateRange,
): TimetableSummary[] {
  const firstTimetable = findCalendarTimetable(timetables, range.from);
  const candidates = timetables.filter(
    ({ id, isActive, term }) =>
      isActive || id === firstTimetable?.id || (term !== null && doDateRangesOverlap(term, range)),
  );
  const shownTimetables = new Set(listDates(range).map((date) => findCalendarTimetable(candidates, date)));
  return candidates.filter((timetable) => timetable.isActive || shownTimetables.has(timetable));
}

/**
 * Each date has the sessions of the timetable that the calendar shows on it. The active timetable adds its one-date
 * sessions outside its own term, except those that it inherited as a copy of the shown timetable.
 */
export function listCalendarSessions(timetables: readonly Timetable[], range: DateRange): Session[] {
  const shownSessions: Session[] = [];
  const additionalSessions: Session[] = [];
  for (const timetable of timetables) {
    for (const session of listSessions(timetable, range)) {
      if (findCalendarTimetable(timetables, session.date) === timetable) shownSessions.push(session);
      else if (timetable.isActive) additionalSessions.push(session);
    }
  }
  const isCopy = (session: Session): boolean =>
    shownSessions.some((shownSession) => compareSessions(shownSession, session) === 0);
  return [...shownSessions, ...additionalSessions.filter((session) => !isCopy(session))].sort(compareSessions);
}
