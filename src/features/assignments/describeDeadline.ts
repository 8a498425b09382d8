import { countDaysUntil, isOverdue } from '../../domain/assignments/deadlines';
import { DAYS_PER_WEEK, getWeekday } from '../../domain/dates';
import type { Assignment } from '../../domain/model';
import {
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toLocalDate,
  toTimeOfDay,
  type Instant,
} from '../../domain/times';
import type { Localization } from '../../i18n/createLocalization';

/** Rounds down to whole hours, or gives minutes within the first hour. */
function getElapsedMinutes(deadline: Instant, now: Instant): number {
  const minutes = Math.max(1, Math.floor((now - deadline) / MILLISECONDS_PER_MINUTE));
  return minutes < MINUTES_PER_HOUR ? minutes : minutes - (minutes % MINUTES_PER_HOUR);
}

/** An overdue deadline reads as elapsed time, so the state does not rely on colour. */
export function describeDeadline(
  { t, format }: Localization,
  assignment: Pick<Assignment, 'deadline' | 'doneAt'>,
  now: Instant,
): string {
  const { deadline } = assignment;
  const date = toLocalDate(deadline);
  const today = toLocalDate(now);
  const dayCount = countDaysUntil(deadline, now);

  if (dayCount === -1) return t('common.yesterday');
  if (isOverdue(assignment, now)) {
    const minutes = dayCount === 0 ? getElapsedMinutes(deadline, now) : -dayCount * MINUTES_PER_DAY;
    return t('assignments.deadline.ago', { duration: format.duration(minutes) });
  }
  if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) return format.shortDate(date, today);
  const day = dayCount <= 1 ? format.relativeDay(date, today) : format.weekday(getWeekday(date), 'short');
  return t('assignments.deadline.dayAndTime', { day, time: format.time(toTimeOfDay(deadline)) });
}
