/** Field schemas shared by forms and backups. A message is a key of the `validation` catalog, as `key` or `key:argument`. */
import * as v from 'valibot';

import { isLocalDate, WEEKDAYS, type LocalDate } from './dates';
import { countCodePoints } from './text';
import { isTimeOfDay, type TimeOfDay } from './times';

export const localDateSchema = v.custom<LocalDate>(isLocalDate, 'invalidDate');
export const timeOfDaySchema = v.custom<TimeOfDay>(isTimeOfDay, 'invalidTime');
export const instantSchema = v.pipe(v.number(), v.safeInteger());
export const weekdaySchema = v.picklist(WEEKDAYS);

export const timeRangeSchema = v.pipe(
  v.object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema }),
  v.check(({ startTime, endTime }) => endTime > startTime, 'endNotAfterStart'),
);

function buildTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => countCodePoints(text) <= maxLength, `tooLong:${maxLength}`),
  );
}

export function buildRequiredTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(buildTextSchema(maxLength), v.nonEmpty('required'));
}

/** Outputs null for blank input. */
export function buildOptionalTextSchema(maxLength: number): v.GenericSchema<string, string | null> {
  return v.pipe(
    buildTextSchema(maxLength),
    v.transform((text) => (text === '' ? null : text)),
  );
}
