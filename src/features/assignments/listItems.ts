import type { AssignmentList } from '../../database/assignmentList';
import {
  groupAssignments,
  type AssignmentGroup,
  type AssignmentGroupKind,
} from '../../domain/assignments/assignmentGroups';
import type { AssignmentWithCourse } from '../../domain/model';
import type { Instant } from '../../domain/times';

export type AssignmentListItem = { key: string } & (
  | { kind: 'header'; group: AssignmentGroupKind; assignmentCount: number | undefined }
  | { kind: 'showOlder'; omittedCount: number }
  | {
      kind: 'assignment';
      group: AssignmentGroupKind;
      assignment: AssignmentWithCourse;
      isFirst: boolean;
      isLast: boolean;
    }
);

function buildGroupItems(
  { kind: group, assignments }: AssignmentGroup<AssignmentWithCourse>,
  list: AssignmentList,
): AssignmentListItem[] {
  const omittedCount = group === 'overdue' ? list.omittedOverdueCount : 0;
  const isCountUnknown = group === 'earlier' && list.hasMoreEarlier;
  const assignmentCount = isCountUnknown ? undefined : assignments.length + omittedCount;
  const showOlderItems: AssignmentListItem[] =
    omittedCount > 0 ? [{ kind: 'showOlder', key: 'showOlder', omittedCount }] : [];
  const assignmentItems = assignments.map((assignment, index): AssignmentListItem => ({
    kind: 'assignment',
    key: assignment.id,
    group,
    assignment,
    isFirst: index === 0 && omittedCount === 0,
    isLast: index === assignments.length - 1,
  }));
  return [{ kind: 'header', key: group, group, assignmentCount }, ...showOlderItems, ...assignmentItems];
}

/** Flattens the groups of `list` into the items of one virtualized list. */
export function buildListItems(list: AssignmentList, now: Instant): AssignmentListItem[] {
  return groupAssignments(list.assignments, now).flatMap((group) => buildGroupItems(group, list));
}
