import { buildAssignment, buildCourse, buildPlan, buildSlot, buildTimetable } from '../../test/builders';
import { buildSemesterTimetable, readExpectedSessions, readSemester, SEMESTER_NAMES } from '../../test/semesters';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { toInstant } from '../domain/times';
import { loadAgenda } from './agenda';
import { upsertAssignments } from './assignments';
import { upsertPlans } from './plans';
import { insertTimetable } from './timetables';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const loadDay = (date) => loadAgenda(database, { from: date, to: date });

test.each(SEMESTER_NAMES)('the agenda lists every session of the %s semester', (name) => {
  insertTimetable(database, buildSemesterTimetable(readSemester(name)));

  const { sessions } = loadAgenda(database, { from: '2025-01-01', to: '2027-12-31' });

  expect(
    sessions.map(({ course, date, startTime, endTime, room }) => ({
      title: course.name,
      start: `${date}T${startTime}`,
      end: `${date}T${endTime}`,
      location: room,
    })),
  ).toEqual(readExpectedSessions(name));
});

test('outside the active term, the agenda uses the timetable that covers the date', () => {
  insertTimetable(
    database,
    buildTimetable({
      term: { from: '2025-04-07', to: '2025-07-25' },
      courses: [buildCourse({ name: 'Spring course' })],
    }),
  );
  insertTimetable(
    database,
    buildTimetable({ term: { from: '2025-10-01', to: '2026-01-30' }, courses: [buildCourse({ name: 'Fall course' })] }),
  );

  expect(loadDay('2025-05-12').sessions.map((session) => session.course.name)).toEqual(['Spring course']);
});

describe('an exam after the end of its term', () => {
  const buildExamSlots = () => [buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-08-04' } })];
  const buildSpring = (isActive) =>
    buildTimetable({
      isActive,
      term: { from: '2025-04-07', to: '2025-07-25' },
      courses: [buildCourse({ slots: buildExamSlots() })],
    });

  test('stays in the agenda when the next term is active', () => {
    insertTimetable(database, buildSpring(true));
    insertTimetable(database, buildTimetable({ term: { from: '2025-10-01', to: '2026-01-30' } }));

    expect(loadDay('2025-08-04').sessions).toHaveLength(1);
  });

  test('is listed once when its timetable has a copy', () => {
    insertTimetable(database, buildSpring(true));
    insertTimetable(database, buildSpring(false));

    expect(loadDay('2025-08-04').sessions).toHaveLength(1);
  });
});

test('an exam is listed once when a copy of its timetable is active for a later term', () => {
  for (const term of [
    { from: '2025-04-07', to: '2025-07-25' },
    { from: '2025-10-01', to: '2026-01-30' },
  ]) {
    const exam = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-07-23' } });
    insertTimetable(database, buildTimetable({ term, courses: [buildCourse({ slots: [exam] })] }));
  }

  expect(loadDay('2025-07-23').sessions).toHaveLength(1);
});

test.each([
  ['2025-05-12', 0],
  ['2025-05-13', 1],
])('an assignment due at 00:00 on 13 May is listed on %s %i times', (date, expectedCount) => {
  upsertAssignments(database, [buildAssignment({ deadline: toInstant('2025-05-13', '00:00') })]);

  expect(loadDay(date).assignments).toHaveLength(expectedCount);
});

test.each([
  ['18:00', '00:00', [1, 0]],
  ['22:00', '02:00', [1, 1]],
])('a plan from %s on the 12th to %s on the 13th has the daily counts %j', (startTime, endTime, expectedCounts) => {
  const timing = { kind: 'timed', start: toInstant('2025-05-12', startTime), end: toInstant('2025-05-13', endTime) };
  upsertPlans(database, [buildPlan({ timing })]);

  expect(['2025-05-12', '2025-05-13'].map((date) => loadDay(date).plans.length)).toEqual(expectedCounts);
});

test('a zero-length plan at 00:00 is listed on its date', () => {
  const midnight = toInstant('2025-05-13', '00:00');
  upsertPlans(database, [buildPlan({ timing: { kind: 'timed', start: midnight, end: midnight } })]);

  expect(loadDay('2025-05-13').plans).toHaveLength(1);
});
