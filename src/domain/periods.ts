import type { SlotTime } from './model';
import type { TimeRange } from './times';

export const DEFAULT_PERIOD_COUNT = 6;

export const DEFAULT_PERIODS: readonly TimeRange[] = [
  { startTime: '09:00', endTime: '10:30' },
  { startTime: '10:40', endTime: '12:10' },
  { startTime: '13:00', endTime: '14:30' },
  { startTime: '14:40', endTime: '16:10' },
  { startTime: '16:20', endTime: '17:50' },
  { startTime: '18:00', endTime: '19:30' },
  { startTime: '19:40', endTime: '20:30' },
  { startTime: '20:40', endTime: '21:30' },
  { startTime: '21:40', endTime: '22:30' },
  { startTime: '22:40', endTime: '23:30' },
];

export function getPeriod(periods: readonly TimeRange[], period: number): TimeRange {
  const range = periods[period - 1];
  if (range === undefined) {
    throw new RangeError(`period must be between 1 and periods.length (${periods.length}), received ${period}`);
  }
  return range;
}

export function resolveSlotTime(time: SlotTime, periods: readonly TimeRange[]): TimeRange {
  if (time.kind === 'customTime') return { startTime: time.startTime, endTime: time.endTime };
  return {
    startTime: getPeriod(periods, time.periodFrom).startTime,
    endTime: getPeriod(periods, time.periodTo).endTime,
  };
}

export function isDefaultPeriod({ startTime, endTime }: TimeRange, index: number): boolean {
  return startTime === DEFAULT_PERIODS[index]?.startTime && endTime === DEFAULT_PERIODS[index].endTime;
}
