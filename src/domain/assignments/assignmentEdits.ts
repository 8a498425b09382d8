import { addDays, countDaysBetween } from '../dates';
import type { Assignment } from '../model';
import { isSameText } from '../text';
import { addCalendarDays, toInstant, toLocalDate, toTimeOfDay, type Instant } from '../times';

type EditableFields = Pick<
  Assignment,
  'title' | 'kind' | 'courseId' | 'deadline' | 'memo' | 'reminderOffsetsMinutes' | 'customReminderAt'
>;

/** Holds only the fields whose values differ. */
export type AssignmentChanges = Partial<EditableFields>;

const IMPORTED_FIELDS = ['title', 'kind', 'courseId', 'deadline', 'memo'] as const;

function haveSameMembers(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((member) => second.includes(member));
}

export function diffAssignment(original: EditableFields, edited: EditableFields): AssignmentChanges {
  const { title, kind, courseId, deadline, memo, reminderOffsetsMinutes, customReminderAt } = edited;
  return {
    ...(!isSameText(original.title, title) && { title }),
    ...(kind !== original.kind && { kind }),
    ...(courseId !== original.courseId && { courseId }),
    ...(deadline !== original.deadline && { deadline }),
    ...(!isSameText(original.memo, memo) && { memo }),
    ...(!haveSameMembers(reminderOffsetsMinutes, original.reminderOffsetsMinutes) && { reminderOffsetsMinutes }),
    ...(customReminderAt !== original.customReminderAt && { customReminderAt }),
  };
}

/** Sets `isUserEdited` when a later import would overwrite one of `changes`. */
export function applyAssignmentChanges(assignment: Assignment, changes: AssignmentChanges): Assignment {
  const hasImportedFieldChanged = assignment.importKey !== null && IMPORTED_FIELDS.some((field) => field in changes);
  return { ...assignment, ...changes, isUserEdited: assignment.isUserEdited || hasImportedFieldChanged };
}

function countDayShift(from: Instant, to: Instant): number {
  return countDaysBetween(toLocalDate(from), toLocalDate(to));
}

/** Returns the custom reminder of `source`, moved by the number of days between its deadline and `deadline`. */
export function shiftCustomReminder(source: Assignment, deadline: Instant): Instant | null {
  if (source.customReminderAt === null) return null;
  return addCalendarDays(source.customReminderAt, countDayShift(source.deadline, deadline));
}

/**
 * Applies the `changes` made to `original` to a later assignment of its series. The deadline moves by the same number
 * of days, and keeps its own time of day unless that changed too.
 */
export function applySeriesChanges(member: Assignment, original: Assignment, changes: AssignmentChanges): Assignment {
  const edited = { ...original, ...changes };
  const hasTimeChanged = toTimeOfDay(edited.deadline) !== toTimeOfDay(original.deadline);
  const deadline = toInstant(
    addDays(toLocalDate(member.deadline), countDayShift(original.deadline, edited.deadline)),
    toTimeOfDay(hasTimeChanged ? edited.deadline : member.deadline),
  );
  return applyAssignmentChanges(member, {
    ...changes,
    ...('deadline' in changes && { deadline }),
    ...('customReminderAt' in changes && { customReminderAt: shiftCustomReminder(edited, deadline) }),
  });
}
