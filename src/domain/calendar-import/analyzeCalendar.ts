import { forEachInBatches, scaleProgress, type BatchedTask } from '../calendar-file/batchedTask';
import { findDefaultRange } from '../calendar-file/defaultRange';
import { expandEvents } from '../calendar-file/expandEvents';
import { parseCalendar } from '../calendar-file/parseCalendar';
import type { CalendarFile, Occurrence, Refusal, SkippedEvent } from '../calendar-file/types';
import { listGroups } from '../collections';
import type { DateRange, LocalDate } from '../dates';
import { getPlanDateRange } from '../plans/plans';
import { compareStrings } from '../text';
import { findOverlaps } from './findOverlaps';
import { buildDeadlineItem, findReferencedCourse, isDeadline, removeSharedEndings } from './groupDeadlines';
import { canBeClassMeeting, groupMeetings, toMeeting } from './groupMeetings';
import { collapseWhitespace, normalizeTitle } from './text';
import type { CalendarAnalysis, ImportGroup, ImportItem, MeetingItem } from './types';

export type AnalysisResult = { kind: 'analyzed'; analysis: CalendarAnalysis } | Refusal;

/** Adds a class without meetings for each class that only deadlines name. */
function listReferencedCourses(deadlines: readonly ImportItem[], courseGroups: readonly ImportGroup[]): ImportGroup[] {
  const knownCourses = courseGroups.map(({ courseKey, name }) => ({ key: courseKey, name }));
  const references = listGroups(
    deadlines.flatMap((item) => item.courseReference ?? []),
    (reference) => reference.key,
  );
  return references
    .filter(([reference]) => !findReferencedCourse(reference, knownCourses))
    .map(([{ key, name }]) => ({
      id: `course:${key}`,
      courseKey: key,
      name,
      code: null,
      proposedKind: 'course',
      items: [],
    }));
}

/** Groups by title, in the order of the first dates. */
function groupOtherEvents(items: readonly ImportItem[]): ImportGroup[] {
  return listGroups(items, (item) => item.title)
    .map((groupItems) => ({
      groupItems,
      title: groupItems[0].title,
      firstDate: getPlanDateRange(groupItems[0].occurrence.timing).from,
    }))
    .sort((first, second) => compareStrings(first.firstDate, second.firstDate))
    .map(({ groupItems, title }) => ({
      id: `event:${title}`,
      courseKey: normalizeTitle(title),
      name: collapseWhitespace(title),
      code: null,
      proposedKind: 'plan',
      items: groupItems,
    }));
}

function* groupOccurrences(
  occurrences: readonly Occurrence[],
  calendarName: string,
): BatchedTask<Pick<CalendarAnalysis, 'groups' | 'skippedEvents'>> {
  const deadlineItems: ImportItem[] = [];
  const meetingItems: MeetingItem[] = [];
  const eventItems: ImportItem[] = [];
  function classifyOccurrence(occurrence: Occurrence): void {
    if (isDeadline(occurrence)) {
      deadlineItems.push(buildDeadlineItem(occurrence, calendarName));
      return;
    }
    const meeting = toMeeting(occurrence);
    const item = { occurrence, title: occurrence.event.title, courseReference: null };
    if (meeting && canBeClassMeeting(occurrence.event)) meetingItems.push({ ...item, meeting });
    else eventItems.push({ ...item, meeting });
  }
  yield* scaleProgress(forEachInBatches(occurrences, classifyOccurrence), 0, 0.5);
  const { courseGroups, otherItems } = yield* scaleProgress(groupMeetings(meetingItems, calendarName), 0.5, 1);

  // A cancelled class meeting becomes a cancelled session. Nothing else can be stored as cancelled.
  const isCancelled = (item: ImportItem): boolean => item.occurrence.event.isCancelled;
  const events = [...eventItems, ...otherItems];
  const cancelledEvents = new Set(
    [...deadlineItems, ...events].filter(isCancelled).map((item) => item.occurrence.event),
  );
  const deadlines = removeSharedEndings(deadlineItems.filter((item) => !isCancelled(item)));
  const deadlineGroup: ImportGroup = {
    id: 'deadlines',
    courseKey: '',
    name: '',
    code: null,
    proposedKind: 'assignment',
    items: deadlines,
  };
  return {
    groups: [
      ...courseGroups,
      ...listReferencedCourses(deadlines, courseGroups),
      ...(deadlines.length > 0 ? [deadlineGroup] : []),
      ...groupOtherEvents(events.filter((item) => !isCancelled(item))),
    ],
    skippedEvents: [...cancelledEvents].map(({ title }): SkippedEvent => ({ title, reason: 'cancelled' })),
  };
}

/** Expands the events inside `range`, and proposes what each group of them becomes. */
export function* analyzeCalendar(calendar: CalendarFile, range: DateRange): BatchedTask<AnalysisResult> {
  const expansion = yield* scaleProgress(expandEvents(calendar.events, range), 0, 0.4);
  if (expansion.kind === 'refused') return expansion;
  const { groups, skippedEvents } = yield* scaleProgress(
    groupOccurrences(expansion.occurrences, calendar.name),
    0.4,
    0.9,
  );
  const overlaps = yield* scaleProgress(findOverlaps(groups), 0.9, 1);
  const { outsideRangeCount } = expansion;
  return {
    kind: 'analyzed',
    analysis: {
      calendar,
      range,
      groups,
      overlaps,
      outsideRangeCount,
      skippedEvents: [...calendar.skippedEvents, ...skippedEvents],
    },
  };
}

/** Parses `text` and analyzes its default range. */
export function* readCalendar(text: string, today: LocalDate): BatchedTask<AnalysisResult> {
  const parseResult = yield* scaleProgress(parseCalendar(text), 0, 0.5);
  if (parseResult.kind === 'refused') return parseResult;
  const range = yield* scaleProgress(findDefaultRange(parseResult.calendar.events, today), 0.5, 0.6);
  return yield* scaleProgress(analyzeCalendar(parseResult.calendar, range), 0.6, 1);
}
