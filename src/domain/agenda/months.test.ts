import { getDateInMonth, getMonthLayout, getMonthsDateRange, toMonthNumber } from './months';

test('January follows December', () => {
  expect(getDateInMonth(toMonthNumber('2025-12-31') + 1, 1)).toBe('2026-01-01');
});

test('a range of months ends on the leap day of a leap year', () => {
  const range = getMonthsDateRange(toMonthNumber('2028-01-15'), toMonthNumber('2028-02-15'));

  expect(range).toEqual({ from: '2028-01-01', to: '2028-02-29' });
});

test.each([
  ['2025-06-01', 1, { firstColumn: 6, dayCount: 30, weekCount: 6 }],
  ['2025-06-01', 0, { firstColumn: 0, dayCount: 30, weekCount: 5 }],
  ['2027-02-01', 1, { firstColumn: 0, dayCount: 28, weekCount: 4 }],
] as const)('the month of %s with weekStart %i has the layout %o', (date, weekStart, expectedLayout) => {
  expect(getMonthLayout(toMonthNumber(date), weekStart)).toEqual(expectedLayout);
});
