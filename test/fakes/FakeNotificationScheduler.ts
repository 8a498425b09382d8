import type { WeeklyTrigger } from '../../src/domain/reminders/triggers';
import {
  getRequestSignature,
  type DeliveredNotification,
  type NotificationContent,
  type NotificationLabels,
  type NotificationScheduler,
  type NotificationTrigger,
} from '../../src/services/notifications';

export type FakeRequest = NotificationContent & { trigger: NotificationTrigger; fireAt: number; isArmed: boolean };
export type FakeDelivery = NotificationContent & { deliveredAt: number };
export type SchedulerMethod = keyof NotificationScheduler;

/** `afterStoring` is Android's failure between storing a request and setting its alarm. */
export type CallFailure = 'none' | 'beforeEffect' | 'afterStoring';

const OS_PENDING_LIMIT = 64;

/** It shares no code with the app's own calculation, so that tests can compare the two. */
function findNextMatch({ weekday, time }: WeeklyTrigger, after: number) {
  const [hour, minute] = time.split(':').map(Number);
  const start = new Date(after);
  for (let dayOffset = 0; ; dayOffset += 1) {
    const candidate = new Date(start.getFullYear(), start.getMonth(), start.getDate() + dayOffset, hour, minute);
    if (candidate.getDay() === weekday && candidate.getTime() > after) {
      return candidate.getTime();
    }
  }
}

/** An OS with the stricter behaviour of either platform. It delivers whatever is due whenever it is called or read. */
export class FakeNotificationScheduler implements NotificationScheduler {
  readonly calls: SchedulerMethod[] = [];
  labels: NotificationLabels | null = null;
  maxPendingCount = 0;
  getCallFailure: (method: SchedulerMethod) => CallFailure = () => 'none';

  private readonly requestsById = new Map<string, FakeRequest>();
  private readonly trayById = new Map<string, FakeDelivery>();
  private readonly deliveryLog: FakeDelivery[] = [];
  private readonly getNow: () => number;

  constructor(getNow: () => number) {
    this.getNow = getNow;
  }

  /** Nearest first. */
  get pending() {
    this.deliverDueRequests();
    return [...this.requestsById.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  /** Every delivery so far, oldest first. */
  get delivered() {
    this.deliverDueRequests();
    return [...this.deliveryLog].sort((first, second) => first.deliveredAt - second.deliveredAt);
  }

  get tray() {
    this.deliverDueRequests();
    return [...this.trayById.values()];
  }

  /** As on Android, the alarms are gone while the requests remain listed. */
  forceStop() {
    this.pending.forEach((request) => (request.isArmed = false));
  }

  async configure(labels: NotificationLabels) {
    this.beginCall('configure');
    this.labels = labels;
  }

  async schedule(trigger: NotificationTrigger, content: NotificationContent) {
    const failure = this.beginCall('schedule');
    const now = this.getNow();
    if (trigger.kind === 'immediate') {
      this.deliver(content, now);
      return content.id;
    }
    const fireAt = trigger.kind === 'date' ? trigger.fireAt : findNextMatch(trigger, now);
    if (fireAt <= now) {
      throw new RangeError(`trigger.fireAt must be later than ${now}, received ${fireAt}`);
    }
    if (this.requestsById.has(content.id) || this.requestsById.size < OS_PENDING_LIMIT) {
      this.requestsById.set(content.id, { ...content, trigger, fireAt, isArmed: failure === 'none' });
      this.maxPendingCount = Math.max(this.maxPendingCount, this.requestsById.size);
    }
    if (failure === 'afterStoring') {
      throw new Error(`schedule failed after storing the request ${content.id}`);
    }
    return content.id;
  }

  async cancel(id: string) {
    this.beginCall('cancel');
    this.requestsById.delete(id);
  }

  async listPendingRequests() {
    this.beginCall('listPendingRequests');
    return this.pending.map(({ trigger, fireAt: _fireAt, isArmed: _isArmed, ...content }) => ({
      id: content.id,
      signature: getRequestSignature(trigger, content),
    }));
  }

  async listDeliveredNotifications(): Promise<DeliveredNotification[]> {
    this.beginCall('listDeliveredNotifications');
    return this.tray.map(({ id, deliveredAt, payload }) => ({ id, deliveredAt, payload }));
  }

  async dismissNotification(id: string) {
    this.beginCall('dismissNotification');
    this.trayById.delete(id);
  }

  private beginCall(method: SchedulerMethod) {
    this.deliverDueRequests();
    this.calls.push(method);
    const failure = this.getCallFailure(method);
    if (failure === 'beforeEffect' || (failure === 'afterStoring' && method !== 'schedule')) {
      throw new Error(`${method} failed`);
    }
    return failure;
  }

  private deliver({ id, title, body, channel, category, payload }: NotificationContent, deliveredAt: number) {
    const delivery = { id, title, body, channel, category, payload, deliveredAt };
    this.deliveryLog.push(delivery);
    this.trayById.set(id, delivery);
  }

  private deliverDueRequests() {
    const now = this.getNow();
    for (const request of this.requestsById.values()) {
      while (request.isArmed && request.fireAt <= now) {
        this.deliver(request, request.fireAt);
        if (request.trigger.kind !== 'weekly') {
          this.requestsById.delete(request.id);
          break;
        }
        request.fireAt = findNextMatch(request.trigger, request.fireAt);
      }
    }
  }
}
