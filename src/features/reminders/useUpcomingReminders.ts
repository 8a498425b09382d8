import type { Reminder } from '../../domain/reminders/reminder';
import { listUpcomingReminders } from '../../domain/reminders/selectReminders';
import { useNow } from '../../services/NowProvider';
import { useReminderStatus } from './RemindersProvider';

/** The last reconciliation's reminders that are still ahead, nearest first. The minute tick runs no query. */
export function useUpcomingReminders(): Reminder[] {
  const now = useNow();
  const reminders = useReminderStatus('selection')?.reminders ?? [];
  return listUpcomingReminders(reminders, now);
}
