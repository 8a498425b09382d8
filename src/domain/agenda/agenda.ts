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

/** The active timetable contributes all of its sessions; another contributes on the dates that the calendar shows it. */
export function listCalendarSessions(timetables: readonly Timetable[], range: DateRange): Session[] {
  return timetables
    .flatMap((timetable) =>
      listSessions(timetable, range).filter(
        (session) => timetable.isActive || findCalendarTimetable(timetables, session.date) === timetable,
      ),
    )
    .sort(compareSessions);
}
