import { listCalendarSessions, selectCalendarTimetables, type Agenda } from '../domain/agenda/agenda';
import { doDateRangesOverlap, isDateInRange, type DateRange } from '../domain/dates';
import type { Plan, Timetable } from '../domain/model';
import { getOverlapSearchRange, listPlanOverlaps, type PlanOverlap } from '../domain/plans/planOverlaps';
import { isScheduleOrdered, toTiming, type PlanSchedule } from '../domain/plans/planSchedule';
import { listAssignmentsInRange } from './assignments';
import type { Database } from './database';
import { listPlansInRange } from './plans';
import { findTimetable, listTimetableSummaries } from './timetables';

/** Newest first. */
export function listCalendarTimetables(database: Database, range: DateRange): Timetable[] {
  return selectCalendarTimetables(listTimetableSummaries(database), range).flatMap(
    ({ id }) => findTimetable(database, id) ?? [],
  );
}

export function loadAgenda(database: Database, range: DateRange): Agenda {
  const timetables = listCalendarTimetables(database, range);
  return {
    sessions: listCalendarSessions(timetables, range),
    holidays: timetables
      .flatMap(({ holidays }) => holidays)
      .filter(({ startDate, endDate }) => doDateRangesOverlap({ from: startDate, to: endDate }, range)),
    substituteDays: timetables
      .flatMap(({ substituteDays }) => substituteDays)
      .filter(({ date }) => isDateInRange(date, range)),
    assignments: listAssignmentsInRange(database, range),
    plans: listPlansInRange(database, range),
  };
}

/** Returns what takes place during `occurrences`, except `editedPlan` itself. */
export function loadPlanOverlaps(
  database: Database,
  occurrences: PlanSchedule[],
  editedPlan: Plan | null,
): PlanOverlap[] {
  const range = getOverlapSearchRange(occurrences);
  if (range === null) return [];
  const { sessions, plans } = loadAgenda(database, range);
  return listPlanOverlaps(occurrences.filter(isScheduleOrdered).map(toTiming), {
    sessions,
    plans: plans.filter(({ id }) => id !== editedPlan?.id),
  });
}
