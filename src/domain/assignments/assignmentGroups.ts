import { groupBy } from '../collections';
import { DAYS_PER_WEEK } from '../dates';
import type { Assignment } from '../model';
import type { Instant } from '../times';
import { countDaysUntil, isOverdue } from './deadlines';

export const ASSIGNMENT_STATUS_FILTERS = ['incomplete', 'done', 'all'] as const;

/** In display order. `earlier` holds completed assignments only, and is last because it grows without bound. */
const ASSIGNMENT_GROUP_KINDS = ['overdue', 'today', 'nextSevenDays', 'later', 'earlier'] as const;

export type AssignmentStatusFilter = (typeof ASSIGNMENT_STATUS_FILTERS)[number];
export type AssignmentGroupKind = (typeof ASSIGNMENT_GROUP_KINDS)[number];
export type AssignmentGroup<Item> = { kind: AssignmentGroupKind; assignments: Item[] };

function getGroupKind(assignment: Assignment, now: Instant): AssignmentGroupKind {
  if (isOverdue(assignment, now)) return 'overdue';
  const dayCount = countDaysUntil(assignment.deadline, now);
  if (dayCount < 0) return 'earlier';
  if (dayCount === 0) return 'today';
  return dayCount <= DAYS_PER_WEEK ? 'nextSevenDays' : 'later';
}

/** Omits empty groups. Each group keeps the order of `assignments`. */
export function groupAssignments<Item extends Assignment>(
  assignments: readonly Item[],
  now: Instant,
): AssignmentGroup<Item>[] {
  const assignmentsByKind = groupBy(assignments, (assignment) => getGroupKind(assignment, now));
  return ASSIGNMENT_GROUP_KINDS.map((kind) => ({ kind, assignments: assignmentsByKind.get(kind) ?? [] })).filter(
    (group) => group.assignments.length > 0,
  );
}
