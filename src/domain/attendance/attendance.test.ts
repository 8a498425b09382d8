import { buildCourse, buildOverride, buildSlot, buildTimetable } from '../../../test/builders';
import { calculateRatePercent, getNextStatus, isAtRisk, listCourseAttendance, summarizeAttendance } from './attendance';

const KEY = { slotId: 'slot', scheduledDate: '2025-05-12' };
const course = buildCourse({ absenceLimit: 5, slots: [buildSlot({ id: KEY.slotId })] });

function summarizeOnDate(today, timetable) {
  return summarizeAttendance(buildTimetable({ courses: [course], ...timetable }), course, today);
}

test('the rate is rounded', () => {
  expect(calculateRatePercent(2, 1)).toBe(67);
});

test('the rate is null without an attended or absent session', () => {
  expect(calculateRatePercent(0, 0)).toBeNull();
});

test.each([
  [null, 'attended'],
  ['attended', 'absent'],
  ['absent', 'cancelled'],
  ['cancelled', null],
])('the status after %s is %s', (attendanceStatus, expectedStatus) => {
  expect(getNextStatus({ attendanceStatus, override: null })).toBe(expectedStatus);
});

test('under a cancelling override, the status after absent is no record', () => {
  expect(getNextStatus({ attendanceStatus: 'absent', override: { isCancelled: true } })).toBeNull();
});

describe('a cancelling override', () => {
  const overrides = [buildOverride({ ...KEY, isCancelled: true })];

  test('is not counted before its date', () => {
    expect(summarizeOnDate('2025-05-11', { overrides }).cancelledCount).toBe(0);
  });

  test('is counted from its date', () => {
    expect(summarizeOnDate('2025-05-12', { overrides }).cancelledCount).toBe(1);
  });

  test('is not counted when a record says attended', () => {
    const attendanceRecords = [{ ...KEY, status: 'attended' }];

    expect(summarizeOnDate('2025-05-12', { overrides, attendanceRecords }).cancelledCount).toBe(0);
  });
});

test('one absence against a limit of 5 leaves 4', () => {
  expect(
    summarizeOnDate('2025-05-12', { attendanceRecords: [{ ...KEY, status: 'absent' }] }).remainingAbsenceCount,
  ).toBe(4);
});

test.each([
  [2, false],
  [1, true],
  [null, false],
])('with %s absences left, isAtRisk is %s', (remainingCount, expected) => {
  expect(isAtRisk(remainingCount)).toBe(expected);
});

test('courses at risk are listed first, fewest absences left first', () => {
  const courses = [null, 1, 4, 0].map((absenceLimit) => buildCourse({ absenceLimit }));

  const attendances = listCourseAttendance(buildTimetable({ courses }), '2025-05-12');

  expect(attendances.map((attendance) => attendance.remainingAbsenceCount)).toEqual([0, 1, null, 4]);
});
