/** The queries of Tasks and Home. They read past assignments by pages, so their cost does not grow with the history. */
import { and, desc, eq, gte, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';

import type { AssignmentStatusFilter } from '../domain/assignments/assignmentGroups';
import { toSingleDateRange, type DateRange, type LocalDate } from '../domain/dates';
import type { AssignmentWithCourse } from '../domain/model';
import { toInstantRange } from '../domain/times';
import { buildAssignmentQuery, selectAssignments } from './assignments';
import { countRows, type Database } from './database';
import { assignments } from './schema';

export type AssignmentListQuery = {
  status: AssignmentStatusFilter;
  /** Null matches every assignment. */
  courseId: string | null;
  today: LocalDate;
  /** The maximum number of incomplete assignments due before `today`. */
  overdueLimit: number;
  /** The maximum number of completed assignments due before `today`. */
  earlierLimit: number;
};

export type AssignmentList = {
  /** By ascending deadline, followed by the completed ones due before today, by descending deadline. */
  assignments: AssignmentWithCourse[];
  omittedOverdueCount: number;
  hasMoreEarlier: boolean;
};

export type BoundedAssignments = Pick<AssignmentList, 'assignments' | 'omittedOverdueCount'>;

const NO_ASSIGNMENTS: BoundedAssignments = { assignments: [], omittedOverdueCount: 0 };

const isIncomplete = isNull(assignments.doneAt);
const isDone = isNotNull(assignments.doneAt);
const CONDITION_BY_STATUS = { incomplete: isIncomplete, done: isDone, all: undefined };

function selectLatest(database: Database, condition: SQL | undefined, limit: number): AssignmentWithCourse[] {
  return buildAssignmentQuery(database).where(condition).orderBy(desc(assignments.deadline)).limit(limit).all();
}

/** Returns the latest `limit` incomplete assignments that match `isPast`, by ascending deadline, and counts the rest. */
function loadOverdueAssignments(database: Database, isPast: SQL | undefined, limit: number): BoundedAssignments {
  const isOverdue = and(isPast, isIncomplete);
  const overdue = selectLatest(database, isOverdue, limit).reverse();
  return {
    assignments: overdue,
    omittedOverdueCount: overdue.length < limit ? 0 : countRows(database, assignments, isOverdue) - limit,
  };
}

export function loadAssignmentList(database: Database, query: AssignmentListQuery): AssignmentList {
  const { status, courseId, today, overdueLimit, earlierLimit } = query;
  const { start } = toInstantRange(toSingleDateRange(today));
  const isInCourse = courseId === null ? undefined : eq(assignments.courseId, courseId);
  const isPast = and(isInCourse, lt(assignments.deadline, start));

  const overdue = status === 'done' ? NO_ASSIGNMENTS : loadOverdueAssignments(database, isPast, overdueLimit);
  const upcoming = selectAssignments(
    database,
    and(isInCourse, gte(assignments.deadline, start), CONDITION_BY_STATUS[status]),
  );
  const earlier = status === 'incomplete' ? [] : selectLatest(database, and(isPast, isDone), earlierLimit + 1);

  return {
    assignments: [...overdue.assignments, ...upcoming, ...earlier.slice(0, earlierLimit)],
    omittedOverdueCount: overdue.omittedOverdueCount,
    hasMoreEarlier: earlier.length > earlierLimit,
  };
}

/** Returns the incomplete assignments due in `range`, after the latest `overdueLimit` ones that were due before it. */
export function loadDueAssignments(database: Database, range: DateRange, overdueLimit: number): BoundedAssignments {
  const { start, end } = toInstantRange(range);
  const overdue = loadOverdueAssignments(database, lt(assignments.deadline, start), overdueLimit);
  const upcoming = selectAssignments(
    database,
    and(isIncomplete, gte(assignments.deadline, start), lt(assignments.deadline, end)),
  );
  return { ...overdue, assignments: [...overdue.assignments, ...upcoming] };
}

/** Counts the incomplete assignments that are overdue or due on `today`. */
export function countDueAssignments(database: Database, today: LocalDate): number {
  const { end } = toInstantRange(toSingleDateRange(today));
  return countRows(database, assignments, and(isIncomplete, lt(assignments.deadline, end)));
}

export function hasAssignments(database: Database): boolean {
  return database.select({ id: assignments.id }).from(assignments).limit(1).all().length > 0;
}
