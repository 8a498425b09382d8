import { completeAssignment, findAssignment } from '../../database/assignments';
import { recordAttendance } from '../../database/attendanceCommands';
import type { Database } from '../../database/database';
import { getRemindedSessionKey } from '../../domain/reminders/payload';
import type { Instant } from '../../domain/times';
import type { DeliveredNotification, NotificationAction } from '../../services/notifications';

export type NotificationActionResult = 'applied' | 'assignmentNotFound' | 'sessionNotFound' | 'notRecordable';

/** Sets a state and never toggles one, so applying an action twice equals applying it once. */
export function applyNotificationAction(
  database: Database,
  action: NotificationAction,
  { payload, deliveredAt }: DeliveredNotification,
  now: Instant,
): NotificationActionResult {
  if (action === 'done') {
    if (payload?.kind !== 'assignment' || findAssignment(database, payload.assignmentId) === null) {
      return 'assignmentNotFound';
    }
    completeAssignment(database, payload.assignmentId, now);
    return 'applied';
  }
  if (payload?.kind !== 'session' && payload?.kind !== 'weeklySession') return 'sessionNotFound';
  const { kind } = recordAttendance(database, getRemindedSessionKey(payload, deliveredAt), action, now);
  return kind === 'recorded' ? 'applied' : kind;
}
