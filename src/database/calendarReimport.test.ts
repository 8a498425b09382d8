import { buildAllDayEvent, buildEvent, buildMeeting, buildWeeklyMeeting } from '../../test/calendars';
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
import { completeAssignment, upsertAssignments } from './assignments';
import { upsertAttendanceRecords } from './attendanceRecords';
import { upsertCourse } from './courses';

describe('importing again', () => {
  beforeEach(() => importEvents([GENETICS, ESSAY, FAIR]));

  function recordFirstSession() {
    const record = { slotId: getCourse().slots[0].id, scheduledDate: MONDAY, status: 'attended' };
    upsertAttendanceRecords(database, [record], 0);
    return record;
  }

  test('the same file changes nothing', () => {
    const records = getRecords();
    importEvents([GENETICS, ESSAY, FAIR]);
    expect(getRecords()).toEqual(records);
  });

  test('a shortened name stays in full in the memo', () => {
    const name = 'Genetics '.repeat(8).trim();
    importEvents([buildWeeklyMeeting(name, MONDAY)]);
    importEvents([buildWeeklyMeeting(name, MONDAY)]);
    expect(getCourse().memo).toBe(name);
  });

  test('a moved deadline updates its assignment', () => {
    importEvents([buildAllDayEvent('Essay [Genetics]', '2026-11-20', { UID: 'essay' })]);
    expect(getRecords().assignments.map(({ deadline }) => deadline)).toEqual([toInstant('2026-11-20', '23:59')]);
  });

  test('an event with a new UID but the same title and start is not duplicated', () => {
    importEvents([FAIR.replace('UID:fair', 'UID:regenerated')]);
    expect(getRecords().plans).toHaveLength(1);
  });

  test('a changed room updates the class', () => {
    importEvents([GENETICS.replace('B201', 'C12')]);
    expect(getTimetable().courses.map(({ room }) => room)).toEqual(['C12']);
  });

  test('a done assignment stays done', () => {
    completeAssignment(database, getRecords().assignments[0].id, 1000);
    importEvents([ESSAY]);
    expect(getRecords().assignments[0].doneAt).toBe(1000);
  });

  test('the colour and reminder settings of a class stay', () => {
    const settings = { color: 'pink', notifyEnabled: true, notifyMinutesBefore: 30 };
    upsertCourse(database, { ...getCourse(), ...settings });
    importEvents([GENETICS.replace('B201', 'C12')]);
    expect(getCourse()).toMatchObject(settings);
  });

  test('an edited class is left unchanged', () => {
    upsertCourse(database, { ...getCourse(), room: 'My room', isUserEdited: true });
    importEvents([GENETICS.replace('B201', 'C12')]);
    expect(getTimetable().courses.map(({ room }) => room)).toEqual(['My room']);
  });

  test('an edited assignment is left unchanged', () => {
    const [{ course: _, ...assignment }] = getRecords().assignments;
    upsertAssignments(database, [{ ...assignment, title: 'My essay', isUserEdited: true }]);
    importEvents([ESSAY]);
    expect(getRecords().assignments.map(({ title }) => title)).toEqual(['My essay']);
  });

  test('attendance stays when a class moves to another hour', () => {
    recordFirstSession();
    importEvents([buildWeeklyMeeting('Genetics', MONDAY, '13:00-14:30')]);
    expect(listAllSessions()[0]).toMatchObject({ startTime: '13:00', attendanceStatus: 'attended' });
  });

  test('attendance stays when a class moves to another weekday', () => {
    const record = recordFirstSession();
    importEvents([buildWeeklyMeeting('Genetics', '2026-09-08')]);
    expect(getTimetable().attendanceRecords).toEqual([record]);
  });

  test('a slot that the file no longer has is removed', () => {
    importEvents([buildWeeklyMeeting('Genetics', '2026-09-08')]);
    expect(getCourse().slots.map(({ recurrence }) => recurrence.weekday)).toEqual([2]);
  });

  test('a feed that omits past weeks keeps their sessions', () => {
    importEvents([buildWeeklyMeeting('Genetics', MONDAYS[2], undefined, { LOCATION: 'B201' })]);
    expect(listSessionDates()).toEqual([...MONDAYS, '2026-10-05', '2026-10-12']);
  });

  test('a feed that starts in midweek keeps the earlier sessions of that week', () => {
    const feed = [buildMeeting('Genetics', '2026-09-17'), buildWeeklyMeeting('Genetics', MONDAYS[2])];
    importEvents(feed, { today: '2026-09-16' });
    expect(listSessionDates()).toContain(MONDAYS[1]);
  });

  test('attendance follows a session that moves to another hour while the later ones stay', () => {
    recordFirstSession();
    importEvents([buildMeeting('Genetics', MONDAY, '13:00-14:30'), buildWeeklyMeeting('Genetics', MONDAYS[1])]);
    expect(listAllSessions()[0]).toMatchObject({ startTime: '13:00', attendanceStatus: 'attended' });
  });

  test('a retired slot keeps only the sessions that have records', () => {
    const record = recordFirstSession();
    upsertAttendanceRecords(database, [{ ...record, scheduledDate: MONDAYS[2] }], 0);
    importEvents([buildWeeklyMeeting('Genetics', '2026-09-08')]);
    expect(listSessionDates().filter((date) => MONDAYS.includes(date))).toEqual([MONDAY, MONDAYS[2]]);
  });

  test('a slot that shrinks to one date and then leaves the file keeps only its recorded session', () => {
    recordFirstSession();
    const range = { from: MONDAY, to: '2026-12-31' };
    importEvents([buildMeeting('Genetics', MONDAYS[1]), buildWeeklyMeeting('Genetics', '2026-09-08')], { range });
    importEvents([buildWeeklyMeeting('Genetics', '2026-09-08')], { range });
    expect(listSessionDates().filter((date) => MONDAYS.includes(date))).toEqual([MONDAY]);
  });

  test('a class that returns to its weekday has one session on the date of its record', () => {
    recordFirstSession();
    importEvents([buildWeeklyMeeting('Genetics', '2026-09-08')]);
    importEvents([GENETICS]);
    expect(listAllSessions().map(({ attendanceStatus }) => attendanceStatus)).toEqual(['attended', null, null, null]);
  });

  describe('with a separate file of exams', () => {
    const EXAMS = [
      buildMeeting('Genetics (Midterm)', '2026-09-15', undefined, { LOCATION: 'Hall' }),
      buildMeeting('Genetics (Exam)', '2026-09-22', undefined, { LOCATION: 'Hall' }),
      buildMeeting('Genetics (Exam)', '2026-09-29', undefined, { LOCATION: 'Hall' }),
    ];
    const ALL_DATES = [...MONDAYS, '2026-09-15', '2026-09-22', '2026-09-29'].sort();

    test('the weekly sessions stay', () => {
      importEvents(EXAMS);
      expect(listSessionDates()).toEqual(ALL_DATES);
    });

    test('the exams stay when the timetable file is imported again', () => {
      importEvents(EXAMS);
      importEvents([GENETICS]);
      expect(listSessionDates()).toEqual(ALL_DATES);
    });

    test('the memo stays', () => {
      importEvents([buildWeeklyMeeting('Genetics', MONDAY, undefined, { DESCRIPTION: 'Dr Ito' })]);
      importEvents(EXAMS);
      expect(getCourse().memo).toBe('Dr Ito');
    });
  });

  test('a meeting added inside an inferred break is held', () => {
    const ecology = buildWeeklyMeeting('Ecology', '2027-04-05');
    importEvents([buildWeeklyMeeting('Ecology', '2027-04-05', undefined, { EXDATE: '20270419T090000' })]);
    importEvents([ecology]);
    expect(listSessionDates('Ecology')).toContain('2027-04-19');
  });

  test('a class renamed in the preview keeps its name', () => {
    importEvents([GENETICS], { choices: new Map([['course:genetics', { name: 'Genes' }]]) });
    importEvents([GENETICS]);
    expect(getTimetable().courses.map(({ name }) => name)).toEqual(['Genes']);
  });

  test('a weekly event imported as plans is proposed as plans', () => {
    const choir = buildWeeklyMeeting('Choir', MONDAY, '19:00-21:00');
    importEvents([choir], chooseKind('course:choir', 'plan'));
    expect(importEvents([choir]).previews[0].defaultChoice.kind).toBe('plan');
  });

  test('events that share one UID stay separate', () => {
    importEvents(
      ['Quiz', 'Poster'].map((title) => buildEvent({ UID: 'shared', SUMMARY: title, DTSTART: '20260910T120000' })),
    );
    expect(getRecords().assignments).toHaveLength(3);
  });
});
