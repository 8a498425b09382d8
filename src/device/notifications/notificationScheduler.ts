import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_OWNER_TYPES } from '../../domain/model';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '../../domain/times';
import {
  CATEGORY_ACTIONS,
  getRequestSignature,
  type NotificationChannel,
  type NotificationLabels,
  type NotificationScheduler,
  type NotificationTrigger,
} from '../../services/notifications';
import { toDeliveredNotification } from './deliveredNotification';

function toTriggerInput(
  trigger: NotificationTrigger,
  channelId: NotificationChannel,
): Notifications.NotificationTriggerInput {
  switch (trigger.kind) {
    case 'immediate':
      return { channelId };
    case 'date':
      return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: trigger.fireAt, channelId };
    case 'weekly': {
      const minuteOfDay = toMinuteOfDay(trigger.time);
      return {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        // expo-notifications numbers weekdays from Sunday = 1.
        weekday: trigger.weekday + 1,
        hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
        minute: minuteOfDay % MINUTES_PER_HOUR,
        channelId,
      };
    }
  }
}

async function createChannels(names: NotificationLabels['channels']): Promise<void> {
  for (const channel of REMINDER_OWNER_TYPES) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: names[channel],
      importance: Notifications.AndroidImportance.HIGH,
      // A channel does not vibrate by default, and the app cannot change that after creating it.
      enableVibrate: true,
    });
  }
}

async function createCategories(titles: NotificationLabels['actions']): Promise<void> {
  await Notifications.setNotificationCategoriesAsync(
    Object.entries(CATEGORY_ACTIONS).map(([category, actions]) => ({
      identifier: category,
      actions: actions.map((action) => ({
        identifier: action,
        buttonTitle: titles[action],
        // iOS runs no JavaScript for a button of a terminated app unless the button opens the app.
        options: { opensAppToForeground: true },
      })),
    })),
  );
}

export const notificationScheduler: NotificationScheduler = {
  async configure(labels) {
    if (Platform.OS === 'android') {
      await createChannels(labels.channels);
    }
    await createCategories(labels.actions);
  },

  schedule(trigger, content) {
    return Notifications.scheduleNotificationAsync({
      identifier: content.id,
      content: {
        title: content.title,
        body: content.body,
        sound: true,
        ...(content.category !== null && { categoryIdentifier: content.category }),
        data: { payload: content.payload, signature: getRequestSignature(trigger, content) },
      },
      trigger: toTriggerInput(trigger, content.channel),
    });
  },

  cancel(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  async listPendingRequests() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => {
      const signature = content.data?.signature;
      return { id: identifier, signature: typeof signature === 'string' ? signature : null };
    });
  },

  async listDeliveredNotifications() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(toDeliveredNotification);
  },

  dismissNotification(id) {
    return Notifications.dismissNotificationAsync(id);
  },
};
