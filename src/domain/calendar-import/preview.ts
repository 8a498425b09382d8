/** Relates an analysis to the stored data and to the student's choices. */
import { groupBy } from '../collections';
import { selectCourseColor } from '../courses/courses';
import { doDateRangesOverlap, findDateSpan, type DateRange } from '../dates';
import { COURSE_COLORS, type Course, type CourseColor, type Timetable } from '../model';
import { getPlanDateRange } from '../plans/plans';
import { listSessions, type Session } from '../sessions';
import { doTimeRangesOverlap } from '../times';
import { findLabelChanges, isEarlierImport } from './earlierImport';
import { listMeetings } from './findOverlaps';
import { findReferencedCourse } from './groupDeadlines';
import { mergeDuplicates } from './inferPatterns';
import { createCourseMatcher, createRecordMatchers, isProtected, toCourseName } from './matchRecords';
import { normalizeTitle } from './text';
import type {
  CalendarAnalysis,
  ChosenGroup,
  GroupChoice,
  GroupChoices,
  GroupKind,
  ImportGroup,
  StoredRecords,
} from './types';

export type GroupPreview = {
  group: ImportGroup;
  /** Repeats the name and kind of an earlier import of the same events. */
  defaultChoice: GroupChoice;
  color: CourseColor;
  storedCourse: Course | undefined;
  /** True when other groups of the file are stored and this one is not: it is new, or was unticked before. */
  isAddition: boolean;
  /** The labels that `storedCourse` lacks. */
  addedLabels: string[];
  /** The stored records that match the group, and that the import leaves because the student edited them. */
  protectedTitles: string[];
  /** A class of the target timetable that meets at the same time. */
  overlappingCourseName: string | undefined;
};

/** One colour is always free among this many recent ones, and the bound keeps the preview linear in the course count. */
const COLOR_HISTORY_LENGTH = COURSE_COLORS.length - 1;

export function listAllowedKinds(group: ImportGroup): GroupKind[] {
  if (group.items.length === 0) return ['course'];
  if (group.proposedKind === 'assignment') return ['assignment', 'plan'];
  const canBeCourse = group.items.every((item) => item.meeting !== null);
  return canBeCourse ? ['course', 'assignment', 'plan', 'holiday'] : ['assignment', 'plan', 'holiday'];
}

export function findGroupSpan(groups: readonly ImportGroup[]): DateRange | null {
  return findDateSpan(
    groups.flatMap(({ items }) =>
      items.map(({ meeting, occurrence }) => meeting?.date ?? getPlanDateRange(occurrence.timing).from),
    ),
  );
}

export function hasClassMeetings(groups: readonly ChosenGroup[]): boolean {
  return groups.some((group) => group.kind === 'course' && group.items.length > 0);
}

/**
 * Proposes the timetable that already has one of the file's classes, else the active one when it is empty or the file
 * has no class meetings. Returns null for a new timetable. `timetables` must be ordered newest first.
 */
export function proposeTimetable({ groups }: CalendarAnalysis, timetables: readonly Timetable[]): Timetable | null {
  const courseGroups = groups.filter((group) => group.proposedKind === 'course');
  const span = findGroupSpan(courseGroups);
  if (!span) return timetables.find((timetable) => timetable.isActive) ?? null;
  const concurrentTimetables = timetables.filter(({ term }) => term === null || doDateRangesOverlap(term, span));
  return (
    concurrentTimetables.find((timetable) => courseGroups.some(createCourseMatcher(timetable))) ??
    concurrentTimetables.find((timetable) => timetable.isActive && timetable.courses.length === 0) ??
    null
  );
}

function findOverlappingCourseName(group: ImportGroup, sessionsByDate: Map<string, Session[]>): string | undefined {
  if (sessionsByDate.size === 0) return undefined;
  for (const meeting of listMeetings(group)) {
    const session = sessionsByDate.get(meeting.date)?.find((candidate) => doTimeRangesOverlap(candidate, meeting));
    if (session) return session.course.name;
  }
  return undefined;
}

/** Omits a class that only deadlines name when the target timetable already has it. */
export function buildGroupPreviews({ groups, range }: CalendarAnalysis, stored: StoredRecords): GroupPreview[] {
  const { timetable } = stored;
  const storedCourses = timetable?.courses ?? [];
  const findCourse = createCourseMatcher(timetable);
  const { findAssignment, findPlan } = createRecordMatchers(stored, groups);
  const matchedCourses = new Set(groups.map(findCourse));
  const otherCourses = storedCourses.filter((course) => !matchedCourses.has(course));
  const otherSessions = timetable ? listSessions({ ...timetable, courses: otherCourses }, range) : [];
  const sessionsByDate = groupBy(
    otherSessions.filter((session) => !session.isCancelled),
    (session) => session.date,
  );
  const holidayNames = new Set(timetable?.holidays.map((holiday) => holiday.name));
  const storedReferences = storedCourses.map(({ importKey, name }) => ({
    key: importKey ?? normalizeTitle(name),
    name,
  }));
  const usedColors = storedCourses.map((course) => course.color);

  const hasStoredClasses = groups.some((group) => isEarlierImport(group, findCourse(group)));
  const isRepeatedImport =
    hasStoredClasses ||
    groups.some(({ items }) => items.some((item) => (findAssignment(item) ?? findPlan(item))?.importKey));

  function previewGroup(group: ImportGroup): GroupPreview {
    const storedCourse = group.proposedKind === 'assignment' ? undefined : findCourse(group);
    const assignments = group.items.flatMap((item) => findAssignment(item) ?? []);
    const plans = group.items.flatMap((item) => findPlan(item) ?? []);
    const isStoredByKind = {
      course: storedCourse !== undefined,
      assignment: assignments.length > 0,
      plan: plans.length > 0,
      holiday: holidayNames.has(group.name),
    };
    const kind =
      [group.proposedKind, ...listAllowedKinds(group)].find((candidate) => isStoredByKind[candidate]) ??
      group.proposedKind;
    const course = kind === 'course' ? storedCourse : undefined;
    const color = course?.color ?? selectCourseColor(usedColors.slice(-COLOR_HISTORY_LENGTH));
    if (kind === 'course' && !course) usedColors.push(color);
    const isAddition = !isStoredByKind[kind] && (kind === 'course' ? hasStoredClasses : isRepeatedImport);
    const labelChanges = findLabelChanges(group, course);
    return {
      group,
      defaultChoice: {
        isSelected: !(isAddition && kind === 'course'),
        name: course && course.name !== toCourseName(group.name) ? course.name : group.name,
        kind,
        excludedLabels: labelChanges.excluded,
      },
      color,
      storedCourse: course,
      isAddition,
      addedLabels: labelChanges.added,
      protectedTitles: [...(course ? [{ ...course, title: course.name }] : []), ...assignments, ...plans]
        .filter(isProtected)
        .map(({ title }) => title),
      overlappingCourseName: findOverlappingCourseName(group, sessionsByDate),
    };
  }

  return groups
    .filter(
      ({ items, courseKey, name }) =>
        items.length > 0 || !findReferencedCourse({ key: courseKey, name }, storedReferences),
    )
    .map(previewGroup);
}

export function getGroupChoice({ group, defaultChoice }: GroupPreview, choices: GroupChoices): GroupChoice {
  return { ...defaultChoice, ...choices.get(group.id) };
}

/** Returns null when `choice` imports nothing. */
export function toChosenGroup({ group, color }: GroupPreview, choice: GroupChoice): ChosenGroup | null {
  const { isSelected, name, kind, excludedLabels } = choice;
  const items =
    excludedLabels.length === 0
      ? group.items
      : group.items.filter(({ meeting }) => !meeting || !excludedLabels.includes(meeting.label));
  const isEmptied = items.length === 0 && group.items.length > 0;
  return isSelected && !isEmptied ? { ...group, name: name.trim() || group.name, kind, color, items } : null;
}

export function listChosenGroups(previews: readonly GroupPreview[], choices: GroupChoices): ChosenGroup[] {
  return previews.flatMap((preview) => toChosenGroup(preview, getGroupChoice(preview, choices)) ?? []);
}

export function needsTimetable(groups: readonly ChosenGroup[]): boolean {
  return groups.some(({ kind }) => kind === 'course' || kind === 'holiday');
}

type RecordCounts = Record<'courseCount' | 'sessionCount' | 'assignmentCount' | 'planCount' | 'holidayCount', number>;

export function countChosenRecords(groups: readonly ChosenGroup[]): RecordCounts {
  const courseGroups = groups.filter((group) => group.kind === 'course');
  const countItems = (kind: GroupKind): number =>
    groups.reduce((total, group) => total + (group.kind === kind ? group.items.length : 0), 0);
  return {
    courseCount: courseGroups.length,
    sessionCount: courseGroups.reduce(
      (total, group) => total + mergeDuplicates(listMeetings(group)).meetings.length,
      0,
    ),
    assignmentCount: countItems('assignment'),
    planCount: countItems('plan'),
    holidayCount: countItems('holiday'),
  };
}
