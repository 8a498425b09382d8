import { listGroups } from '../collections';
import { MAX_PERIOD_COUNT } from '../limits';
import type { SlotTime } from '../model';
import { compareStrings } from '../text';
import {
  doTimeRangesOverlap,
  fromMinuteOfDay,
  getDurationMinutes,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type TimeRange,
} from '../times';

/** The file's own times serve as periods when at least this share of the meetings starts and ends on them. */
const MIN_ALIGNED_SHARE = 2 / 3;
const PERIOD_LENGTH_STEP_MINUTES = 30;

/** Uses periods when `time` starts and ends on their boundaries, and a custom time otherwise. */
export function toSlotTime({ startTime, endTime }: TimeRange, periods: readonly TimeRange[]): SlotTime {
  const periodFrom = periods.findIndex((period) => period.startTime === startTime) + 1;
  const periodTo = periods.findIndex((period) => period.endTime === endTime) + 1;
  return periodFrom > 0 && periodTo > 0
    ? { kind: 'periods', periodFrom, periodTo }
    : { kind: 'customTime', startTime, endTime };
}

/** Takes each time that overlaps none taken before it, in the order of `times`. */
function selectDisjointTimes(times: readonly TimeRange[]): TimeRange[] {
  const periods: TimeRange[] = [];
  for (const { startTime, endTime } of times) {
    const time = { startTime, endTime };
    if (!periods.some((period) => doTimeRangesOverlap(period, time))) periods.push(time);
  }
  return periods.sort((first, second) => compareStrings(first.startTime, second.startTime));
}

function findLatestEnd(times: readonly TimeRange[]): number {
  return times.reduce((latest, time) => Math.max(latest, toMinuteOfDay(time.endTime)), 0);
}

/** Adds a last period when classes run an hour or more past `periods`, so that the time axis covers them. */
function extendToLatestEnd(periods: TimeRange[], times: readonly TimeRange[]): TimeRange[] {
  const lastEnd = findLatestEnd(periods);
  const latestEnd = findLatestEnd(times);
  if (periods.length === MAX_PERIOD_COUNT || latestEnd - lastEnd < MINUTES_PER_HOUR) return periods;
  return [...periods, { startTime: fromMinuteOfDay(lastEnd), endTime: fromMinuteOfDay(latestEnd) }];
}

function buildEqualPeriods(times: readonly TimeRange[]): TimeRange[] {
  const earliestStart = times.reduce((earliest, time) => Math.min(earliest, toMinuteOfDay(time.startTime)), Infinity);
  const latestEnd = findLatestEnd(times);
  const firstMinute = Math.floor(earliestStart / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  const stepCount = Math.ceil((latestEnd - firstMinute) / MAX_PERIOD_COUNT / PERIOD_LENGTH_STEP_MINUTES);
  const length = Math.max(MINUTES_PER_HOUR, stepCount * PERIOD_LENGTH_STEP_MINUTES);
  return Array.from({ length: Math.ceil((latestEnd - firstMinute) / length) }, (_, index) => ({
    startTime: fromMinuteOfDay(firstMinute + index * length),
    endTime: fromMinuteOfDay(firstMinute + (index + 1) * length),
  }));
}

/** `times` holds one entry per meeting, and must not be empty. */
export function inferPeriods(times: readonly TimeRange[]): TimeRange[] {
  const groups = listGroups(times, (time) => time.startTime + time.endTime).sort(
    (first, second) => second.length - first.length,
  );
  const commonestFirst = groups.map((group) => group[0]);
  // Shortest first finds the single periods of which double periods consist.
  const shortestFirst = [...commonestFirst].sort(
    (first, second) => getDurationMinutes(first) - getDurationMinutes(second),
  );
  const fitsMeetings = (periods: TimeRange[]): boolean =>
    periods.length <= MAX_PERIOD_COUNT &&
    groups.filter((group) => toSlotTime(group[0], periods).kind === 'periods').flat().length >=
      MIN_ALIGNED_SHARE * times.length;
  const periods = [shortestFirst, commonestFirst].map(selectDisjointTimes).find(fitsMeetings);
  return periods ? extendToLatestEnd(periods, commonestFirst) : buildEqualPeriods(commonestFirst);
}
