import { buildCourse, buildPlan, buildTimedTiming, buildTimetable } from '../../../test/builders';
import type { PlanTiming } from '../model';
import { listPlanOverlaps } from './planOverlaps';
import { listSessions } from '../sessions';

const ALL_DAY: PlanTiming = { kind: 'allDay', startDate: '2025-05-12', endDate: '2025-05-12' };

/** Statistics, 10:40–12:10. */
const sessions = listSessions(buildTimetable({ courses: [buildCourse()] }), { from: '2025-05-12', to: '2025-05-12' });

function listTitles(timing: PlanTiming, agenda: Partial<Parameters<typeof listPlanOverlaps>[1]>) {
  return listPlanOverlaps([timing], { sessions: [], plans: [], ...agenda }).map(({ title }) => title);
}

test('a plan that starts a minute before a session ends overlaps it', () => {
  expect(listTitles(buildTimedTiming('2025-05-12T12:09', '2025-05-12T13:00'), { sessions })).toEqual(['Statistics']);
});

test('a plan that starts when a session ends does not overlap it', () => {
  expect(listTitles(buildTimedTiming('2025-05-12T12:10', '2025-05-12T13:00'), { sessions })).toEqual([]);
});

test('a cancelled session is not an overlap', () => {
  const cancelledSessions = sessions.map((session) => ({ ...session, isCancelled: true }));

  expect(listTitles(buildTimedTiming('2025-05-12T11:00', '2025-05-12T13:00'), { sessions: cancelledSessions })).toEqual(
    [],
  );
});

test('another timed plan is an overlap', () => {
  expect(listTitles(buildPlan().timing, { plans: [buildPlan({ title: 'Dinner' })] })).toEqual(['Dinner']);
});

test('another all-day plan is not an overlap', () => {
  expect(listTitles(buildPlan().timing, { plans: [buildPlan({ timing: ALL_DAY })] })).toEqual([]);
});

test('an all-day plan has no overlaps', () => {
  expect(listTitles(ALL_DAY, { sessions })).toEqual([]);
});
