/** Plans the changes to one timetable: its term, periods and holidays, and the imported courses. */
import { forEachInBatches, scaleProgress, type BatchedTask } from '../calendar-file/batchedTask';
import { groupBy, listUnique } from '../collections';
import { getDefaultCourseReminder } from '../courses/courses';
import { findDateSpan, type DateRange } from '../dates';
import { MAX_TERM_WEEK_COUNT } from '../limits';
import type { Course, CourseColor, Holiday, Preferences, SessionOverride, Timetable } from '../model';
import { isDefaultPeriod } from '../periods';
import { countTermWeeks, findHoliday } from '../terms';
import { toLocalDate, type Instant } from '../times';
import { buildSchedule, type CourseSchedule } from './buildSlots';
import { listMeetings } from './findOverlaps';
import { inferPatterns, isWeeklyPattern, mergeDuplicates, type MeetingPattern } from './inferPatterns';
import { inferPeriods } from './inferPeriods';
import { inferBreaks, keepCourseDates } from './inferTerm';
import { keepAttendance, listReusableSlots, type AttendanceMove } from './keepAttendance';
import { findFileScope, listKeptMeetings, type FileScope } from './keptMeetings';
import { createCourseMatcher, isProtected, toCourseName } from './matchRecords';
import { buildMemo, listCourseParagraphs } from './memos';
import type { ChosenGroup, ImportTexts, Meeting } from './types';

export type PlanContext = {
  range: DateRange;
  preferences: Preferences;
  texts: ImportTexts;
  now: Instant;
  createId: () => string;
};

/** `timetable.courses` holds every course. The overrides of `replacedSlotIds` are replaced by `timetable.overrides`. */
export type TimetableChanges = {
  timetable: Timetable;
  replacedSlotIds: string[];
  deletedSlotIds: string[];
  attendanceMoves: AttendanceMove[];
};

type CourseDraft = {
  group: ChosenGroup;
  stored: Course | undefined;
  patterns: MeetingPattern[];
};

const EMPTY_SCHEDULE: CourseSchedule = { room: null, slots: [], overrides: [], datesBySlotId: new Map() };

function buildCourseDraft(
  group: ChosenGroup,
  stored: Course | undefined,
  timetable: Timetable,
  scope: FileScope,
  { texts }: PlanContext,
): CourseDraft {
  const { meetings } = mergeDuplicates(listMeetings(group));
  const keptMeetings = stored ? listKeptMeetings(timetable, stored, meetings, scope) : [];
  // A break that an earlier import inferred must not hide a meeting that the file has gained since.
  const breaks = timetable.holidays.filter((holiday) => holiday.name === texts.breakName);
  const patterns = inferPatterns([...keptMeetings, ...meetings], ({ date }) => findHoliday(breaks, date) !== undefined);
  return { group, stored, patterns };
}

/** Periods and breaks are inferred only for a timetable in which the student has set neither classes nor periods. */
function isUnconfigured({ courses, periods }: Timetable): boolean {
  return periods.every(isDefaultPeriod) && courses.every((course) => course.slots.length === 0);
}

/** Extends the term and the visible days to the patterns. Exams do not extend the term, unless there is nothing else. */
function fitTimetable(
  timetable: Timetable,
  patterns: readonly MeetingPattern[],
  { texts, createId }: PlanContext,
): Timetable {
  const listPatternMeetings = (list: readonly MeetingPattern[]): Meeting[] =>
    list.flatMap((pattern) => pattern.meetings);
  const classPatterns = patterns.filter((pattern) => !pattern.isExam);
  const meetings = listPatternMeetings(classPatterns.length > 0 ? classPatterns : patterns);
  const oldTerm = timetable.term;
  const term = findDateSpan([...meetings.map(({ date }) => date), ...(oldTerm ? [oldTerm.from, oldTerm.to] : [])]);
  if (!term || patterns.length === 0) return timetable;
  const weeklyPatterns = patterns.filter(isWeeklyPattern);
  const days = listUnique([...timetable.days, ...weeklyPatterns.map((pattern) => pattern.weekday)]).sort();
  const courses = oldTerm
    ? timetable.courses.map((course) => keepCourseDates(course, oldTerm, term))
    : timetable.courses;
  if (!isUnconfigured(timetable)) return { ...timetable, term, days, courses };
  const breaks = inferBreaks(patterns, term)
    .filter(({ from }) => !findHoliday(timetable.holidays, from))
    .map(({ from, to }): Holiday => ({
      id: createId(),
      name: texts.breakName,
      startDate: from,
      endDate: to,
    }));
  const periods = inferPeriods(weeklyPatterns.length > 0 ? listPatternMeetings(weeklyPatterns) : meetings);
  return { ...timetable, term, days, courses, periods, holidays: [...timetable.holidays, ...breaks] };
}

function createCourse(
  timetableId: string,
  color: CourseColor,
  { preferences, createId }: PlanContext,
): Omit<Course, 'name' | 'room' | 'memo' | 'slots' | 'importKey'> {
  const settings = { instructor: null, credits: 0, absenceLimit: null, isUserEdited: false };
  return { ...settings, ...getDefaultCourseReminder(preferences), id: createId(), timetableId, color };
}

/** Returns null when the term would exceed MAX_TERM_WEEK_COUNT. */
export function* planCourses(
  groups: readonly ChosenGroup[],
  storedTimetable: Timetable,
  context: PlanContext,
): BatchedTask<TimetableChanges | null> {
  const findCourse = createCourseMatcher(storedTimetable);
  const overridesBySlotId = groupBy(storedTimetable.overrides, (override) => override.slotId);
  const scope = findFileScope(groups.flatMap(listMeetings), context.range, toLocalDate(context.now));
  const drafts: CourseDraft[] = [];
  const matchedCourses = new Set<Course | undefined>();
  function addDraft(group: ChosenGroup): void {
    const match = findCourse(group);
    if (match && (isProtected(match) || group.items.length === 0)) return;
    const stored = matchedCourses.has(match) ? undefined : match;
    const overrides = stored?.slots.flatMap((slot) => overridesBySlotId.get(slot.id) ?? []) ?? [];
    drafts.push(buildCourseDraft(group, stored, { ...storedTimetable, overrides }, scope, context));
    matchedCourses.add(match);
  }
  yield* scaleProgress(forEachInBatches(groups, addDraft), 0, 0.4);

  const timetable = fitTimetable(
    storedTimetable,
    drafts.flatMap((draft) => draft.patterns),
    context,
  );
  const { term } = timetable;
  if (term && countTermWeeks(term) > MAX_TERM_WEEK_COUNT) return null;
  const coursesById = new Map(timetable.courses.map((course) => [course.id, course]));
  const overrides: SessionOverride[] = [];
  const replacedSlotIds: string[] = [];
  const deletedSlotIds: string[] = [];
  const attendanceMoves: AttendanceMove[] = [];
  const recordsBySlotId = groupBy(timetable.attendanceRecords, (record) => record.slotId);

  function addCourse(draft: CourseDraft): void {
    const stored = draft.stored && coursesById.get(draft.stored.id);
    const schedule = term
      ? buildSchedule(draft.patterns, stored ? listReusableSlots(stored, scope.range) : [], {
          ...timetable,
          term,
          createId: context.createId,
        })
      : EMPTY_SCHEDULE;
    const records = stored?.slots.flatMap(({ id }) => recordsBySlotId.get(id) ?? []) ?? [];
    const attendance = stored && term ? keepAttendance(stored, schedule, records, term) : null;
    attendanceMoves.push(...(attendance?.moves ?? []));
    const slots = [...schedule.slots, ...(attendance?.retiredSlots ?? [])];
    const name = toCourseName(draft.group.name) || context.texts.untitled;
    const base = stored ?? createCourse(timetable.id, draft.group.color, context);
    // A file of exams adds to the memo that the timetable's file gave the class.
    const keptMemo = scope.hasClasses ? '' : (stored?.memo ?? '');
    const paragraphs = listCourseParagraphs(draft.group, context.texts).filter((text) => !keptMemo.includes(text));
    const memo = buildMemo([keptMemo, ...paragraphs]);
    coursesById.set(base.id, { ...base, name, memo, slots, room: schedule.room, importKey: draft.group.courseKey });
    for (const override of schedule.overrides) overrides.push(override);
    for (const { id } of stored?.slots ?? []) {
      if (schedule.slots.some((slot) => slot.id === id)) replacedSlotIds.push(id);
      else if (!slots.some((slot) => slot.id === id)) deletedSlotIds.push(id);
    }
  }
  yield* scaleProgress(forEachInBatches(drafts, addCourse), 0.4, 1);
  return {
    timetable: { ...timetable, courses: [...coursesById.values()], overrides },
    replacedSlotIds,
    deletedSlotIds,
    attendanceMoves,
  };
}
