import fc from 'fast-check';

import { addDays, WEEKDAYS, type DateRange } from '../../src/domain/dates';
import type { Timetable } from '../../src/domain/model';
import {
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../builders';

/** Eight Monday-to-Sunday weeks around the European DST change. Every generated date is inside it. */
export const GENERATED_RANGE: DateRange = { from: '2026-09-28', to: '2026-11-22' };

function buildDateArbitrary(min: number, max: number) {
  return fc.integer({ min, max }).map((dayOffset) => addDays(GENERATED_RANGE.from, dayOffset));
}

const date = buildDateArbitrary(0, 55);
const term = fc.record({ from: buildDateArbitrary(0, 13), to: buildDateArbitrary(35, 55) });
const weekNumbers = fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8], { minLength: 1 }), { freq: 2 });

const slot = fc
  .record({
    recurrence: fc.oneof(
      {
        weight: 4,
        arbitrary: fc
          .tuple(fc.constantFrom(...WEEKDAYS), weekNumbers)
          .map((values) => buildWeeklyRecurrence(...values)),
      },
      { weight: 1, arbitrary: date.map((value) => ({ kind: 'oneDate' as const, date: value })) },
    ),
    time: fc.constantFrom(buildPeriodTime(1), buildPeriodTime(3, 4), {
      kind: 'customTime',
      startTime: '08:15',
      endTime: '09:45',
    }),
  })
  .map(buildSlot);

const course = fc
  .array(slot, { minLength: 1, maxLength: 2 })
  .map((slots) => buildCourse({ slots, notifyEnabled: true }));
const holiday = fc
  .tuple(date, fc.nat(8))
  .map(([startDate, dayCount]) => buildHoliday({ startDate, endDate: addDays(startDate, dayCount) }));
const substituteDay = fc.record({ date, sourceDate: date }).filter((value) => value.date !== value.sourceDate);
const change = fc.record({
  isCancelled: fc.boolean(),
  newDate: fc.option(date, { freq: 2 }),
  room: fc.option(fc.constant('Hall 1'), { freq: 2 }),
});

/** Applies each change to one slot on every date of one week, so that it hits a session whenever the slot meets that week. */
function addOverrides(timetable: Timetable, changes: { weekIndex: number; isCancelled: boolean }[]): Timetable {
  const slots = timetable.courses.flatMap(({ slots }) => slots);
  const overrides = changes.flatMap(({ weekIndex, ...fields }, index) =>
    WEEKDAYS.map((dayOffset) =>
      buildOverride({
        ...fields,
        slotId: slots[index % slots.length]!.id,
        scheduledDate: addDays(GENERATED_RANGE.from, weekIndex * 7 + dayOffset),
      }),
    ),
  );
  return { ...timetable, overrides };
}

/** It has fewer sessions than the reminder cap. */
export const timetableArbitrary = fc
  .tuple(
    fc.record({
      term,
      courses: fc.array(course, { minLength: 1, maxLength: 3 }),
      holidays: fc.array(holiday, { maxLength: 2 }),
      substituteDays: fc.uniqueArray(substituteDay, { maxLength: 2, selector: (value) => value.date }),
    }),
    fc.uniqueArray(
      fc.tuple(change, fc.nat(7)).map(([fields, weekIndex]) => ({ ...fields, weekIndex })),
      { maxLength: 3, selector: (value) => value.weekIndex },
    ),
  )
  .map(([fields, changes]) => addOverrides(buildTimetable(fields), changes));
