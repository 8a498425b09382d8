import {
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../test/builders';
import { findSession, listSessions } from './sessions';

const MAY = { from: '2025-05-01', to: '2025-05-31' };
const KEY = { slotId: 'slot', scheduledDate: '2025-05-12' };

function buildTimetableWithSlot(slot = {}, timetable = {}) {
  return buildTimetable({ courses: [buildCourse({ slots: [buildSlot({ id: KEY.slotId, ...slot })] })], ...timetable });
}

const listSessionDates = (timetable, range = MAY) => listSessions(timetable, range).map((session) => session.date);

describe('a weekly slot', () => {
  test('meets every week without a term', () => {
    expect(listSessionDates(buildTimetableWithSlot())).toEqual([
      '2025-05-05',
      '2025-05-12',
      '2025-05-19',
      '2025-05-26',
    ]);
  });

  test('meets only inside the term, both ends included', () => {
    const timetable = buildTimetableWithSlot({}, { term: { from: '2025-05-12', to: '2025-05-19' } });

    expect(listSessionDates(timetable)).toEqual(['2025-05-12', '2025-05-19']);
  });

  test('meets only inside its effective dates, both ends included', () => {
    const timetable = buildTimetableWithSlot({ effectiveFrom: '2025-05-12', effectiveUntil: '2025-05-19' });

    expect(listSessionDates(timetable)).toEqual(['2025-05-12', '2025-05-19']);
  });

  test('does not meet on a holiday', () => {
    const timetable = buildTimetableWithSlot(
      {},
      { holidays: [buildHoliday({ startDate: '2025-05-12', endDate: '2025-05-19' })] },
    );

    expect(listSessionDates(timetable)).toEqual(['2025-05-05', '2025-05-26']);
  });

  test('meets only in its listed weeks', () => {
    const timetable = buildTimetableWithSlot({ recurrence: buildWeeklyRecurrence(1, [2, 4]) }, { term: MAY });

    expect(listSessionDates(timetable)).toEqual(['2025-05-05', '2025-05-19']);
  });

  test('spans consecutive periods as one session', () => {
    const timetable = buildTimetableWithSlot({ time: buildPeriodTime(2, 3) });

    expect(findSession(timetable, KEY)).toMatchObject({ startTime: '10:40', endTime: '14:30' });
  });
});

describe('a substitute day', () => {
  const substituteDays = [{ date: '2025-05-22', sourceDate: '2025-05-12' }];
  const substituteRange = { from: '2025-05-22', to: '2025-05-22' };

  test('holds the classes of the weekday and week number of its source date', () => {
    const timetable = buildTimetableWithSlot(
      { recurrence: buildWeeklyRecurrence(1, [3]) },
      { term: MAY, substituteDays },
    );

    expect(listSessionDates(timetable, substituteRange)).toEqual(['2025-05-22']);
  });

  test('does not hold the classes of its own weekday', () => {
    const timetable = buildTimetableWithSlot({ recurrence: buildWeeklyRecurrence(4) }, { substituteDays });

    expect(listSessionDates(timetable, substituteRange)).toEqual([]);
  });

  test('applies when both dates are holidays', () => {
    const holidays = [buildHoliday({ startDate: MAY.from, endDate: MAY.to })];

    expect(listSessionDates(buildTimetableWithSlot({}, { holidays, substituteDays }))).toEqual(['2025-05-22']);
  });
});

describe('a one-date slot', () => {
  const slot = { recurrence: { kind: 'oneDate', date: '2025-05-14' } };

  test('meets on a holiday', () => {
    const timetable = buildTimetableWithSlot(slot, { holidays: [buildHoliday({ startDate: '2025-05-14' })] });

    expect(listSessionDates(timetable)).toEqual(['2025-05-14']);
  });

  test('meets outside the term', () => {
    const timetable = buildTimetableWithSlot(slot, { term: { from: '2025-01-06', to: '2025-04-30' } });

    expect(listSessionDates(timetable)).toEqual(['2025-05-14']);
  });
});

describe('the room', () => {
  test('comes from the course when the slot has none', () => {
    expect(findSession(buildTimetableWithSlot(), KEY).room).toBe('B201');
  });

  test('comes from the slot before the course', () => {
    expect(findSession(buildTimetableWithSlot({ room: 'Lab 2' }), KEY).room).toBe('Lab 2');
  });

  test('comes from the override before the slot', () => {
    const timetable = buildTimetableWithSlot(
      { room: 'Lab 2' },
      { overrides: [buildOverride({ ...KEY, room: 'Hall 1' })] },
    );

    expect(findSession(timetable, KEY).room).toBe('Hall 1');
  });
});

describe('an override', () => {
  const overrides = [buildOverride({ ...KEY, newDate: '2025-06-04' })];
  const juneRange = { from: '2025-06-03', to: '2025-06-05' };

  test('changes the time', () => {
    const time = { startTime: '08:00', endTime: '08:45' };

    expect(
      findSession(buildTimetableWithSlot({}, { overrides: [buildOverride({ ...KEY, time })] }), KEY),
    ).toMatchObject(time);
  });

  test('removes a moved session from its scheduled date', () => {
    expect(listSessionDates(buildTimetableWithSlot({}, { overrides }))).not.toContain(KEY.scheduledDate);
  });

  test('lists a moved session in a range that excludes its scheduled date', () => {
    expect(listSessionDates(buildTimetableWithSlot({}, { overrides }), juneRange)).toEqual(['2025-06-04']);
  });

  test('keeps a moved session when its scheduled date becomes a holiday', () => {
    const holidays = [buildHoliday({ startDate: KEY.scheduledDate })];

    expect(listSessionDates(buildTimetableWithSlot({}, { overrides, holidays }), juneRange)).toEqual(['2025-06-04']);
  });

  test('keeps a moved session when its scheduled date becomes a substitute day', () => {
    const substituteDays = [{ date: KEY.scheduledDate, sourceDate: '2025-05-08' }];

    expect(listSessionDates(buildTimetableWithSlot({}, { overrides, substituteDays }), juneRange)).toEqual([
      '2025-06-04',
    ]);
  });

  test('has no effect once its slot no longer meets on the scheduled date', () => {
    const timetable = buildTimetableWithSlot({ recurrence: buildWeeklyRecurrence(5) }, { overrides });

    expect(listSessionDates(timetable, juneRange)).toEqual([]);
  });
});

describe('cancellation', () => {
  const overrides = [buildOverride({ ...KEY, isCancelled: true })];

  test('an override keeps the session listed as cancelled', () => {
    expect(findSession(buildTimetableWithSlot({}, { overrides }), KEY).isCancelled).toBe(true);
  });

  test('an attendance record keeps the session listed as cancelled', () => {
    const attendanceRecords = [{ ...KEY, status: 'cancelled' }];

    expect(findSession(buildTimetableWithSlot({}, { attendanceRecords }), KEY).isCancelled).toBe(true);
  });

  test('an attended record takes precedence over a cancelling override', () => {
    const attendanceRecords = [{ ...KEY, status: 'attended' }];

    expect(findSession(buildTimetableWithSlot({}, { overrides, attendanceRecords }), KEY).isCancelled).toBe(false);
  });
});
