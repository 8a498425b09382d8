/** Finds the stored record that an imported one corresponds to. */
import { getEndOfDayDeadline } from '../assignments/deadlines';
import { MAX_TEXT_LENGTH } from '../limits';
import type { Assignment, Course, ImportState, Plan, PlanTiming, Timetable } from '../model';
import type { Instant } from '../times';
import { collapseWhitespace, normalizeTitle, shortenText } from './text';
import type { ImportGroup, ImportItem, StoredRecords } from './types';

export type RecordMatcher<Record> = (item: ImportItem) => Record | undefined;

/** An import leaves a record alone when the student edited it or created it. */
export function isProtected({ importKey, isUserEdited }: ImportState): boolean {
  return isUserEdited || importKey === null;
}

/** A date without a time is due at 23:59. */
export function getDeadline(timing: PlanTiming): Instant {
  return timing.kind === 'timed' ? timing.start : getEndOfDayDeadline(timing.startDate);
}

function getStart(timing: PlanTiming): Instant | string {
  return timing.kind === 'timed' ? timing.start : timing.startDate;
}

export function toCourseName(name: string): string {
  return shortenText(name.trim(), MAX_TEXT_LENGTH.courseName);
}

/** Assignments and plans share one title limit. */
export function toRecordTitle(title: string): string {
  return shortenText(collapseWhitespace(title), MAX_TEXT_LENGTH.assignmentTitle);
}

/** Matches on `importKey`, then on the name, which finds a class that the student typed or exported. */
export function createCourseMatcher(timetable: Timetable | null): (group: ImportGroup) => Course | undefined {
  const courses = timetable?.courses ?? [];
  const coursesByKey = new Map(courses.map((course) => [course.importKey, course]));
  const coursesByName = new Map(courses.map((course) => [normalizeTitle(course.name), course]));
  return ({ courseKey, name, code }) => {
    const sameNameCourse = coursesByName.get(courseKey) ?? coursesByName.get(normalizeTitle(name));
    // Two course codes with one name are different courses.
    return (
      coursesByKey.get(courseKey) ?? (code === null || sameNameCourse?.importKey === null ? sameNameCourse : undefined)
    );
  };
}

/**
 * Matches on `importKey`, then on title and start, because some producers generate new UIDs for every export.
 * A record whose key is still in the file is reserved for that occurrence.
 */
function createMatcher<Record extends ImportState & { title: string }>(
  records: readonly Record[],
  fileKeys: ReadonlySet<string | null>,
  getRecordStart: (record: Record) => Instant | string,
  getItemStart: (timing: PlanTiming) => Instant | string,
): RecordMatcher<Record> {
  const recordsByKey = new Map(records.map((record) => [record.importKey, record]));
  const unreservedRecords = records.filter((record) => !fileKeys.has(record.importKey));
  const recordsByContent = new Map(
    unreservedRecords.map((record) => [`${getRecordStart(record)} ${record.title}`, record]),
  );
  const occurrenceKeyByRecord = new Map<Record, string>();
  return ({ occurrence, title }) => {
    const keyedRecord = recordsByKey.get(occurrence.key);
    if (keyedRecord || recordsByContent.size === 0) return keyedRecord;
    const record = recordsByContent.get(`${getItemStart(occurrence.timing)} ${toRecordTitle(title)}`);
    if (!record || (occurrenceKeyByRecord.get(record) ?? occurrence.key) !== occurrence.key) return undefined;
    occurrenceKeyByRecord.set(record, occurrence.key);
    return record;
  };
}

export function createRecordMatchers(
  { assignments, plans }: StoredRecords,
  groups: readonly ImportGroup[],
): { findAssignment: RecordMatcher<Assignment>; findPlan: RecordMatcher<Plan> } {
  const hasRecords = assignments.length + plans.length > 0;
  const fileKeys = new Set(hasRecords ? groups.flatMap(({ items }) => items.map((item) => item.occurrence.key)) : []);
  return {
    findAssignment: createMatcher(assignments, fileKeys, (assignment) => assignment.deadline, getDeadline),
    findPlan: createMatcher(plans, fileKeys, (plan) => getStart(plan.timing), getStart),
  };
}
