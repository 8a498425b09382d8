import {
  getRequestSignature,
  type DeliveredNotification,
  type NotificationContent,
  type NotificationLabels,
  type NotificationScheduler,
  type NotificationTrigger,
  type PendingRequest,
} from '../../src/services/notifications';

/** Keeps requests in memory and logs each change. It delivers nothing. */
export class ConsoleNotificationScheduler implements NotificationScheduler {
  private readonly signatureById = new Map<string, string>();

  async configure(labels: NotificationLabels): Promise<void> {
    console.debug('[notifications] configure', labels);
  }

  async schedule(trigger: NotificationTrigger, content: NotificationContent): Promise<string> {
    console.debug('[notifications] schedule', trigger, content);
    if (trigger.kind !== 'immediate') this.signatureById.set(content.id, getRequestSignature(trigger, content));
    return content.id;
  }

  async cancel(id: string): Promise<void> {
    console.debug('[notifications] cancel', id);
    this.signatureById.delete(id);
  }

  async listPendingRequests(): Promise<PendingRequest[]> {
    return [...this.signatureById].map(([id, signature]) => ({ id, signature }));
  }

  async listDeliveredNotifications(): Promise<DeliveredNotification[]> {
    return [];
  }

  async dismissNotification(id: string): Promise<void> {
    console.debug('[notifications] dismiss', id);
  }
}
