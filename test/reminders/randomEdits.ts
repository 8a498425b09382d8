import { eq } from 'drizzle-orm';

import {
  completeAssignment,
  reopenAssignment,
  selectAssignments,
  upsertAssignments,
} from '../../src/database/assignments';
import { recordAttendance } from '../../src/database/attendanceCommands';
import { upsertCourse } from '../../src/database/courses';
import type { Database } from '../../src/database/database';
import { selectPlans, upsertPlans } from '../../src/database/plans';
import * as schema from '../../src/database/schema';
import { deleteSessionOverride, upsertSessionOverrides } from '../../src/database/sessionOverrides';
import { findActiveTimetable, upsertTimetableSettings } from '../../src/database/timetables';
import { addDays, toWeekday } from '../../src/domain/dates';
import {
  ASSIGNMENT_OFFSET_OPTIONS_MINUTES,
  COURSE_OFFSET_OPTIONS_MINUTES,
  PLAN_OFFSET_OPTIONS_MINUTES,
} from '../../src/domain/limits';
import { ATTENDANCE_STATUSES, type PlanTiming, type Timetable } from '../../src/domain/model';
import { listSessions } from '../../src/domain/sessions';
import { fromMinuteOfDay, toInstant, toLocalDate } from '../../src/domain/times';
import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPlan,
  buildSlot,
  buildWeeklyRecurrence,
} from '../builders';
import type { SeededRandom } from '../SeededRandom';

type EditContext = { database: Database; now: number; random: SeededRandom; timetable: Timetable; id: string };

const RECENT_RECORD_COUNT = 5;

function pickDate({ now, random }: EditContext) {
  return addDays(toLocalDate(now), random.getInteger(0, 14));
}

function pickInstant(context: EditContext) {
  return toInstant(pickDate(context), fromMinuteOfDay(context.random.getInteger(0, 1439)));
}

/** One in five starts at 00:10, so that its reminder can fall on the previous day. */
function pickTimeRange({ random }: EditContext) {
  const startMinute = random.getBoolean(0.2) ? 10 : random.getInteger(420, 1300);
  return { startTime: fromMinuteOfDay(startMinute), endTime: fromMinuteOfDay(startMinute + 60) };
}

function pickSession({ timetable, now, random }: EditContext, dayCount: number) {
  const today = toLocalDate(now);
  return random.pickItem(listSessions(timetable, { from: today, to: addDays(today, dayCount) }));
}

function addAssignment(context: EditContext) {
  const { database, random, id } = context;
  const reminderOffsetsMinutes = ASSIGNMENT_OFFSET_OPTIONS_MINUTES.filter(() => random.getBoolean());
  const customReminderAt = random.getBoolean(0.3) ? pickInstant(context) : null;
  upsertAssignments(database, [
    buildAssignment({
      id,
      title: `Assignment ${id}`,
      deadline: pickInstant(context),
      reminderOffsetsMinutes,
      customReminderAt,
    }),
  ]);
}

function changeAssignment(context: EditContext) {
  const { database, random, now } = context;
  const assignment = random.pickItem(selectAssignments(database, undefined).slice(-RECENT_RECORD_COUNT));
  if (assignment === undefined) return;
  random.pickItem([
    () => completeAssignment(database, assignment.id, now),
    () => reopenAssignment(database, assignment.id),
    () => upsertAssignments(database, [{ ...assignment, deadline: pickInstant(context) }]),
    () => database.delete(schema.assignments).where(eq(schema.assignments.id, assignment.id)).run(),
  ])?.();
}

function addPlan(context: EditContext) {
  const { database, random, id } = context;
  const start = pickInstant(context);
  const date = toLocalDate(start);
  const timing: PlanTiming = random.getBoolean(0.3)
    ? { kind: 'allDay', startDate: date, endDate: date }
    : { kind: 'timed', start, end: start };
  const reminderOffsetMinutes = random.pickItem(PLAN_OFFSET_OPTIONS_MINUTES);
  upsertPlans(database, [buildPlan({ id, title: `Plan ${id}`, timing, reminderOffsetMinutes })]);
}

function deletePlan({ database, random }: EditContext) {
  const plan = random.pickItem(selectPlans(database, undefined).slice(-RECENT_RECORD_COUNT));
  if (plan) database.delete(schema.plans).where(eq(schema.plans.id, plan.id)).run();
}

function changeCourseReminder({ database, random, timetable, id }: EditContext) {
  const course = random.pickItem(timetable.courses);
  if (course === undefined) return;
  upsertCourse(database, {
    ...course,
    room: `Room ${id}`,
    notifyEnabled: random.getBoolean(0.85),
    notifyMinutesBefore: random.pickItem(COURSE_OFFSET_OPTIONS_MINUTES) ?? 0,
    notifyIncludeRoom: random.getBoolean(0.8),
    slots: course.slots.map((slot) => ({ ...slot, notify: random.getBoolean(0.9) })),
  });
}

function replaceCourse(context: EditContext) {
  const { database, random, timetable, id } = context;
  const course = random.pickItem(timetable.courses);
  if (course) database.delete(schema.courses).where(eq(schema.courses.id, course.id)).run();
  const time = { kind: 'customTime', ...pickTimeRange(context) } as const;
  const slots = [
    buildSlot({
      id: `${id}-weekly`,
      time,
      recurrence: buildWeeklyRecurrence(toWeekday(random.getInteger(1, 5))),
      effectiveFrom: random.getBoolean() ? pickDate(context) : null,
    }),
    buildSlot({ id: `${id}-exam`, time, isExam: true, recurrence: { kind: 'oneDate', date: pickDate(context) } }),
  ];
  upsertCourse(
    database,
    buildCourse({
      id,
      timetableId: timetable.id,
      name: `Course ${id}`,
      notifyEnabled: true,
      notifyMinutesBefore: 30,
      slots,
    }),
  );
}

function overrideSession(context: EditContext) {
  const session = pickSession(context, 14);
  if (session === undefined) return;
  const change = context.random.pickItem([
    { isCancelled: true },
    { room: `Room ${context.id}` },
    { time: pickTimeRange(context) },
    { newDate: pickDate(context) },
  ]);
  upsertSessionOverrides(context.database, [
    buildOverride({ slotId: session.slotId, scheduledDate: session.scheduledDate, ...change }),
  ]);
}

function restoreSession({ database, random, timetable }: EditContext) {
  const override = random.pickItem(timetable.overrides);
  if (override) deleteSessionOverride(database, override);
}

function recordTodayAttendance(context: EditContext) {
  const session = pickSession(context, 0);
  if (session)
    recordAttendance(context.database, session, context.random.pickItem(ATTENDANCE_STATUSES) ?? null, context.now);
}

function addHolidayOrSubstituteDay(context: EditContext) {
  const { database, random, timetable, id } = context;
  const date = pickDate(context);
  const substituteDay = { date, sourceDate: addDays(date, random.getInteger(1, 6)) };
  const change = random.getBoolean()
    ? { holidays: [...timetable.holidays, buildHoliday({ id, startDate: date })] }
    : { substituteDays: [...timetable.substituteDays, substituteDay] };
  upsertTimetableSettings(database, { ...timetable, ...change });
}

const EDITS = [
  addAssignment,
  addAssignment,
  changeAssignment,
  changeAssignment,
  addPlan,
  addPlan,
  deletePlan,
  changeCourseReminder,
  replaceCourse,
  overrideSession,
  overrideSession,
  restoreSession,
  recordTodayAttendance,
  addHolidayOrSubstituteDay,
];

export function applyRandomEdit(database: Database, now: number, random: SeededRandom) {
  const timetable = findActiveTimetable(database);
  if (timetable === null) throw new Error('applyRandomEdit requires an active timetable');
  random.pickItem(EDITS)?.({ database, now, random, timetable, id: `${random.getInteger(0, 1e9)}` });
}
