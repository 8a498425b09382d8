import type { AssignmentWithCourse, Plan, Timetable } from '../model';
import { compareStrings } from '../text';
import type { Instant } from '../times';
import { listCourseReminders } from './courseReminders';
import { MAX_PENDING_REQUEST_COUNT, type Reminder, type ReminderSelection } from './reminder';
import { getNextWeeklyFireTime, getPlanReminderTime, listAssignmentReminderTimes } from './triggers';

export type ReminderSources = {
  /** The active timetable. */
  timetable: Timetable | null;
  assignments: readonly AssignmentWithCourse[];
  plans: readonly Plan[];
};

/** Returns the nearest reminders after `now`. With the coverage notice, they never exceed the cap. */
export function selectReminders({ timetable, assignments, plans }: ReminderSources, now: Instant): ReminderSelection {
  const reminders = [
    ...(timetable === null ? [] : listCourseReminders(timetable, now)),
    ...assignments.flatMap(listAssignmentReminders),
    ...plans.flatMap(listPlanReminders),
  ]
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt || compareStrings(first.id, second.id));

  const noticeIndex = MAX_PENDING_REQUEST_COUNT - 1;
  const firstOmitted = reminders.length > MAX_PENDING_REQUEST_COUNT ? reminders[noticeIndex] : undefined;
  if (firstOmitted === undefined) {
    return { reminders, coverageNotice: null };
  }
  return {
    reminders: reminders.slice(0, noticeIndex),
    coverageNotice: { fireAt: firstOmitted.fireAt, ownerType: firstOmitted.ownerType },
  };
}

function listAssignmentReminders(assignment: AssignmentWithCourse): Reminder[] {
  if (assignment.doneAt !== null) return [];
  return listAssignmentReminderTimes(assignment).map((fireAt) => ({
    id: `assignment:${assignment.id}:${fireAt}`,
    ownerType: 'assignment',
    ownerId: assignment.id,
    assignment,
    trigger: { kind: 'date', fireAt },
    fireAt,
  }));
}

function listPlanReminders(plan: Plan): Reminder[] {
  const fireAt = getPlanReminderTime(plan);
  if (fireAt === null) return [];
  const id = `plan:${plan.id}:${fireAt}`;
  return [{ id, ownerType: 'plan', ownerId: plan.id, plan, trigger: { kind: 'date', fireAt }, fireAt }];
}

function advanceWeeklyReminder(reminder: Reminder, now: Instant): Reminder {
  const { trigger, fireAt } = reminder;
  return trigger.kind === 'weekly' && fireAt <= now
    ? { ...reminder, fireAt: getNextWeeklyFireTime(trigger, now) }
    : reminder;
}

/** Returns the members of an earlier selection that are still ahead at `now`, nearest first. */
export function listUpcomingReminders(reminders: readonly Reminder[], now: Instant): Reminder[] {
  return reminders
    .map((reminder) => advanceWeeklyReminder(reminder, now))
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
}
