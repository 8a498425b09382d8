import { MILLISECONDS_PER_DAY, type DateRange, type LocalDate } from '../dates';
import type { PlanTiming } from '../model';
import { toLocalDate, toTimeOfDay, type TimeOfDay } from '../times';

/** Returns the dates on which a plan is listed. A timed end is exclusive, so an end at 00:00 adds no date. */
export function getPlanDateRange(timing: PlanTiming): DateRange {
  if (timing.kind === 'allDay') return { from: timing.startDate, to: timing.endDate };
  return { from: toLocalDate(timing.start), to: toLocalDate(Math.max(timing.start, timing.end - 1)) };
}

/** `startTime` is null when the plan does not start at a time on `date`, and `endTime` when it does not end at one. */
export function getPlanTimesOnDate(
  timing: PlanTiming,
  date: LocalDate,
): { startTime: TimeOfDay | null; endTime: TimeOfDay | null } {
  if (timing.kind === 'allDay') return { startTime: null, endTime: null };
  const { from, to } = getPlanDateRange(timing);
  return {
    startTime: date === from ? toTimeOfDay(timing.start) : null,
    endTime: date === to ? toTimeOfDay(timing.end) : null,
  };
}

/** A night shift covers two dates, but reads as one range of times. */
export function isShorterThanDay(timing: PlanTiming): boolean {
  return timing.kind === 'timed' && timing.end - timing.start < MILLISECONDS_PER_DAY;
}
