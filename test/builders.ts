import { createId } from '../src/database/createId';
import type { Weekday } from '../src/domain/dates';
import type {
  Assignment,
  Course,
  CourseSlot,
  Holiday,
  Plan,
  PlanTiming,
  SessionKey,
  SessionOverride,
  SlotRecurrence,
  SlotTime,
  Timetable,
} from '../src/domain/model';
import { DEFAULT_PERIOD_COUNT, DEFAULT_PERIODS } from '../src/domain/periods';
import type { PlanInput } from '../src/domain/plans/planForm';
import type { PlanSchedule } from '../src/domain/plans/planSchedule';
import { toInstant } from '../src/domain/times';

export function buildWeeklyRecurrence(weekday: Weekday, weekNumbers: number[] | null = null): SlotRecurrence {
  return { kind: 'weekly', weekday, weekNumbers };
}

export function buildPeriodTime(periodFrom: number, periodTo = periodFrom): SlotTime {
  return { kind: 'periods', periodFrom, periodTo };
}

/** Every Monday, period 2. */
export function buildSlot(overrides: Partial<CourseSlot> = {}): CourseSlot {
  return {
    id: createId(),
    label: null,
    room: null,
    isExam: false,
    notify: true,
    effectiveFrom: null,
    effectiveUntil: null,
    time: buildPeriodTime(2),
    recurrence: buildWeeklyRecurrence(1),
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: createId(),
    timetableId: 'timetable',
    name: 'Statistics',
    room: 'B201',
    instructor: null,
    credits: 2,
    memo: null,
    color: 'indigo',
    absenceLimit: null,
    notifyEnabled: false,
    notifyMinutesBefore: 10,
    notifyIncludeRoom: true,
    importKey: null,
    isUserEdited: false,
    slots: [buildSlot()],
    ...overrides,
  };
}

/** Sets `timetableId` on each of `overrides.courses`. */
export function buildTimetable({ id = createId(), courses = [], ...overrides }: Partial<Timetable> = {}): Timetable {
  return {
    id,
    title: 'Spring 2025',
    isActive: true,
    createdAt: toInstant('2025-04-01', '09:00'),
    term: null,
    days: [1, 2, 3, 4, 5],
    periods: DEFAULT_PERIODS.slice(0, DEFAULT_PERIOD_COUNT),
    holidays: [],
    substituteDays: [],
    courses: courses.map((course) => ({ ...course, timetableId: id })),
    overrides: [],
    attendanceRecords: [],
    ...overrides,
  };
}

export function buildHoliday(overrides: Partial<Holiday> & Pick<Holiday, 'startDate'>): Holiday {
  return { id: createId(), name: null, endDate: overrides.startDate, ...overrides };
}

export function buildOverride(overrides: Partial<SessionOverride> & SessionKey): SessionOverride {
  return { isCancelled: false, newDate: null, room: null, time: null, ...overrides };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: createId(),
    courseId: null,
    title: 'Problem set 5',
    kind: 'report',
    deadline: toInstant('2025-05-12', '23:59'),
    memo: null,
    doneAt: null,
    reminderOffsetsMinutes: [],
    customReminderAt: null,
    seriesId: null,
    importKey: null,
    isUserEdited: false,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: createId(),
    title: 'Part-time shift',
    category: 'partTimeWork',
    timing: { kind: 'timed', start: toInstant('2025-05-12', '18:00'), end: toInstant('2025-05-12', '22:00') },
    location: null,
    memo: null,
    reminderOffsetMinutes: null,
    seriesId: null,
    importKey: null,
    isUserEdited: false,
    ...overrides,
  };
}

/** `start` and `end` are local times as `YYYY-MM-DDTHH:mm`. */
export function buildTimedTiming(start: string, end: string): PlanTiming {
  return { kind: 'timed', start: new Date(start).getTime(), end: new Date(end).getTime() };
}

/** Monday 2025-05-12, 18:00–22:00. */
export function buildPlanSchedule(overrides: Partial<PlanSchedule> = {}): PlanSchedule {
  const startDate = overrides.startDate ?? '2025-05-12';
  return { isAllDay: false, startDate, startTime: '18:00', endDate: startDate, endTime: '22:00', ...overrides };
}

/** The validated form values of `buildPlan()`. */
export function buildPlanInput(overrides: Partial<PlanInput> = {}): PlanInput {
  const { title, category, location, memo, reminderOffsetMinutes } = buildPlan();
  const schedule = buildPlanSchedule();
  return { title, category, location, memo, reminderOffsetMinutes, schedule, repeat: null, ...overrides };
}
