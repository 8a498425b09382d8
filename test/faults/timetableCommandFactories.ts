import * as v from 'valibot';

import { backfillAttendance, recordAttendance, revertAttendanceBackfill } from '../../src/database/attendanceCommands';
import { deleteCourse, saveCourse } from '../../src/database/courseCommands';
import { createId } from '../../src/database/createId';
import { changeSession } from '../../src/database/sessionCommands';
import {
  createTimetable,
  deleteHoliday,
  deleteSubstituteDay,
  deleteTimetable,
  duplicateTimetable,
  updateTimetable,
  saveHoliday,
  saveSubstituteDay,
} from '../../src/database/timetableCommands';
import { activateTimetable, listTimetableSummaries } from '../../src/database/timetables';
import { listUnrecordedSessions } from '../../src/domain/attendance/sessionHistory';
import type { SessionChange } from '../../src/domain/courses/sessionChanges';
import { buildSlotFormSchema, buildSlotsFromForm } from '../../src/domain/courses/slotForm';
import { listCurrentSlots, WEEK_PATTERNS } from '../../src/domain/courses/slots';
import { addDays, WEEKDAYS } from '../../src/domain/dates';
import { COURSE_OFFSET_OPTIONS_MINUTES, MAX_TEXT_LENGTH } from '../../src/domain/limits';
import { ATTENDANCE_STATUSES, type Course, type CourseSlot } from '../../src/domain/model';
import { DEFAULT_PERIODS } from '../../src/domain/periods';
import { listSessions } from '../../src/domain/sessions';
import { toLocalDate } from '../../src/domain/times';
import { buildSubstituteDaySchema, timetableSchema } from '../../src/domain/timetables/timetableSchemas';
import { buildCourse, buildHoliday, buildSlot } from '../builders';
import {
  pickDate,
  pickOption,
  pickOptionalText,
  pickText,
  pickTimeRange,
  type CommandContext,
  type CommandFactory,
} from './randomValues';

function pickTimetableFields(context: CommandContext) {
  const { random } = context;
  return {
    title: pickText(context, MAX_TEXT_LENGTH.timetableTitle),
    days: WEEKDAYS.filter((weekday) => weekday === 1 || random.getBoolean(0.85)),
    term: random.getBoolean(0.8) ? { from: pickDate(context, -42, 0), to: pickDate(context, 7, 56) } : null,
    periods: DEFAULT_PERIODS.slice(0, random.getInteger(3, 10)),
  };
}

function pickTimetableId(context: CommandContext) {
  return pickOption(context, listTimetableSummaries(context.database)).id;
}

/** Returns `baseSlot` unchanged when the slot form would refuse the input. */
function editSlot(context: CommandContext, baseSlot: CourseSlot) {
  const { random, timetable } = context;
  const periodFrom = random.getInteger(1, timetable.periods.length);
  const hasAttendance = timetable.attendanceRecords.some(({ slotId }) => slotId === baseSlot.id);
  const result = v.safeParse(buildSlotFormSchema(timetable.term, hasAttendance), {
    recurrenceKind: random.getBoolean(0.75) ? 'weekly' : 'oneDate',
    weekdays: [pickOption(context, timetable.days), ...timetable.days.filter(() => random.getBoolean(0.1))],
    weekPattern: random.getBoolean() ? 'every' : pickOption(context, WEEK_PATTERNS),
    chosenWeekNumbers: [1, 2, 3, 4, 5, 6, 7, 8].filter(() => random.getBoolean()),
    date: pickDate(context),
    timeKind: pickOption(context, ['periods', 'customTime']),
    periodRange: { periodFrom, periodTo: Math.min(periodFrom + random.getInteger(0, 1), timetable.periods.length) },
    customTime: pickTimeRange(context),
    room: pickOptionalText(context, MAX_TEXT_LENGTH.room) ?? '',
    label: pickOptionalText(context, MAX_TEXT_LENGTH.slotLabel) ?? '',
    isExam: random.getBoolean(0.3),
    notify: random.getBoolean(0.9),
  });
  return result.success ? buildSlotsFromForm(result.output, baseSlot, timetable.term, () => createId()) : [baseSlot];
}

function editCourse(context: CommandContext, course: Course): Course {
  const { random } = context;
  const keptSlots = listCurrentSlots(course)
    .filter(() => random.getBoolean(0.75))
    .flatMap((slot) => (random.getBoolean() ? editSlot(context, slot) : slot));
  const addedSlots = keptSlots.length === 0 || random.getBoolean(0.2) ? editSlot(context, buildSlot()) : [];
  return {
    ...course,
    name: pickText(context, MAX_TEXT_LENGTH.courseName),
    room: pickOptionalText(context, MAX_TEXT_LENGTH.room),
    instructor: pickOptionalText(context, MAX_TEXT_LENGTH.instructor),
    credits: random.getInteger(0, 20) / 2,
    notifyEnabled: random.getBoolean(),
    notifyMinutesBefore: pickOption(context, COURSE_OFFSET_OPTIONS_MINUTES),
    slots: [...keptSlots, ...addedSlots],
  };
}

function pickSession({ timetable, now, random }: CommandContext, maxDayOffset: number) {
  const today = toLocalDate(now);
  return random.pickItem(listSessions(timetable, { from: addDays(today, -10), to: addDays(today, maxDayOffset) }));
}

/** The commands that must keep every attendance record. */
export const SCHEDULE_COMMAND_FACTORIES = {
  updateTimetable(context) {
    const { timetable, random } = context;
    const changes = Object.entries(pickTimetableFields(context)).filter(() => random.getBoolean());
    const holidays = timetable.holidays.map((holiday) => ({ ...holiday, name: holiday.name ?? '' }));
    const input = v.safeParse(timetableSchema, { ...timetable, holidays, ...Object.fromEntries(changes) });
    const policy = pickOption(context, ['moveWithTerm', 'keepDates'] as const);
    return input.success ? (database) => updateTimetable(database, timetable.id, input.output, policy) : undefined;
  },
  saveHoliday(context) {
    const startDate = pickDate(context);
    const name = pickOptionalText(context, MAX_TEXT_LENGTH.holidayName);
    const holiday = buildHoliday({ name, startDate, endDate: addDays(startDate, context.random.getInteger(0, 3)) });
    return (database) => saveHoliday(database, context.timetable.id, holiday);
  },
  deleteHoliday({ random, timetable }) {
    const holiday = random.pickItem(timetable.holidays);
    return holiday && ((database) => deleteHoliday(database, holiday.id));
  },
  saveSubstituteDay(context) {
    const { id, term } = context.timetable;
    const substituteDay = { date: pickDate(context), sourceDate: pickDate(context) };
    if (!v.is(buildSubstituteDaySchema(term), substituteDay)) return undefined;
    return (database) => saveSubstituteDay(database, id, substituteDay.date, substituteDay);
  },
  deleteSubstituteDay({ random, timetable }) {
    const substituteDay = random.pickItem(timetable.substituteDays);
    return substituteDay && ((database) => deleteSubstituteDay(database, timetable.id, substituteDay.date));
  },
  createCourse(context) {
    const course = editCourse(context, buildCourse({ timetableId: context.timetable.id, slots: [] }));
    return (database, now) => saveCourse(database, course, 'create', now);
  },
  updateCourse(context) {
    const storedCourse = context.random.pickItem(context.timetable.courses);
    const course = storedCourse && editCourse(context, storedCourse);
    return course && ((database, now) => saveCourse(database, course, 'update', now));
  },
} satisfies Record<string, CommandFactory>;

export const TIMETABLE_COMMAND_FACTORIES = {
  createTimetable(context) {
    const input = { ...pickTimetableFields(context), holidays: [], substituteDays: [] };
    return (database, now) => createTimetable(database, input, now);
  },
  duplicateTimetable(context) {
    const timetableId = pickTimetableId(context);
    return (database, now) => duplicateTimetable(database, timetableId, ' copy', now);
  },
  activateTimetable(context) {
    const timetableId = pickTimetableId(context);
    return (database) => activateTimetable(database, timetableId);
  },
  deleteTimetable(context) {
    const timetableId = pickTimetableId(context);
    const assignmentChoice = pickOption(context, ['keep', 'delete'] as const);
    return (database) => deleteTimetable(database, timetableId, assignmentChoice);
  },
  deleteCourse(context) {
    const course = context.random.pickItem(context.timetable.courses);
    const assignmentChoice = pickOption(context, ['keep', 'delete'] as const);
    return course && ((database) => deleteCourse(database, course.id, assignmentChoice));
  },
  changeSession(context) {
    const key = pickSession(context, 10);
    const room = pickOptionalText(context, MAX_TEXT_LENGTH.room);
    const change = pickOption<SessionChange>(context, [
      { kind: 'cancel' },
      { kind: 'restore' },
      { kind: 'edit', date: pickDate(context), time: pickTimeRange(context), room },
    ]);
    const canDeleteRecord = context.random.getBoolean();
    return key && ((database, now) => changeSession(database, { key, change, canDeleteRecord }, now));
  },
  recordAttendance(context) {
    const session = pickSession(context, 0);
    const status = pickOption(context, [...ATTENDANCE_STATUSES, null]);
    return session && ((database, now) => recordAttendance(database, session, status, now));
  },
  backfillAttendance({ timetable, now }) {
    const sessions = listUnrecordedSessions(timetable, toLocalDate(now));
    return (database) => backfillAttendance(database, sessions, now);
  },
  revertAttendanceBackfill(context) {
    const today = toLocalDate(context.now);
    const sessions = listSessions(context.timetable, { from: pickDate(context, -42, 0), to: today });
    return (database) => revertAttendanceBackfill(database, sessions);
  },
} satisfies Record<string, CommandFactory>;
