import { findAssignment } from '../../database/assignments';
import type { Database } from '../../database/database';
import { findPlan } from '../../database/plans';
import { hasSlot } from '../../database/reminders';
import type { DeliveredNotification, NotificationScheduler } from '../../services/notifications';

/** A notification is obsolete once its record is deleted or done, or when it has no record and the app is open. */
export function isNotificationObsolete(database: Database, { payload }: DeliveredNotification): boolean {
  switch (payload?.kind) {
    case 'session':
    case 'weeklySession':
      return !hasSlot(database, payload.slotId);
    case 'assignment': {
      const assignment = findAssignment(database, payload.assignmentId);
      return assignment === null || assignment.doneAt !== null;
    }
    case 'plan':
      return findPlan(database, payload.planId) === null;
    default:
      return true;
  }
}

/** Cancelling a request leaves its delivered notification in the tray. Resolves to the notifications that remain. */
export async function dismissObsoleteNotifications(
  database: Database,
  scheduler: NotificationScheduler,
): Promise<DeliveredNotification[]> {
  const remainingNotifications: DeliveredNotification[] = [];
  for (const notification of await scheduler.listDeliveredNotifications()) {
    if (isNotificationObsolete(database, notification)) await scheduler.dismissNotification(notification.id);
    else remainingNotifications.push(notification);
  }
  return remainingNotifications;
}
