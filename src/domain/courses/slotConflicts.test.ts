import {
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../../test/builders';
import type { CourseSlot, Timetable } from '../model';
import { listSlotConflicts } from './slotConflicts';

const TERM = { from: '2025-04-07', to: '2025-07-25' } as const;
const BLOCKING = [{ isBlocking: true, course: { name: 'Statistics' } }];
const WARNING = [{ isBlocking: false, course: { name: 'Statistics' } }];

function listConflicts(
  storedSlot: Partial<CourseSlot>,
  newSlot: Partial<CourseSlot>,
  settings: Partial<Timetable> = {},
) {
  const timetable = buildTimetable({ courses: [buildCourse({ slots: [buildSlot(storedSlot)] })], ...settings });
  return listSlotConflicts(timetable, buildCourse({ name: 'Physics', slots: [buildSlot(newSlot)] }));
}

describe('two weekly slots', () => {
  test('Monday 2–3 conflicts with Monday 3–4', () => {
    expect(listConflicts({ time: buildPeriodTime(2, 3) }, { time: buildPeriodTime(3, 4) })).toMatchObject(BLOCKING);
  });

  test('adjacent periods do not conflict', () => {
    expect(listConflicts({ time: buildPeriodTime(2, 3) }, { time: buildPeriodTime(4) })).toEqual([]);
  });

  test('different weekdays do not conflict', () => {
    expect(listConflicts({}, { recurrence: buildWeeklyRecurrence(2) })).toEqual([]);
  });

  test('a custom time that starts one minute before the period ends conflicts', () => {
    const time = { kind: 'customTime', startTime: '12:09', endTime: '12:50' } as const;

    expect(listConflicts({}, { time })).toMatchObject(BLOCKING);
  });

  test('a custom time that starts when the period ends does not conflict', () => {
    expect(listConflicts({}, { time: { kind: 'customTime', startTime: '12:10', endTime: '12:50' } })).toEqual([]);
  });

  test('odd and even weeks share a period', () => {
    const oddSlot = { recurrence: buildWeeklyRecurrence(1, [1, 3, 5]) };
    const evenSlot = { recurrence: buildWeeklyRecurrence(1, [2, 4, 6]) };

    expect(listConflicts(oddSlot, evenSlot, { term: TERM })).toEqual([]);
  });

  test('a retired slot frees its period', () => {
    expect(listConflicts({ effectiveUntil: '2025-05-11' }, {}, { term: TERM })).toEqual([]);
  });

  test('a slot that takes effect after the last week of the other does not conflict', () => {
    const earlySlot = { recurrence: buildWeeklyRecurrence(1, [1, 2]) };

    expect(listConflicts({ effectiveFrom: '2025-05-12' }, earlySlot, { term: TERM })).toEqual([]);
  });

  test('two slots of one course conflict', () => {
    const course = buildCourse({ slots: [buildSlot(), buildSlot()] });

    expect(listSlotConflicts(buildTimetable(), course)).toMatchObject([...BLOCKING, ...BLOCKING]);
  });
});

describe('two slots that share only week 3', () => {
  const earlySlot = { recurrence: buildWeeklyRecurrence(1, [1, 2, 3]) };
  const lateSlot = { recurrence: buildWeeklyRecurrence(1, [3, 4, 5]) };
  const holidays = [buildHoliday({ startDate: '2025-04-21' })];

  test('conflict', () => {
    expect(listConflicts(earlySlot, lateSlot, { term: TERM })).toMatchObject(BLOCKING);
  });

  test('do not conflict when that date is a holiday', () => {
    expect(listConflicts(earlySlot, lateSlot, { term: TERM, holidays })).toEqual([]);
  });

  test('conflict when a substitute day follows that holiday', () => {
    const substituteDays = [{ date: '2025-04-24', sourceDate: '2025-04-21' } as const];

    expect(listConflicts(earlySlot, lateSlot, { term: TERM, holidays, substituteDays })).toMatchObject(BLOCKING);
  });
});

describe('a one-date slot', () => {
  const mondaySlot = { recurrence: { kind: 'oneDate', date: '2025-05-12' } } as const;

  test('only warns about a weekly slot', () => {
    expect(listConflicts({}, mondaySlot)).toMatchObject(WARNING);
  });

  test('only warns a weekly slot that is added over it', () => {
    expect(listConflicts(mondaySlot, {})).toMatchObject(WARNING);
  });

  test('does not warn about a cancelled session', () => {
    const overrides = [buildOverride({ slotId: 'stored', scheduledDate: '2025-05-12', isCancelled: true })];

    expect(listConflicts({ id: 'stored' }, mondaySlot, { overrides })).toEqual([]);
  });
});

describe('stored slots that overlap', () => {
  const slot = buildSlot();
  const course = buildCourse({ name: 'Physics', slots: [slot] });
  const timetable = buildTimetable({ courses: [buildCourse(), course] });

  test('are not checked when only the room changes', () => {
    expect(listSlotConflicts(timetable, { ...course, slots: [{ ...slot, room: 'C3' }] })).toEqual([]);
  });

  test('are checked when the time changes', () => {
    const slots = [{ ...slot, time: buildPeriodTime(2, 3) }];

    expect(listSlotConflicts(timetable, { ...course, slots })).toMatchObject(BLOCKING);
  });
});
