import * as v from 'valibot';

import { getWeekday, type LocalDate } from '../dates';
import { MAX_TEXT_LENGTH } from '../limits';
import { PLAN_CATEGORIES, type Plan } from '../model';
import { isScheduleOrdered, moveStartDate, toSchedule, type PlanSchedule } from './planSchedule';
import { getMaxRepeatDate, listRepeatDates, type WeeklyRepeat } from '../series';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  localDateSchema,
  timeOfDaySchema,
  weekdaySchema,
} from '../validation';

const scheduleSchema = v.pipe(
  v.object({
    isAllDay: v.boolean(),
    startDate: localDateSchema,
    startTime: timeOfDaySchema,
    endDate: localDateSchema,
    endTime: timeOfDaySchema,
  }),
  v.check(isScheduleOrdered, 'planEndsBeforeStart'),
);

const repeatSchema = v.pipe(
  v.object({ intervalWeeks: v.picklist([1, 2]), weekdays: v.array(weekdaySchema), until: localDateSchema }),
  v.check(({ weekdays }) => weekdays.length > 0, 'repeatWithoutWeekday'),
);

export const planFormSchema = v.pipe(
  v.object({
    title: buildRequiredTextSchema(MAX_TEXT_LENGTH.planTitle),
    category: v.picklist(PLAN_CATEGORIES),
    schedule: scheduleSchema,
    repeat: v.nullable(repeatSchema),
    location: buildOptionalTextSchema(MAX_TEXT_LENGTH.planLocation),
    memo: buildOptionalTextSchema(MAX_TEXT_LENGTH.memo),
    reminderOffsetMinutes: v.nullable(v.number()),
  }),
  v.forward(
    v.check(({ schedule, repeat }) => listOccurrences(schedule, repeat).length > 0, 'repeatEndsBeforeStart'),
    ['repeat'],
  ),
  v.forward(
    v.check(
      ({ schedule, repeat }) => repeat === null || repeat.until <= getMaxRepeatDate(schedule.startDate),
      'repeatTooLong',
    ),
    ['repeat'],
  ),
);

export type PlanFormValues = v.InferInput<typeof planFormSchema>;

/** Validated form values. */
export type PlanInput = v.InferOutput<typeof planFormSchema>;

export function buildNewPlanFormValues(schedule: PlanSchedule, reminderOffsetMinutes: number | null): PlanFormValues {
  return { title: '', category: 'other', schedule, repeat: null, location: '', memo: '', reminderOffsetMinutes };
}

export function toPlanFormValues({
  title,
  category,
  timing,
  location,
  memo,
  reminderOffsetMinutes,
}: Plan): PlanFormValues {
  return {
    title,
    category,
    schedule: toSchedule(timing),
    repeat: null,
    location: location ?? '',
    memo: memo ?? '',
    reminderOffsetMinutes,
  };
}

/** Every occurrence has the wall-clock times of `schedule`, also after a DST change. */
export function listOccurrences(schedule: PlanSchedule, repeat: WeeklyRepeat | null): PlanSchedule[] {
  if (repeat === null) return [schedule];
  return listRepeatDates(schedule.startDate, repeat).map((date) => moveStartDate(schedule, date));
}

/** The weekday follows a moved start date, unless the student chose other weekdays. */
export function moveRepeatWeekday(
  repeat: PlanFormValues['repeat'],
  previousDate: LocalDate,
  startDate: LocalDate,
): PlanFormValues['repeat'] {
  if (repeat?.weekdays.length !== 1 || repeat.weekdays[0] !== getWeekday(previousDate)) return repeat;
  return { ...repeat, weekdays: [getWeekday(startDate)] };
}
