import { buildTimetable } from '../../test/builders';
import { findCoveringTimetable, getDateInTermWeek, getWeekNumber } from './terms';

const term = { from: '2026-09-07', to: '2027-01-29' };

test.each([
  ['2026-12-28', 17],
  ['2027-01-04', 18],
])('%s is in week %i of a term that starts on 2026-09-07', (date, expectedWeekNumber) => {
  expect(getWeekNumber(term, date)).toBe(expectedWeekNumber);
});

test('Sunday is the last day of its term week', () => {
  expect(getDateInTermWeek(term, 10, 0)).toBe('2026-11-15');
});

test('the Saturday after a Monday term start is in week 1', () => {
  expect(getWeekNumber({ from: '2025-02-10', to: '2025-06-01' }, '2025-02-15')).toBe(1);
});

test('the Monday after a Wednesday term start is in week 2', () => {
  expect(getWeekNumber({ from: '2025-10-01', to: '2026-02-16' }, '2025-10-06')).toBe(2);
});

describe('findCoveringTimetable', () => {
  const active = buildTimetable({ term });
  const newer = buildTimetable({ isActive: false, term: { from: '2026-04-01', to: '2026-10-01' } });
  const older = buildTimetable({ isActive: false, term: newer.term });

  test('prefers the active timetable inside its term', () => {
    expect(findCoveringTimetable([newer, active], '2026-09-07')).toBe(active);
  });

  test('uses the newest covering timetable outside the active term', () => {
    expect(findCoveringTimetable([active, newer, older], '2026-09-06')).toBe(newer);
  });

  test('ignores an inactive timetable without a term', () => {
    expect(findCoveringTimetable([active, buildTimetable({ isActive: false })], '2026-09-06')).toBeUndefined();
  });
});
