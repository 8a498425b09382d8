import {
  addDays,
  advanceToWeekday,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  toWeekday,
  type LocalDate,
  type Weekday,
} from '../dates';
import type { Course, CourseSlot, Holiday, Timetable } from '../model';
import { resolveSlotTime } from '../periods';
import { buildSession, getLastSessionDateBound, getSessionStart, listSessions, type Session } from '../sessions';
import { FIRST_MINUTE_OF_DAY, toInstant, toLocalDate, type Instant } from '../times';
import { MAX_PENDING_REQUEST_COUNT, type Reminder } from './reminder';
import { buildWeeklyTrigger, getNextWeeklyFireTime, subtractOffset } from './triggers';

const BATCH_DAY_COUNT = 4 * DAYS_PER_WEEK;

/** Long enough for one weekly slot to exceed the cap even with 40 weeks of holidays. */
const MAX_LOOKAHEAD_DAY_COUNT = 104 * DAYS_PER_WEEK;

/** Returns future reminders in no order. When more exist than the cap, it includes at least the nearest cap + 1. */
export function listCourseReminders(timetable: Timetable, now: Instant): Reminder[] {
  const weeklyReminders: Reminder[] = [];
  const coursesWithDateTriggers: Course[] = [];
  for (const course of timetable.courses.filter(({ notifyEnabled }) => notifyEnabled)) {
    const slotsWithDateTriggers: CourseSlot[] = [];
    for (const slot of course.slots.filter(({ notify }) => notify)) {
      const weeklyReminder = buildWeeklyReminder(timetable, course, slot, now);
      if (weeklyReminder === null) slotsWithDateTriggers.push(slot);
      else weeklyReminders.push(weeklyReminder);
    }
    coursesWithDateTriggers.push({ ...course, slots: slotsWithDateTriggers });
  }
  return [...weeklyReminders, ...listDateReminders({ ...timetable, courses: coursesWithDateTriggers }, now)];
}

/** Returns null unless the slot meets unchanged every week from now on, since a weekly trigger cannot skip a date. */
function buildWeeklyReminder(timetable: Timetable, course: Course, slot: CourseSlot, now: Instant): Reminder | null {
  const { recurrence } = slot;
  if (recurrence.kind !== 'weekly' || recurrence.weekNumbers !== null) return null;
  if (timetable.term !== null || slot.effectiveUntil !== null) return null;
  if (hasUpcomingException(timetable, slot.id, recurrence.weekday, toLocalDate(now))) return null;

  const { startTime } = resolveSlotTime(slot.time, timetable.periods);
  const trigger = buildWeeklyTrigger(recurrence.weekday, startTime, course.notifyMinutesBefore);
  const fireAt = getNextWeeklyFireTime(trigger, now);
  const scheduledDate = addDays(toLocalDate(fireAt), toWeekday(recurrence.weekday - trigger.weekday));
  if (slot.effectiveFrom !== null && slot.effectiveFrom > scheduledDate) return null;

  const session = buildSession(timetable, { course, slot, scheduledDate }, null, null);
  return { id: `course:${slot.id}:weekly`, ownerType: 'course', ownerId: course.id, session, trigger, fireAt };
}

function hasUpcomingException(timetable: Timetable, slotId: string, weekday: Weekday, today: LocalDate): boolean {
  return (
    timetable.holidays.some((holiday) => doesHolidayCoverWeekday(holiday, weekday, today)) ||
    timetable.substituteDays.some(
      ({ date, sourceDate }) => date >= today && [date, sourceDate].map(getWeekday).includes(weekday),
    ) ||
    timetable.overrides.some(
      (override) =>
        override.slotId === slotId &&
        (override.scheduledDate >= today || (override.newDate !== null && override.newDate >= today)),
    ) ||
    timetable.attendanceRecords.some(
      (record) => record.slotId === slotId && record.status === 'cancelled' && record.scheduledDate >= today,
    )
  );
}

function doesHolidayCoverWeekday({ startDate, endDate }: Holiday, weekday: Weekday, today: LocalDate): boolean {
  return advanceToWeekday(getLaterDate(startDate, today), weekday) <= endDate;
}

/** Lists sessions in batches and stops once the cap is exceeded, so the cost does not depend on the term's length. */
function listDateReminders(timetable: Timetable, now: Instant): Reminder[] {
  const today = toLocalDate(now);
  const lastDate = getSearchEnd(timetable, today);
  const reminders: Reminder[] = [];
  for (let from = today; from <= lastDate; from = addDays(from, BATCH_DAY_COUNT)) {
    const to = addDays(from, BATCH_DAY_COUNT - 1);
    const sessions = listSessions(timetable, { from, to }).filter(({ isCancelled }) => !isCancelled);
    reminders.push(...sessions.map(buildDateReminder).filter(({ fireAt }) => fireAt > now));

    // A reminder of the next batch can fire on `to`, so only the earlier ones are certain to be the nearest.
    const lastDayStart = toInstant(to, FIRST_MINUTE_OF_DAY);
    if (reminders.filter(({ fireAt }) => fireAt < lastDayStart).length > MAX_PENDING_REQUEST_COUNT) break;
  }
  return reminders;
}

/** Without a weekly slot, the search ends at the last one-date or moved session, so it scans no empty weeks. */
function getSearchEnd(timetable: Timetable, today: LocalDate): LocalDate {
  const lookaheadEnd = addDays(today, MAX_LOOKAHEAD_DAY_COUNT);
  const lastWeeklyDate = timetable.courses
    .flatMap(({ slots }) => slots)
    .filter(({ recurrence }) => recurrence.kind === 'weekly')
    .map(({ effectiveUntil }) => effectiveUntil ?? timetable.term?.to ?? lookaheadEnd)
    .reduce(getLaterDate, today);
  return getEarlierDate(getLastSessionDateBound(timetable, lastWeeklyDate), lookaheadEnd);
}

function buildDateReminder(session: Session): Reminder {
  const fireAt = subtractOffset(getSessionStart(session), session.course.notifyMinutesBefore);
  return {
    id: `course:${session.slotId}:${session.scheduledDate}`,
    ownerType: 'course',
    ownerId: session.course.id,
    session,
    trigger: { kind: 'date', fireAt },
    fireAt,
  };
}
