import { and, eq, getTableColumns, gte, isNull, lt, type SQL } from 'drizzle-orm';

import type { DateRange } from '../domain/dates';
import type { Assignment, AssignmentWithCourse } from '../domain/model';
import { buildSearchText } from '../domain/text';
import { toInstantRange, type Instant } from '../domain/times';
import type { Database } from './database';
import { assignments, courses } from './schema';
import { upsertRows } from './upsertRows';

const { searchText: _searchText, ...assignmentColumns } = getTableColumns(assignments);

/** Returns a builder whose rows are `AssignmentWithCourse`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the builder's type from the selection.
export function buildAssignmentQuery(database: Database) {
  return database
    .select({ ...assignmentColumns, course: { name: courses.name, color: courses.color } })
    .from(assignments)
    .leftJoin(courses, eq(courses.id, assignments.courseId));
}

/** Ordered by deadline. */
export function selectAssignments(database: Database, condition: SQL | undefined): AssignmentWithCourse[] {
  return buildAssignmentQuery(database).where(condition).orderBy(assignments.deadline).all();
}

export function findAssignment(database: Database, assignmentId: string): AssignmentWithCourse | null {
  return selectAssignments(database, eq(assignments.id, assignmentId))[0] ?? null;
}

export function listAssignmentsInRange(database: Database, range: DateRange): AssignmentWithCourse[] {
  const { start, end } = toInstantRange(range);
  return selectAssignments(database, and(gte(assignments.deadline, start), lt(assignments.deadline, end)));
}

export function listCourseAssignments(database: Database, courseId: string): AssignmentWithCourse[] {
  return selectAssignments(database, eq(assignments.courseId, courseId));
}

export function deleteAssignments(database: Database, records: readonly Assignment[]): void {
  for (const { id } of records) database.delete(assignments).where(eq(assignments.id, id)).run();
}

export function upsertAssignments(database: Database, records: readonly Assignment[]): void {
  const rows = records.map((assignment) => ({
    ...assignment,
    searchText: buildSearchText([assignment.title, assignment.memo]),
  }));
  upsertRows(database, assignments, rows);
}

/** Keeps the first `doneAt` when the assignment is already done. */
export function completeAssignment(database: Database, assignmentId: string, now: Instant): void {
  database
    .update(assignments)
    .set({ doneAt: now })
    .where(and(eq(assignments.id, assignmentId), isNull(assignments.doneAt)))
    .run();
}

export function reopenAssignment(database: Database, assignmentId: string): void {
  database.update(assignments).set({ doneAt: null }).where(eq(assignments.id, assignmentId)).run();
}
