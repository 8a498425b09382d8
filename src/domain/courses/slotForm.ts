import * as v from 'valibot';

import {
  addDays,
  getLaterDate,
  getWeekday,
  MONDAY,
  WEEKDAYS,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';
import { MAX_TEXT_LENGTH } from '../limits';
import type { Course, CourseSlot, SlotRecurrence, SlotTime, Timetable } from '../model';
import { resolveSlotTime } from '../periods';
import { getWeekPattern, listCurrentSlots, listTermWeekNumbers, WEEK_PATTERNS } from './slots';
import { buildOptionalTextSchema, localDateSchema, timeOfDaySchema, weekdaySchema } from '../validation';

/** Holds both variants of the recurrence and of the time, so that switching between them loses no input. */
const slotFieldsSchema = v.object({
  recurrenceKind: v.picklist(['weekly', 'oneDate']),
  weekdays: v.array(weekdaySchema),
  weekPattern: v.picklist(WEEK_PATTERNS),
  chosenWeekNumbers: v.array(v.number()),
  date: localDateSchema,
  timeKind: v.picklist(['periods', 'customTime']),
  periodRange: v.object({ periodFrom: v.number(), periodTo: v.number() }),
  customTime: v.object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema }),
  room: buildOptionalTextSchema(MAX_TEXT_LENGTH.room),
  label: buildOptionalTextSchema(MAX_TEXT_LENGTH.slotLabel),
  isExam: v.boolean(),
  notify: v.boolean(),
});

export type SlotFormValues = v.InferInput<typeof slotFieldsSchema>;
export type SlotInput = v.InferOutput<typeof slotFieldsSchema>;

type SlotSchedule = Omit<SlotFormValues, 'room' | 'label'>;

/** `hasAttendance` is true when the edited slot has an attendance record. */
export function buildSlotFormSchema(
  term: DateRange | null,
  hasAttendance: boolean,
): v.GenericSchema<SlotFormValues, SlotInput> {
  const isWeekly = (values: SlotInput): boolean => values.recurrenceKind === 'weekly';
  return v.pipe(
    slotFieldsSchema,
    v.forward(
      v.check((values) => !isWeekly(values) || values.weekdays.length > 0, 'slotWeekdayRequired'),
      ['weekdays'],
    ),
    v.forward(
      v.check(
        ({ timeKind, customTime }) => timeKind === 'periods' || customTime.endTime > customTime.startTime,
        'endNotAfterStart',
      ),
      ['customTime'],
    ),
    v.forward(
      v.check((values) => !isWeekly(values) || values.weekPattern === 'every' || term !== null, 'weeksRequireTerm'),
      ['weekPattern'],
    ),
    v.forward(
      v.check(
        (values) => !isWeekly(values) || term === null || getSelectedWeekNumbers(values, term).length > 0,
        'slotWeekRequired',
      ),
      ['chosenWeekNumbers'],
    ),
    v.forward(
      v.check((values) => isWeekly(values) || !values.isExam || !hasAttendance, 'examHasAttendance'),
      ['isExam'],
    ),
  );
}

export function buildWeeklySlot(id: string, weekday: Weekday, time: SlotTime): CourseSlot {
  return {
    id,
    label: null,
    room: null,
    isExam: false,
    notify: true,
    effectiveFrom: null,
    effectiveUntil: null,
    time,
    recurrence: { kind: 'weekly', weekday, weekNumbers: null },
  };
}

/** Returns a slot at the time of `slot`, in the weeks that `slot` skips; null when it skips none. */
export function buildAlternatingSlot(id: string, slot: CourseSlot, term: DateRange | null): CourseSlot | null {
  const { recurrence, time } = slot;
  if (term === null || recurrence.kind === 'oneDate' || recurrence.weekNumbers === null) return null;
  const weekNumbers = listTermWeekNumbers(term, 'every').filter((week) => !recurrence.weekNumbers?.includes(week));
  if (weekNumbers.length === 0) return null;
  return { ...buildWeeklySlot(id, recurrence.weekday, time), recurrence: { ...recurrence, weekNumbers } };
}

/** The starting point for a further slot of `course`. It has the time of the first slot, since most courses keep one. */
export function buildAdditionalSlot(id: string, course: Course): CourseSlot {
  const time = listCurrentSlots(course)[0]?.time ?? { kind: 'periods', periodFrom: 1, periodTo: 1 };
  return buildWeeklySlot(id, MONDAY, time);
}

/** `defaultDate` fills the date field of a weekly `slot`. */
export function toSlotFormValues(slot: CourseSlot, timetable: Timetable, defaultDate: LocalDate): SlotFormValues {
  const { time, recurrence } = slot;
  const weekNumbers = recurrence.kind === 'weekly' ? recurrence.weekNumbers : null;
  return {
    recurrenceKind: recurrence.kind,
    weekdays: [recurrence.kind === 'weekly' ? recurrence.weekday : getWeekday(recurrence.date)],
    weekPattern: getWeekPattern(weekNumbers, timetable.term),
    chosenWeekNumbers: weekNumbers ?? [],
    date: recurrence.kind === 'oneDate' ? recurrence.date : defaultDate,
    timeKind: time.kind,
    periodRange:
      time.kind === 'periods'
        ? { periodFrom: time.periodFrom, periodTo: time.periodTo }
        : { periodFrom: 1, periodTo: 1 },
    customTime: resolveSlotTime(time, timetable.periods),
    room: slot.room ?? '',
    label: slot.label ?? '',
    isExam: slot.isExam,
    notify: slot.notify,
  };
}

/** The date is the day after `today`. */
export function buildMakeUpFormValues(
  slot: CourseSlot,
  timetable: Timetable,
  today: LocalDate,
  label: string,
): SlotFormValues {
  return { ...toSlotFormValues(slot, timetable, addDays(today, 1)), recurrenceKind: 'oneDate', label };
}

/** The date is the last day of the term, or the day after `today` if that is later. */
export function buildExamFormValues(slot: CourseSlot, timetable: Timetable, today: LocalDate): SlotFormValues {
  const tomorrow = addDays(today, 1);
  const date = getLaterDate(timetable.term?.to ?? tomorrow, tomorrow);
  return {
    ...toSlotFormValues(slot, timetable, date),
    recurrenceKind: 'oneDate',
    isExam: true,
    timeKind: 'customTime',
  };
}

export function getSelectedWeekNumbers(
  { weekPattern, chosenWeekNumbers }: Pick<SlotSchedule, 'weekPattern' | 'chosenWeekNumbers'>,
  term: DateRange,
): number[] {
  if (weekPattern !== 'chosen') return listTermWeekNumbers(term, weekPattern);
  return listTermWeekNumbers(term, 'every').filter((weekNumber) => chosenWeekNumbers.includes(weekNumber));
}

export function getSelectedTime({ timeKind, periodRange, customTime }: SlotSchedule): SlotTime {
  return timeKind === 'periods' ? { kind: 'periods', ...periodRange } : { kind: 'customTime', ...customTime };
}

/** `firstWeekday` comes first if it is selected. */
function listRecurrences(values: SlotSchedule, term: DateRange | null, firstWeekday: Weekday | null): SlotRecurrence[] {
  if (values.recurrenceKind === 'oneDate') return [{ kind: 'oneDate', date: values.date }];
  const weekNumbers = values.weekPattern === 'every' || term === null ? null : getSelectedWeekNumbers(values, term);
  return WEEKDAYS.filter((weekday) => values.weekdays.includes(weekday))
    .sort((first, second) => Number(second === firstWeekday) - Number(first === firstWeekday))
    .map((weekday) => ({ kind: 'weekly', weekday, weekNumbers }));
}

/**
 * Returns one slot for each selected weekday, or one for the date. The first keeps the id of `baseSlot`, and it is
 * on the weekday of `baseSlot` while that is selected, so attendance records stay with their weekday.
 */
export function buildSlotsFromForm(
  values: SlotInput,
  baseSlot: CourseSlot,
  term: DateRange | null,
  createSlotId: (index: number) => string,
): CourseSlot[] {
  const baseWeekday = baseSlot.recurrence.kind === 'weekly' ? baseSlot.recurrence.weekday : null;
  return listRecurrences(values, term, baseWeekday).map((recurrence, index) => ({
    id: index === 0 ? baseSlot.id : createSlotId(index),
    label: values.label,
    room: values.room,
    isExam: recurrence.kind === 'oneDate' && values.isExam,
    notify: values.notify,
    effectiveFrom: index === 0 && recurrence.kind === 'weekly' ? baseSlot.effectiveFrom : null,
    effectiveUntil: null,
    time: getSelectedTime(values),
    recurrence,
  }));
}
