import type { NotificationServices } from '../../services/notifications';
import { notificationPermissions } from './notificationPermissions';
import { notificationResponses } from './notificationResponses';
import { notificationScheduler } from './notificationScheduler';

export const notificationServices: NotificationServices = {
  notificationScheduler,
  notificationPermissions,
  notificationResponses,
};
