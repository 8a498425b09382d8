/** Rules for repeating plans and assignments. A series is a set of ordinary records that share a `seriesId`. */
import {
  addDays,
  buildDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateParts,
  getEarlierDate,
  getWeekday,
  isLocalDate,
  listDates,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './dates';

/** The records that an edit or a deletion applies to: the opened one, or it and every later one of its series. */
export type SeriesScope = 'single' | 'following';

/** `until` is inclusive. */
export type WeeklyRepeat = { intervalWeeks: 1 | 2; weekdays: readonly Weekday[]; until: LocalDate };

const DEFAULT_REPEAT_WEEK_COUNT = 15;

/** Returns the date one year after `startDate`; 29 February gives 28 February. */
export function getMaxRepeatDate(startDate: LocalDate): LocalDate {
  const { year, month, day } = getDateParts(startDate);
  const sameDate = buildDate({ year: year + 1, month, day });
  return isLocalDate(sameDate) ? sameDate : buildDate({ year: year + 1, month, day: day - 1 });
}

/** Returns the end of `term` when it leaves room for a repeat, otherwise the date 15 weeks after `startDate`. */
export function getDefaultRepeatDate(startDate: LocalDate, term: DateRange | null): LocalDate {
  if (term === null || countDaysBetween(startDate, term.to) < DAYS_PER_WEEK) {
    return addDays(startDate, DEFAULT_REPEAT_WEEK_COUNT * DAYS_PER_WEEK);
  }
  return getEarlierDate(term.to, getMaxRepeatDate(startDate));
}

/**
 * Lists the dates from `startDate` to `until`, at most one year ahead, that fall on one of `weekdays`.
 * The interval counts seven-day periods from `startDate`, so the week-start preference does not affect it.
 */
export function listRepeatDates(startDate: LocalDate, { intervalWeeks, weekdays, until }: WeeklyRepeat): LocalDate[] {
  return listDates({ from: startDate, to: getEarlierDate(until, getMaxRepeatDate(startDate)) }).filter(
    (date, dayIndex) =>
      weekdays.includes(getWeekday(date)) && Math.floor(dayIndex / DAYS_PER_WEEK) % intervalWeeks === 0,
  );
}
