import { MAX_PENDING_REQUEST_COUNT } from '../../domain/reminders/reminder';
import type { Instant } from '../../domain/times';
import { getRequestSignature, type NotificationScheduler } from '../../services/notifications';
import type { NotificationRequest } from './notificationRequests';

type ReconcileOptions = {
  scheduler: NotificationScheduler;
  /** Nearest first. */
  requests: readonly NotificationRequest[];
  /** Also submits the requests that the OS lists as pending, because Android lists requests whose alarm is gone. */
  shouldResubmit: boolean;
  getNow: () => Instant;
};

export type ReconcileResult = { osIdByRequestId: Map<string, string>; errors: unknown[] };

/** A date that passes during the call is rejected on iOS, and deletes the pending request on Android. */
const MIN_LEAD_TIME_MILLISECONDS = 5000;

/**
 * Makes the OS's pending requests equal to `requests`. A failed schedule or cancel call is collected in `errors` and
 * does not stop the others. Calls are sequential, because Android reorders concurrent ones.
 */
export async function reconcileNotifications(options: ReconcileOptions): Promise<ReconcileResult> {
  const { scheduler, requests, shouldResubmit, getNow } = options;
  const result: ReconcileResult = { osIdByRequestId: new Map(), errors: [] };
  const pendingRequests = await scheduler.listPendingRequests();
  const pendingIds = new Set(pendingRequests.map(({ id }) => id));
  const expectedSignatures = new Set(requests.map(({ trigger, content }) => getRequestSignature(trigger, content)));

  // Cancelling comes first, so the count stays within the cap, and an outdated request cannot outlive a failed update.
  for (const { id, signature } of pendingRequests) {
    if (signature !== null && expectedSignatures.has(signature)) {
      result.osIdByRequestId.set(id, id);
      continue;
    }
    try {
      await scheduler.cancel(id);
      pendingIds.delete(id);
    } catch (error) {
      result.errors.push(error);
    }
  }

  for (const { trigger, content } of requests) {
    const isCurrent = result.osIdByRequestId.has(content.id) && !shouldResubmit;
    const isImminent = trigger.kind === 'date' && trigger.fireAt - getNow() < MIN_LEAD_TIME_MILLISECONDS;
    const exceedsCap = !pendingIds.has(content.id) && pendingIds.size >= MAX_PENDING_REQUEST_COUNT;
    if (isCurrent || isImminent || exceedsCap) continue;

    // A failed call may have stored the request, so it counts towards the cap too.
    pendingIds.add(content.id);
    try {
      result.osIdByRequestId.set(content.id, await scheduler.schedule(trigger, content));
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}
