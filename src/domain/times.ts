/** Times of day, instants, and conversion between them in the device's time zone. */
import { buildDate, getDateParts, padTwoDigits, type DateRange, type LocalDate, addDays } from './dates';

/** A wall-clock time as `HH:mm`, from 00:00 to 23:59. String comparison orders these values. */
export type TimeOfDay = `${number}:${number}`;

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

/** `endTime` is exclusive and later than `startTime`. */
export type TimeRange = { startTime: TimeOfDay; endTime: TimeOfDay };

/** `end` is exclusive. */
export type InstantRange = { start: Instant; end: Instant };

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const FIRST_MINUTE_OF_DAY: TimeOfDay = '00:00';
export const LAST_MINUTE_OF_DAY: TimeOfDay = '23:59';

const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isTimeOfDay(value: unknown): value is TimeOfDay {
  return typeof value === 'string' && TIME_OF_DAY_PATTERN.test(value);
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Clamps `minuteOfDay` to 00:00–23:59. */
export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  const clampedMinute = Math.min(Math.max(minuteOfDay, 0), MINUTES_PER_DAY - 1);
  const hour = Math.floor(clampedMinute / MINUTES_PER_HOUR);
  return `${padTwoDigits(hour)}:${padTwoDigits(clampedMinute % MINUTES_PER_HOUR)}` as TimeOfDay;
}

export function getDurationMinutes({ startTime, endTime }: TimeRange): number {
  return toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

/** Keeps the duration, except that the end stops at 23:59. An invalid `range` keeps its end, so `startTime` can correct it. */
export function moveTimeRange(range: TimeRange, startTime: TimeOfDay): TimeRange {
  if (range.endTime <= range.startTime) return { ...range, startTime };
  return { startTime, endTime: fromMinuteOfDay(toMinuteOfDay(startTime) + getDurationMinutes(range)) };
}

export function doTimeRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startTime < second.endTime && second.startTime < first.endTime;
}

/** A time inside a DST gap moves forward by the length of the gap. */
export function toInstant(date: LocalDate, time: TimeOfDay): Instant {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 0, toMinuteOfDay(time)).getTime();
}

export function toLocalDate(instant: Instant): LocalDate {
  const date = new Date(instant);
  return buildDate({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

export function toTimeOfDay(instant: Instant): TimeOfDay {
  const date = new Date(instant);
  return fromMinuteOfDay(date.getHours() * MINUTES_PER_HOUR + date.getMinutes());
}

export function toInstantRange({ from, to }: DateRange): InstantRange {
  return { start: toInstant(from, FIRST_MINUTE_OF_DAY), end: toInstant(addDays(to, 1), FIRST_MINUTE_OF_DAY) };
}

/** Keeps the wall-clock time across a DST change. */
export function addCalendarDays(instant: Instant, dayCount: number): Instant {
  return toInstant(addDays(toLocalDate(instant), dayCount), toTimeOfDay(instant));
}
