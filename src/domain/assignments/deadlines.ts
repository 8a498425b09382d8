import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import type { Assignment, Timetable } from '../model';
import { getSessionStart } from '../sessions';
import { LAST_MINUTE_OF_DAY, toInstant, toLocalDate, type Instant } from '../times';
import { findNextSession } from '../upcomingSessions';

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
