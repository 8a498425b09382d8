/** Applies edited slots to a stored course without losing an attendance record or rewriting its history. */
import { addDays, getLaterDate, getStartOfWeek, getWeekRange, MONDAY, type LocalDate } from '../dates';
import type { AttendanceRecord, Course, CourseSlot, SessionOverride, Timetable } from '../model';
import { isOverrideEmpty } from './sessionChanges';
import { doSlotsOverlap } from './slotConflicts';
import { hasSameSchedule, isSlotRetired, listSlotDates } from './slots';

/** Every slot, override and attendance record that the course has after the edit. */
export type SlotRevision = {
  slots: CourseSlot[];
  overrides: SessionOverride[];
  attendanceRecords: AttendanceRecord[];
};

type RevisionContext = {
  timetable: Timetable;
  course: Course;
  today: LocalDate;
  createSlotId: (slot: CourseSlot) => string;
};

/** A stored slot with its overrides and attendance records. */
type SlotHistory = Omit<SlotRevision, 'slots'> & { slot: CourseSlot };

const EMPTY_REVISION: SlotRevision = { slots: [], overrides: [], attendanceRecords: [] };

/**
 * `course.slots` holds the edited current slots, and `timetable` holds the stored course, if any.
 * `createSlotId` returns the id of the slot that succeeds a retired one.
 */
export function reviseSlots(context: RevisionContext): SlotRevision {
  const { timetable, course } = context;
  const storedSlots = timetable.courses.find(({ id }) => id === course.id)?.slots ?? [];
  const revisions = storedSlots.map((slot) =>
    reviseStoredSlot(context, {
      slot,
      overrides: timetable.overrides.filter(({ slotId }) => slotId === slot.id),
      attendanceRecords: timetable.attendanceRecords.filter(({ slotId }) => slotId === slot.id),
    }),
  );
  const revisedSlots = revisions.flatMap(({ slots }) => slots);
  const addedSlots = course.slots
    .filter((slot) => !storedSlots.some(({ id }) => id === slot.id))
    .map((slot) => ({ ...slot, effectiveFrom: getAddedSlotStart(context, slot, revisedSlots) }));
  return {
    slots: [...revisedSlots, ...addedSlots],
    overrides: revisions.flatMap(({ overrides }) => overrides),
    attendanceRecords: revisions.flatMap(({ attendanceRecords }) => attendanceRecords),
  };
}

function reviseStoredSlot(context: RevisionContext, history: SlotHistory): SlotRevision {
  const { slot, overrides, attendanceRecords } = history;
  const hasRecords = attendanceRecords.length > 0;
  if (isSlotRetired(slot)) {
    const isObsolete = slot.recurrence.kind === 'oneDate' && !hasRecords;
    return isObsolete ? EMPTY_REVISION : { slots: [slot], overrides, attendanceRecords };
  }

  const editedSlot = context.course.slots.find(({ id }) => id === slot.id);
  if (editedSlot === undefined) return hasRecords ? retireSlot(history, context.today).revision : EMPTY_REVISION;
  if (hasSameDay(slot, editedSlot)) {
    return isWeekSwap(context, history, editedSlot)
      ? replaceSlot(context, history, editedSlot)
      : { slots: [editedSlot], overrides, attendanceRecords };
  }
  if (!hasRecords || isPastDateCorrection(slot, editedSlot, context.today))
    return moveSlot(context, history, editedSlot);
  return replaceSlot(context, history, editedSlot);
}

function hasSameDay({ recurrence: first }: CourseSlot, { recurrence: second }: CourseSlot): boolean {
  if (first.kind === 'weekly') return second.kind === 'weekly' && first.weekday === second.weekday;
  return second.kind === 'oneDate' && first.date === second.date;
}

/**
 * True when `editedSlot` loses a recorded date and gains a past one, as in a change from odd to even weeks.
 * Applied in place, it would add sessions that never took place to the history.
 */
function isWeekSwap(
  { timetable, course, today }: RevisionContext,
  { slot, attendanceRecords }: SlotHistory,
  editedSlot: CourseSlot,
): boolean {
  if (timetable.term === null || attendanceRecords.length === 0 || hasSameSchedule(slot, editedSlot)) return false;
  const storedDates = listSlotDates(timetable, course, slot, timetable.term);
  const editedDates = listSlotDates(timetable, course, editedSlot, timetable.term);
  return (
    attendanceRecords.some(
      ({ scheduledDate }) => storedDates.includes(scheduledDate) && !editedDates.includes(scheduledDate),
    ) && editedDates.some((date) => date < today && !storedDates.includes(date))
  );
}

/** The record of a one-date slot can follow it to any date up to `today`. */
function isPastDateCorrection(slot: CourseSlot, { recurrence }: CourseSlot, today: LocalDate): boolean {
  return slot.recurrence.kind === 'oneDate' && recurrence.kind === 'oneDate' && recurrence.date <= today;
}

function moveSlot(context: RevisionContext, history: SlotHistory, editedSlot: CourseSlot): SlotRevision {
  const { recurrence } = editedSlot;
  return {
    slots: [editedSlot],
    overrides: transferOverrides(context, history, editedSlot),
    attendanceRecords: history.attendanceRecords.map((record) =>
      recurrence.kind === 'oneDate' ? { ...record, scheduledDate: recurrence.date } : record,
    ),
  };
}

function replaceSlot(context: RevisionContext, history: SlotHistory, editedSlot: CourseSlot): SlotRevision {
  const { revision, effectiveUntil } = retireSlot(history, context.today);
  const successor = {
    ...editedSlot,
    id: context.createSlotId(editedSlot),
    effectiveFrom: editedSlot.recurrence.kind === 'weekly' ? addDays(effectiveUntil, 1) : null,
  };
  const upcomingOverrides = history.overrides.filter((override) => !revision.overrides.includes(override));
  return {
    slots: [...revision.slots, successor],
    overrides: [
      ...revision.overrides,
      ...transferOverrides(context, { ...history, overrides: upcomingOverrides }, successor),
    ],
    attendanceRecords: revision.attendanceRecords,
  };
}

/** Keeps the overrides of past and of recorded sessions. */
function retireSlot(
  { slot, overrides, attendanceRecords }: SlotHistory,
  today: LocalDate,
): { revision: SlotRevision; effectiveUntil: LocalDate } {
  const recordedDates = new Set(attendanceRecords.map(({ scheduledDate }) => scheduledDate));
  const effectiveUntil = recordedDates.has(today) ? today : addDays(today, -1);
  const keptOverrides = overrides.filter(
    ({ scheduledDate }) => scheduledDate <= effectiveUntil || recordedDates.has(scheduledDate),
  );
  return {
    revision: { slots: [{ ...slot, effectiveUntil }], overrides: keptOverrides, attendanceRecords },
    effectiveUntil,
  };
}

/** An override of a weekly slot goes to the session of `target` in the same week, and is dropped if there is none. */
function transferOverrides(
  { timetable, course }: RevisionContext,
  { slot, overrides }: SlotHistory,
  target: CourseSlot,
): SessionOverride[] {
  const { recurrence } = target;
  if (recurrence.kind !== slot.recurrence.kind) return [];

  const overrideByDate = new Map<LocalDate, SessionOverride>();
  for (const override of overrides) {
    if (recurrence.kind === 'oneDate') {
      // The edited date supersedes an earlier move.
      overrideByDate.set(recurrence.date, { ...override, newDate: null });
    } else {
      const week = getWeekRange(getStartOfWeek(override.scheduledDate, MONDAY));
      const date = listSlotDates(timetable, course, target, week).find((candidate) => !overrideByDate.has(candidate));
      if (date !== undefined) {
        overrideByDate.set(date, { ...override, newDate: override.newDate === date ? null : override.newDate });
      }
    }
  }
  return Array.from(overrideByDate, ([scheduledDate, override]) => ({
    ...override,
    slotId: target.id,
    scheduledDate,
  })).filter((override) => !isOverrideEmpty(override));
}

/**
 * An added weekly slot starts after the retired weekly slots that it may replace: those of its own course, and
 * overlapping ones of other courses. Otherwise the history would list both for the same weeks.
 */
function getAddedSlotStart(
  { timetable, course }: RevisionContext,
  slot: CourseSlot,
  revisedSlots: readonly CourseSlot[],
): LocalDate | null {
  if (slot.recurrence.kind === 'oneDate') return null;
  const overlappingRetiredSlots = timetable.courses
    .flatMap(({ slots }) => slots)
    .filter((otherSlot) => isSlotRetired(otherSlot) && doSlotsOverlap(timetable, course, slot, otherSlot));
  const startDates = [...revisedSlots, ...overlappingRetiredSlots].flatMap(({ recurrence, effectiveUntil }) =>
    recurrence.kind === 'weekly' && effectiveUntil !== null ? [addDays(effectiveUntil, 1)] : [],
  );
  return startDates.length === 0 ? null : startDates.reduce(getLaterDate);
}
