/** Computes every record that an import writes. It is pure, so the write itself is one short transaction. */
import { forEachInBatches, scaleProgress, type BatchedTask } from '../calendar-file/batchedTask';
import { listGroups } from '../collections';
import { MAX_TEXT_LENGTH } from '../limits';
import { ASSIGNMENT_KINDS, PLAN_CATEGORIES, type Assignment, type Holiday, type Plan, type Timetable } from '../model';
import { getPlanDateRange } from '../plans/plans';
import { DEFAULT_TIMETABLE_FORM_VALUES } from '../timetables/timetableDefaults';
import { findReferencedCourse } from './groupDeadlines';
import { createRecordMatchers, getDeadline, isProtected, toRecordTitle } from './matchRecords';
import { buildMemo, listAssignmentParagraphs, listPlanParagraphs, toPlanLocation } from './memos';
import { planCourses, type PlanContext, type TimetableChanges } from './planCourses';
import { needsTimetable } from './preview';
import { normalizeTitle, shortenText } from './text';
import type { ChosenGroup, GroupKind, ImportItem, StoredRecords } from './types';
import { guessAssignmentKind } from './vocabulary';

export type ImportRequest = PlanContext & {
  groups: ChosenGroup[];
  stored: StoredRecords;
  newTimetableTitle: string;
};

/** `timetableChanges` is null when no class or holiday is imported. */
export type ImportChanges = { timetableChanges: TimetableChanges | null; assignments: Assignment[]; plans: Plan[] };

export type PlanResult = { kind: 'planned'; changes: ImportChanges } | { kind: 'termTooLong' };

function createTimetable({ newTimetableTitle, now, texts, createId }: ImportRequest): Timetable {
  return {
    id: createId(),
    title: shortenText(newTimetableTitle.trim(), MAX_TEXT_LENGTH.timetableTitle) || texts.untitled,
    isActive: true,
    createdAt: now,
    term: null,
    days: DEFAULT_TIMETABLE_FORM_VALUES.days,
    periods: DEFAULT_TIMETABLE_FORM_VALUES.periods,
    holidays: [],
    substituteDays: [],
    courses: [],
    overrides: [],
    attendanceRecords: [],
  };
}

/** Skips each holiday whose dates the timetable already has under that name. */
function addHolidays(timetable: Timetable, groups: readonly ChosenGroup[], createId: () => string): Timetable {
  const importedHolidays = groups.flatMap((group) =>
    group.items.map(({ occurrence, title }): Holiday => {
      const { from, to } = getPlanDateRange(occurrence.timing);
      return {
        id: createId(),
        name: shortenText(group.name || title, MAX_TEXT_LENGTH.holidayName) || null,
        startDate: from,
        endDate: to,
      };
    }),
  );
  const duplicates = listGroups(
    [...timetable.holidays, ...importedHolidays],
    ({ name, startDate, endDate }) => `${startDate}${endDate}${name}`,
  );
  return { ...timetable, holidays: duplicates.map(([holiday]) => holiday) };
}

function buildAssignment(
  item: ImportItem,
  stored: Assignment | undefined,
  courseId: string | null,
  context: PlanContext,
): Assignment {
  const { key, event, timing } = item.occurrence;
  const title = toRecordTitle(item.title) || context.texts.untitled;
  return {
    id: stored?.id ?? context.createId(),
    doneAt: stored?.doneAt ?? null,
    reminderOffsetsMinutes: stored?.reminderOffsetsMinutes ?? context.preferences.defaultAssignmentOffsetsMinutes,
    customReminderAt: stored?.customReminderAt ?? null,
    courseId: courseId ?? stored?.courseId ?? null,
    title,
    kind: ASSIGNMENT_KINDS.find((kind) => kind === event.metadata?.detail) ?? guessAssignmentKind(title),
    deadline: getDeadline(timing),
    memo: buildMemo(listAssignmentParagraphs(item)),
    seriesId: null,
    importKey: key,
    isUserEdited: false,
  };
}

function buildPlan(item: ImportItem, stored: Plan | undefined, context: PlanContext): Plan {
  const { key, event, timing } = item.occurrence;
  const title = toRecordTitle(item.title) || context.texts.untitled;
  return {
    id: stored?.id ?? context.createId(),
    reminderOffsetMinutes: stored ? stored.reminderOffsetMinutes : context.preferences.defaultPlanOffsetMinutes,
    title,
    category: PLAN_CATEGORIES.find((category) => category === event.metadata?.detail) ?? 'other',
    timing,
    location: toPlanLocation(event.location),
    memo: buildMemo(listPlanParagraphs(item)),
    seriesId: null,
    importKey: key,
    isUserEdited: false,
  };
}

function createCourseLinker(timetable: Timetable | null): (item: ImportItem) => string | null {
  const candidates = (timetable?.courses ?? []).map(({ id, name, importKey }) => ({
    id,
    name,
    key: importKey ?? normalizeTitle(name),
  }));
  const courseIdsByKey = new Map<string, string | null>();
  return ({ courseReference }) => {
    if (!courseReference) return null;
    if (!courseIdsByKey.has(courseReference.key)) {
      courseIdsByKey.set(courseReference.key, findReferencedCourse(courseReference, candidates)?.id ?? null);
    }
    return courseIdsByKey.get(courseReference.key) ?? null;
  };
}

export function* planImport(request: ImportRequest): BatchedTask<PlanResult> {
  const { groups, stored } = request;
  const listGroupsOfKind = (kind: GroupKind): ChosenGroup[] => groups.filter((group) => group.kind === kind);
  // An event that the file repeats has one key, and is imported once.
  const listItemsOfKind = (kind: GroupKind): ImportItem[] =>
    listGroups(
      listGroupsOfKind(kind).flatMap((group) => group.items),
      (item) => item.occurrence.key,
    ).map(([item]) => item);

  let timetableChanges: TimetableChanges | null = null;
  if (needsTimetable(groups)) {
    const timetable = addHolidays(
      stored.timetable ?? createTimetable(request),
      listGroupsOfKind('holiday'),
      request.createId,
    );
    timetableChanges = yield* scaleProgress(planCourses(listGroupsOfKind('course'), timetable, request), 0, 0.6);
    if (!timetableChanges) return { kind: 'termTooLong' };
  }

  const { findAssignment, findPlan } = createRecordMatchers(stored, groups);
  const findCourseId = createCourseLinker(timetableChanges?.timetable ?? stored.timetable);
  const changes: ImportChanges = { timetableChanges, assignments: [], plans: [] };
  function addAssignment(item: ImportItem): void {
    const match = findAssignment(item);
    if (!match || !isProtected(match))
      changes.assignments.push(buildAssignment(item, match, findCourseId(item), request));
  }
  function addPlan(item: ImportItem): void {
    const match = findPlan(item);
    if (!match || !isProtected(match)) changes.plans.push(buildPlan(item, match, request));
  }
  yield* scaleProgress(forEachInBatches(listItemsOfKind('assignment'), addAssignment), 0.6, 0.8);
  yield* scaleProgress(forEachInBatches(listItemsOfKind('plan'), addPlan), 0.8, 1);
  return { kind: 'planned', changes };
}

export function hasEnabledReminder({ timetableChanges, assignments, plans }: ImportChanges): boolean {
  return (
    (timetableChanges?.timetable.courses ?? []).some((course) => course.notifyEnabled) ||
    assignments.some((assignment) => assignment.reminderOffsetsMinutes.length > 0) ||
    plans.some((plan) => plan.reminderOffsetMinutes !== null)
  );
}
