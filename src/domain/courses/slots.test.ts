import { buildSlot, buildWeeklyRecurrence } from '../../../test/builders';
import { getWeekPattern, groupConsecutiveNumbers, listCurrentSlots, togglePeriod } from './slots';

const FIVE_WEEK_TERM = { from: '2025-04-07', to: '2025-05-09' } as const;

describe('listCurrentSlots', () => {
  test('omits a retired slot', () => {
    expect(listCurrentSlots({ slots: [buildSlot({ effectiveUntil: '2025-05-11' })] })).toEqual([]);
  });

  test('orders weekly slots from Monday to Sunday, before one-date slots', () => {
    const exam = buildSlot({ recurrence: { kind: 'oneDate', date: '2025-05-12' } });
    const sunday = buildSlot({ recurrence: buildWeeklyRecurrence(0) });
    const monday = buildSlot({ recurrence: buildWeeklyRecurrence(1) });

    expect(listCurrentSlots({ slots: [exam, sunday, monday] })).toEqual([monday, sunday, exam]);
  });
});

test.each([
  [null, 'every'],
  [[1, 3, 5], 'odd'],
  [[2, 4], 'even'],
  [[1, 3], 'chosen'],
])('weekNumbers %j in a five-week term have the pattern %s', (weekNumbers, expectedPattern) => {
  expect(getWeekPattern(weekNumbers, FIVE_WEEK_TERM)).toBe(expectedPattern);
});

test('consecutive numbers form one run', () => {
  expect(groupConsecutiveNumbers([1, 2, 3, 5])).toEqual([
    { from: 1, to: 3 },
    { from: 5, to: 5 },
  ]);
});

describe('togglePeriod', () => {
  test.each([
    [1, 1, 4],
    [2, 3, 4],
    [3, 3, 3],
    [4, 2, 3],
    [5, 2, 5],
    [6, 6, 6],
  ])('period %i changes periods 2–4 to %i–%i', (period, periodFrom, periodTo) => {
    expect(togglePeriod({ periodFrom: 2, periodTo: 4 }, period)).toEqual({ periodFrom, periodTo });
  });

  test('the only selected period stays selected', () => {
    expect(togglePeriod({ periodFrom: 2, periodTo: 2 }, 2)).toEqual({ periodFrom: 2, periodTo: 2 });
  });
});
