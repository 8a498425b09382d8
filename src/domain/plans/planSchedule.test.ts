/** @jest-environment ./test/timeZone/timeZoneEnvironment.js */
import { buildPlanSchedule } from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone/setTimeZone';
import {
  buildDefaultSchedule,
  changeAllDay,
  changeEndTime,
  isScheduleOrdered,
  moveStartDate,
  moveStartTime,
  toSchedule,
  toTiming,
} from './planSchedule';
import { toInstant } from '../times';

describe('the default schedule', () => {
  test('starts at the next full hour today', () => {
    const schedule = buildDefaultSchedule('2025-05-12', toInstant('2025-05-12', '10:32'));

    expect(schedule).toEqual(buildPlanSchedule({ startTime: '11:00', endTime: '12:00' }));
  });

  test('stays on the selected date in its last hour', () => {
    const schedule = buildDefaultSchedule('2025-05-12', toInstant('2025-05-12', '23:30'));

    expect(schedule).toEqual(buildPlanSchedule({ startTime: '23:00', endDate: '2025-05-13', endTime: '00:00' }));
  });

  test('starts at 18:00 on another date', () => {
    const schedule = buildDefaultSchedule('2025-05-20', toInstant('2025-05-12', '10:32'));

    expect(schedule).toEqual(buildPlanSchedule({ startDate: '2025-05-20', endTime: '19:00' }));
  });
});

describe('moving the start', () => {
  test('to another time keeps the duration, across midnight too', () => {
    expect(moveStartTime(buildPlanSchedule(), '21:30')).toMatchObject({ endDate: '2025-05-13', endTime: '01:30' });
  });

  test('to another date keeps the number of days', () => {
    expect(moveStartDate(buildPlanSchedule({ endDate: '2025-05-14' }), '2025-05-31').endDate).toBe('2025-06-02');
  });

  test('keeps an end that was before the previous start', () => {
    expect(moveStartTime(buildPlanSchedule({ endTime: '17:00' }), '15:00').endTime).toBe('17:00');
  });
});

describe('changing the end time', () => {
  test('to 12 hours after the start, past midnight, ends on the next day', () => {
    expect(changeEndTime(buildPlanSchedule(), '06:00').endDate).toBe('2025-05-13');
  });

  test('to a later time before the start leaves the schedule unordered', () => {
    expect(isScheduleOrdered(changeEndTime(buildPlanSchedule(), '06:01'))).toBe(false);
  });

  test('of an overnight plan to before midnight ends on the start date', () => {
    const schedule = buildPlanSchedule({ endDate: '2025-05-13', endTime: '02:00' });

    expect(changeEndTime(schedule, '23:00').endDate).toBe('2025-05-12');
  });

  test('of a plan of several days keeps its end date', () => {
    expect(changeEndTime(buildPlanSchedule({ endDate: '2025-05-14' }), '23:00').endDate).toBe('2025-05-14');
  });
});

describe('a plan that ends at 00:00', () => {
  const schedule = buildPlanSchedule({ endDate: '2025-05-13', endTime: '00:00' });

  test('covers one date when it becomes all-day', () => {
    expect(changeAllDay(schedule, true).endDate).toBe('2025-05-12');
  });

  test('is restored when all-day is switched off again', () => {
    expect(changeAllDay(changeAllDay(schedule, true), false)).toEqual(schedule);
  });
});

describe('a start at 02:30 in the DST gap of New York', () => {
  const schedule = buildPlanSchedule({ startDate: '2027-03-14', startTime: '02:30', endTime: '03:00' });

  test('becomes 03:30', () => {
    setTimeZone('America/New_York');

    expect(toSchedule(toTiming(schedule)).startTime).toBe('03:30');
  });

  test('keeps its duration when it passes the end', () => {
    setTimeZone('America/New_York');

    expect(toSchedule(toTiming(schedule)).endTime).toBe('04:00');
  });
});
