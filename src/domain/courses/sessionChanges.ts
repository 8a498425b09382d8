import * as v from 'valibot';

import type { LocalDate } from '../dates';
import { MAX_TEXT_LENGTH } from '../limits';
import type { CourseSlot, SessionOverride, SlotTime, Timetable } from '../model';
import { buildSession, type Session } from '../sessions';
import { buildOptionalTextSchema, localDateSchema, timeRangeSchema } from '../validation';

export const sessionFormSchema = v.object({
  date: localDateSchema,
  time: timeRangeSchema,
  room: buildOptionalTextSchema(MAX_TEXT_LENGTH.room),
});

export type SessionInput = v.InferOutput<typeof sessionFormSchema>;

/** An edit also revokes a cancellation, so a cancelled session can be moved to a new date. */
export type SessionChange = { kind: 'cancel' } | { kind: 'restore' } | ({ kind: 'edit' } & SessionInput);

export function isOverrideEmpty({ isCancelled, newDate, room, time }: SessionOverride): boolean {
  return !isCancelled && newDate === null && room === null && time === null;
}

/** Returns `session` as its slot defines it, without the override and the attendance record. */
export function getOriginalSession(timetable: Pick<Timetable, 'periods'>, session: Session): Session {
  return buildSession(timetable, session, null, null);
}

/** Returns the slot of `session` with the date, time and room that the session has after its override. */
export function toOneDateSlot({ slot, override, date, room }: Session): CourseSlot {
  const time: SlotTime = override?.time ? { kind: 'customTime', ...override.time } : slot.time;
  return { ...slot, recurrence: { kind: 'oneDate', date }, time, room };
}

/** The result holds only what differs from the slot, so that it follows later edits of the slot. */
export function buildChangedOverride(
  timetable: Pick<Timetable, 'periods'>,
  session: Session,
  change: SessionChange,
): SessionOverride {
  const { slotId, scheduledDate } = session;
  const emptyOverride = { slotId, scheduledDate, isCancelled: false, newDate: null, room: null, time: null };
  if (change.kind === 'restore') return emptyOverride;
  if (change.kind === 'cancel') return { ...(session.override ?? emptyOverride), isCancelled: true };

  const original = getOriginalSession(timetable, session);
  const hasOriginalTime = change.time.startTime === original.startTime && change.time.endTime === original.endTime;
  return {
    ...emptyOverride,
    newDate: change.date === original.date ? null : change.date,
    room: change.room === original.room ? null : change.room,
    time: hasOriginalTime ? null : change.time,
  };
}

/** True when the record of `session` contradicts `override`: it would lie after `today`, or disagree on cancellation. */
export function doesOverrideInvalidateRecord(session: Session, override: SessionOverride, today: LocalDate): boolean {
  if (session.attendanceStatus === null) return false;
  const date = override.newDate ?? override.scheduledDate;
  return date > today || override.isCancelled !== (session.attendanceStatus === 'cancelled');
}
