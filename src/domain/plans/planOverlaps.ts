import type { Agenda } from '../agenda/agenda';
import { getEarlierDate, type DateRange } from '../dates';
import type { PlanTiming } from '../model';
import type { PlanSchedule } from './planSchedule';
import { getMaxRepeatDate } from '../series';
import { getSessionEnd, getSessionStart } from '../sessions';
import type { InstantRange } from '../times';

/** A session or another plan that takes place during the edited plan. */
export type PlanOverlap = InstantRange & { title: string };

/** Returns the dates to search for overlaps, one year at most, or null when `occurrences` is empty. */
export function getOverlapSearchRange(occurrences: readonly PlanSchedule[]): DateRange | null {
  const first = occurrences[0];
  const last = occurrences.at(-1);
  if (first === undefined || last === undefined) return null;
  return { from: first.startDate, to: getEarlierDate(last.endDate, getMaxRepeatDate(first.startDate)) };
}

/** Ordered by start. All-day plans and cancelled sessions occupy no time, and touching ranges do not overlap. */
export function listPlanOverlaps(
  timings: readonly PlanTiming[],
  { sessions, plans }: Pick<Agenda, 'sessions' | 'plans'>,
): PlanOverlap[] {
  const candidates = [
    ...sessions
      .filter((session) => !session.isCancelled)
      .map((session) => ({ title: session.course.name, start: getSessionStart(session), end: getSessionEnd(session) })),
    ...plans.flatMap(({ title, timing }) =>
      timing.kind === 'timed' ? { title, start: timing.start, end: timing.end } : [],
    ),
  ];
  return candidates
    .filter(({ start, end }) =>
      timings.some((timing) => timing.kind === 'timed' && timing.start < end && start < timing.end),
    )
    .sort((first, second) => first.start - second.start);
}
