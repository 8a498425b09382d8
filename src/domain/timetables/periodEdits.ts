import { DEFAULT_PERIODS, isDefaultPeriod } from '../periods';
import {
  fromMinuteOfDay,
  getDurationMinutes,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type TimeOfDay,
  type TimeRange,
} from '../times';

export const PERIOD_LENGTH_OPTIONS_MINUTES: readonly number[] = [45, 50, 55, 60, 70, 75, 80, 90, 100, 105, 110, 120];

const DEFAULT_BREAK_MINUTES = 10;

function buildPeriod(startTime: TimeOfDay, lengthMinutes: number): TimeRange {
  return { startTime, endTime: fromMinuteOfDay(toMinuteOfDay(startTime) + lengthMinutes) };
}

/** Returns null when the periods differ in length. */
export function findCommonPeriodLength(periods: readonly TimeRange[]): number | null {
  const [length = null, ...otherLengths] = new Set(periods.map(getDurationMinutes));
  return otherLengths.length === 0 ? length : null;
}

/** Keeps every start time. An end time stops at 23:59. */
export function setPeriodLength(periods: readonly TimeRange[], lengthMinutes: number): TimeRange[] {
  return periods.map(({ startTime }) => buildPeriod(startTime, lengthMinutes));
}

/** Removes periods from the end, or appends periods that continue the existing pattern. */
export function setPeriodCount(periods: readonly TimeRange[], periodCount: number): TimeRange[] {
  const resizedPeriods = periods.slice(0, periodCount);
  while (resizedPeriods.length < periodCount) resizedPeriods.push(buildNextPeriod(resizedPeriods));
  return resizedPeriods;
}

function buildNextPeriod(periods: readonly TimeRange[]): TimeRange {
  const defaultPeriod = DEFAULT_PERIODS[periods.length];
  if (defaultPeriod !== undefined && periods.every(isDefaultPeriod)) return defaultPeriod;

  const lastPeriod = periods.at(-1) as TimeRange;
  const startMinute = toMinuteOfDay(lastPeriod.endTime) + getShortestBreakMinutes(periods);
  const latestStartMinute = MINUTES_PER_DAY - 2;
  return buildPeriod(fromMinuteOfDay(Math.min(startMinute, latestStartMinute)), getDurationMinutes(lastPeriod));
}

/** The shortest break is the regular one; a longer one is lunch. */
function getShortestBreakMinutes(periods: readonly TimeRange[]): number {
  const breaks = periods
    .flatMap(({ endTime }, index) => {
      const nextPeriod = periods[index + 1];
      return nextPeriod === undefined ? [] : [toMinuteOfDay(nextPeriod.startTime) - toMinuteOfDay(endTime)];
    })
    .filter((minutes) => minutes >= 0);
  return breaks.length === 0 ? DEFAULT_BREAK_MINUTES : Math.min(...breaks);
}
