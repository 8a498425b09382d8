import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_OWNER_TYPES } from '../../domain/model';
import type { NotificationPermissions, NotificationPermissionState } from '../../services/notifications';

async function getAndroidState(): Promise<NotificationPermissionState> {
  const permission = await Notifications.getPermissionsAsync();
  const exactAlarmPermission = await Notifications.getExactAlarmPermissionsAsync();
  const channels = await Notifications.getNotificationChannelsAsync();
  // Android 13 reports `granted: true` with the status `denied` when the runtime permission is held but the app's
  // notifications are disabled. No prompt can enable them.
  const isGranted = permission.status === Notifications.PermissionStatus.GRANTED;
  return {
    isGranted,
    canAskAgain: permission.canAskAgain && !permission.granted,
    exactAlarms: exactAlarmPermission.granted ? 'granted' : 'denied',
    mutedChannels: REMINDER_OWNER_TYPES.filter((channelId) =>
      channels.some(({ id, importance }) => id === channelId && importance === Notifications.AndroidImportance.NONE),
    ),
  };
}

async function getIosState(): Promise<NotificationPermissionState> {
  const permission = await Notifications.getPermissionsAsync();
  // Provisional authorization delivers notifications although its `status` is `undetermined`.
  const isGranted = permission.granted || permission.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return {
    isGranted,
    canAskAgain: permission.canAskAgain && !isGranted,
    exactAlarms: 'notRequired',
    mutedChannels: [],
  };
}

export const notificationPermissions: NotificationPermissions = {
  getState() {
    return Platform.OS === 'android' ? getAndroidState() : getIosState();
  },

  async requestNotifications() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
  },

  async requestExactAlarms() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
};
