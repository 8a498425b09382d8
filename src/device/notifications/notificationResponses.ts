import * as Notifications from 'expo-notifications';

import { CATEGORY_ACTIONS, type NotificationResponses } from '../../services/notifications';
import { toDeliveredNotification } from './deliveredNotification';

const ACTIONS = Object.values(CATEGORY_ACTIONS).flat();

export const notificationResponses: NotificationResponses = {
  subscribe(listener) {
    function forwardResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
      // The native module retains the last response, and the next subscriber would receive it again.
      Notifications.clearLastNotificationResponse();
      listener({
        action: ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
        notification: toDeliveredNotification(notification),
      });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(forwardResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      forwardResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
