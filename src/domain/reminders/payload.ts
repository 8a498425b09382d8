/** The data that a notification carries, so that a tap can find its record after any number of restarts. */
import * as v from 'valibot';

import { getStartOfWeek } from '../dates';
import type { SessionKey } from '../model';
import { MILLISECONDS_PER_MINUTE, toLocalDate, type Instant } from '../times';
import { localDateSchema, weekdaySchema } from '../validation';

const payloadSchema = v.variant('kind', [
  v.object({
    kind: v.literal('session'),
    courseId: v.string(),
    slotId: v.string(),
    scheduledDate: localDateSchema,
  }),
  v.object({
    kind: v.literal('weeklySession'),
    courseId: v.string(),
    slotId: v.string(),
    weekday: weekdaySchema,
    offsetMinutes: v.number(),
  }),
  v.object({ kind: v.literal('assignment'), assignmentId: v.string() }),
  v.object({ kind: v.literal('plan'), planId: v.string() }),
  v.object({ kind: v.literal('coverageNotice') }),
  v.object({ kind: v.literal('test') }),
]);

export type NotificationPayload = v.InferOutput<typeof payloadSchema>;
export type SessionPayload = Extract<NotificationPayload, { kind: 'session' | 'weeklySession' }>;

/** Returns null when `value` has another shape, as in a notification from another app version. */
export function parseNotificationPayload(value: unknown): NotificationPayload | null {
  const result = v.safeParse(payloadSchema, value);
  return result.success ? result.output : null;
}

/**
 * A weekly trigger carries no date, so the date is `deliveredAt` plus the offset. Stepping back to the
 * slot's weekday corrects a delivery that the OS deferred past midnight.
 */
export function getRemindedSessionKey(payload: SessionPayload, deliveredAt: Instant): SessionKey {
  if (payload.kind === 'session') {
    return { slotId: payload.slotId, scheduledDate: payload.scheduledDate };
  }
  const date = toLocalDate(deliveredAt + payload.offsetMinutes * MILLISECONDS_PER_MINUTE);
  return { slotId: payload.slotId, scheduledDate: getStartOfWeek(date, payload.weekday) };
}
