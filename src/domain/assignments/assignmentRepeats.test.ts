/** @jest-environment ./test/timeZone/timeZoneEnvironment.js */
import {
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone/setTimeZone';
import type { LocalDate } from '../dates';
import type { Timetable } from '../model';
import { toInstant, toLocalDate, toTimeOfDay } from '../times';
import { listRepeatDeadlines } from './assignmentRepeats';

function formatLocalTime(instant: number) {
  return `${toLocalDate(instant)} ${toTimeOfDay(instant)}`;
}

describe('a weekly repeat', () => {
  function listWeekly(deadline: number, repeatUntil: LocalDate) {
    return listRepeatDeadlines({ repeat: 'weekly', repeatUntil, deadline, courseId: null }, null).map(formatLocalTime);
  }

  test('includes its end date', () => {
    expect(listWeekly(toInstant('2025-05-12', '23:59'), '2025-05-26')).toEqual([
      '2025-05-19 23:59',
      '2025-05-26 23:59',
    ]);
  });

  test('keeps the wall-clock time across a DST change', () => {
    setTimeZone('America/New_York');

    expect(listWeekly(toInstant('2026-10-27', '18:00'), '2026-11-03')).toEqual(['2026-11-03 18:00']);
  });

  test('moves only the deadline inside a DST gap, from 02:30 to 03:30', () => {
    setTimeZone('America/New_York');

    expect(listWeekly(toInstant('2027-03-07', '02:30'), '2027-03-21')).toEqual([
      '2027-03-14 03:30',
      '2027-03-21 02:30',
    ]);
  });

  test('ends after one year', () => {
    expect(listWeekly(toInstant('2025-05-12', '23:59'), '2030-01-01').at(-1)).toBe('2026-05-11 23:59');
  });
});

describe('a repeat for each session', () => {
  const monday = buildSlot({ id: 'monday' });

  function listSessionRepeats(overrides: Partial<Timetable>, repeatUntil: LocalDate = '2025-05-26') {
    const timetable = buildTimetable({ courses: [buildCourse({ id: 'statistics', slots: [monday] })], ...overrides });
    const deadline = toInstant('2025-05-12', '10:40');
    return listRepeatDeadlines({ repeat: 'eachSession', repeatUntil, deadline, courseId: 'statistics' }, timetable).map(
      formatLocalTime,
    );
  }

  test('is due at the start of each later session of its course', () => {
    const friday = buildSlot({ recurrence: buildWeeklyRecurrence(5), time: buildPeriodTime(1) });
    const otherCourse = buildCourse({ slots: [buildSlot({ recurrence: buildWeeklyRecurrence(2) })] });
    const courses = [buildCourse({ id: 'statistics', slots: [monday, friday] }), otherCourse];

    expect(listSessionRepeats({ courses }, '2025-05-19')).toEqual(['2025-05-16 09:00', '2025-05-19 10:40']);
  });

  test('skips a holiday', () => {
    expect(listSessionRepeats({ holidays: [buildHoliday({ startDate: '2025-05-19' })] })).toEqual(['2025-05-26 10:40']);
  });

  test('skips a cancelled session', () => {
    const overrides = [buildOverride({ slotId: 'monday', scheduledDate: '2025-05-19', isCancelled: true })];

    expect(listSessionRepeats({ overrides })).toEqual(['2025-05-26 10:40']);
  });

  test('skips an exam', () => {
    const exam = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-05-20' } });

    expect(listSessionRepeats({ courses: [buildCourse({ id: 'statistics', slots: [exam] })] })).toEqual([]);
  });

  test('ends after one year', () => {
    expect(listSessionRepeats({}, '2030-01-01').at(-1)).toBe('2026-05-11 10:40');
  });
});
