import type { Reminder } from '../../domain/reminders/reminder';
import { getNextWeeklyFireTime } from '../../domain/reminders/triggers';
import type { Instant } from '../../domain/times';
import { useNow } from '../../services/NowProvider';
import { useReminderStatus } from './RemindersProvider';

function advanceWeeklyReminder(reminder: Reminder, now: Instant): Reminder {
  const { trigger, fireAt } = reminder;
  return trigger.kind === 'weekly' && fireAt <= now
    ? { ...reminder, fireAt: getNextWeeklyFireTime(trigger, now) }
    : reminder;
}

/** The last reconciliation's reminders that are still ahead, nearest first. The minute tick runs no query. */
export function useUpcomingReminders(): Reminder[] {
  const now = useNow();
  const reminders = useReminderStatus('selection')?.reminders ?? [];
  return reminders
    .map((reminder) => advanceWeeklyReminder(reminder, now))
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
}
