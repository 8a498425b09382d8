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
    loadTimetable: () => findActiveTimetable(database) as Timetable,
    applyChange: (change: SessionChange, canDeleteRecord = false) =>
      changeSession(database, { key: KEY, change, canDeleteRecord }, NOW),
  };
}

test('an edit stores only what differs from the slot', async () => {
  const { applyChange, loadTimetable } = await setUp();

  applyChange({ ...UNCHANGED, room: 'C3' });

  expect(loadTimetable().overrides).toEqual([buildOverride({ ...KEY, room: 'C3' })]);
});

test('an edit back to the original values deletes the override', async () => {
  const { applyChange, loadTimetable } = await setUp({ overrides: [buildOverride({ ...KEY, room: 'C3' })] });

  applyChange(UNCHANGED);

  expect(loadTimetable().overrides).toEqual([]);
});

test('cancelling a moved session keeps it on its new date', async () => {
  const { applyChange, loadTimetable } = await setUp({ overrides: [buildOverride({ ...KEY, newDate: '2025-05-15' })] });

  applyChange({ kind: 'cancel' });

  expect(loadTimetable().overrides).toMatchObject([{ isCancelled: true, newDate: '2025-05-15' }]);
});

test('moving a cancelled session revokes the cancellation', async () => {
  const { applyChange, loadTimetable } = await setUp({ overrides: [buildOverride({ ...KEY, isCancelled: true })] });

  applyChange({ ...UNCHANGED, date: '2025-05-15' });

  expect(loadTimetable().overrides).toMatchObject([{ isCancelled: false, newDate: '2025-05-15' }]);
});

test('restoring deletes the override', async () => {
  const { applyChange, loadTimetable } = await setUp({
    overrides: [buildOverride({ ...KEY, isCancelled: true, room: 'C3' })],
  });

  applyChange({ kind: 'restore' });

  expect(loadTimetable().overrides).toEqual([]);
});

test('restoring a session that its record cancels deletes the record', async () => {
  const { applyChange, loadTimetable } = await setUp({ attendanceRecords: [{ ...KEY, status: 'cancelled' }] });

  applyChange({ kind: 'restore' });

  expect(loadTimetable().attendanceRecords).toEqual([]);
});

test('a session of a deleted slot is reported', async () => {
  const { applyChange } = await setUp({ courses: [] });

  expect(applyChange({ kind: 'cancel' })).toEqual({ kind: 'sessionNotFound' });
});

test('a change marks an imported course as edited', async () => {
  const { applyChange, loadTimetable } = await setUp({
    courses: [buildCourse({ slots: [SLOT], importKey: 'statistics' })],
  });

  applyChange({ kind: 'cancel' });

  expect(loadTimetable().courses).toMatchObject([{ isUserEdited: true }]);
});

describe('a session with an attendance record', () => {
  const attendanceRecords = [{ ...KEY, status: 'absent' } as const];
  const CONFLICT = { kind: 'attendanceConflict', status: 'absent' };

  test('keeps the record when it moves to today', async () => {
    const { applyChange, loadTimetable } = await setUp({ attendanceRecords });

    applyChange({ ...UNCHANGED, date: '2025-05-14' });

    expect(loadTimetable()).toMatchObject({ attendanceRecords, overrides: [{ newDate: '2025-05-14' }] });
  });

  test('does not move to tomorrow without permission to delete the record', async () => {
    const { applyChange, loadTimetable } = await setUp({ attendanceRecords });

    expect(applyChange({ ...UNCHANGED, date: '2025-05-15' })).toEqual(CONFLICT);
    expect(loadTimetable()).toMatchObject({ attendanceRecords, overrides: [] });
  });

  test('loses the record when it moves to tomorrow with permission', async () => {
    const { applyChange, loadTimetable } = await setUp({ attendanceRecords });

    applyChange({ ...UNCHANGED, date: '2025-05-15' }, true);

    expect(loadTimetable()).toMatchObject({ attendanceRecords: [], overrides: [{ newDate: '2025-05-15' }] });
  });

  test('is not cancelled without permission to delete the record', async () => {
    const { applyChange } = await setUp({ attendanceRecords });

    expect(applyChange({ kind: 'cancel' })).toEqual(CONFLICT);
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
