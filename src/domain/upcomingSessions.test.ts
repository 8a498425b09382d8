import { buildCourse, buildHoliday, buildPeriodTime, buildSlot, buildTimetable } from '../../test/builders';
import { toInstant } from './times';
import { findNextSession, findRecentSession } from './upcomingSessions';

const MONDAY = '2025-05-12';
const statistics = buildCourse();
const algebra = buildCourse({ name: 'Algebra', slots: [buildSlot({ time: buildPeriodTime(1) })] });

describe('findNextSession', () => {
  test('returns a session later today', () => {
    expect(findNextSession(buildTimetable({ courses: [statistics] }), toInstant(MONDAY, '10:39')).date).toBe(MONDAY);
  });

  test('skips the session in progress', () => {
    expect(findNextSession(buildTimetable({ courses: [statistics] }), toInstant(MONDAY, '10:40')).date).toBe(
      '2025-05-19',
    );
  });

  test('skips other courses when courseId is given', () => {
    const timetable = buildTimetable({ courses: [algebra, statistics] });

    expect(findNextSession(timetable, toInstant(MONDAY, '08:00'), statistics.id).startTime).toBe('10:40');
  });

  test('searches past a long holiday', () => {
    const timetable = buildTimetable({
      courses: [statistics],
      holidays: [buildHoliday({ startDate: MONDAY, endDate: '2025-09-30' })],
    });

    expect(findNextSession(timetable, toInstant(MONDAY, '08:00')).date).toBe('2025-10-06');
  });

  test('returns undefined after the term', () => {
    const timetable = buildTimetable({ courses: [statistics], term: { from: '2025-04-07', to: MONDAY } });

    expect(findNextSession(timetable, toInstant(MONDAY, '13:00'))).toBeUndefined();
  });
});

test.each([
  ['08:59', undefined],
  ['10:35', 'Algebra'],
  ['10:40', 'Statistics'],
  ['12:39', 'Statistics'],
  ['12:40', undefined],
])('at %s the recent session is of %s', (time, expectedName) => {
  const timetable = buildTimetable({ courses: [algebra, statistics] });

  expect(findRecentSession(timetable, toInstant(MONDAY, time))?.course.name).toBe(expectedName);
});
