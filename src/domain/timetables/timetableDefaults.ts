/** Initial values for the timetable form and its date pickers. */
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getStartOfWeek,
  getWeekday,
  listDates,
  MONDAY,
  toSingleDateRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';
import type { Holiday, Timetable } from '../model';
import { DEFAULT_PERIOD_COUNT, DEFAULT_PERIODS } from '../periods';
import { countTermWeeks, getDateInTermWeek, isDateInTerm } from '../terms';
import type { HolidayFormValues, TimetableFormValues } from './timetableSchemas';

const DEFAULT_TERM_WEEK_COUNT = 15;
const FRIDAY: Weekday = 5;

type TermCalendar = Pick<TimetableFormValues, 'days' | 'term' | 'substituteDays'> & {
  holidays: Pick<Holiday, 'startDate' | 'endDate'>[];
};

export const DEFAULT_TIMETABLE_FORM_VALUES: TimetableFormValues = {
  title: '',
  days: [1, 2, 3, 4, 5],
  term: null,
  periods: DEFAULT_PERIODS.slice(0, DEFAULT_PERIOD_COUNT),
  holidays: [],
  substituteDays: [],
};

export function toHolidayFormValues(holiday: Holiday): HolidayFormValues {
  return { ...holiday, name: holiday.name ?? '' };
}

export function toTimetableFormValues({
  title,
  days,
  term,
  periods,
  holidays,
  substituteDays,
}: Timetable): TimetableFormValues {
  return { title, days, term, periods, holidays: holidays.map(toHolidayFormValues), substituteDays };
}

/** Keeps the days, the periods and the number of weeks. The term starts on the first Monday after the previous one. */
export function buildNextTermFormValues({ days, periods, term }: Timetable, today: LocalDate): TimetableFormValues {
  if (term === null) return { ...DEFAULT_TIMETABLE_FORM_VALUES, days, periods };
  const from = getStartOfWeek(getLaterDate(today, addDays(term.to, DAYS_PER_WEEK)), MONDAY);
  return { ...DEFAULT_TIMETABLE_FORM_VALUES, days, periods, term: suggestTerm(from, countTermWeeks(term)) };
}

/** The term starts on `from` and ends on the Friday of its last week, or on `from` if that is later. */
export function suggestTerm(from: LocalDate, weekCount = DEFAULT_TERM_WEEK_COUNT): DateRange {
  return { from, to: getLaterDate(from, getDateInTermWeek(toSingleDateRange(from), weekCount, FRIDAY)) };
}

/** The term ends on `to` and starts on the Monday of its first week. */
export function suggestTermEndingOn(to: LocalDate): DateRange {
  return { from: addDays(getStartOfWeek(to, MONDAY), -(DEFAULT_TERM_WEEK_COUNT - 1) * DAYS_PER_WEEK), to };
}

/** The end stays, unless the range is one day long or `from` passes the end; then the range keeps its length. */
export function setRangeStart(range: DateRange, from: LocalDate): DateRange {
  if (from <= range.to && range.from !== range.to) return { from, to: range.to };
  return { from, to: addDays(from, Math.max(countDaysBetween(range.from, range.to), 0)) };
}

function clampDateToTerm(date: LocalDate, term: DateRange | null): LocalDate {
  return term === null ? date : getEarlierDate(getLaterDate(date, term.from), term.to);
}

/** Holidays are usually copied from a calendar in date order, so the next one follows the last one entered. */
export function suggestHolidayDate(
  { term, holidays }: Pick<TermCalendar, 'term' | 'holidays'>,
  today: LocalDate,
): LocalDate {
  const lastHoliday = holidays.at(-1);
  return clampDateToTerm(lastHoliday === undefined ? today : addDays(lastHoliday.endDate, 1), term);
}

export function suggestSubstituteDate({ term, holidays, substituteDays }: TermCalendar, today: LocalDate): LocalDate {
  const previousDate = substituteDays.at(-1)?.date ?? holidays[0]?.endDate;
  return clampDateToTerm(previousDate === undefined ? today : addDays(previousDate, 1), term);
}

/** A substitute day usually replaces a lost class day, so this is the nearest holiday that no other one replaces. */
export function suggestSourceDate({ days, term, holidays, substituteDays }: TermCalendar, date: LocalDate): LocalDate {
  const isReplaced = (candidate: LocalDate): boolean =>
    substituteDays.some(({ sourceDate }) => sourceDate === candidate);
  const getDistance = (candidate: LocalDate): number => Math.abs(countDaysBetween(date, candidate));
  const [nearestLostDate] = holidays
    .flatMap(({ startDate, endDate }) => listDates({ from: startDate, to: endDate }))
    .filter((candidate) => days.includes(getWeekday(candidate)) && getWeekday(candidate) !== getWeekday(date))
    .filter((candidate) => isDateInTerm(candidate, term) && !isReplaced(candidate))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestLostDate ?? addDays(date, date === term?.from ? 1 : -1);
}
