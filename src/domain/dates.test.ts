import fc from 'fast-check';

import { fromDayNumber, getStartOfWeek, getWeekday, isLocalDate, toDayNumber } from './dates';

const dayNumberArbitrary = fc.integer({ min: -10_000, max: 40_000 });

test('a day number survives conversion to a date and back', () => {
  fc.assert(
    fc.property(dayNumberArbitrary, (dayNumber) => {
      expect(toDayNumber(fromDayNumber(dayNumber))).toBe(dayNumber);
    }),
    { seed: 1 },
  );
});

test('getWeekday agrees with Date', () => {
  fc.assert(
    fc.property(dayNumberArbitrary.map(fromDayNumber), (date) => {
      expect(getWeekday(date)).toBe(new Date(date).getUTCDay());
    }),
    { seed: 1 },
  );
});

test.each([
  [1, '2025-05-12'],
  [0, '2025-05-18'],
  [6, '2025-05-17'],
])('with weekStart %i, the week of Sunday 2025-05-18 starts on %s', (weekStart, expectedDate) => {
  expect(getStartOfWeek('2025-05-18', weekStart)).toBe(expectedDate);
});

test('isLocalDate accepts 29 February of a leap year', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', undefined])('isLocalDate rejects %s', (value) => {
  expect(isLocalDate(value)).toBe(false);
});
