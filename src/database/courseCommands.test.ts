import {
  buildCourse,
  buildOverride,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { listSessionHistory } from '../domain/attendance/sessionHistory';
import type { LocalDate } from '../domain/dates';
import type { Course, CourseSlot, Timetable } from '../domain/model';
import { listSessions } from '../domain/sessions';
import { toInstant } from '../domain/times';
import { deleteCourse, saveCourse } from './courseCommands';
import { findTimetable, insertTimetable } from './timetables';

/** The Monday of week 3. */
const TODAY = '2025-05-12';
const NOW = toInstant(TODAY, '15:00');
const MONDAY_SLOT = buildSlot();
const TUESDAY_SLOT = { ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(2) };
const COURSE = buildCourse({ slots: [MONDAY_SLOT] });

function buildRecord(scheduledDate: LocalDate) {
  return { slotId: MONDAY_SLOT.id, scheduledDate, status: 'attended' } as const;
}

function buildOneDateSlot(date: LocalDate): CourseSlot {
  return { ...MONDAY_SLOT, recurrence: { kind: 'oneDate', date } };
}

async function setUp(settings: Partial<Timetable> = {}) {
  const database = await createTestDatabase();
  const term = { from: '2025-04-28', to: '2025-05-23' } as const;
  insertTimetable(database, buildTimetable({ id: COURSE.timetableId, term, courses: [COURSE], ...settings }));
  const loadTimetable = () => findTimetable(database, COURSE.timetableId) as Timetable;
  return {
    database,
    loadTimetable,
    updateCourse: (changes: Partial<Course>) => saveCourse(database, { ...COURSE, ...changes }, 'update', NOW),
    listDates: () => listSessions(loadTimetable(), term).map(({ date }) => date),
    listHistory: () =>
      listSessionHistory(loadTimetable(), TODAY).map(({ date, attendanceStatus }) => [date, attendanceStatus]),
  };
}

describe('validation', () => {
  test('a conflict names the other course and stores nothing', async () => {
    const { database, loadTimetable } = await setUp();

    const result = saveCourse(database, buildCourse({ name: 'Physics' }), 'create', NOW);

    expect(result).toEqual({ kind: 'slotConflict', courseName: 'Statistics' });
    expect(loadTimetable().courses).toEqual([COURSE]);
  });

  test('an overlapping one-date slot is saved', async () => {
    const { updateCourse } = await setUp();

    expect(updateCourse({ slots: [MONDAY_SLOT, { ...buildOneDateSlot(TODAY), id: 'exam' }] })).toEqual({
      kind: 'saved',
    });
  });

  test('an update does not recreate a deleted course', async () => {
    const { database, updateCourse, loadTimetable } = await setUp();
    deleteCourse(database, COURSE.id, 'keep');

    expect(updateCourse({ name: 'Physics' })).toEqual({ kind: 'notFound' });
    expect(loadTimetable().courses).toEqual([]);
  });
});

describe('a weekly slot without records', () => {
  test('moves to another weekday for the whole term', async () => {
    const { updateCourse, listDates } = await setUp();

    updateCourse({ slots: [TUESDAY_SLOT] });

    expect(listDates()).toEqual(['2025-04-29', '2025-05-06', '2025-05-13', '2025-05-20']);
  });

  test('is deleted when it is removed', async () => {
    const { updateCourse, loadTimetable } = await setUp();
    const otherSlot = { ...TUESDAY_SLOT, id: 'other' };

    updateCourse({ slots: [otherSlot] });

    expect(loadTimetable().courses[0]?.slots).toEqual([otherSlot]);
  });

  test('takes an override to the new weekday of the same week', async () => {
    const override = buildOverride({ slotId: MONDAY_SLOT.id, scheduledDate: '2025-05-19', room: 'C3' });
    const { updateCourse, loadTimetable } = await setUp({ overrides: [override] });

    updateCourse({ slots: [TUESDAY_SLOT] });

    expect(loadTimetable().overrides).toEqual([{ ...override, scheduledDate: '2025-05-20' }]);
  });

  test('drops a move to what has become the usual date', async () => {
    const override = buildOverride({ slotId: MONDAY_SLOT.id, scheduledDate: '2025-05-19', newDate: '2025-05-20' });
    const { updateCourse, loadTimetable } = await setUp({ overrides: [override] });

    updateCourse({ slots: [TUESDAY_SLOT] });

    expect(loadTimetable().overrides).toEqual([]);
  });
});

describe('a weekly slot with records', () => {
  const attendanceRecords = [buildRecord('2025-05-05')];

  test('ends yesterday when it moves to another weekday, and a new slot starts today', async () => {
    const { updateCourse, loadTimetable } = await setUp({ attendanceRecords });

    updateCourse({ slots: [TUESDAY_SLOT] });

    expect(loadTimetable().courses[0]?.slots).toEqual([
      { ...MONDAY_SLOT, effectiveUntil: '2025-05-11' },
      { ...TUESDAY_SLOT, id: expect.any(String), effectiveFrom: TODAY },
    ]);
  });

  test('ends today when today has a record', async () => {
    const { updateCourse, loadTimetable } = await setUp({ attendanceRecords: [buildRecord(TODAY)] });

    updateCourse({ slots: [TUESDAY_SLOT] });

    expect(loadTimetable().courses[0]?.slots).toMatchObject([
      { effectiveUntil: TODAY },
      { effectiveFrom: '2025-05-13' },
    ]);
  });

  test('keeps its history when it moves to another weekday', async () => {
    const { updateCourse, listHistory } = await setUp({ attendanceRecords });

    updateCourse({ slots: [TUESDAY_SLOT] });

    expect(listHistory()).toEqual([
      ['2025-05-05', 'attended'],
      ['2025-04-28', null],
    ]);
  });

  test('meets once a week after it is removed and another slot is added', async () => {
    const { updateCourse, listDates } = await setUp({ attendanceRecords });

    updateCourse({ slots: [{ ...TUESDAY_SLOT, id: 'added' }] });

    expect(listDates()).toEqual(['2025-04-28', '2025-05-05', '2025-05-13', '2025-05-20']);
  });

  test('stays retired, with its records, through a later save', async () => {
    const { updateCourse, loadTimetable } = await setUp({ attendanceRecords });
    updateCourse({ slots: [TUESDAY_SLOT] });
    const timetable = loadTimetable();

    updateCourse({ slots: timetable.courses[0]?.slots.slice(1) });

    expect(loadTimetable()).toEqual(timetable);
  });

  test('changes its time in place', async () => {
    const { updateCourse, loadTimetable } = await setUp({ attendanceRecords });
    const slots = [{ ...MONDAY_SLOT, time: buildPeriodTime(3) }];

    updateCourse({ slots });

    expect(loadTimetable()).toMatchObject({ courses: [{ slots }], attendanceRecords });
  });

  test('keeps the record of a week that is removed from its week list', async () => {
    const { updateCourse, listHistory } = await setUp({ attendanceRecords });

    updateCourse({ slots: [{ ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(1, [4]) }] });

    expect(listHistory()).toEqual([['2025-05-05', 'attended']]);
  });

  test('changes from even to odd weeks from today on', async () => {
    const courses = [{ ...COURSE, slots: [{ ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(1, [2, 4]) }] }];
    const { updateCourse, listDates } = await setUp({ courses, attendanceRecords });

    updateCourse({ slots: [{ ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(1, [1, 3]) }] });

    expect(listDates()).toEqual(['2025-05-05', TODAY]);
  });

  test('gains a past week in place while every recorded week stays', async () => {
    const courses = [{ ...COURSE, slots: [{ ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(1, [2, 4]) }] }];
    const { updateCourse, listDates } = await setUp({ courses, attendanceRecords });

    updateCourse({ slots: [{ ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(1, [1, 2, 4]) }] });

    expect(listDates()).toEqual(['2025-04-28', '2025-05-05', '2025-05-19']);
  });

  test('keeps past overrides and passes upcoming ones to its successor', async () => {
    const overrides = (['2025-04-28', '2025-05-19'] as const).map((scheduledDate) =>
      buildOverride({ slotId: MONDAY_SLOT.id, scheduledDate, isCancelled: true }),
    );
    const { updateCourse, loadTimetable } = await setUp({ attendanceRecords, overrides });

    updateCourse({ slots: [TUESDAY_SLOT] });

    const sessions = listSessions(loadTimetable(), { from: '2025-04-28', to: '2025-05-23' });
    expect(sessions.filter(({ isCancelled }) => isCancelled).map(({ date }) => date)).toEqual([
      '2025-04-28',
      '2025-05-20',
    ]);
  });

  test('hands its period to another course from the day after it ends', async () => {
    const { database, updateCourse, loadTimetable } = await setUp({ attendanceRecords: [buildRecord(TODAY)] });
    updateCourse({ slots: [TUESDAY_SLOT] });

    saveCourse(database, buildCourse({ name: 'Physics' }), 'create', NOW);

    expect(loadTimetable().courses[1]?.slots).toMatchObject([{ effectiveFrom: '2025-05-13' }]);
  });
});

describe('a one-date slot with a record', () => {
  const settings = {
    courses: [{ ...COURSE, slots: [buildOneDateSlot('2025-05-07')] }],
    attendanceRecords: [buildRecord('2025-05-07')],
  };

  test('takes the record to another past date', async () => {
    const { updateCourse, listHistory } = await setUp(settings);

    updateCourse({ slots: [buildOneDateSlot('2025-05-08')] });

    expect(listHistory()).toEqual([['2025-05-08', 'attended']]);
  });

  test('leaves the record on its date when it moves past today', async () => {
    const { updateCourse, loadTimetable, listDates } = await setUp(settings);

    updateCourse({ slots: [buildOneDateSlot('2025-05-13')] });

    expect(loadTimetable().attendanceRecords).toEqual(settings.attendanceRecords);
    expect(listDates()).toEqual(['2025-05-07', '2025-05-13']);
  });

  test('keeps the record when it is removed', async () => {
    const { updateCourse, listHistory } = await setUp(settings);

    updateCourse({ slots: [{ ...buildOneDateSlot('2025-05-20'), id: 'other' }] });

    expect(listHistory()).toEqual([['2025-05-07', 'attended']]);
  });

  test('is not doubled when it becomes weekly', async () => {
    const { updateCourse, listDates } = await setUp(settings);

    updateCourse({ slots: [{ ...MONDAY_SLOT, recurrence: buildWeeklyRecurrence(3) }] });

    expect(listDates()).toEqual(['2025-05-07', '2025-05-14', '2025-05-21']);
  });
});

describe('an imported course', () => {
  test.each<[string, boolean, Partial<Course>]>([
    ['the name', true, { name: 'Physics' }],
    ['the room', true, { room: 'C3' }],
    ['the memo', true, { memo: 'Chapter 1' }],
    ['a weekday', true, { slots: [TUESDAY_SLOT] }],
    ['the room of a slot', true, { slots: [{ ...MONDAY_SLOT, room: 'C3' }] }],
    ['nothing', false, {}],
    ['the colour', false, { color: 'red' }],
    ['the absence limit', false, { absenceLimit: 3 }],
    ['the reminder', false, { notifyEnabled: true, notifyMinutesBefore: 5 }],
    ['the reminder of a slot', false, { slots: [{ ...MONDAY_SLOT, notify: false }] }],
  ])('changing %s sets isUserEdited to %s', async (_description, isUserEdited, changes) => {
    const { updateCourse, loadTimetable } = await setUp({ courses: [{ ...COURSE, importKey: 'statistics' }] });

    updateCourse({ importKey: 'statistics', ...changes });

    expect(loadTimetable().courses).toMatchObject([{ isUserEdited }]);
  });
});
