import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import type { CourseSlot, Timetable } from '../domain/model';
import { listSessions } from '../domain/sessions';
import type { WeekListPolicy } from '../domain/timetables/timetableChanges';
import type { TimetableInput } from '../domain/timetables/timetableSchemas';
import { findAssignment, upsertAssignments } from './assignments';
import type { Database } from './database';
import { createTimetable, deleteTimetable, duplicateTimetable, updateTimetable } from './timetableCommands';
import { findActiveTimetable, findTimetable, insertTimetable } from './timetables';

const NOW = Date.UTC(2025, 4, 12);
const term = { from: '2025-04-07', to: '2025-07-25' } as const;
const laterTerm = { from: '2025-04-14', to: '2025-07-25' } as const;
const { periods } = buildTimetable();
const record = { slotId: 'slot', scheduledDate: '2025-04-14', status: 'attended' } as const;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function insertWithSlot(slot: Partial<CourseSlot> = {}, overrides: Partial<Timetable> = {}) {
  const courses = [buildCourse({ id: 'course', slots: [buildSlot({ id: 'slot', ...slot })] })];
  insertTimetable(
    database,
    buildTimetable({ id: 'timetable', term, courses, attendanceRecords: [record], ...overrides }),
  );
}

function loadTimetable(timetableId = 'timetable') {
  return findTimetable(database, timetableId)!;
}

function applyChanges(changes: Partial<TimetableInput>, policy: WeekListPolicy = 'keepDates') {
  return updateTimetable(database, 'timetable', { ...loadTimetable(), ...changes }, policy);
}

function listStoredSessions() {
  return listSessions(loadTimetable(), term);
}

function createCopy() {
  return loadTimetable(duplicateTimetable(database, 'timetable', ' (copy)', NOW)!.id);
}

test('a new timetable becomes active', () => {
  insertWithSlot();

  createTimetable(database, buildTimetable({ title: 'Fall' }), NOW);

  expect(findActiveTimetable(database)?.title).toBe('Fall');
});

describe('updateTimetable', () => {
  test.each<[string, Partial<CourseSlot>, Partial<TimetableInput>]>([
    ['periodInUse', { time: buildPeriodTime(2, 3) }, { periods: periods.slice(0, 2) }],
    ['dayInUse', {}, { days: [2, 3, 4, 5] }],
    ['termRequired', { recurrence: buildWeeklyRecurrence(1, [1, 3]) }, { term: null }],
    ['noWeeksLeft', { recurrence: buildWeeklyRecurrence(1, [1]) }, { term: laterTerm }],
  ])('reports %s with the course name', (kind, slot, changes) => {
    insertWithSlot(slot);

    expect(applyChanges(changes)).toEqual({ kind: 'conflict', conflict: { kind, courseName: 'Statistics' } });
  });

  test('a conflict changes nothing', () => {
    insertWithSlot();
    const expectedTimetable = loadTimetable();

    applyChanges({ title: 'Fall', days: [2] });

    expect(loadTimetable()).toEqual(expectedTimetable);
  });

  test('unused periods and days can be removed', () => {
    insertWithSlot();

    expect(applyChanges({ periods: periods.slice(0, 2), days: [1] })).toEqual({ kind: 'saved' });
  });

  test('a slot on a day that was already hidden does not block the save', () => {
    insertWithSlot({ recurrence: buildWeeklyRecurrence(6) });

    expect(applyChanges({ title: 'Fall' })).toEqual({ kind: 'saved' });
  });

  test('a retired slot keeps its times when its period is removed', () => {
    insertWithSlot({ time: buildPeriodTime(6), effectiveUntil: '2025-04-20' });

    applyChanges({ periods: periods.slice(0, 5) });

    expect(listStoredSessions()[0]).toMatchObject({ startTime: '18:00', endTime: '19:30' });
  });

  test.each([
    ['moveWithTerm', ['2025-04-21', '2025-05-05']],
    ['keepDates', ['2025-04-14', '2025-04-28']],
  ] as const)('with %s, a term that starts a week later has weeks 2 and 4 on %j', (policy, expectedDates) => {
    insertWithSlot({ recurrence: buildWeeklyRecurrence(1, [2, 4]) });

    applyChanges({ term: laterTerm }, policy);

    expect(listStoredSessions().map(({ date }) => date)).toEqual(expectedDates);
  });

  test.each([
    ['odd weeks continue', [1, 3], [1, 3, 5]],
    ['even weeks continue', [2, 4], [2, 4, 6]],
    ['chosen weeks stay', [1, 2], [1, 2]],
  ])('when a term of 4 weeks is extended to 6, %s', (_description, weekNumbers, expectedWeekNumbers) => {
    insertWithSlot({ recurrence: buildWeeklyRecurrence(1, weekNumbers) }, { term: { ...term, to: '2025-05-02' } });

    applyChanges({ term: { ...term, to: '2025-05-16' } });

    expect(loadTimetable().courses[0]?.slots[0]?.recurrence).toMatchObject({ weekNumbers: expectedWeekNumbers });
  });

  test('a retired slot keeps its dates when the courses move with the term', () => {
    insertWithSlot({ recurrence: buildWeeklyRecurrence(1, [2]), effectiveUntil: '2025-05-01' });

    applyChanges({ term: laterTerm }, 'moveWithTerm');

    expect(listStoredSessions().map(({ date }) => date)).toEqual(['2025-04-14']);
  });

  test('a retired slot with a week list gains no session when the term is removed', () => {
    insertWithSlot({ recurrence: buildWeeklyRecurrence(1, [2]), effectiveUntil: '2025-05-01' });

    applyChanges({ term: null });

    expect(listStoredSessions()).toEqual([]);
  });

  test.each<[string, Partial<TimetableInput>]>([
    ['a holiday covers its date', { holidays: [buildHoliday({ startDate: '2025-04-14' })] }],
    ['the term starts after its date', { term: { from: '2025-05-05', to: '2025-07-25' } }],
    ['the term is removed', { term: null }],
  ])('an attendance record remains when %s', (_description, changes) => {
    insertWithSlot();

    applyChanges(changes);

    expect(loadTimetable()).toMatchObject({ ...changes, attendanceRecords: [record] });
  });
});

describe('duplicateTimetable', () => {
  test('the copy has the same sessions, holidays and substitute days included', () => {
    insertWithSlot(
      {},
      {
        holidays: [buildHoliday({ startDate: '2025-05-05' })],
        substituteDays: [{ date: '2025-05-08', sourceDate: '2025-05-05' }],
      },
    );

    const copy = createCopy();

    expect(listSessions(copy, term).map(({ date }) => date)).toEqual(listStoredSessions().map(({ date }) => date));
  });

  test('the original is unchanged and stays active', () => {
    insertWithSlot({}, { holidays: [buildHoliday({ startDate: '2025-05-05' })] });
    const expectedTimetable = loadTimetable();

    createCopy();

    expect(findActiveTimetable(database)).toEqual(expectedTimetable);
  });

  test('the copy has no overrides', () => {
    insertWithSlot({}, { overrides: [buildOverride({ slotId: 'slot', scheduledDate: '2025-04-21', room: 'C5' })] });

    expect(createCopy().overrides).toEqual([]);
  });

  test('the copy has no retired slots', () => {
    insertWithSlot({ effectiveUntil: '2025-04-20' });

    expect(createCopy().courses[0]?.slots).toEqual([]);
  });

  test.each([33, 34, 40])('a title of %i code points keeps 33 before the suffix', (length) => {
    insertWithSlot({}, { title: '𠮷'.repeat(length) });

    expect(createCopy().title).toBe(`${'𠮷'.repeat(33)} (copy)`);
  });
});

describe('deleteTimetable', () => {
  function insertInactiveTimetables() {
    insertTimetable(database, buildTimetable({ id: 'newer', isActive: false, createdAt: 2 }));
    insertTimetable(database, buildTimetable({ id: 'older', isActive: false, createdAt: 1 }));
  }

  test('deleting the active timetable activates the one with the greatest createdAt', () => {
    insertWithSlot();
    insertInactiveTimetables();

    deleteTimetable(database, 'timetable', 'keep');

    expect(findActiveTimetable(database)?.id).toBe('newer');
  });

  test('deleting an inactive timetable keeps the active one', () => {
    insertWithSlot({}, { createdAt: 0 });
    insertInactiveTimetables();

    deleteTimetable(database, 'older', 'keep');

    expect(findActiveTimetable(database)?.id).toBe('timetable');
  });

  test('a kept assignment becomes unlinked', () => {
    insertWithSlot();
    upsertAssignments(database, [buildAssignment({ id: 'linked', courseId: 'course' })]);

    deleteTimetable(database, 'timetable', 'keep');

    expect(findAssignment(database, 'linked')).toMatchObject({ courseId: null });
  });

  test('deleting assignments removes only those of the timetable', () => {
    insertWithSlot();
    upsertAssignments(database, [
      buildAssignment({ id: 'linked', courseId: 'course' }),
      buildAssignment({ id: 'other' }),
    ]);

    deleteTimetable(database, 'timetable', 'delete');

    expect(['linked', 'other'].filter((id) => findAssignment(database, id))).toEqual(['other']);
  });
});
