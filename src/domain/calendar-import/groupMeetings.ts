/** Groups timed events by course, and decides which groups are classes. */
import { forEachInBatches, scaleProgress, type BatchedTask } from '../calendar-file/batchedTask';
import type { CalendarEvent, Occurrence } from '../calendar-file/types';
import { listGroups, listUnique } from '../collections';
import { getWeekday } from '../dates';
import { MILLISECONDS_PER_MINUTE, toLocalDate, toTimeOfDay } from '../times';
import { nameCourses, type CourseNaming } from './nameCourses';
import { mergeTopicLabels } from './mergeTopicLabels';
import { parseTitle, type ParsedTitle } from './parseTitle';
import { normalizeTitle } from './text';
import type { ImportGroup, ImportItem, Meeting, MeetingItem } from './types';
import { CANCELLATION_TAG, COMPONENT_PATTERN, EXAM_PATTERN } from './vocabulary';

type Candidate = { key: string; items: MeetingItem[]; titlesByText: Map<string, ParsedTitle> };

const MAX_MEETING_DURATION = 12 * 60 * MILLISECONDS_PER_MINUTE;
const MIN_IRREGULAR_DATE_COUNT = 3;
const MAX_TITLE_LINE_COUNT = 3;

/** Returns null for an occurrence that cannot be a session: all-day, overnight, or without duration. */
export function toMeeting({ event, timing }: Occurrence): Meeting | null {
  if (timing.kind === 'allDay') return null;
  const date = toLocalDate(timing.start);
  const startTime = toTimeOfDay(timing.start);
  const endTime = toTimeOfDay(timing.end);
  if (endTime <= startTime || toLocalDate(timing.end) !== date) return null;
  const { title, location, metadata } = event;
  const isCancelled = event.isCancelled || (!metadata && CANCELLATION_TAG.test(title));
  return { date, startTime, endTime, title, location, isCancelled, label: '', topic: '', isExam: false };
}

/** A title of many lines is a list of recipients or a notice. */
export function canBeClassMeeting({ title, metadata, durationMilliseconds }: CalendarEvent): boolean {
  if (metadata) return metadata.kind !== 'plan';
  return (
    title !== '' && durationMilliseconds <= MAX_MEETING_DURATION && title.split('\n').length <= MAX_TITLE_LINE_COUNT
  );
}

function parseEventTitle({ title, metadata }: CalendarEvent, calendarName: string): ParsedTitle {
  if (!metadata?.courseName) return parseTitle(title, calendarName);
  const { courseName, detail } = metadata;
  return {
    courseKey: normalizeTitle(courseName),
    code: null,
    subject: courseName,
    component: detail,
    isComponentAmbiguous: false,
    text: title,
    room: '',
  };
}

/** A class has a course code or a component, repeats on a weekday and time, or meets in a room on several dates. */
function isClass({ items, titlesByText }: Candidate): boolean {
  if (items[0]?.occurrence.event.metadata) return true;
  const titles = [...titlesByText.values()];
  const namesComponent = ({ subject, component, isComponentAmbiguous }: ParsedTitle): boolean =>
    subject !== '' && COMPONENT_PATTERN.test(component) && (!isComponentAmbiguous || titles.length > 1);
  // Lower-case text after a code continues a sentence, as in "BA 2490 to London".
  const hasCourseCode = ({ code, subject }: ParsedTitle): boolean => code !== null && !/^[a-z]/.test(subject);
  if (titles.some((title) => hasCourseCode(title) || namesComponent(title))) return true;
  const meetings = items.map((item) => item.meeting);
  const weeklyGroups = listGroups(meetings, ({ date, startTime }) => `${getWeekday(date)} ${startTime}`);
  if (weeklyGroups.some((group) => group.some(({ date }) => date !== group[0].date))) return true;
  return (
    listUnique(meetings.filter(({ location }) => location !== '').map(({ date }) => date)).length >=
    MIN_IRREGULAR_DATE_COUNT
  );
}

function buildCourseGroup({ key, items, titlesByText }: Candidate, naming: CourseNaming | undefined): ImportGroup {
  const exportedName = items[0]?.occurrence.event.metadata?.courseName;
  const detailsByText = new Map(
    [...titlesByText].map(([text, title]) => {
      const label = naming?.getLabel(title) ?? '';
      return [text, { label, isExam: EXAM_PATTERN.test(label), room: title.room }];
    }),
  );
  const labelledItems = items.map((item) => {
    const { metadata, title, location } = item.occurrence.event;
    const { label = '', isExam = false, room = '' } = detailsByText.get(title) ?? {};
    const details = metadata
      ? { label: metadata.detail, isExam: metadata.kind === 'exam' }
      : { label, isExam, location: location || room };
    return { ...item, meeting: { ...item.meeting, ...details } };
  });
  const code = [...titlesByText.values()][0]?.code ?? null;
  return {
    id: `course:${key}`,
    courseKey: key,
    name: exportedName || naming?.name || key,
    code,
    proposedKind: 'course',
    items: exportedName ? labelledItems : mergeTopicLabels(labelledItems),
  };
}

export function* groupMeetings(
  items: readonly MeetingItem[],
  calendarName: string,
): BatchedTask<{ courseGroups: ImportGroup[]; otherItems: ImportItem[] }> {
  const parsedTitles = new Map<string, ParsedTitle>();
  const candidatesByKey = new Map<string, Candidate>();
  function addItem(item: MeetingItem): void {
    const { event } = item.occurrence;
    const cachedTitle = event.metadata ? undefined : parsedTitles.get(event.title);
    const title = cachedTitle ?? parseEventTitle(event, calendarName);
    parsedTitles.set(event.title, title);
    const candidate: Candidate = candidatesByKey.get(title.courseKey) ?? {
      key: title.courseKey,
      items: [],
      titlesByText: new Map(),
    };
    candidatesByKey.set(candidate.key, candidate);
    candidate.items.push(item);
    candidate.titlesByText.set(event.title, title);
  }
  yield* scaleProgress(forEachInBatches(items, addItem), 0, 0.5);

  const classes: Candidate[] = [];
  const others: Candidate[] = [];
  yield* scaleProgress(
    forEachInBatches([...candidatesByKey.values()], (candidate) =>
      (isClass(candidate) ? classes : others).push(candidate),
    ),
    0.5,
    0.7,
  );
  const namings = nameCourses(
    classes.map((candidate) => ({
      key: candidate.key,
      titles: [...candidate.titlesByText.values()],
      descriptions: listUnique(candidate.items.map((item) => item.occurrence.event.description)),
    })),
  );
  const courseGroups: ImportGroup[] = [];
  yield* scaleProgress(
    forEachInBatches(classes, (candidate) =>
      courseGroups.push(buildCourseGroup(candidate, namings.get(candidate.key))),
    ),
    0.7,
    1,
  );
  return { courseGroups, otherItems: others.flatMap((candidate) => candidate.items) };
}
