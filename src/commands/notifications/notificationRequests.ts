/** Turns reminders into the requests that the OS stores. */
import { countDaysBetween, type LocalDate } from '../../domain/dates';
import type { AssignmentWithCourse, Plan } from '../../domain/model';
import type { NotificationPayload } from '../../domain/reminders/payload';
import type { CoverageNotice, Reminder, ReminderSelection } from '../../domain/reminders/reminder';
import type { ReminderTrigger } from '../../domain/reminders/triggers';
import type { Session } from '../../domain/sessions';
import { toLocalDate, toTimeOfDay, type Instant } from '../../domain/times';
import type { Localization } from '../../i18n/createLocalization';
import { joinDetails } from '../../i18n/joinDetails';
import type { NotificationChannel, NotificationContent, NotificationLabels } from '../../services/notifications';

export type NotificationRequest = { trigger: ReminderTrigger; content: NotificationContent };

export function buildNotificationRequests(
  { reminders, coverageNotice }: ReminderSelection,
  localization: Localization,
): NotificationRequest[] {
  const requests = reminders.map((reminder) => ({
    trigger: reminder.trigger,
    content: buildReminderContent(reminder, toLocalDate(reminder.fireAt), localization),
  }));
  return coverageNotice === null ? requests : [...requests, buildNoticeRequest(coverageNotice, localization)];
}

/** "Today" and "tomorrow" in the text are relative to `today`, the date on which it is read. */
export function buildReminderContent(
  reminder: Reminder,
  today: LocalDate,
  localization: Localization,
): NotificationContent {
  const identity = { id: reminder.id, channel: reminder.ownerType };
  switch (reminder.ownerType) {
    case 'course':
      return {
        ...identity,
        title: reminder.session.course.name,
        body: describeSession(reminder.session, localization),
        category: reminder.session.slot.isExam ? null : 'attendance',
        payload: buildSessionPayload(reminder.session, reminder.trigger),
      };
    case 'assignment':
      return {
        ...identity,
        title: reminder.assignment.title,
        body: describeAssignment(reminder.assignment, today, localization),
        category: 'assignment',
        payload: { kind: 'assignment', assignmentId: reminder.assignment.id },
      };
    case 'plan':
      return {
        ...identity,
        title: reminder.plan.title,
        body: describePlan(reminder.plan, reminder.fireAt, today, localization),
        category: null,
        payload: { kind: 'plan', planId: reminder.plan.id },
      };
  }
}

export function buildTestContent(channel: NotificationChannel, { t }: Localization): NotificationContent {
  return {
    id: 'test',
    title: t('reminders.notification.testTitle'),
    body: t('reminders.notification.testBody'),
    channel,
    category: null,
    payload: { kind: 'test' },
  };
}

export function buildNotificationLabels({ t }: Localization): NotificationLabels {
  return {
    channels: {
      course: t('reminders.ownerTypes.course'),
      assignment: t('reminders.ownerTypes.assignment'),
      plan: t('reminders.ownerTypes.plan'),
    },
    actions: {
      attended: t('reminders.actions.attended'),
      absent: t('reminders.actions.absent'),
      done: t('reminders.actions.done'),
    },
  };
}

function buildNoticeRequest({ fireAt, ownerType }: CoverageNotice, { t }: Localization): NotificationRequest {
  return {
    trigger: { kind: 'date', fireAt },
    content: {
      id: 'coverageNotice',
      title: t('reminders.notification.coverageTitle'),
      body: t('reminders.notification.coverageBody'),
      channel: ownerType,
      category: null,
      payload: { kind: 'coverageNotice' },
    },
  };
}

function buildSessionPayload({ course, slot, scheduledDate }: Session, trigger: ReminderTrigger): NotificationPayload {
  const owner = { courseId: course.id, slotId: slot.id };
  return trigger.kind === 'weekly' && slot.recurrence.kind === 'weekly'
    ? { kind: 'weeklySession', ...owner, weekday: slot.recurrence.weekday, offsetMinutes: course.notifyMinutesBefore }
    : { kind: 'session', ...owner, scheduledDate };
}

/** States the start time and not the offset, so the text stays true when it is delivered or read late. */
function describeSession({ course, slot, startTime, room }: Session, { t, format }: Localization): string {
  const startKey = slot.isExam ? 'reminders.notification.examStarts' : 'reminders.notification.startsAt';
  return joinDetails([
    t(startKey, { time: format.time(startTime) }),
    course.notifyIncludeRoom ? room : null,
    slot.label,
  ]);
}

function describeAssignment(
  { deadline, course }: AssignmentWithCourse,
  today: LocalDate,
  localization: Localization,
): string {
  const when = describeInstant(deadline, today, localization);
  return joinDetails([localization.t('reminders.notification.due', { when }), course?.name ?? null]);
}

function describePlan(
  { timing, location }: Plan,
  fireAt: Instant,
  today: LocalDate,
  localization: Localization,
): string {
  const { t, format } = localization;
  if (timing.kind === 'allDay') {
    return joinDetails([format.relativeDay(timing.startDate, today), t('common.allDay'), location]);
  }
  if (toLocalDate(timing.start) === toLocalDate(fireAt)) {
    return joinDetails([
      t('reminders.notification.startsAt', { time: format.time(toTimeOfDay(timing.start)) }),
      location,
    ]);
  }
  const when = describeInstant(timing.start, today, localization);
  return joinDetails([t('reminders.notification.planStarts', { when }), location]);
}

function describeInstant(instant: Instant, today: LocalDate, { t, format }: Localization): string {
  const time = format.time(toTimeOfDay(instant));
  switch (countDaysBetween(today, toLocalDate(instant))) {
    case 0:
      return t('reminders.notification.todayAt', { time });
    case 1:
      return t('reminders.notification.tomorrowAt', { time });
    default:
      return format.dateTime(instant, today);
  }
}
