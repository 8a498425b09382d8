import { buildTimedTiming } from '../../../test/builders';
import { getPlanDateRange, getPlanTimesOnDate } from './plans';

test('a plan from 18:00 to 00:00 covers only its first date', () => {
  const timing = buildTimedTiming('2025-05-12T18:00', '2025-05-13T00:00');

  expect(getPlanDateRange(timing)).toEqual({ from: '2025-05-12', to: '2025-05-12' });
});

test('a plan from 22:00 to 02:00 covers both dates', () => {
  const timing = buildTimedTiming('2025-05-12T22:00', '2025-05-13T02:00');

  expect(getPlanDateRange(timing)).toEqual({ from: '2025-05-12', to: '2025-05-13' });
});

test('a plan of no duration at 00:00 covers its date', () => {
  const timing = buildTimedTiming('2025-05-12T00:00', '2025-05-12T00:00');

  expect(getPlanDateRange(timing)).toEqual({ from: '2025-05-12', to: '2025-05-12' });
});

test.each([
  ['2025-05-12', { startTime: '18:00', endTime: null }],
  ['2025-05-13', { startTime: null, endTime: null }],
  ['2025-05-14', { startTime: null, endTime: '10:00' }],
] as const)('a three-day plan on %s has the times %o', (date, expectedTimes) => {
  expect(getPlanTimesOnDate(buildTimedTiming('2025-05-12T18:00', '2025-05-14T10:00'), date)).toEqual(expectedTimes);
});
