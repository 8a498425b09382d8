import { findCommonPeriodLength, setPeriodCount, setPeriodLength } from './periodEdits';
import { DEFAULT_PERIODS } from '../periods';
import { DEFAULT_TIMETABLE_FORM_VALUES } from './timetableDefaults';
import type { TimeRange } from '../times';

const defaultPeriods = DEFAULT_TIMETABLE_FORM_VALUES.periods;

function formatPeriods(periods: TimeRange[]) {
  return periods.map(({ startTime, endTime }) => `${startTime}-${endTime}`);
}

test('a new timetable has six periods of 90 minutes', () => {
  expect(formatPeriods(defaultPeriods)).toEqual([
    '09:00-10:30',
    '10:40-12:10',
    '13:00-14:30',
    '14:40-16:10',
    '16:20-17:50',
    '18:00-19:30',
  ]);
});

test('default periods 7 to 10 last 50 minutes', () => {
  expect(formatPeriods(setPeriodCount(defaultPeriods, 10).slice(6))).toEqual([
    '19:40-20:30',
    '20:40-21:30',
    '21:40-22:30',
    '22:40-23:30',
  ]);
});

test('a period added to edited periods repeats their length and shortest break', () => {
  const periods: TimeRange[] = [
    { startTime: '09:20', endTime: '10:50' },
    { startTime: '11:10', endTime: '12:40' },
    { startTime: '13:40', endTime: '15:10' },
  ];

  expect(setPeriodCount(periods, 4).at(-1)).toEqual({ startTime: '15:30', endTime: '17:00' });
});

test('an added period does not cross midnight', () => {
  expect(setPeriodCount([{ startTime: '21:30', endTime: '23:00' }], 2).at(-1)).toEqual({
    startTime: '23:10',
    endTime: '23:59',
  });
});

test('a smaller count removes the last periods', () => {
  expect(formatPeriods(setPeriodCount(defaultPeriods, 1))).toEqual(['09:00-10:30']);
});

test('a new length moves every end time and no start time', () => {
  expect(formatPeriods(setPeriodLength(defaultPeriods.slice(0, 2), 75))).toEqual(['09:00-10:15', '10:40-11:55']);
});

test('periods of one length have that common length', () => {
  expect(findCommonPeriodLength(defaultPeriods)).toBe(90);
});

test('periods of different lengths have no common length', () => {
  expect(findCommonPeriodLength(DEFAULT_PERIODS)).toBeNull();
});
