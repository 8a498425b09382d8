import { doDateRangesOverlap, listDates, type DateRange } from '../dates';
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

/** Returns the active timetable and each timetable that covers a date of `range`. `timetables` must be ordered newest first. */
export function selectCalendarTimetables(
  timetables: readonly TimetableSummary[],
  range: DateRange,
): TimetableSummary[] {
  const candidates = timetables.filter(
    ({ isActive, term }) => isActive || (term !== null && doDateRangesOverlap(term, range)),
  );
  const coveringTimetables = new Set(listDates(range).map((date) => findCoveringTimetable(candidates, date)));
  return candidates.filter((timetable) => timetable.isActive || coveringTimetables.has(timetable));
}

/** The active timetable contributes all of its sessions; another contributes on the dates that it covers. */
export function listCalendarSessions(timetables: readonly Timetable[], range: DateRange): Session[] {
  return timetables
    .flatMap((timetable) =>
      listSessions(timetable, range).filter(
        (session) => timetable.isActive || findCoveringTimetable(timetables, session.date) === timetable,
      ),
    )
    .sort(compareSessions);
}
