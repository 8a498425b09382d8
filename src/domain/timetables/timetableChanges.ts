/** What a change to a timetable's days, periods or term does to its courses. */
import { addDays, type DateRange } from '../dates';
import { MAX_TERM_WEEK_COUNT } from '../limits';
import type { Course, CourseSlot, Timetable } from '../model';
import { resolveSlotTime } from '../periods';
import { getWeekPattern, listCurrentSlots, listTermWeekNumbers } from '../courses/slots';
import { getWeekNumber } from '../terms';
import type { TimetableInput } from './timetableSchemas';

/** What slots with week lists do when week 1 changes. */
export type WeekListPolicy = 'moveWithTerm' | 'keepDates';

export type TimetableConflict = {
  kind: 'dayInUse' | 'periodInUse' | 'termRequired' | 'noWeeksLeft';
  courseName: string;
};

function getWeekNumbers({ recurrence }: CourseSlot): number[] | null {
  return recurrence.kind === 'weekly' ? recurrence.weekNumbers : null;
}

/** Returns by how many weeks week 1 moves; 0 unless both terms are set. */
function countWeekShift(previousTerm: DateRange | null, term: DateRange | null): number {
  return previousTerm === null || term === null ? 0 : getWeekNumber(previousTerm, term.from) - 1;
}

function renumberWeeks(weekNumbers: readonly number[], weekShift: number): number[] {
  return weekNumbers
    .map((weekNumber) => weekNumber - weekShift)
    .filter((weekNumber) => weekNumber >= 1 && weekNumber <= MAX_TERM_WEEK_COUNT);
}

/** Odd or even weeks cover the whole of `term`, whatever its length. Any other list is returned unchanged. */
function fitWeekPattern(weekNumbers: number[], previousTerm: DateRange | null, term: DateRange | null): number[] {
  const pattern = getWeekPattern(weekNumbers, previousTerm);
  const fittedWeekNumbers = term === null || pattern === 'chosen' ? [] : listTermWeekNumbers(term, pattern);
  return fittedWeekNumbers.length === 0 ? weekNumbers : fittedWeekNumbers;
}

export function isWeekListPolicyRequired(timetable: Timetable, term: DateRange | null): boolean {
  return (
    countWeekShift(timetable.term, term) !== 0 &&
    timetable.courses.flatMap(listCurrentSlots).some((slot) => getWeekNumbers(slot) !== null)
  );
}

/** Returns the first current slot's reason to refuse `input`. Retired slots never block a change. */
export function findTimetableConflict(
  timetable: Timetable,
  input: TimetableInput,
  policy: WeekListPolicy,
): TimetableConflict | undefined {
  const removedDays = timetable.days.filter((weekday) => !input.days.includes(weekday));
  const weekShift = policy === 'keepDates' ? countWeekShift(timetable.term, input.term) : 0;

  for (const { name: courseName, slots } of timetable.courses) {
    for (const { time, recurrence } of listCurrentSlots({ slots })) {
      if (time.kind === 'periods' && time.periodTo > input.periods.length) {
        return { kind: 'periodInUse', courseName };
      }
      if (recurrence.kind === 'oneDate') continue;
      const { weekday, weekNumbers } = recurrence;
      if (removedDays.includes(weekday)) return { kind: 'dayInUse', courseName };
      if (weekNumbers === null) continue;
      if (input.term === null) return { kind: 'termRequired', courseName };
      if (renumberWeeks(weekNumbers, weekShift).length === 0) return { kind: 'noWeeksLeft', courseName };
    }
  }
  return undefined;
}

/** Returns the courses of `timetable` as they must be stored with `input`, which must have no conflict. */
export function adaptCourses(timetable: Timetable, input: TimetableInput, policy: WeekListPolicy): Course[] {
  const weekShift = countWeekShift(timetable.term, input.term);

  function adaptTime({ time }: CourseSlot): CourseSlot['time'] {
    const isPeriodRemoved = time.kind === 'periods' && time.periodTo > input.periods.length;
    return isPeriodRemoved ? { kind: 'customTime', ...resolveSlotTime(time, timetable.periods) } : time;
  }

  function adaptWeeks(slot: CourseSlot): CourseSlot {
    const { recurrence, effectiveUntil } = slot;
    if (recurrence.kind === 'oneDate' || recurrence.weekNumbers === null) return slot;
    // A retired slot is history, so it keeps its dates under either policy.
    if (effectiveUntil === null && (policy === 'moveWithTerm' || weekShift === 0)) {
      const fittedWeekNumbers = fitWeekPattern(recurrence.weekNumbers, timetable.term, input.term);
      return { ...slot, recurrence: { ...recurrence, weekNumbers: fittedWeekNumbers } };
    }

    const weekNumbers = input.term === null ? [] : renumberWeeks(recurrence.weekNumbers, weekShift);
    if (weekNumbers.length === 0 && effectiveUntil !== null) {
      // An empty effective range yields no session, and the slot remains for its attendance records.
      return { ...slot, recurrence: { ...recurrence, weekNumbers: null }, effectiveFrom: addDays(effectiveUntil, 1) };
    }
    return { ...slot, recurrence: { ...recurrence, weekNumbers } };
  }

  return timetable.courses.map((course) => ({
    ...course,
    slots: course.slots.map((slot) => ({ ...adaptWeeks(slot), time: adaptTime(slot) })),
  }));
}
