/** A plan's dates and wall-clock times, as its form holds them. */
import { addDays, countDaysBetween, getLaterDate, type LocalDate } from '../dates';
import type { PlanTiming } from '../model';
import { getPlanDateRange } from './plans';
import {
  fromMinuteOfDay,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
  toTimeOfDay,
  type Instant,
  type TimeOfDay,
} from '../times';

/** The times are kept while `isAllDay` is true, so that switching it off restores them. */
export type PlanSchedule = {
  isAllDay: boolean;
  startDate: LocalDate;
  startTime: TimeOfDay;
  endDate: LocalDate;
  endTime: TimeOfDay;
};

const DEFAULT_TIMES = { startTime: '18:00', endTime: '19:00' } as const;
const LAST_HOUR = 23;
const MAX_OVERNIGHT_MINUTES = 12 * MINUTES_PER_HOUR;

function getWallClockMinutes({ startDate, startTime, endDate, endTime }: PlanSchedule): number {
  return countDaysBetween(startDate, endDate) * MINUTES_PER_DAY + toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

export function isScheduleOrdered(schedule: PlanSchedule): boolean {
  return schedule.isAllDay ? schedule.endDate >= schedule.startDate : getWallClockMinutes(schedule) >= 0;
}

/** One hour long. It starts at the next full hour when `date` is today, otherwise at 18:00. */
export function buildDefaultSchedule(date: LocalDate, now: Instant): PlanSchedule {
  const schedule = { isAllDay: false, startDate: date, endDate: date, ...DEFAULT_TIMES };
  if (date !== toLocalDate(now)) return schedule;
  const nextHour = Math.floor(toMinuteOfDay(toTimeOfDay(now)) / MINUTES_PER_HOUR) + 1;
  return moveStartTime(schedule, fromMinuteOfDay(Math.min(nextHour, LAST_HOUR) * MINUTES_PER_HOUR));
}

/** Keeps the times and the number of days. */
export function moveStartDate(schedule: PlanSchedule, startDate: LocalDate): PlanSchedule {
  return {
    ...schedule,
    startDate,
    endDate: addDays(startDate, countDaysBetween(schedule.startDate, schedule.endDate)),
  };
}

/** Keeps the duration, unless it is negative: then the new start is a correction, and the end stays. */
export function moveStartTime(schedule: PlanSchedule, startTime: TimeOfDay): PlanSchedule {
  if (!isScheduleOrdered(schedule)) return { ...schedule, startTime };
  const endMinute = toMinuteOfDay(startTime) + getWallClockMinutes(schedule);
  return {
    ...schedule,
    startTime,
    endDate: addDays(schedule.startDate, Math.floor(endMinute / MINUTES_PER_DAY)),
    endTime: fromMinuteOfDay(endMinute % MINUTES_PER_DAY),
  };
}

/**
 * For a plan shorter than a day, `endTime` also decides the end date: 22:00 to 02:00 ends on the next day.
 * An overnight duration above 12 hours is more likely a mistake, so it is left for validation to report.
 */
export function changeEndTime(schedule: PlanSchedule, endTime: TimeOfDay): PlanSchedule {
  if (getWallClockMinutes(schedule) >= MINUTES_PER_DAY) return { ...schedule, endTime };
  if (endTime >= schedule.startTime) return { ...schedule, endTime, endDate: schedule.startDate };
  const overnightSchedule = { ...schedule, endTime, endDate: addDays(schedule.startDate, 1) };
  return getWallClockMinutes(overnightSchedule) <= MAX_OVERNIGHT_MINUTES ? overnightSchedule : { ...schedule, endTime };
}

/** An all-day plan covers the dates on which the timed plan was listed. */
export function changeAllDay(schedule: PlanSchedule, isAllDay: boolean): PlanSchedule {
  if (!isAllDay) return changeEndTime({ ...schedule, isAllDay }, schedule.endTime);
  const lastDate = getPlanDateRange(toTiming(schedule)).to;
  return { ...schedule, isAllDay, endDate: getLaterDate(schedule.startDate, lastDate) };
}

export function toTiming(schedule: PlanSchedule): PlanTiming {
  const { isAllDay, startDate, startTime, endDate, endTime } = schedule;
  if (isAllDay) return { kind: 'allDay', startDate, endDate };
  const start = toInstant(startDate, startTime);
  const end = toInstant(endDate, endTime);
  // A start inside a DST gap moves forward and can reach the end; the plan then keeps its duration.
  return {
    kind: 'timed',
    start,
    end: end > start ? end : start + getWallClockMinutes(schedule) * MILLISECONDS_PER_MINUTE,
  };
}

export function toSchedule(timing: PlanTiming): PlanSchedule {
  if (timing.kind === 'allDay') {
    return { isAllDay: true, startDate: timing.startDate, endDate: timing.endDate, ...DEFAULT_TIMES };
  }
  return {
    isAllDay: false,
    startDate: toLocalDate(timing.start),
    startTime: toTimeOfDay(timing.start),
    endDate: toLocalDate(timing.end),
    endTime: toTimeOfDay(timing.end),
  };
}

/** Ignores the times of all-day schedules. */
export function areSchedulesEqual(first: PlanSchedule, second: PlanSchedule): boolean {
  return (
    first.isAllDay === second.isAllDay &&
    first.startDate === second.startDate &&
    first.endDate === second.endDate &&
    (first.isAllDay || (first.startTime === second.startTime && first.endTime === second.endTime))
  );
}
