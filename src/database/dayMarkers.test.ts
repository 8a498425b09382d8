import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPlan,
  buildSlot,
  buildTimedTiming,
  buildTimetable,
} from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { hasMarker, type MarkerKind } from '../domain/agenda/dayMarkers';
import { toMonthNumber } from '../domain/agenda/months';
import { upsertAssignments } from './assignments';
import type { Database } from './database';
import { loadMarkers } from './dayMarkers';
import { upsertPlans } from './plans';
import { insertTimetable } from './timetables';

const MAY = toMonthNumber('2025-05-01');

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listMarkedDays(kind: MarkerKind, month = MAY) {
  const masks = loadMarkers(database, MAY, MAY + 1)[month] ?? [];
  return masks.flatMap((mask, index) => (hasMarker(mask, kind) ? index + 1 : []));
}

test('a weekly course marks each of its dates', () => {
  insertTimetable(database, buildTimetable({ courses: [buildCourse()] }));

  expect(listMarkedDays('session')).toEqual([5, 12, 19, 26]);
});

test('a cancelled session marks no date', () => {
  const courses = [buildCourse({ slots: [buildSlot({ id: 'slot' })] })];
  const overrides = [buildOverride({ slotId: 'slot', scheduledDate: '2025-05-12', isCancelled: true })];
  insertTimetable(database, buildTimetable({ courses, overrides }));

  expect(listMarkedDays('session')).toEqual([5, 19, 26]);
});

test('a deadline marks its local date', () => {
  upsertAssignments(database, [buildAssignment()]);

  expect(listMarkedDays('deadline')).toEqual([12]);
});

test('an all-day plan that began before the block marks its remaining dates', () => {
  upsertPlans(database, [buildPlan({ timing: { kind: 'allDay', startDate: '2025-04-20', endDate: '2025-05-02' } })]);

  expect(listMarkedDays('plan')).toEqual([1, 2]);
});

test('a timed plan that ends after the block marks its last dates', () => {
  upsertPlans(database, [buildPlan({ timing: buildTimedTiming('2025-06-29T18:00', '2025-07-03T10:00') })]);

  expect(listMarkedDays('plan', MAY + 1)).toEqual([29, 30]);
});

test('a plan that ends at 00:00 on the first date of the block marks nothing', () => {
  upsertPlans(database, [buildPlan({ timing: buildTimedTiming('2025-04-30T18:00', '2025-05-01T00:00') })]);

  expect(listMarkedDays('plan')).toEqual([]);
});

test('a holiday marks each of its dates', () => {
  insertTimetable(
    database,
    buildTimetable({ holidays: [buildHoliday({ startDate: '2025-05-03', endDate: '2025-05-05' })] }),
  );

  expect(listMarkedDays('holiday')).toEqual([3, 4, 5]);
});

test('a substitute day marks its date', () => {
  insertTimetable(database, buildTimetable({ substituteDays: [{ date: '2025-05-08', sourceDate: '2025-05-05' }] }));

  expect(listMarkedDays('substituteDay')).toEqual([8]);
});
