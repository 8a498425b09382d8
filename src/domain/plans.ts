import type { DateRange } from './dates';
import type { PlanTiming } from './model';
import { toLocalDate } from './times';

/** Returns the dates on which a plan is listed. A timed end is exclusive, so an end at 00:00 adds no date. */
export function getPlanDateRange(timing: PlanTiming): DateRange {
  if (timing.kind === 'allDay') return { from: timing.startDate, to: timing.endDate };
  return { from: toLocalDate(timing.start), to: toLocalDate(Math.max(timing.start, timing.end - 1)) };
}
