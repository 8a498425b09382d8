import type { ReminderOwnerType } from '../domain/model';
import type { NotificationPayload } from '../domain/reminders/payload';
import type { ReminderTrigger } from '../domain/reminders/triggers';
import type { Instant } from '../domain/times';

/** Each owner type has one Android channel. */
export type NotificationChannel = ReminderOwnerType;

/** The buttons of each notification category. */
export const CATEGORY_ACTIONS = { attendance: ['attended', 'absent'], assignment: ['done'] } as const;

export type NotificationCategory = keyof typeof CATEGORY_ACTIONS;
export type NotificationAction = (typeof CATEGORY_ACTIONS)[NotificationCategory][number];

export type NotificationTrigger = ReminderTrigger | { kind: 'immediate' };

export type NotificationContent = {
  /** A request replaces the pending request that has the same id. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  category: NotificationCategory | null;
  payload: NotificationPayload;
};

/** `signature` is the result of `getRequestSignature`, or null for a request that was stored without one. */
export type PendingRequest = { id: string; signature: string | null };

/** `payload` is null when the stored data is unreadable. */
export type DeliveredNotification = { id: string; deliveredAt: Instant; payload: NotificationPayload | null };

export type NotificationLabels = {
  channels: Record<NotificationChannel, string>;
  actions: Record<NotificationAction, string>;
};

export type NotificationScheduler = {
  /** Creates or renames the channels and the buttons. It must precede `schedule`. */
  configure(labels: NotificationLabels): Promise<void>;
  /** Resolves to the OS's id for the request. */
  schedule(trigger: NotificationTrigger, content: NotificationContent): Promise<string>;
  cancel(id: string): Promise<void>;
  listPendingRequests(): Promise<PendingRequest[]>;
  /** Lists the notifications in the tray. */
  listDeliveredNotifications(): Promise<DeliveredNotification[]>;
  dismissNotification(id: string): Promise<void>;
};

export type NotificationPermissionState = {
  isGranted: boolean;
  /** Whether a prompt can grant the permission. It is false once the permission is granted. */
  canAskAgain: boolean;
  exactAlarms: 'granted' | 'denied' | 'notRequired';
  mutedChannels: NotificationChannel[];
};

export type NotificationPermissions = {
  getState(): Promise<NotificationPermissionState>;
  /** Shows the system prompt and resolves when it closes. */
  requestNotifications(): Promise<void>;
  /** Opens the system screen for exact alarms and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
};

/** The action `open` is a tap on the notification itself. */
export type NotificationResponse = { action: NotificationAction | 'open'; notification: DeliveredNotification };

export type NotificationResponses = {
  /** Also passes `listener` the response that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: (response: NotificationResponse) => void): () => void;
};

export type NotificationServices = {
  notificationScheduler: NotificationScheduler;
  notificationPermissions: NotificationPermissions;
  notificationResponses: NotificationResponses;
};

/** Each OS reports a pending trigger in another form than it was submitted, so requests are compared by this string. */
export function getRequestSignature(trigger: NotificationTrigger, content: NotificationContent): string {
  return JSON.stringify([trigger, content]);
}
