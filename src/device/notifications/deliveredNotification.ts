import type { Notification } from 'expo-notifications';

import { parseNotificationPayload } from '../../domain/reminders/payload';
import type { DeliveredNotification } from '../../services/notifications';

/** `date` is in milliseconds on both platforms. */
export function toDeliveredNotification({ date, request }: Notification): DeliveredNotification {
  return {
    id: request.identifier,
    deliveredAt: date,
    payload: parseNotificationPayload(request.content.data?.payload),
  };
}
