import { buildCourse, buildHoliday, buildSlot, buildTimetable, buildWeeklyRecurrence } from '../../test/builders';
import { buildAllDayEvent, buildMeeting, buildWeeklyMeeting } from '../../test/calendars';
import {
  chooseKind,
  database,
  ESSAY,
  FAIR,
  GENETICS,
  getCourse,
  getRecords,
  getTimetable,
  importEvents,
  listAllSessions,
  listSessionDates,
  MONDAY,
  MONDAYS,
} from '../../test/importDatabase';
import { toInstant } from '../domain/times';
import { updatePreferences } from './preferences';
import { insertTimetable, listTimetableSummaries } from './timetables';

describe('classes', () => {
  test('the term runs from the first meeting to the last', () => {
    importEvents([GENETICS]);
    expect(getTimetable().term).toEqual({ from: MONDAY, to: '2026-09-28' });
  });

  test('one event per meeting becomes one every-week slot', () => {
    importEvents(MONDAYS.map((date) => buildMeeting('Genetics', date)));
    expect(getCourse().slots).toMatchObject([
      { recurrence: buildWeeklyRecurrence(1), time: { kind: 'periods', periodFrom: 1 } },
    ]);
  });

  test('a class in alternate weeks gets a week list', () => {
    importEvents([buildWeeklyMeeting('Ecology', MONDAY, undefined, { RRULE: 'FREQ=WEEKLY;INTERVAL=2;COUNT=3' })]);
    expect(getCourse().slots[0].recurrence.weekNumbers).toEqual([1, 3, 5]);
  });

  test('a week without any class becomes a break', () => {
    importEvents([buildWeeklyMeeting('Genetics', MONDAY, undefined, { EXDATE: '20260921T090000' })]);
    expect(getTimetable().holidays).toMatchObject([{ name: 'Break', startDate: '2026-09-21', endDate: '2026-09-27' }]);
  });

  test('a meeting in another room keeps that room', () => {
    importEvents(
      MONDAYS.map((date, index) =>
        buildMeeting('Genetics', date, undefined, { LOCATION: index === 2 ? 'C12' : 'B201' }),
      ),
    );
    expect(listAllSessions().map(({ room }) => room)).toEqual(['B201', 'B201', 'C12', 'B201']);
  });

  test('a meeting that starts later once is an override, not a slot', () => {
    importEvents(
      MONDAYS.map((date, index) => buildMeeting('Genetics', date, index === 1 ? '09:30-11:00' : '09:00-10:30')),
    );
    expect(getTimetable().overrides).toMatchObject([
      { scheduledDate: MONDAYS[1], time: { startTime: '09:30', endTime: '11:00' } },
    ]);
  });

  test('a cancelled meeting becomes a cancelled session', () => {
    importEvents(
      MONDAYS.map((date, index) =>
        buildMeeting('Genetics', date, undefined, index === 1 ? { STATUS: 'CANCELLED' } : {}),
      ),
    );
    expect(listAllSessions().map(({ isCancelled }) => isCancelled)).toEqual([false, true, false, false]);
  });

  test("an exam is a one-date slot that does not inherit the lecture's room", () => {
    importEvents([GENETICS, buildMeeting('Genetics Exam', '2026-10-15')]);
    expect(listAllSessions().at(-1)).toMatchObject({ date: '2026-10-15', room: null, slot: { isExam: true } });
  });

  describe('meetings with the same title and times', () => {
    beforeEach(() => importEvents([GENETICS, buildWeeklyMeeting('Genetics', MONDAY, undefined, { LOCATION: 'C12' })]));

    test('are one session in the first room', () => {
      expect(listAllSessions().map(({ room }) => room)).toEqual(['B201', 'B201', 'B201', 'B201']);
    });

    test('leave their other rooms in the memo', () => {
      expect(getCourse().memo).toBe('Other rooms: C12');
    });
  });

  test('a name over the limit is shortened and kept in the memo', () => {
    const name = '𠮷'.repeat(61);
    importEvents([buildWeeklyMeeting(name, MONDAY)]);
    expect(getCourse()).toMatchObject({ name: `${'𠮷'.repeat(59)}…`, memo: name });
  });

  test('a room over the limit is shortened to its first part and kept in the memo', () => {
    const location = 'Hall 4 (second floor of the new science building)';
    importEvents([buildWeeklyMeeting('Genetics', MONDAY, undefined, { LOCATION: location })]);
    expect(getCourse()).toMatchObject({ room: 'Hall 4', memo: location });
  });

  test('a room over the limit is shortened to its first line', () => {
    const location = 'Science Center\\n1 Long Street\\, Springfield\\, 01234';
    importEvents([buildWeeklyMeeting('Genetics', MONDAY, undefined, { LOCATION: location })]);
    expect(getCourse().room).toBe('Science Center');
  });

  test('an excluded component is not imported', () => {
    importEvents([GENETICS, buildWeeklyMeeting('Genetics Lab', '2026-09-08')], {
      choices: new Map([['course:genetics', { excludedLabels: ['Lab'] }]]),
    });
    expect(listSessionDates()).toEqual(MONDAYS);
  });
});

describe('other events', () => {
  test('a deadline without a time is due at 23:59', () => {
    importEvents([ESSAY]);
    expect(getRecords().assignments[0].deadline).toBe(toInstant('2026-09-18', '23:59'));
  });

  test('a deadline is linked to the class that it names', () => {
    importEvents([GENETICS, ESSAY]);
    expect(getRecords().assignments[0].courseId).toBe(getCourse().id);
  });

  test('a deadline feed links to a class that the student typed', () => {
    const course = buildCourse({ name: 'Genetics' });
    insertTimetable(database, buildTimetable({ courses: [course] }));
    importEvents([ESSAY]);
    expect(getRecords().assignments[0].courseId).toBe(course.id);
  });

  test('an all-day event cancels no class', () => {
    importEvents([GENETICS, buildAllDayEvent('Founders Day', MONDAYS[1])]);
    expect(listSessionDates()).toEqual(MONDAYS);
  });

  test('an event chosen as a holiday cancels classes', () => {
    importEvents([GENETICS, buildAllDayEvent('Founders Day', MONDAYS[1])], chooseKind('event:Founders Day', 'holiday'));
    expect(listSessionDates()).not.toContain(MONDAYS[1]);
  });

  test('a week chosen as a holiday gets no inferred break as well', () => {
    const readingWeek = buildAllDayEvent('Reading week', MONDAYS[2], { 'DTEND;VALUE=DATE': '20260926' });
    importEvents(
      [buildWeeklyMeeting('Genetics', MONDAY, undefined, { EXDATE: '20260921T090000' }), readingWeek],
      chooseKind('event:Reading week', 'holiday'),
    );
    expect(getTimetable().holidays.map(({ name }) => name)).toEqual(['Reading week']);
  });

  test('a file of plans creates no timetable', () => {
    importEvents([FAIR]);
    expect(listTimetableSummaries(database)).toEqual([]);
  });

  test('records take the default reminder offsets', () => {
    updatePreferences(database, {
      defaultCourseOffsetMinutes: 5,
      defaultAssignmentOffsetsMinutes: [60],
      defaultPlanOffsetMinutes: 30,
    });
    importEvents([GENETICS, ESSAY, FAIR]);
    expect(getRecords()).toMatchObject({
      timetable: { courses: [{ notifyEnabled: true, notifyMinutesBefore: 5 }] },
      assignments: [{ reminderOffsetsMinutes: [60] }],
      plans: [{ reminderOffsetMinutes: 30 }],
    });
  });
});

describe('an existing timetable', () => {
  function insertTypedTimetable(overrides) {
    const timetable = buildTimetable({ courses: [buildCourse({ slots: [buildSlot()] })], ...overrides });
    insertTimetable(database, timetable);
    return { timetableId: timetable.id };
  }

  test('keeps the dates of its own classes when the term grows', () => {
    importEvents([GENETICS], insertTypedTimetable({ term: { from: MONDAYS[1], to: '2026-09-25' } }));
    expect(listSessionDates('Statistics')).toEqual([MONDAYS[1], MONDAYS[2]]);
  });

  test('applies its holidays to imported classes', () => {
    importEvents([GENETICS], insertTypedTimetable({ holidays: [buildHoliday({ startDate: MONDAYS[1] })] }));
    expect(listSessionDates()).not.toContain(MONDAYS[1]);
  });

  test('refuses classes that would extend its term past 60 weeks', () => {
    const target = insertTypedTimetable({ term: { from: '2025-04-07', to: '2025-07-25' } });
    expect(importEvents([GENETICS], target)).toEqual({ kind: 'termTooLong' });
  });
});
