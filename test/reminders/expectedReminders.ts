/** The oracle of the simulation. It reads every record and uses `Date` directly, with no code from domain/reminders. */
import { selectAssignments } from '../../src/database/assignments';
import type { Database } from '../../src/database/database';
import { selectPlans } from '../../src/database/plans';
import { findActiveTimetable } from '../../src/database/timetables';
import { addDays } from '../../src/domain/dates';
import { listSessions } from '../../src/domain/sessions';
import { toLocalDate } from '../../src/domain/times';
import type { FakeDelivery } from '../fakes/FakeNotificationScheduler';

/** `details` holds the room and the slot label of a session, where its text names them. */
type Delivery = { time: number; title: string; details: string[] };

type Records = ReturnType<typeof readAllRecords>;

function getTimeBefore(time: number | string, offsetMinutes: number) {
  const date = new Date(time);
  return offsetMinutes === 1440 ? date.setDate(date.getDate() - 1) : date.getTime() - offsetMinutes * 60_000;
}

export function readAllRecords(database: Database) {
  return {
    timetable: findActiveTimetable(database),
    assignments: selectAssignments(database, undefined),
    plans: selectPlans(database, undefined),
  };
}

function listSessionDeliveries({ timetable }: Records, after: number, until: number): Delivery[] {
  if (timetable === null) return [];
  return listSessions(timetable, { from: toLocalDate(after), to: addDays(toLocalDate(until), 1) })
    .filter(({ course, slot, isCancelled }) => course.notifyEnabled && slot.notify && !isCancelled)
    .map(({ course, slot, date, startTime, room }) => ({
      time: getTimeBefore(`${date}T${startTime}`, course.notifyMinutesBefore),
      title: course.name,
      details: [course.notifyIncludeRoom ? room : null, slot.label].filter((detail) => detail !== null),
    }));
}

function listAssignmentDeliveries({ assignments }: Records): Delivery[] {
  return assignments
    .filter(({ doneAt }) => doneAt === null)
    .flatMap(({ title, deadline, reminderOffsetsMinutes, customReminderAt }) => {
      const times = new Set([
        ...reminderOffsetsMinutes.map((offset) => getTimeBefore(deadline, offset)),
        customReminderAt,
      ]);
      return [...times].filter((time) => time !== null).map((time) => ({ time, title, details: [] }));
    });
}

function listPlanDeliveries({ plans }: Records): Delivery[] {
  return plans.flatMap(({ title, timing, reminderOffsetMinutes }) => {
    const start = timing.kind === 'timed' ? timing.start : `${timing.startDate}T09:00`;
    return reminderOffsetMinutes === null
      ? []
      : [{ time: getTimeBefore(start, reminderOffsetMinutes), title, details: [] }];
  });
}

function formatDeliveries(deliveries: Delivery[], after: number, until: number) {
  return deliveries
    .filter(({ time }) => time > after && time <= until)
    .map(({ time, title, details }) => `${new Date(time).toISOString()} ${title} (${details.join(', ')})`)
    .sort();
}

export function listExpectedDeliveries(records: Records, after: number, until: number) {
  const deliveries = [
    ...listSessionDeliveries(records, after, until),
    ...listAssignmentDeliveries(records),
    ...listPlanDeliveries(records),
  ];
  return formatDeliveries(deliveries, after, until);
}

export function listActualDeliveries(deliveries: FakeDelivery[], after: number, until: number) {
  const parsedDeliveries = deliveries.map(({ deliveredAt, title, body, channel }) => ({
    time: deliveredAt,
    title,
    details: channel === 'course' ? body.split(' · ').slice(1) : [],
  }));
  return formatDeliveries(parsedDeliveries, after, until);
}
