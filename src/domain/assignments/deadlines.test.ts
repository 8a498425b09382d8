/** @jest-environment ./test/timeZone/timeZoneEnvironment.js */
import { buildAssignment, buildCourse, buildOverride, buildSlot, buildTimetable } from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone/setTimeZone';
import { toInstant } from '../times';
import {
  getDefaultCustomReminder,
  getDefaultDeadline,
  getEndOfDayDeadline,
  isOverdue,
  listDeadlinePresets,
} from './deadlines';

const now = toInstant('2025-05-12', '11:00');
const courses = [buildCourse({ id: 'statistics', slots: [buildSlot({ id: 'monday' })] })];

describe('isOverdue', () => {
  test('is false at the deadline', () => {
    expect(isOverdue(buildAssignment({ deadline: now }), now)).toBe(false);
  });

  test('is true after the deadline', () => {
    expect(isOverdue(buildAssignment({ deadline: now - 1 }), now)).toBe(true);
  });

  test('is false for a completed assignment', () => {
    expect(isOverdue(buildAssignment({ deadline: now - 1, doneAt: now }), now)).toBe(false);
  });
});

describe('getDefaultDeadline', () => {
  test('is 23:59 today without a course', () => {
    expect(getDefaultDeadline(buildTimetable({ courses }), null, now)).toBe(toInstant('2025-05-12', '23:59'));
  });

  test('is the start of the session after the one in progress', () => {
    expect(getDefaultDeadline(buildTimetable({ courses }), 'statistics', now)).toBe(toInstant('2025-05-19', '10:40'));
  });

  test('skips a cancelled session', () => {
    const overrides = [buildOverride({ slotId: 'monday', scheduledDate: '2025-05-19', isCancelled: true })];

    expect(getDefaultDeadline(buildTimetable({ courses, overrides }), 'statistics', now)).toBe(
      toInstant('2025-05-26', '10:40'),
    );
  });

  test('is 23:59 today when the course has no later session', () => {
    const timetable = buildTimetable({ courses, term: { from: '2025-02-03', to: '2025-05-16' } });

    expect(getDefaultDeadline(timetable, 'statistics', now)).toBe(toInstant('2025-05-12', '23:59'));
  });
});

test('2026-11-10 23:59 in Phoenix is 06:59 UTC on 11-11', () => {
  setTimeZone('America/Phoenix');

  expect(new Date(getEndOfDayDeadline('2026-11-10')).toISOString()).toBe('2026-11-11T06:59:00.000Z');
});

describe('listDeadlinePresets', () => {
  test('offers tomorrow and one week ahead at 23:59', () => {
    expect(listDeadlinePresets(null, '2025-05-12')).toEqual([
      { kind: 'tomorrow', deadline: toInstant('2025-05-13', '23:59') },
      { kind: 'inOneWeek', deadline: toInstant('2025-05-19', '23:59') },
    ]);
  });

  test('offers the next session first', () => {
    expect(listDeadlinePresets(now, '2025-05-12')[0]).toEqual({ kind: 'nextSession', deadline: now });
  });
});

describe('getDefaultCustomReminder', () => {
  test('is 18:00 on the day before the deadline', () => {
    expect(getDefaultCustomReminder(toInstant('2025-05-16', '09:00'), now)).toBe(toInstant('2025-05-15', '18:00'));
  });

  test('is one hour ahead when that time has passed', () => {
    expect(getDefaultCustomReminder(toInstant('2025-05-12', '23:59'), now)).toBe(toInstant('2025-05-12', '12:00'));
  });
});
