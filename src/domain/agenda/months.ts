/** Month arithmetic for the calendar, on integers. */
import {
  addDays,
  buildDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekday,
  toWeekday,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';

/** `year * 12 + month - 1`, so consecutive months have consecutive numbers. */
export type MonthNumber = number;

export type WeekCount = 4 | 5 | 6;

/** `firstColumn` is the zero-based column of day 1. */
export type MonthLayout = { firstColumn: number; dayCount: number; weekCount: WeekCount };

export const MONTHS_PER_YEAR = 12;

export function toMonthNumber(date: LocalDate): MonthNumber {
  const { year, month } = getDateParts(date);
  return year * MONTHS_PER_YEAR + month - 1;
}

export function getDateInMonth(monthNumber: MonthNumber, day: number): LocalDate {
  return buildDate({
    year: Math.floor(monthNumber / MONTHS_PER_YEAR),
    month: (monthNumber % MONTHS_PER_YEAR) + 1,
    day,
  });
}

/** `firstMonth` and `lastMonth` are inclusive. */
export function getMonthsDateRange(firstMonth: MonthNumber, lastMonth: MonthNumber): DateRange {
  return { from: getDateInMonth(firstMonth, 1), to: addDays(getDateInMonth(lastMonth + 1, 1), -1) };
}

export function countDaysInMonth(monthNumber: MonthNumber): number {
  return countDaysBetween(getDateInMonth(monthNumber, 1), getDateInMonth(monthNumber + 1, 1));
}

export function getMonthLayout(monthNumber: MonthNumber, weekStart: Weekday): MonthLayout {
  const firstColumn = toWeekday(getWeekday(getDateInMonth(monthNumber, 1)) - weekStart);
  const dayCount = countDaysInMonth(monthNumber);
  return { firstColumn, dayCount, weekCount: Math.ceil((firstColumn + dayCount) / DAYS_PER_WEEK) as WeekCount };
}

/** `firstMonth` and `lastMonth` are inclusive. */
export function listMonths(firstMonth: MonthNumber, lastMonth: MonthNumber): MonthNumber[] {
  return Array.from({ length: lastMonth - firstMonth + 1 }, (_value, index) => firstMonth + index);
}
