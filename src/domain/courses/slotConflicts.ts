import { toSingleDateRange, type DateRange, type LocalDate } from '../dates';
import type { Course, CourseSlot, Timetable } from '../model';
import { resolveSlotTime } from '../periods';
import { listSessions, type Session } from '../sessions';
import { hasSameSchedule, listCurrentSlots, listSlotDates } from './slots';
import { doTimeRangesOverlap, type TimeRange } from '../times';

/** `slotId` overlaps a slot of `course`. Only a conflict between two weekly slots blocks saving. */
export type SlotConflict = { slotId: string; course: Pick<Course, 'id' | 'name'>; isBlocking: boolean };

/** Returns null when both slots repeat without end. */
function getComparisonRange(timetable: Timetable, slots: readonly CourseSlot[]): DateRange | null {
  for (const { recurrence } of slots) {
    if (recurrence.kind === 'oneDate') return toSingleDateRange(recurrence.date);
  }
  return timetable.term;
}

function hasSameWeekday({ recurrence: first }: CourseSlot, { recurrence: second }: CourseSlot): boolean {
  return first.kind === 'weekly' && second.kind === 'weekly' && first.weekday === second.weekday;
}

/** True when `slot` of `course` and `otherSlot` are scheduled on a common date at overlapping times. */
export function doSlotsOverlap(timetable: Timetable, course: Course, slot: CourseSlot, otherSlot: CourseSlot): boolean {
  const { periods } = timetable;
  if (!doTimeRangesOverlap(resolveSlotTime(slot.time, periods), resolveSlotTime(otherSlot.time, periods))) return false;
  const range = getComparisonRange(timetable, [slot, otherSlot]);
  if (range === null) return hasSameWeekday(slot, otherSlot);
  const dates = new Set(listSlotDates(timetable, course, slot, range));
  return listSlotDates(timetable, course, otherSlot, range).some((date) => dates.has(date));
}

/** Returns the uncancelled sessions on `date` that overlap `time`. */
export function listOverlappingSessions(timetable: Timetable, date: LocalDate, time: TimeRange): Session[] {
  return listSessions(timetable, toSingleDateRange(date)).filter(
    (session) => !session.isCancelled && doTimeRangesOverlap(session, time),
  );
}

/** `timetable` contains `course`. Blocking conflicts come first. */
function listConflictsOfSlot(timetable: Timetable, course: Course, slot: CourseSlot): SlotConflict[] {
  const slotId = slot.id;
  if (slot.recurrence.kind === 'oneDate') {
    return listOverlappingSessions(timetable, slot.recurrence.date, resolveSlotTime(slot.time, timetable.periods))
      .filter((session) => session.slotId !== slotId)
      .map((session) => ({ slotId, course: session.course, isBlocking: false }));
  }
  return timetable.courses
    .flatMap((otherCourse) =>
      listCurrentSlots(otherCourse)
        .filter((otherSlot) => otherSlot.id !== slotId && doSlotsOverlap(timetable, course, slot, otherSlot))
        .map((otherSlot) => ({ slotId, course: otherCourse, isBlocking: otherSlot.recurrence.kind === 'weekly' })),
    )
    .sort((first, second) => Number(second.isBlocking) - Number(first.isBlocking));
}

/**
 * Returns at most one conflict for each slot of `course` whose schedule differs from the one stored in `timetable`.
 * Unchanged slots are skipped, because an import may have stored overlapping ones.
 */
export function listSlotConflicts(timetable: Timetable, course: Course): SlotConflict[] {
  const storedSlots = timetable.courses.find(({ id }) => id === course.id)?.slots ?? [];
  const courses = [...timetable.courses.filter(({ id }) => id !== course.id), course];
  return listCurrentSlots(course)
    .filter((slot) => !storedSlots.some((storedSlot) => storedSlot.id === slot.id && hasSameSchedule(storedSlot, slot)))
    .flatMap((slot) => listConflictsOfSlot({ ...timetable, courses }, course, slot).slice(0, 1));
}
