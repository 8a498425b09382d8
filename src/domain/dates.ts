/** Calendar arithmetic on local dates. It uses integer day numbers, so no time zone or DST change affects it. */

/** A calendar date as `YYYY-MM-DD`. String comparison orders these values. */
export type LocalDate = `${number}-${number}-${number}`;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

/** `month` is 1–12. */
export type DateParts = { year: number; month: number; day: number };

export const DAYS_PER_WEEK = 7;
export const MONDAY: Weekday = 1;
export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const WEEKEND_DAYS: readonly Weekday[] = [6, 0];

export const MILLISECONDS_PER_DAY = 86_400_000;
/** The weekday of day number 0. */
export const EPOCH_WEEKDAY = 4;
const LOCAL_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function buildDate({ year, month, day }: DateParts): LocalDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` as LocalDate;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: LocalDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  const utcDate = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return buildDate({ year: utcDate.getUTCFullYear(), month: utcDate.getUTCMonth() + 1, day: utcDate.getUTCDate() });
}

/** Rejects dates that do not exist, such as 2027-02-31. */
export function isLocalDate(value: unknown): value is LocalDate {
  return (
    typeof value === 'string' &&
    LOCAL_DATE_PATTERN.test(value) &&
    fromDayNumber(toDayNumber(value as LocalDate)) === value
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** The result is negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Accepts any integer, negative ones included. */
export function toWeekday(dayIndex: number): Weekday {
  return (((dayIndex % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK) as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return toWeekday(toDayNumber(date) + EPOCH_WEEKDAY);
}

export function getStartOfWeek(date: LocalDate, weekStart: Weekday): LocalDate {
  return addDays(date, -toWeekday(getWeekday(date) - weekStart));
}

/** Returns the seven weekdays in display order, beginning with `weekStart`. */
export function listWeekdays(weekStart: Weekday): Weekday[] {
  return WEEKDAYS.map((offset) => toWeekday(weekStart + offset));
}

/** Returns an empty list when `range.to` is before `range.from`. */
export function listDates(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const lastDayNumber = toDayNumber(range.to);
  for (let dayNumber = toDayNumber(range.from); dayNumber <= lastDayNumber; dayNumber += 1) {
    dates.push(fromDayNumber(dayNumber));
  }
  return dates;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first <= second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first >= second ? first : second;
}

export function toSingleDateRange(date: LocalDate): DateRange {
  return { from: date, to: date };
}

export function getWeekRange(firstDate: LocalDate): DateRange {
  return { from: firstDate, to: addDays(firstDate, DAYS_PER_WEEK - 1) };
}

export function doDateRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.from <= second.to && second.from <= first.to;
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function advanceToWeekday(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, toWeekday(weekday - getWeekday(date)));
}

/** Returns null for an empty list. */
export function findDateSpan(dates: readonly LocalDate[]): DateRange | null {
  return dates.length === 0 ? null : { from: dates.reduce(getEarlierDate), to: dates.reduce(getLaterDate) };
}
