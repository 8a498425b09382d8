import { buildAssignment, buildCourse, buildTimetable } from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import type { LocalDate } from '../domain/dates';
import type { Assignment } from '../domain/model';
import { toInstant } from '../domain/times';
import { countDueAssignments, loadAssignmentList, type AssignmentListQuery } from './assignmentList';
import { upsertAssignments } from './assignments';
import type { Database } from './database';
import { insertTimetable } from './timetables';

const today = '2025-05-12';
let database: Database;

function buildAssignmentDue(title: string, date: LocalDate, overrides: Partial<Assignment> = {}) {
  return buildAssignment({ title, deadline: toInstant(date, '23:59'), ...overrides });
}

function loadList(overrides: Partial<AssignmentListQuery>) {
  const query = { status: 'all', courseId: null, today, overdueLimit: 10, earlierLimit: 10, ...overrides } as const;
  const { assignments, ...paging } = loadAssignmentList(database, query);
  return { titles: assignments.map(({ title }) => title), ...paging };
}

beforeEach(async () => {
  database = await createTestDatabase();
  insertTimetable(database, buildTimetable({ courses: [buildCourse({ id: 'statistics' })] }));
  upsertAssignments(database, [
    buildAssignmentDue('future', '2025-05-13', { courseId: 'statistics' }),
    buildAssignmentDue('today', today),
    buildAssignmentDue('future done', '2025-05-20', { doneAt: 1 }),
    buildAssignmentDue('new overdue', '2025-05-11', { courseId: 'statistics' }),
    buildAssignmentDue('old overdue', '2025-05-01'),
    buildAssignmentDue('old done', '2025-04-01', { doneAt: 1 }),
    buildAssignmentDue('new done', '2025-05-10', { doneAt: 1, courseId: 'statistics' }),
  ]);
});

test.each([
  ['incomplete', ['old overdue', 'new overdue', 'today', 'future']],
  ['done', ['future done', 'new done', 'old done']],
  ['all', ['old overdue', 'new overdue', 'today', 'future', 'future done', 'new done', 'old done']],
] as const)('the status %s lists its assignments in display order', (status, expectedTitles) => {
  expect(loadList({ status }).titles).toEqual(expectedTitles);
});

test('courseId restricts every part of the list', () => {
  expect(loadList({ courseId: 'statistics' }).titles).toEqual(['new overdue', 'future', 'new done']);
});

test('overdueLimit keeps the latest overdue assignments and counts the rest', () => {
  expect(loadList({ status: 'incomplete', overdueLimit: 1 })).toMatchObject({
    titles: ['new overdue', 'today', 'future'],
    omittedOverdueCount: 1,
  });
});

test('earlierLimit keeps the latest completed assignments', () => {
  expect(loadList({ status: 'done', earlierLimit: 1 })).toMatchObject({
    titles: ['future done', 'new done'],
    hasMoreEarlier: true,
  });
});

test('limits that equal the row counts omit nothing', () => {
  expect(loadList({ overdueLimit: 2, earlierLimit: 2 })).toMatchObject({
    omittedOverdueCount: 0,
    hasMoreEarlier: false,
  });
});

test('the due count covers incomplete assignments through the end of today', () => {
  expect(countDueAssignments(database, today)).toBe(3);
});
