import { buildHoliday, buildTimetable } from '../../../test/builders';
import {
  buildNextTermFormValues,
  setRangeStart,
  suggestHolidayDate,
  suggestSourceDate,
  suggestTerm,
} from './timetableDefaults';

const term = { from: '2025-10-01', to: '2026-02-16' } as const;
const holidays = [buildHoliday({ startDate: '2025-10-13' })];

test('a suggested term ends on the Friday of week 15', () => {
  expect(suggestTerm('2025-04-07')).toEqual({ from: '2025-04-07', to: '2025-07-18' });
});

test('the next term starts on the Monday after the previous one and has as many weeks', () => {
  const timetable = buildTimetable({ term: { from: '2025-04-07', to: '2025-04-25' } });

  expect(buildNextTermFormValues(timetable, '2025-04-26').term).toEqual({ from: '2025-04-28', to: '2025-05-16' });
});

test('a start inside a range keeps the end', () => {
  expect(setRangeStart(term, '2025-10-08')).toEqual({ from: '2025-10-08', to: '2026-02-16' });
});

test('a start after the end keeps the length', () => {
  expect(setRangeStart({ from: '2025-11-01', to: '2025-11-04' }, '2025-11-10')).toEqual({
    from: '2025-11-10',
    to: '2025-11-13',
  });
});

test('a one-day range stays one day long when its start moves back', () => {
  expect(setRangeStart({ from: '2025-11-10', to: '2025-11-10' }, '2025-11-03').to).toBe('2025-11-03');
});

test('the first holiday is suggested inside the term', () => {
  expect(suggestHolidayDate({ term, holidays: [] }, '2025-09-20')).toBe('2025-10-01');
});

test('a further holiday is suggested after the previous one', () => {
  expect(suggestHolidayDate({ term, holidays }, '2025-09-20')).toBe('2025-10-14');
});

test('the suggested source date is the nearest class day lost to a holiday', () => {
  expect(suggestSourceDate(buildTimetable({ term, holidays }), '2025-10-16')).toBe('2025-10-13');
});

test('a holiday that is already replaced is not suggested again', () => {
  const timetable = buildTimetable({
    term,
    holidays,
    substituteDays: [{ date: '2025-10-16', sourceDate: '2025-10-13' }],
  });

  expect(suggestSourceDate(timetable, '2025-10-22')).toBe('2025-10-21');
});
