import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import type { Assignment, Timetable } from '../model';
import { getSessionStart } from '../sessions';
import {
  LAST_MINUTE_OF_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDate,
  type Instant,
  type TimeOfDay,
} from '../times';
import { findNextSession } from '../upcomingSessions';

const DEFAULT_CUSTOM_REMINDER_TIME: TimeOfDay = '18:00';

export type DeadlinePreset = { kind: 'nextSession' | 'tomorrow' | 'inOneWeek'; deadline: Instant };

export function isOverdue({ deadline, doneAt }: Pick<Assignment, 'deadline' | 'doneAt'>, now: Instant): boolean {
  return doneAt === null && deadline < now;
}

/** Counts calendar days. The result is negative for a deadline before today. */
export function countDaysUntil(deadline: Instant, now: Instant): number {
  return countDaysBetween(toLocalDate(now), toLocalDate(deadline));
}

export function getEndOfDayDeadline(date: LocalDate): Instant {
  return toInstant(date, LAST_MINUTE_OF_DAY);
}

/** Returns null when `courseId` is null or has no session after `now`. */
export function findNextSessionStart(
  timetable: Timetable | null,
  courseId: string | null,
  now: Instant,
): Instant | null {
  const session = timetable === null || courseId === null ? undefined : findNextSession(timetable, now, courseId);
  return session === undefined ? null : getSessionStart(session);
}

export function getDefaultDeadline(timetable: Timetable | null, courseId: string | null, now: Instant): Instant {
  return findNextSessionStart(timetable, courseId, now) ?? getEndOfDayDeadline(toLocalDate(now));
}

export function listDeadlinePresets(nextSessionStart: Instant | null, today: LocalDate): DeadlinePreset[] {
  const datePresets: DeadlinePreset[] = [
    { kind: 'tomorrow', deadline: getEndOfDayDeadline(addDays(today, 1)) },
    { kind: 'inOneWeek', deadline: getEndOfDayDeadline(addDays(today, DAYS_PER_WEEK)) },
  ];
  return nextSessionStart === null
    ? datePresets
    : [{ kind: 'nextSession', deadline: nextSessionStart }, ...datePresets];
}

/** Returns the evening before the deadline's date, or one hour after `now` when that evening has passed. */
export function getDefaultCustomReminder(deadline: Instant, now: Instant): Instant {
  const previousEvening = toInstant(addDays(toLocalDate(deadline), -1), DEFAULT_CUSTOM_REMINDER_TIME);
  const startOfMinute = now - (now % MILLISECONDS_PER_MINUTE);
  return previousEvening > now ? previousEvening : startOfMinute + MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE;
}
