/** When a reminder fires. */
import { addDays, advanceToWeekday, DAYS_PER_WEEK, toWeekday, type Weekday } from '../dates';
import type { Assignment, Plan } from '../model';
import {
  addCalendarDays,
  fromMinuteOfDay,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
  type Instant,
  type TimeOfDay,
} from '../times';

export type WeeklyTrigger = { kind: 'weekly'; weekday: Weekday; time: TimeOfDay };
export type ReminderTrigger = { kind: 'date'; fireAt: Instant } | WeeklyTrigger;

export const ALL_DAY_PLAN_REFERENCE_TIME: TimeOfDay = '09:00';

/** An offset of whole days counts calendar days, so it keeps the wall-clock time across a DST change. */
export function subtractOffset(instant: Instant, offsetMinutes: number): Instant {
  const isWholeDays = offsetMinutes > 0 && offsetMinutes % MINUTES_PER_DAY === 0;
  return isWholeDays
    ? addCalendarDays(instant, -offsetMinutes / MINUTES_PER_DAY)
    : instant - offsetMinutes * MILLISECONDS_PER_MINUTE;
}

/** Returns distinct instants in ascending order, past ones included. */
export function listAssignmentReminderTimes(
  assignment: Pick<Assignment, 'deadline' | 'reminderOffsetsMinutes' | 'customReminderAt'>,
): Instant[] {
  const times = new Set(assignment.reminderOffsetsMinutes.map((offset) => subtractOffset(assignment.deadline, offset)));
  if (assignment.customReminderAt !== null) {
    times.add(assignment.customReminderAt);
  }
  return [...times].sort((first, second) => first - second);
}

/** Returns null when `reminderOffsetMinutes` is null. */
export function getPlanReminderTime({
  timing,
  reminderOffsetMinutes,
}: Pick<Plan, 'timing' | 'reminderOffsetMinutes'>): Instant | null {
  if (reminderOffsetMinutes === null) {
    return null;
  }
  const start = timing.kind === 'timed' ? timing.start : toInstant(timing.startDate, ALL_DAY_PLAN_REFERENCE_TIME);
  return subtractOffset(start, reminderOffsetMinutes);
}

/** Carries `offsetMinutes` into the previous weekday when it crosses midnight. */
export function buildWeeklyTrigger(weekday: Weekday, startTime: TimeOfDay, offsetMinutes: number): WeeklyTrigger {
  const minuteOfDay = toMinuteOfDay(startTime) - offsetMinutes;
  const dayShift = Math.floor(minuteOfDay / MINUTES_PER_DAY);
  return {
    kind: 'weekly',
    weekday: toWeekday(weekday + dayShift),
    time: fromMinuteOfDay(minuteOfDay - dayShift * MINUTES_PER_DAY),
  };
}

/** The result is later than `now`. */
export function getNextWeeklyFireTime({ weekday, time }: WeeklyTrigger, now: Instant): Instant {
  const date = advanceToWeekday(toLocalDate(now), weekday);
  const fireAt = toInstant(date, time);
  return fireAt > now ? fireAt : toInstant(addDays(date, DAYS_PER_WEEK), time);
}
