import { getDefaultRepeatDate, getMaxRepeatDate, listRepeatDates } from './series';

describe('listRepeatDates', () => {
  test('a weekly repeat includes its until date', () => {
    const dates = listRepeatDates('2025-05-12', { intervalWeeks: 1, weekdays: [1], until: '2025-05-26' });

    expect(dates).toEqual(['2025-05-12', '2025-05-19', '2025-05-26']);
  });

  test('a weekly repeat has no date after its until date', () => {
    const dates = listRepeatDates('2025-05-12', { intervalWeeks: 1, weekdays: [1], until: '2025-05-25' });

    expect(dates).toEqual(['2025-05-12', '2025-05-19']);
  });

  test('a chosen weekday before the start date first occurs in the next week', () => {
    const dates = listRepeatDates('2025-05-14', { intervalWeeks: 1, weekdays: [1, 3], until: '2025-05-21' });

    expect(dates).toEqual(['2025-05-14', '2025-05-19', '2025-05-21']);
  });

  test('an interval of two weeks skips every other week', () => {
    const dates = listRepeatDates('2025-05-12', { intervalWeeks: 2, weekdays: [1], until: '2025-06-15' });

    expect(dates).toEqual(['2025-05-12', '2025-05-26', '2025-06-09']);
  });

  test('a repeat ends one year after the start date', () => {
    const dates = listRepeatDates('2025-05-12', { intervalWeeks: 1, weekdays: [1, 2, 3], until: '2030-01-01' });

    expect(dates.at(-1)).toBe('2026-05-12');
  });
});

test('the maximum repeat date of 29 February is 28 February', () => {
  expect(getMaxRepeatDate('2028-02-29')).toBe('2029-02-28');
});

describe('getDefaultRepeatDate', () => {
  const term = { from: '2025-04-07', to: '2025-07-25' } as const;

  test('is the term end when a week of the term remains', () => {
    expect(getDefaultRepeatDate('2025-07-18', term)).toBe('2025-07-25');
  });

  test('is 15 weeks ahead when less than a week of the term remains', () => {
    expect(getDefaultRepeatDate('2025-07-19', term)).toBe('2025-11-01');
  });

  test('is 15 weeks ahead without a term', () => {
    expect(getDefaultRepeatDate('2025-05-12', null)).toBe('2025-08-25');
  });

  test('is one year ahead when the term ends later', () => {
    expect(getDefaultRepeatDate('2024-05-12', term)).toBe('2025-05-12');
  });
});
