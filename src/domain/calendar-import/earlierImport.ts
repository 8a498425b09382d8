/**
 * Compares a file with what an earlier import stored. The student's choices are not stored, so a class that was
 * unticked cannot be told from one that the file has gained. The preview leaves out both, and says so.
 */
import { listGroups } from '../collections';
import { listCurrentSlots } from '../courses/slots';
import { doDateRangesOverlap, isDateInRange } from '../dates';
import type { Course, Holiday, ImportState } from '../model';
import { getPlanDateRange } from '../plans/plans';
import { toLocalDate } from '../times';
import { toLabel } from './buildSlots';
import { listMeetings } from './findOverlaps';
import { createCourseMatcher, createRecordMatchers, isProtected } from './matchRecords';
import type { CalendarAnalysis, GroupKind, ImportGroup, StoredRecords } from './types';

export type AbsentRecord = { kind: GroupKind; title: string };

/** `added` holds the labels that the stored class lacks, and `excluded` those of them that start unticked. */
export type LabelChanges = { added: string[]; excluded: string[] };

function isImported({ importKey }: ImportState): boolean {
  return importKey !== null;
}

function hasClassSlots(course: Course): boolean {
  return course.slots.some((slot) => !slot.isExam);
}

/** A class that came from a feed of deadlines or exams does not show that a timetable file was imported, nor the reverse. */
export function isEarlierImport(group: ImportGroup, course: Course | undefined): boolean {
  if (!course || !isImported(course)) return false;
  return group.items.length > 0 ? hasClassSlots(course) : course.slots.length === 0;
}

/** A repeating component starts unticked, unless a stored one has left the file and so may have been renamed to it. */
export function findLabelChanges(group: ImportGroup, course: Course | undefined): LabelChanges {
  if (!course || isProtected(course) || !hasClassSlots(course)) return { added: [], excluded: [] };
  const slots = listCurrentSlots(course);
  const storedLabels = new Set(slots.map(({ label }) => label));
  const components = listGroups(listMeetings(group), ({ label }) => label);
  const fileLabels = new Set(components.map(([{ label }]) => toLabel(label)));
  const hasAllWeeklyLabels = slots.every(
    ({ label, recurrence }) => recurrence.kind === 'oneDate' || fileLabels.has(label),
  );
  const added = components.filter(([{ label }]) => !storedLabels.has(toLabel(label)));
  const canExclude = hasAllWeeklyLabels && added.length < components.length;
  const excluded = canExclude ? added.filter((meetings) => meetings.length > 1 && !meetings[0].isExam) : [];
  return { added: added.map(([{ label }]) => label), excluded: excluded.map(([{ label }]) => label) };
}

/** Holidays have no `importKey`, so one has left the file when the file has its name on other dates only. */
function listMovedHolidays(groups: readonly ImportGroup[], holidays: readonly Holiday[]): Holiday[] {
  const groupsByName = new Map<string | null, ImportGroup>(groups.map((group) => [group.name, group]));
  return holidays.filter(({ name, startDate, endDate }) =>
    groupsByName.get(name)?.items.every(({ occurrence }) => {
      const { from, to } = getPlanDateRange(occurrence.timing);
      return from !== startDate || to !== endDate;
    }),
  );
}

/** Lists the imported records in the range that the file does not have. It lists none for a file's first import. */
export function listAbsentRecords({ groups, range }: CalendarAnalysis, stored: StoredRecords): AbsentRecord[] {
  const findCourse = createCourseMatcher(stored.timetable);
  const { findAssignment, findPlan } = createRecordMatchers(stored, groups);
  const items = groups.flatMap((group) => group.items);
  const matchedItems = items.flatMap((item) => findAssignment(item) ?? findPlan(item) ?? []);
  const matches = new Set<ImportState | undefined>([...groups.map(findCourse), ...matchedItems]);
  const isAbsent = (record: ImportState): boolean => isImported(record) && !matches.has(record);
  const hasStoredClasses = groups.some((group) => group.items.length > 0 && isEarlierImport(group, findCourse(group)));
  const isRepeated = hasStoredClasses || matchedItems.some(isImported);

  const courses = hasStoredClasses ? (stored.timetable?.courses ?? []).filter(isAbsent).filter(hasClassSlots) : [];
  const assignments = (isRepeated ? stored.assignments : []).filter(
    (assignment) => isAbsent(assignment) && isDateInRange(toLocalDate(assignment.deadline), range),
  );
  const plans = (isRepeated ? stored.plans : []).filter(
    (plan) => isAbsent(plan) && doDateRangesOverlap(getPlanDateRange(plan.timing), range),
  );
  const holidays = listMovedHolidays(groups, stored.timetable?.holidays ?? []).filter(({ startDate }) =>
    isDateInRange(startDate, range),
  );
  return [
    ...courses.map(({ name }): AbsentRecord => ({ kind: 'course', title: name })),
    ...holidays.map(({ name }): AbsentRecord => ({ kind: 'holiday', title: name ?? '' })),
    ...assignments.map(({ title }): AbsentRecord => ({ kind: 'assignment', title })),
    ...plans.map(({ title }): AbsentRecord => ({ kind: 'plan', title })),
  ];
}
