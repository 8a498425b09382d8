/** Maximum text lengths, in code points after trimming. */
export const MAX_TEXT_LENGTH = {
  timetableTitle: 40,
  holidayName: 40,
  courseName: 60,
  room: 40,
  instructor: 60,
  slotLabel: 20,
  assignmentTitle: 80,
  planTitle: 80,
  planLocation: 60,
  memo: 1000,
} as const;

export const MAX_PERIOD_COUNT = 10;
export const MAX_TERM_WEEK_COUNT = 60;
export const MAX_CREDITS = 10;
export const CREDIT_STEP = 0.5;

export const COURSE_OFFSET_OPTIONS_MINUTES: readonly number[] = [0, 5, 10, 15, 30, 60];
export const ASSIGNMENT_OFFSET_OPTIONS_MINUTES: readonly number[] = [1440, 180, 60];
export const PLAN_OFFSET_OPTIONS_MINUTES: readonly number[] = [0, 10, 30, 60, 1440];

/** The largest calendar or backup file that the app reads. */
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2 ** 20;
