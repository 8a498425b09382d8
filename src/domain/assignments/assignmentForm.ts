import * as v from 'valibot';

import type { LocalDate } from '../dates';
import { MAX_TEXT_LENGTH } from '../limits';
import { ASSIGNMENT_KINDS, type Assignment, type Preferences, type Timetable } from '../model';
import { getDefaultRepeatDate, getMaxRepeatDate } from '../series';
import { toLocalDate, type Instant } from '../times';
import { findRecentSession } from '../upcomingSessions';
import { buildOptionalTextSchema, buildRequiredTextSchema, instantSchema, localDateSchema } from '../validation';
import { getDefaultDeadline, getEndOfDayDeadline } from './deadlines';

export const ASSIGNMENT_REPEATS = ['never', 'weekly', 'eachSession'] as const;

export type AssignmentRepeat = (typeof ASSIGNMENT_REPEATS)[number];

export const assignmentFormSchema = v.pipe(
  v.object({
    title: buildRequiredTextSchema(MAX_TEXT_LENGTH.assignmentTitle),
    kind: v.picklist(ASSIGNMENT_KINDS),
    courseId: v.nullable(v.string()),
    deadline: instantSchema,
    reminderOffsetsMinutes: v.array(v.number()),
    customReminderAt: v.nullable(instantSchema),
    memo: buildOptionalTextSchema(MAX_TEXT_LENGTH.memo),
    isDone: v.boolean(),
    repeat: v.picklist(ASSIGNMENT_REPEATS),
    repeatUntil: localDateSchema,
  }),
  v.forward(
    v.check(
      ({ repeat, repeatUntil, deadline }) => repeat === 'never' || repeatUntil >= toLocalDate(deadline),
      'repeatEndsBeforeStart',
    ),
    ['repeatUntil'],
  ),
  v.forward(
    v.check(
      ({ repeat, repeatUntil, deadline }) =>
        repeat === 'never' || repeatUntil <= getMaxRepeatDate(toLocalDate(deadline)),
      'repeatTooLong',
    ),
    ['repeatUntil'],
  ),
);

export type AssignmentFormValues = v.InferInput<typeof assignmentFormSchema>;
export type AssignmentInput = v.InferOutput<typeof assignmentFormSchema>;

export function hasEnabledReminder({
  isDone,
  reminderOffsetsMinutes,
  customReminderAt,
}: Pick<AssignmentInput, 'isDone' | 'reminderOffsetsMinutes' | 'customReminderAt'>): boolean {
  return !isDone && (reminderOffsetsMinutes.length > 0 || customReminderAt !== null);
}

type NewAssignmentOptions = {
  id: string;
  timetable: Timetable | null;
  preferences: Preferences;
  now: Instant;
  courseId?: string;
  date?: LocalDate;
};

/** Without `courseId`, uses the course in progress or just ended. `date` takes precedence over its next session. */
export function buildNewAssignment(options: NewAssignmentOptions): Assignment {
  const { id, timetable, preferences, now, date } = options;
  const recentSession = timetable === null ? undefined : findRecentSession(timetable, now);
  const courseId = options.courseId ?? recentSession?.course.id ?? null;
  return {
    id,
    courseId,
    title: '',
    kind: 'submission',
    deadline: date === undefined ? getDefaultDeadline(timetable, courseId, now) : getEndOfDayDeadline(date),
    memo: null,
    doneAt: null,
    reminderOffsetsMinutes: preferences.defaultAssignmentOffsetsMinutes,
    customReminderAt: null,
    seriesId: null,
    importKey: null,
    isUserEdited: false,
  };
}

export function toAssignmentFormValues(assignment: Assignment): AssignmentFormValues {
  const { title, kind, courseId, deadline, reminderOffsetsMinutes, customReminderAt } = assignment;
  return {
    title,
    kind,
    courseId,
    deadline,
    reminderOffsetsMinutes,
    customReminderAt,
    memo: assignment.memo ?? '',
    isDone: assignment.doneAt !== null,
    repeat: 'never',
    repeatUntil: getDefaultRepeatDate(toLocalDate(deadline), null),
  };
}
