import { buildCourse, buildHoliday, buildOverride, buildSlot, buildTimetable } from '../../../test/builders';
import { listSessionHistory, listUnrecordedSessions } from './sessionHistory';
import { toInstant } from '../times';

const TODAY = '2025-05-19';
const KEY = { slotId: 'slot', scheduledDate: '2025-05-12' };
const term = { from: '2025-05-05', to: '2025-07-25' };
const courses = [buildCourse({ slots: [buildSlot({ id: KEY.slotId })] })];
const attendanceRecords = [{ ...KEY, status: 'attended' }];

const getDates = (sessions) => sessions.map((session) => session.date);

describe('listSessionHistory', () => {
  test('runs from today back to the term start', () => {
    expect(getDates(listSessionHistory(buildTimetable({ term, courses }), TODAY))).toEqual([
      TODAY,
      '2025-05-12',
      '2025-05-05',
    ]);
  });

  test.each([
    [1, '2025-02-03'],
    [2, '2024-10-21'],
  ])('without a term, %i pages of 15 weeks reach back to %s', (pageCount, expectedDate) => {
    expect(listSessionHistory(buildTimetable({ courses }), TODAY, pageCount).at(-1).date).toBe(expectedDate);
  });

  test('keeps a record whose date became a holiday', () => {
    const timetable = buildTimetable({
      term,
      courses,
      attendanceRecords,
      holidays: [buildHoliday({ startDate: KEY.scheduledDate })],
    });

    expect(getDates(listSessionHistory(timetable, TODAY))).toContain(KEY.scheduledDate);
  });

  test('keeps a record whose date is no longer in the term', () => {
    const timetable = buildTimetable({ term: { ...term, from: TODAY }, courses, attendanceRecords });

    expect(getDates(listSessionHistory(timetable, TODAY))).toEqual([TODAY, KEY.scheduledDate]);
  });

  test('omits exams', () => {
    const exam = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-05-14' } });

    expect(listSessionHistory(buildTimetable({ term, courses: [buildCourse({ slots: [exam] })] }), TODAY)).toEqual([]);
  });
});

describe('listUnrecordedSessions', () => {
  test('omits today and recorded sessions', () => {
    expect(getDates(listUnrecordedSessions(buildTimetable({ term, courses, attendanceRecords }), TODAY))).toEqual([
      '2025-05-05',
    ]);
  });

  test('omits cancelled sessions', () => {
    const overrides = [buildOverride({ ...KEY, isCancelled: true })];

    expect(getDates(listUnrecordedSessions(buildTimetable({ term, courses, overrides }), TODAY))).toEqual([
      '2025-05-05',
    ]);
  });

  test('without a term, starts when the timetable was created', () => {
    const timetable = buildTimetable({ courses, createdAt: toInstant('2025-05-08', '12:00') });

    expect(getDates(listUnrecordedSessions(timetable, TODAY))).toEqual(['2025-05-12']);
  });
});
