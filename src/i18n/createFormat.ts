import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import { addDays, countDaysBetween, getDateParts, type DateRange, type LocalDate, type Weekday } from '../domain/dates';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toLocalDate,
  toTimeOfDay,
  type Instant,
  type TimeOfDay,
  type TimeRange,
} from '../domain/times';
import type { Translate } from './catalog';

export type FormatSettings = { language: 'en' | 'ja'; dateLocale: string; uses24HourClock: boolean };

type WeekdayWidth = 'long' | 'short' | 'narrow';

/** Where `today` is passed, a date in another year includes its year. The examples are for en-GB. */
export type Format = {
  /** "9:00" */
  time: (time: TimeOfDay) => string;
  /** "10:40–12:10" */
  timeRange: (range: TimeRange) => string;
  /** "Monday 12 May" */
  longDate: (date: LocalDate, today?: LocalDate) => string;
  /** "12 May" */
  shortDate: (date: LocalDate, today?: LocalDate) => string;
  /** "Mon 12 May" */
  weekdayDate: (date: LocalDate, today?: LocalDate) => string;
  /** "Mon 12 May at 9:00" */
  dateTime: (instant: Instant, today?: LocalDate) => string;
  /** "12–16 May", "7 Apr – 25 Jul" */
  dateRange: (range: DateRange, today?: LocalDate) => string;
  /** "2025" */
  year: (date: LocalDate) => string;
  /** "May 2025" */
  monthYear: (date: LocalDate) => string;
  /** "Monday", "Mon", "M" */
  weekday: (weekday: Weekday, width: WeekdayWidth) => string;
  /** "Yesterday", "Today", "Tomorrow", otherwise as `weekdayDate` */
  relativeDay: (date: LocalDate, today: LocalDate) => string;
  /** "10 min", "1 h 30 min", "3 hours", "1 day" */
  duration: (minutes: number) => string;
  /** "in 8 min" */
  countdown: (minutes: number) => string;
  /** "At start", otherwise as `duration` */
  offset: (offsetMinutes: number) => string;
  /** "At start", "10 min before" */
  offsetBefore: (offsetMinutes: number) => string;
  /** "Mon, Wed and Fri" */
  list: (items: readonly string[]) => string;
  /** "Mon, Wed, Fri" */
  compactList: (items: readonly string[]) => string;
};

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;
/** ICU writes "5月12日月曜日", in which the day and the weekday run together. */
const UNSPACED_WEEKDAY_PATTERN = /日(.曜日)$/;
const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

function memoizeFormatter<Key>(formatKey: (key: Key) => string): (key: Key) => string {
  const textByKey = new Map<Key, string>();
  return (key) => {
    const text = textByKey.get(key) ?? formatKey(key);
    textByKey.set(key, text);
    return text;
  };
}

/** Constructs the `Intl.DateTimeFormat` on first use, because construction is slow on Hermes. */
function createDateFormatter(dateLocale: string, options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return memoizeFormatter((date) => {
    formatter ??= new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' });
    const { year, month, day } = getDateParts(date);
    return formatter.format(Date.UTC(year, month - 1, day));
  });
}

function isInAnotherYear(date: LocalDate, today: LocalDate | undefined): boolean {
  return today !== undefined && getDateParts(date).year !== getDateParts(today).year;
}

function createYearAwareFormatter(dateLocale: string, options: Intl.DateTimeFormatOptions): Format['shortDate'] {
  const formatWithoutYear = createDateFormatter(dateLocale, options);
  const formatWithYear = createDateFormatter(dateLocale, { ...options, year: 'numeric' });
  return (date, today) => (isInAnotherYear(date, today) ? formatWithYear(date) : formatWithoutYear(date));
}

export function createFormat(t: Translate, { language, dateLocale, uses24HourClock }: FormatSettings): Format {
  const timePattern = t(uses24HourClock ? 'format.time24Hour' : 'format.time12Hour');
  const formatTime = memoizeFormatter((time: TimeOfDay) =>
    dayjs(`${REFERENCE_SUNDAY}T${time}`).locale(language).format(timePattern),
  );
  const formatShortDate = createYearAwareFormatter(dateLocale, { day: 'numeric', month: 'short' });
  const formatWeekdayDate = createYearAwareFormatter(dateLocale, { weekday: 'short', day: 'numeric', month: 'short' });
  const formatLongDate = createYearAwareFormatter(dateLocale, { weekday: 'long', day: 'numeric', month: 'long' });
  const weekdayFormatters = {
    long: createDateFormatter(dateLocale, { weekday: 'long' }),
    short: createDateFormatter(dateLocale, { weekday: 'short' }),
    narrow: createDateFormatter(dateLocale, { weekday: 'narrow' }),
  };

  function formatDateRange({ from, to }: DateRange, today?: LocalDate): string {
    if (from === to) {
      return formatShortDate(from, today);
    }
    const fromParts = getDateParts(from);
    const toParts = getDateParts(to);
    if (fromParts.year === toParts.year && fromParts.month === toParts.month && !isInAnotherYear(to, today)) {
      // The day is the last number in "16 May", "May 16" and "5月16日".
      const dayRange = t('format.compactRange', { from: fromParts.day, to: toParts.day });
      return formatShortDate(to).replace(LAST_NUMBER_PATTERN, dayRange);
    }
    return t('format.range', { from: formatShortDate(from, today), to: formatShortDate(to, today) });
  }

  function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    return key === undefined ? formatWeekdayDate(date, today) : t(key);
  }

  function formatDuration(minutes: number): string {
    if (minutes < MINUTES_PER_HOUR) {
      return t('format.minutes', { count: minutes });
    }
    if (minutes % MINUTES_PER_DAY === 0) {
      return t('format.days', { count: minutes / MINUTES_PER_DAY });
    }
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    const remainingMinutes = minutes % MINUTES_PER_HOUR;
    return remainingMinutes === 0
      ? t('format.hours', { count: hours })
      : t('format.hoursAndMinutes', { hours, minutes: remainingMinutes });
  }

  function formatCompactList(items: readonly string[]): string {
    return items.join(t('format.listSeparator'));
  }

  function formatList(items: readonly string[]): string {
    const lastItem = items.at(-1) ?? '';
    return items.length < 2
      ? lastItem
      : t('format.listEnd', { leadingItems: formatCompactList(items.slice(0, -1)), lastItem });
  }

  return {
    time: formatTime,
    timeRange: ({ startTime, endTime }) =>
      t('format.compactRange', { from: formatTime(startTime), to: formatTime(endTime) }),
    longDate: (date, today) => formatLongDate(date, today).replace(UNSPACED_WEEKDAY_PATTERN, '日 $1'),
    shortDate: formatShortDate,
    weekdayDate: formatWeekdayDate,
    dateTime: (instant, today) =>
      t('format.dateTime', {
        date: formatWeekdayDate(toLocalDate(instant), today),
        time: formatTime(toTimeOfDay(instant)),
      }),
    dateRange: formatDateRange,
    year: createDateFormatter(dateLocale, { year: 'numeric' }),
    monthYear: createDateFormatter(dateLocale, { month: 'long', year: 'numeric' }),
    weekday: (weekday, width) => weekdayFormatters[width](addDays(REFERENCE_SUNDAY, weekday)),
    relativeDay: formatRelativeDay,
    duration: formatDuration,
    countdown: (minutes) => t('format.countdown', { duration: formatDuration(minutes) }),
    offset: (offsetMinutes) => (offsetMinutes === 0 ? t('format.atStart') : formatDuration(offsetMinutes)),
    offsetBefore: (offsetMinutes) =>
      offsetMinutes === 0 ? t('format.atStart') : t('format.before', { duration: formatDuration(offsetMinutes) }),
    list: formatList,
    compactList: formatCompactList,
  };
}
