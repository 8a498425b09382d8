/**
 * Expands a recurrence rule with day numbers. ical.js's iterator is not used: it cannot skip to a date, and it never
 * returns for a rule that matches no date, such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
 */
import { MONTHS_PER_YEAR } from '../agenda/months';
import { DAYS_PER_WEEK, EPOCH_WEEKDAY, MILLISECONDS_PER_DAY, toWeekday } from '../dates';
import { MILLISECONDS_PER_MINUTE } from '../times';
import { getStartOfDay, MILLISECONDS_PER_HOUR, MILLISECONDS_PER_SECOND } from './dateValues';
import type { Frequency, RecurrenceRule, WallClock } from './types';

/** `to` is exclusive. Expansion stops after `maxCount` results. */
export type ExpansionWindow = { from: WallClock; to: WallClock; maxCount: number };

/** Day numbers; `end` is exclusive. */
type DaySpan = { start: number; end: number };

const SUB_DAILY_STEPS: Partial<Record<Frequency, number>> = {
  SECONDLY: MILLISECONDS_PER_SECOND,
  MINUTELY: MILLISECONDS_PER_MINUTE,
  HOURLY: MILLISECONDS_PER_HOUR,
};

function getMonthNumber(dayNumber: number): number {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

function getMonthSpan(monthNumber: number, monthCount: number): DaySpan {
  const year = Math.floor(monthNumber / MONTHS_PER_YEAR);
  const monthIndex = monthNumber % MONTHS_PER_YEAR;
  return {
    start: Date.UTC(year, monthIndex) / MILLISECONDS_PER_DAY,
    end: Date.UTC(year, monthIndex + monthCount) / MILLISECONDS_PER_DAY,
  };
}

/** A cycle is one day, week, month or year, according to the frequency. Consecutive cycles have consecutive numbers. */
function getCycleNumber(rule: RecurrenceRule, dayNumber: number): number {
  if (rule.frequency === 'DAILY') return dayNumber;
  if (rule.frequency === 'WEEKLY') return Math.floor((dayNumber + EPOCH_WEEKDAY - rule.weekStart) / DAYS_PER_WEEK);
  return Math.floor(getMonthNumber(dayNumber) / (rule.frequency === 'YEARLY' ? MONTHS_PER_YEAR : 1));
}

function getCycleSpan(rule: RecurrenceRule, cycleNumber: number): DaySpan {
  if (rule.frequency === 'DAILY') return { start: cycleNumber, end: cycleNumber + 1 };
  if (rule.frequency === 'MONTHLY') return getMonthSpan(cycleNumber, 1);
  if (rule.frequency === 'YEARLY') return getMonthSpan(cycleNumber * MONTHS_PER_YEAR, MONTHS_PER_YEAR);
  const start = cycleNumber * DAYS_PER_WEEK - EPOCH_WEEKDAY + rule.weekStart;
  return { start, end: start + DAYS_PER_WEEK };
}

/** RFC 5545 takes the day from DTSTART when the rule names none. */
function applyDefaults(rule: RecurrenceRule, start: WallClock): RecurrenceRule {
  if (rule.frequency === 'DAILY' || rule.byDay.length > 0 || rule.byMonthDay.length > 0) return rule;
  const date = new Date(start);
  if (rule.frequency === 'WEEKLY') return { ...rule, byDay: [{ weekday: date.getUTCDay(), ordinal: 0 }] };
  const needsMonth = rule.frequency === 'YEARLY' && rule.byMonth.length === 0;
  return { ...rule, byMonthDay: [date.getUTCDate()], byMonth: needsMonth ? [date.getUTCMonth() + 1] : rule.byMonth };
}

/** Lists the days of `span` that BYDAY selects, in no order. An ordinal counts within `span`. */
function selectWeekdays(rule: RecurrenceRule, span: DaySpan): number[] {
  const days: number[] = [];
  if (rule.byDay.length === 0) {
    for (let day = span.start; day < span.end; day += 1) days.push(day);
  }
  for (const { weekday, ordinal } of rule.byDay) {
    const firstDay = span.start + toWeekday(weekday - span.start - EPOCH_WEEKDAY);
    for (let day = firstDay, position = 1; day < span.end; day += DAYS_PER_WEEK, position += 1) {
      const positionFromEnd = Math.floor((day - span.end) / DAYS_PER_WEEK);
      if (ordinal === 0 || ordinal === position || ordinal === positionFromEnd) days.push(day);
    }
  }
  return days;
}

function matchesMonthParts({ byMonth, byMonthDay }: RecurrenceRule, dayNumber: number): boolean {
  const monthNumber = getMonthNumber(dayNumber);
  if (byMonth.length > 0 && !byMonth.includes((monthNumber % MONTHS_PER_YEAR) + 1)) return false;
  if (byMonthDay.length === 0) return true;
  const month = getMonthSpan(monthNumber, 1);
  return byMonthDay.includes(dayNumber - month.start + 1) || byMonthDay.includes(dayNumber - month.end);
}

function listCycleDays(rule: RecurrenceRule, cycleNumber: number): number[] {
  let days =
    rule.frequency === 'YEARLY' && rule.byMonth.length > 0
      ? rule.byMonth.flatMap((month) =>
          selectWeekdays(rule, getMonthSpan(cycleNumber * MONTHS_PER_YEAR + month - 1, 1)),
        )
      : selectWeekdays(rule, getCycleSpan(rule, cycleNumber));
  if (rule.byMonth.length > 0 || rule.byMonthDay.length > 0) days = days.filter((day) => matchesMonthParts(rule, day));
  if (days.length > 1) days = [...new Set(days)].sort((first, second) => first - second);
  if (rule.bySetPosition.length === 0) return days;
  const dayCount = days.length;
  return days.filter(
    (_, index) => rule.bySetPosition.includes(index + 1) || rule.bySetPosition.includes(index - dayCount),
  );
}

function listTimesOfDay({ byHour, byMinute }: RecurrenceRule, start: WallClock): number[] {
  if (byHour.length === 0 && byMinute.length === 0) return [start - getStartOfDay(start)];
  const date = new Date(start);
  const hours = byHour.length > 0 ? byHour : [date.getUTCHours()];
  const minutes = byMinute.length > 0 ? byMinute : [date.getUTCMinutes()];
  return hours.flatMap((hour) =>
    minutes.map((minute) => hour * MILLISECONDS_PER_HOUR + minute * MILLISECONDS_PER_MINUTE),
  );
}

function expandFixedStep(step: number, count: number, start: WallClock, expansionWindow: ExpansionWindow): WallClock[] {
  const starts: WallClock[] = [];
  const endIndex = Math.min(count, (expansionWindow.to - start) / step);
  const firstIndex = Math.max(0, Math.ceil((expansionWindow.from - start) / step));
  for (let index = firstIndex; index < endIndex && starts.length < expansionWindow.maxCount; index += 1) {
    starts.push(start + index * step);
  }
  return starts;
}

function expandCycles(rule: RecurrenceRule, start: WallClock, expansionWindow: ExpansionWindow): WallClock[] {
  const starts: WallClock[] = [];
  const timesOfDay = listTimesOfDay(rule, start);
  const getCycleAt = (wallClock: WallClock): number =>
    getCycleNumber(rule, Math.floor(wallClock / MILLISECONDS_PER_DAY));
  const lastCycle = getCycleAt(expansionWindow.to);
  let cycle = getCycleAt(start);
  // COUNT includes the occurrences before the window, so only a rule without it can skip cycles.
  if (rule.count === null && expansionWindow.from > start) {
    cycle += Math.floor((getCycleAt(expansionWindow.from) - cycle) / rule.interval) * rule.interval;
  }
  let remainingCount = rule.count ?? Infinity;
  for (; cycle <= lastCycle; cycle += rule.interval) {
    for (const day of listCycleDays(rule, cycle)) {
      for (const timeOfDay of timesOfDay) {
        const candidate = day * MILLISECONDS_PER_DAY + timeOfDay;
        if (candidate < start) continue;
        if (remainingCount === 0 || candidate >= expansionWindow.to || starts.length === expansionWindow.maxCount)
          return starts;
        remainingCount -= 1;
        if (candidate >= expansionWindow.from) starts.push(candidate);
      }
    }
  }
  return starts;
}

/** Lists the starts inside `expansionWindow` in ascending order. The caller applies UNTIL, which needs the time zone. */
export function expandRule(rule: RecurrenceRule, start: WallClock, expansionWindow: ExpansionWindow): WallClock[] {
  if (expansionWindow.to <= expansionWindow.from) return [];
  const step = SUB_DAILY_STEPS[rule.frequency];
  if (step) return expandFixedStep(step * rule.interval, rule.count ?? Infinity, start, expansionWindow);
  return expandCycles(applyDefaults(rule, start), start, expansionWindow);
}
