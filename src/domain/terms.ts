import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getStartOfWeek,
  isDateInRange,
  MONDAY,
  toWeekday,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './dates';
import type { Holiday, SubstituteDay, TimetableSummary } from './model';

/**
 * Week 1 is the Monday-to-Sunday week that contains `term.from`, regardless of the week-start preference.
 * The result is 0 or negative for earlier weeks.
 */
export function getWeekNumber(term: DateRange, date: LocalDate): number {
  return Math.floor(countDaysBetween(getStartOfWeek(term.from, MONDAY), date) / DAYS_PER_WEEK) + 1;
}

export function countTermWeeks(term: DateRange): number {
  return getWeekNumber(term, term.to);
}

export function getDateInTermWeek(term: DateRange, weekNumber: number, weekday: Weekday): LocalDate {
  return addDays(getStartOfWeek(term.from, MONDAY), (weekNumber - 1) * DAYS_PER_WEEK + toWeekday(weekday - MONDAY));
}

/** A null `term` contains every date. */
export function isDateInTerm(date: LocalDate, term: DateRange | null): boolean {
  return term === null || isDateInRange(date, term);
}

export function findHoliday(holidays: readonly Holiday[], date: LocalDate): Holiday | undefined {
  return holidays.find((holiday) => date >= holiday.startDate && date <= holiday.endDate);
}

export function findSubstituteDay(
  substituteDays: readonly SubstituteDay[],
  date: LocalDate,
): SubstituteDay | undefined {
  return substituteDays.find((substituteDay) => substituteDay.date === date);
}

/**
 * Returns the active timetable when its term contains `date`, otherwise the newest timetable whose term does.
 * `timetables` must be ordered newest first.
 */
export function findCoveringTimetable<Summary extends TimetableSummary>(
  timetables: readonly Summary[],
  date: LocalDate,
): Summary | undefined {
  return (
    timetables.find((timetable) => timetable.isActive && isDateInTerm(date, timetable.term)) ??
    timetables.find((timetable) => timetable.term !== null && isDateInRange(date, timetable.term))
  );
}

/** Returns the newest timetable whose term starts after `term` ends. `timetables` must be ordered newest first. */
export function findLaterTimetable(
  timetables: readonly TimetableSummary[],
  term: DateRange | null,
): TimetableSummary | undefined {
  return timetables.find((timetable) => term !== null && timetable.term !== null && timetable.term.from > term.to);
}
