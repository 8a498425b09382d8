import { buildCourse, buildOverride, buildSlot, buildTimetable } from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import type { SessionChange } from '../domain/courses/sessionChanges';
import type { Timetable } from '../domain/model';
import { toInstant } from '../domain/times';
import { changeSession } from './sessionCommands';
import { findActiveTimetable, insertTimetable } from './timetables';

const NOW = toInstant('2025-05-14', '15:00');
const SLOT = buildSlot();
const KEY = { slotId: SLOT.id, scheduledDate: '2025-05-12' } as const;
const UNCHANGED = {
  kind: 'edit',
  date: KEY.scheduledDate,
  time: { startTime: '10:40', endTime: '12:10' },
  room: 'B201',
} as const;

async function setUp(settings: Partial<Timetable> = {}) {
  const database = await createTestDatabase();
  insertTimetable(database, buildTimetable({ courses: [buildCourse({ slots: [SLOT] })], ...settings }));
  return {
    load: () => findActiveTimetable(database) as Timetable,
    apply: (change: SessionChange, canDeleteRecord = false) =>
      changeSession(database, { key: KEY, change, canDeleteRecord }, NOW),
  };
}

test('an edit stores only what differs from the slot', async () => {
  const { apply, load } = await setUp();

  apply({ ...UNCHANGED, room: 'C3' });

  expect(load().overrides).toEqual([buildOverride({ ...KEY, room: 'C3' })]);
});

test('an edit back to the original values deletes the override', async () => {
  const { apply, load } = await setUp({ overrides: [buildOverride({ ...KEY, room: 'C3' })] });

  apply(UNCHANGED);

  expect(load().overrides).toEqual([]);
});

test('cancelling a moved session keeps it on its new date', async () => {
  const { apply, load } = await setUp({ overrides: [buildOverride({ ...KEY, newDate: '2025-05-15' })] });

  apply({ kind: 'cancel' });

  expect(load().overrides).toMatchObject([{ isCancelled: true, newDate: '2025-05-15' }]);
});

test('moving a cancelled session revokes the cancellation', async () => {
  const { apply, load } = await setUp({ overrides: [buildOverride({ ...KEY, isCancelled: true })] });

  apply({ ...UNCHANGED, date: '2025-05-15' });

  expect(load().overrides).toMatchObject([{ isCancelled: false, newDate: '2025-05-15' }]);
});

test('restoring deletes the override', async () => {
  const { apply, load } = await setUp({ overrides: [buildOverride({ ...KEY, isCancelled: true, room: 'C3' })] });

  apply({ kind: 'restore' });

  expect(load().overrides).toEqual([]);
});

test('restoring a session that its record cancels deletes the record', async () => {
  const { apply, load } = await setUp({ attendanceRecords: [{ ...KEY, status: 'cancelled' }] });

  apply({ kind: 'restore' });

  expect(load().attendanceRecords).toEqual([]);
});

test('a session of a deleted slot is reported', async () => {
  const { apply } = await setUp({ courses: [] });

  expect(apply({ kind: 'cancel' })).toEqual({ kind: 'sessionNotFound' });
});

test('a change marks an imported course as edited', async () => {
  const { apply, load } = await setUp({ courses: [buildCourse({ slots: [SLOT], importKey: 'statistics' })] });

  apply({ kind: 'cancel' });

  expect(load().courses).toMatchObject([{ isUserEdited: true }]);
});

describe('a session with an attendance record', () => {
  const attendanceRecords = [{ ...KEY, status: 'absent' } as const];
  const CONFLICT = { kind: 'attendanceConflict', status: 'absent' };

  test('keeps the record when it moves to today', async () => {
    const { apply, load } = await setUp({ attendanceRecords });

    apply({ ...UNCHANGED, date: '2025-05-14' });

    expect(load()).toMatchObject({ attendanceRecords, overrides: [{ newDate: '2025-05-14' }] });
  });

  test('does not move to tomorrow without permission to delete the record', async () => {
    const { apply, load } = await setUp({ attendanceRecords });

    expect(apply({ ...UNCHANGED, date: '2025-05-15' })).toEqual(CONFLICT);
    expect(load()).toMatchObject({ attendanceRecords, overrides: [] });
  });

  test('loses the record when it moves to tomorrow with permission', async () => {
    const { apply, load } = await setUp({ attendanceRecords });

    apply({ ...UNCHANGED, date: '2025-05-15' }, true);

    expect(load()).toMatchObject({ attendanceRecords: [], overrides: [{ newDate: '2025-05-15' }] });
  });

  test('is not cancelled without permission to delete the record', async () => {
    const { apply } = await setUp({ attendanceRecords });

    expect(apply({ kind: 'cancel' })).toEqual(CONFLICT);
  });

  test('is not restored to a date after today without permission to delete the record', async () => {
    const database = await createTestDatabase();
    const overrides = [buildOverride({ ...KEY, newDate: '2025-05-08' })];
    insertTimetable(
      database,
      buildTimetable({ courses: [buildCourse({ slots: [SLOT] })], overrides, attendanceRecords }),
    );
    const request = { key: KEY, change: { kind: 'restore' }, canDeleteRecord: false } as const;

    expect(changeSession(database, request, toInstant('2025-05-11', '15:00'))).toEqual(CONFLICT);
  });
});
