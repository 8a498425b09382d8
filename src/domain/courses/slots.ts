import { MONDAY, toWeekday, type DateRange, type LocalDate } from '../dates';
import type { Course, CourseSlot, SlotTime, Timetable } from '../model';
import { listSessions } from '../sessions';
import { countTermWeeks } from '../terms';
import { compareStrings } from '../text';

export const WEEK_PATTERNS = ['every', 'odd', 'even', 'chosen'] as const;

export type WeekPattern = (typeof WEEK_PATTERNS)[number];

export type PeriodRange = Omit<Extract<SlotTime, { kind: 'periods' }>, 'kind'>;

/** A retired slot exists only for its attendance records. */
export function isSlotRetired(slot: CourseSlot): boolean {
  return slot.effectiveUntil !== null;
}

function compareSlotDays({ recurrence: first }: CourseSlot, { recurrence: second }: CourseSlot): number {
  if (first.kind === 'weekly' && second.kind === 'weekly') {
    return toWeekday(first.weekday - MONDAY) - toWeekday(second.weekday - MONDAY);
  }
  if (first.kind === 'oneDate' && second.kind === 'oneDate') return compareStrings(first.date, second.date);
  return first.kind === 'weekly' ? -1 : 1;
}

/** Returns the slots that are not retired: weekly ones from Monday to Sunday, then one-date ones by date. */
export function listCurrentSlots(course: Pick<Course, 'slots'>): CourseSlot[] {
  return course.slots.filter((slot) => !isSlotRetired(slot)).sort(compareSlotDays);
}

/** Returns the dates in `range` on which `slot` is scheduled, ignoring overrides. */
export function listSlotDates(timetable: Timetable, course: Course, slot: CourseSlot, range: DateRange): LocalDate[] {
  const courses = [{ ...course, slots: [slot] }];
  return listSessions({ ...timetable, courses, overrides: [], attendanceRecords: [] }, range).map(({ date }) => date);
}

export function listTermWeekNumbers(term: DateRange, pattern: Exclude<WeekPattern, 'chosen'>): number[] {
  const weekNumbers = Array.from({ length: countTermWeeks(term) }, (_, index) => index + 1);
  if (pattern === 'every') return weekNumbers;
  return weekNumbers.filter((weekNumber) => weekNumber % 2 === (pattern === 'odd' ? 1 : 0));
}

export function getWeekPattern(weekNumbers: readonly number[] | null, term: DateRange | null): WeekPattern {
  if (weekNumbers === null) return 'every';
  if (term === null) return 'chosen';
  const parities = ['odd', 'even'] as const;
  return parities.find((parity) => listTermWeekNumbers(term, parity).join() === weekNumbers.join()) ?? 'chosen';
}

/** Converts ascending numbers to runs of consecutive ones: [1, 2, 3, 5] gives 1–3 and 5–5. */
export function groupConsecutiveNumbers(numbers: readonly number[]): { from: number; to: number }[] {
  const runs: { from: number; to: number }[] = [];
  for (const number of numbers) {
    const lastRun = runs.at(-1);
    if (lastRun?.to === number - 1) lastRun.to = number;
    else runs.push({ from: number, to: number });
  }
  return runs;
}

/** An adjacent `period` extends the range, one at either end leaves it, and any other replaces it. */
export function togglePeriod({ periodFrom, periodTo }: PeriodRange, period: number): PeriodRange {
  if (period === periodFrom - 1) return { periodFrom: period, periodTo };
  if (period === periodTo + 1) return { periodFrom, periodTo: period };
  if (period === periodFrom && period < periodTo) return { periodFrom: period + 1, periodTo };
  if (period === periodTo && period > periodFrom) return { periodFrom, periodTo: period - 1 };
  return { periodFrom: period, periodTo: period };
}

function serializeSchedule({ time, recurrence }: CourseSlot): string {
  return JSON.stringify([
    time.kind === 'periods' ? [time.periodFrom, time.periodTo] : [time.startTime, time.endTime],
    recurrence.kind === 'weekly' ? [recurrence.weekday, recurrence.weekNumbers] : recurrence.date,
  ]);
}

/** Compares the day, the time and the weeks. */
export function hasSameSchedule(first: CourseSlot, second: CourseSlot): boolean {
  return serializeSchedule(first) === serializeSchedule(second);
}

/** Compares everything that a calendar import writes, which excludes `notify`. */
export function hasSameContent(first: CourseSlot, second: CourseSlot): boolean {
  return (
    hasSameSchedule(first, second) &&
    first.label === second.label &&
    first.room === second.room &&
    first.isExam === second.isExam
  );
}
