/** Keeps the attendance records of a class with their sessions when an import changes its slots. */
import { listUnique } from '../collections';
import { listCurrentSlots } from '../courses/slots';
import { findDateSpan, getWeekday, isDateInRange, type DateRange, type LocalDate } from '../dates';
import type { Course, CourseSlot, SessionKey, SlotRecurrence } from '../model';
import { getWeekNumber } from '../terms';
import type { CourseSchedule } from './buildSlots';

/** The record at the session key goes to `newSlotId`, on the same date. */
export type AttendanceMove = SessionKey & { newSlotId: string };

type KeptAttendance = { moves: AttendanceMove[]; retiredSlots: CourseSlot[] };

/** A slot that returns to the file is reused, because a new one would repeat the sessions that hold its attendance. */
export function listReusableSlots(course: Course, range: DateRange): CourseSlot[] {
  const retiredSlots = course.slots.filter(
    ({ effectiveUntil }) => effectiveUntil !== null && isDateInRange(effectiveUntil, range),
  );
  return [...listCurrentSlots(course), ...retiredSlots];
}

function formatKey({ slotId, scheduledDate }: SessionKey): string {
  return `${slotId} ${scheduledDate}`;
}

/** A record whose slot no longer meets on its date goes to an unrecorded session with the same date and label. */
function findMoves(
  stored: Course,
  { slots, datesBySlotId }: CourseSchedule,
  records: readonly SessionKey[],
): AttendanceMove[] {
  const recordedKeys = new Set(records.map(formatKey));
  const moves: AttendanceMove[] = [];
  for (const { slotId, scheduledDate } of records) {
    if (datesBySlotId.get(slotId)?.has(scheduledDate)) continue;
    const storedLabel = stored.slots.find(({ id }) => id === slotId)?.label;
    const newSlot = slots.find(
      ({ id, label, isExam }) =>
        !isExam &&
        label === storedLabel &&
        datesBySlotId.get(id)?.has(scheduledDate) &&
        !recordedKeys.has(formatKey({ slotId: id, scheduledDate })),
    );
    if (!newSlot) continue;
    recordedKeys.add(formatKey({ slotId: newSlot.id, scheduledDate }));
    moves.push({ slotId, scheduledDate, newSlotId: newSlot.id });
  }
  return moves;
}

/** A one-date slot can hold records of other dates, from the time when it was weekly. */
function limitRecurrence(recurrence: SlotRecurrence, dates: readonly LocalDate[], term: DateRange): SlotRecurrence {
  if (recurrence.kind === 'oneDate' && dates.every((date) => date === recurrence.date)) return recurrence;
  const weekday = recurrence.kind === 'oneDate' ? getWeekday(recurrence.date) : recurrence.weekday;
  const weekNumbers = listUnique(
    dates.filter((date) => isDateInRange(date, term)).map((date) => getWeekNumber(term, date)),
  );
  return weekNumbers.length > 0 ? { kind: 'weekly', weekday, weekNumbers } : recurrence;
}

/** Limits `slot` to the dates of `records`. Returns null when there are none. */
function retireSlot(slot: CourseSlot, records: readonly SessionKey[], term: DateRange): CourseSlot | null {
  const dates = records.map(({ scheduledDate }) => scheduledDate).sort();
  const span = findDateSpan(dates);
  if (!span) return null;
  const recurrence = limitRecurrence(slot.recurrence, dates, term);
  return { ...slot, recurrence, effectiveFrom: span.from, effectiveUntil: span.to };
}

/** A slot that `schedule` lacks is retired if it still holds records after the moves. `records` are those of `stored`. */
export function keepAttendance(
  stored: Course,
  schedule: CourseSchedule,
  records: readonly SessionKey[],
  term: DateRange,
): KeptAttendance {
  const moves = findMoves(stored, schedule, records);
  const movedKeys = new Set(moves.map(formatKey));
  const retiredSlots = stored.slots
    .filter(({ id }) => !schedule.datesBySlotId.has(id))
    .flatMap((slot) => {
      const slotRecords = records.filter((record) => record.slotId === slot.id && !movedKeys.has(formatKey(record)));
      return retireSlot({ ...slot, room: slot.room ?? stored.room }, slotRecords, term) ?? [];
    });
  return { moves, retiredSlots };
}
