import * as v from 'valibot';

import type { DateRange } from '../dates';
import { MAX_PERIOD_COUNT, MAX_TERM_WEEK_COUNT, MAX_TEXT_LENGTH } from '../limits';
import type { SubstituteDay, Timetable } from '../model';
import { countTermWeeks, isDateInTerm } from '../terms';
import type { TimeRange } from '../times';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  localDateSchema,
  timeRangeSchema,
  weekdaySchema,
} from '../validation';

const termSchema = v.pipe(
  v.object({ from: localDateSchema, to: localDateSchema }),
  v.check(({ from, to }) => to >= from, 'termEndBeforeStart'),
  v.check((term) => countTermWeeks(term) <= MAX_TERM_WEEK_COUNT, `termTooLong:${MAX_TERM_WEEK_COUNT}`),
);

function startsAfterPreviousPeriod({ startTime }: TimeRange, index: number, periods: TimeRange[]): boolean {
  const previousPeriod = periods[index - 1];
  return previousPeriod === undefined || startTime >= previousPeriod.endTime;
}

export const periodsSchema = v.pipe(
  v.array(timeRangeSchema),
  v.minLength(1),
  v.maxLength(MAX_PERIOD_COUNT),
  v.checkItems(startsAfterPreviousPeriod, 'periodOverlap'),
);

export const holidaySchema = v.pipe(
  v.object({
    id: v.string(),
    name: buildOptionalTextSchema(MAX_TEXT_LENGTH.holidayName),
    startDate: localDateSchema,
    endDate: localDateSchema,
  }),
  v.forward(
    v.check(({ startDate, endDate }) => endDate >= startDate, 'holidayEndBeforeStart'),
    ['endDate'],
  ),
);

/** `sourceDate` may be outside `term`: a term that starts on a Wednesday can open with that week's Monday classes. */
export function buildSubstituteDaySchema(term: DateRange | null): v.GenericSchema<SubstituteDay> {
  return v.pipe(
    v.object({ date: localDateSchema, sourceDate: localDateSchema }),
    v.forward(
      v.check(({ date }) => isDateInTerm(date, term), 'dateOutsideTerm'),
      ['date'],
    ),
    v.forward(
      v.check(({ date, sourceDate }) => sourceDate !== date, 'substituteDayFollowsItself'),
      ['sourceDate'],
    ),
  );
}

function isFirstOnDate({ date }: SubstituteDay, index: number, substituteDays: SubstituteDay[]): boolean {
  return substituteDays.findIndex((substituteDay) => substituteDay.date === date) === index;
}

export type HolidayFormValues = v.InferInput<typeof holidaySchema>;

/** The part of a timetable that its form edits. */
export type TimetableInput = Pick<Timetable, 'title' | 'days' | 'term' | 'periods' | 'holidays' | 'substituteDays'>;

export type TimetableFormValues = Omit<TimetableInput, 'holidays'> & { holidays: HolidayFormValues[] };

/** It is lazy because the rules of a substitute day depend on the term in the same input. */
export const timetableSchema: v.GenericSchema<TimetableFormValues, TimetableInput> = v.lazy((input) =>
  v.object({
    title: buildRequiredTextSchema(MAX_TEXT_LENGTH.timetableTitle),
    days: v.pipe(v.array(weekdaySchema), v.nonEmpty('noTimetableDays')),
    term: v.nullable(termSchema),
    periods: periodsSchema,
    holidays: v.array(holidaySchema),
    substituteDays: v.pipe(
      v.array(buildSubstituteDaySchema((input as TimetableFormValues).term)),
      v.checkItems(isFirstOnDate, 'duplicateSubstituteDay'),
    ),
  }),
);
