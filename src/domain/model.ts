/** The stored entities. An absent value is null, never undefined or an empty string. */
import type { DateRange, LocalDate, Weekday } from './dates';
import type { Instant, TimeRange } from './times';

export const COURSE_COLORS = [
  'indigo',
  'blue',
  'teal',
  'green',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'slate',
] as const;
export const ATTENDANCE_STATUSES = ['attended', 'absent', 'cancelled'] as const;
export const ASSIGNMENT_KINDS = ['report', 'submission', 'quiz', 'presentation', 'other'] as const;
export const PLAN_CATEGORIES = ['partTimeWork', 'club', 'friends', 'other'] as const;
export const REMINDER_OWNER_TYPES = ['course', 'assignment', 'plan'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type CourseColor = (typeof COURSE_COLORS)[number];
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
export type AssignmentKind = (typeof ASSIGNMENT_KINDS)[number];
export type PlanCategory = (typeof PLAN_CATEGORIES)[number];
export type ReminderOwnerType = (typeof REMINDER_OWNER_TYPES)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** `importKey` is null for a record that no import created. A later import skips a record with `isUserEdited`. */
export type ImportState = { importKey: string | null; isUserEdited: boolean };

export type TimetableSummary = {
  id: string;
  title: string;
  isActive: boolean;
  createdAt: Instant;
  /** Null means that the week repeats without end. */
  term: DateRange | null;
};

/** A timetable with everything that determines its sessions. */
export type Timetable = TimetableSummary & {
  days: Weekday[];
  /** Period n is at index n - 1; the length is the period count. */
  periods: TimeRange[];
  holidays: Holiday[];
  substituteDays: SubstituteDay[];
  courses: Course[];
  overrides: SessionOverride[];
  attendanceRecords: AttendanceRecord[];
};

/** `endDate` is inclusive. */
export type Holiday = { id: string; name: string | null; startDate: LocalDate; endDate: LocalDate };

/** On `date`, the classes of `sourceDate` are held. */
export type SubstituteDay = { date: LocalDate; sourceDate: LocalDate };

export type Course = ImportState & {
  id: string;
  timetableId: string;
  name: string;
  room: string | null;
  instructor: string | null;
  credits: number;
  memo: string | null;
  color: CourseColor;
  absenceLimit: number | null;
  notifyEnabled: boolean;
  notifyMinutesBefore: number;
  notifyIncludeRoom: boolean;
  slots: CourseSlot[];
};

export type SlotTime = { kind: 'periods'; periodFrom: number; periodTo: number } | ({ kind: 'customTime' } & TimeRange);

/** `weekNumbers` is null for every week; a list is ascending and requires a term. */
export type SlotRecurrence =
  { kind: 'weekly'; weekday: Weekday; weekNumbers: number[] | null } | { kind: 'oneDate'; date: LocalDate };

export type CourseSlot = {
  id: string;
  label: string | null;
  room: string | null;
  isExam: boolean;
  notify: boolean;
  /** Inclusive bounds on the slot's sessions. A slot with `effectiveUntil` is retired: it remains for its attendance records. */
  effectiveFrom: LocalDate | null;
  effectiveUntil: LocalDate | null;
  time: SlotTime;
  recurrence: SlotRecurrence;
};

/** Identifies a session. `scheduledDate` is the date before any move, so the key survives moving and restoring. */
export type SessionKey = { slotId: string; scheduledDate: LocalDate };

/** A change to one session. A null field keeps the slot's value. */
export type SessionOverride = SessionKey & {
  isCancelled: boolean;
  newDate: LocalDate | null;
  room: string | null;
  time: TimeRange | null;
};

export type AttendanceRecord = SessionKey & { status: AttendanceStatus };

export type Assignment = ImportState & {
  id: string;
  courseId: string | null;
  title: string;
  kind: AssignmentKind;
  deadline: Instant;
  memo: string | null;
  /** Null while the assignment is incomplete. */
  doneAt: Instant | null;
  reminderOffsetsMinutes: number[];
  customReminderAt: Instant | null;
  seriesId: string | null;
};

/** An assignment as lists display it. */
export type AssignmentWithCourse = Assignment & { course: Pick<Course, 'name' | 'color'> | null };

/** A timed `end` is exclusive; an all-day `endDate` is inclusive. */
export type PlanTiming =
  { kind: 'timed'; start: Instant; end: Instant } | { kind: 'allDay'; startDate: LocalDate; endDate: LocalDate };

export type Plan = ImportState & {
  id: string;
  title: string;
  category: PlanCategory;
  timing: PlanTiming;
  location: string | null;
  memo: string | null;
  reminderOffsetMinutes: number | null;
  seriesId: string | null;
};

export type Preferences = {
  /** Null follows the phone's region. */
  weekStart: Weekday | null;
  showWeekend: boolean;
  appearance: Appearance;
  /** Null means that a new course has its reminder off. */
  defaultCourseOffsetMinutes: number | null;
  defaultAssignmentOffsetsMinutes: number[];
  defaultPlanOffsetMinutes: number | null;
  lastBackupAt: Instant | null;
};
