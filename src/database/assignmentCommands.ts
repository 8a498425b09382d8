import { and, eq, gte, ne } from 'drizzle-orm';

import {
  applyAssignmentChanges,
  applySeriesChanges,
  diffAssignment,
  shiftCustomReminder,
} from '../domain/assignments/assignmentEdits';
import type { AssignmentInput } from '../domain/assignments/assignmentForm';
import { listRepeatDeadlines } from '../domain/assignments/assignmentRepeats';
import type { Assignment } from '../domain/model';
import type { SeriesScope } from '../domain/series';
import type { Instant } from '../domain/times';
import { deleteAssignments, findAssignment, selectAssignments, upsertAssignments } from './assignments';
import { createId } from './createId';
import type { Database } from './database';
import { assignments, courses } from './schema';
import { findTimetableByCourseId } from './timetables';

/** `original` is the assignment as the form opened it. It is inserted when its id is not stored. */
export type AssignmentEdit = { original: Assignment; input: AssignmentInput; scope: SeriesScope };

export function listFollowingAssignments(database: Database, { id, seriesId, deadline }: Assignment): Assignment[] {
  if (seriesId === null) return [];
  return selectAssignments(
    database,
    and(eq(assignments.seriesId, seriesId), gte(assignments.deadline, deadline), ne(assignments.id, id)),
  );
}

/** Writes only the fields that the form changed, so it keeps a change made elsewhere while the form was open. */
export function saveAssignment(database: Database, { original, input, scope }: AssignmentEdit, now: Instant): void {
  const changes = diffAssignment(original, input);
  const stored = findAssignment(database, original.id) ?? original;
  const hasDoneChanged = input.isDone !== (original.doneAt !== null);
  const changedDoneAt = input.isDone ? now : null;
  const edited = unlinkDeletedCourse(database, {
    ...applyAssignmentChanges(stored, changes),
    doneAt: hasDoneChanged ? changedDoneAt : stored.doneAt,
  });
  const following = scope === 'following' ? listFollowingAssignments(database, original) : [];

  upsertAssignments(database, [
    ...(edited.seriesId === null ? expandSeries(database, edited, input) : [edited]),
    ...following.map((member) => applySeriesChanges(member, original, changes)),
  ]);
}

/** Returns the deleted assignments, for `restoreAssignments`. */
export function deleteAssignment(database: Database, assignmentId: string, scope: SeriesScope): Assignment[] {
  const assignment = findAssignment(database, assignmentId);
  if (assignment === null) return [];
  const records = [assignment, ...(scope === 'following' ? listFollowingAssignments(database, assignment) : [])];
  deleteAssignments(database, records);
  return records;
}

export function restoreAssignments(database: Database, records: readonly Assignment[]): void {
  upsertAssignments(
    database,
    records.map((assignment) => unlinkDeletedCourse(database, assignment)),
  );
}

/** Returns `first`, followed by its repeats. */
function expandSeries(database: Database, first: Assignment, input: AssignmentInput): Assignment[] {
  if (input.repeat === 'never') return [first];
  const timetable = first.courseId === null ? null : findTimetableByCourseId(database, first.courseId);
  const deadlines = listRepeatDeadlines(input, timetable);
  const seriesId = deadlines.length === 0 ? null : createId();
  const repeats = deadlines.map((deadline) => ({
    ...first,
    id: createId(),
    seriesId,
    deadline,
    customReminderAt: shiftCustomReminder(first, deadline),
    doneAt: null,
    importKey: null,
    isUserEdited: false,
  }));
  return [{ ...first, seriesId }, ...repeats];
}

function unlinkDeletedCourse(database: Database, assignment: Assignment): Assignment {
  if (assignment.courseId === null) return assignment;
  const course = database.select({ id: courses.id }).from(courses).where(eq(courses.id, assignment.courseId)).get();
  return course === undefined ? { ...assignment, courseId: null } : assignment;
}
