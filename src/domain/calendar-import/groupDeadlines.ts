/** Recognises deadlines, and finds the class that each one names. */
import type { Occurrence } from '../calendar-file/types';
import { rankByFrequency } from '../collections';
import { findCourseCode, parseTitle } from './parseTitle';
import { collapseWhitespace, normalizeTitle } from './text';
import type { CourseReference, ImportItem } from './types';
import { DEADLINE_PATTERN, EXPLICIT_DEADLINE_PATTERN, OPENING_PATTERN } from './vocabulary';

const TRAILING_TAG = /\s\[([^[\]]{2,100})\]$/;
/** Two or more lower-case words at the end, such as "is due". */
const TRAILING_PHRASE = /(?:\s[a-zà-ÿа-я][^\sA-Z\d]*){2,}$/;
const MAX_AFFIX_WORD_COUNT = 8;
const MIN_AFFIX_REPEAT_COUNT = 3;
const MIN_COURSE_LOCATION_WORD_COUNT = 4;
const SEGMENT_SEPARATOR = ' - ';

/** A deadline is a to-do, an event without duration, one that says that it is due, or a single date that names a class. */
export function isDeadline({ event, timing }: Occurrence): boolean {
  if (event.metadata) return event.metadata.kind === 'assignment';
  if (event.isTodo) return true;
  if (OPENING_PATTERN.test(event.title)) return false;
  if (timing.kind === 'timed') return timing.start === timing.end || EXPLICIT_DEADLINE_PATTERN.test(event.title);
  if (timing.startDate !== timing.endDate) return false;
  return TRAILING_TAG.test(event.title) || DEADLINE_PATTERN.test(event.title) || DEADLINE_PATTERN.test(event.uid);
}

function buildReference(text: string): CourseReference | null {
  const code = findCourseCode(text);
  if (text === '' || (!code && DEADLINE_PATTERN.test(text))) return null;
  return { key: normalizeTitle(code ?? text), name: code ?? text };
}

/** Some course sites put the class in LOCATION. A room such as "ENG 2001" has the form of a code, but fewer words. */
function findLocationCode(location: string): string | null {
  return location.split(' ').length >= MIN_COURSE_LOCATION_WORD_COUNT ? findCourseCode(location) : null;
}

/** The class is a tag in brackets, a course code in the title, the category, the location or the calendar's own course, in that order. */
export function buildDeadlineItem(occurrence: Occurrence, calendarName: string): ImportItem {
  const { title, category, location, metadata } = occurrence.event;
  const item = { occurrence, title: collapseWhitespace(title), meeting: null };
  if (metadata) {
    const { courseName } = metadata;
    return {
      ...item,
      title,
      courseReference: courseName ? { key: normalizeTitle(courseName), name: courseName } : null,
    };
  }
  const tag = TRAILING_TAG.exec(item.title)?.[1];
  if (tag) return { ...item, title: item.title.replace(TRAILING_TAG, ''), courseReference: buildReference(tag) };
  const { code, courseKey, subject, text } = parseTitle(title, '');
  if (code) {
    const isSubjectCourseName = !text.includes(subject);
    return {
      ...item,
      title: text || item.title,
      courseReference: { key: courseKey, name: isSubjectCourseName ? subject : code },
    };
  }
  return {
    ...item,
    courseReference: buildReference(
      category || (findLocationCode(location) ?? parseTitle(calendarName, '').code ?? ''),
    ),
  };
}

/** Returns the longest ending, from a separator onward, that more than half of `texts` share; or an empty string. */
function findSharedEnding(texts: readonly string[], separator: string): string {
  const endings = texts.flatMap((text) => {
    const parts = text.split(separator).slice(1).slice(-MAX_AFFIX_WORD_COUNT);
    return parts.map((_, index) => separator + parts.slice(index).join(separator));
  });
  const sharedEndings = rankByFrequency(endings, Math.max(MIN_AFFIX_REPEAT_COUNT, (texts.length + 1) / 2));
  return sharedEndings.sort((first, second) => second.length - first.length)[0] ?? '';
}

function removeEnding(text: string, ending: string): string {
  return ending && text.endsWith(ending) ? text.slice(0, -ending.length) : text;
}

/** Removes the phrase that a feed appends to its titles ("is due"), and the cohort that it appends to its class names. */
export function removeSharedEndings(items: readonly ImportItem[]): ImportItem[] {
  const inferredItems = items.filter((item) => !item.occurrence.event.metadata);
  const titles = new Set(inferredItems.map((item) => item.title));
  const courseNames = new Set(inferredItems.flatMap((item) => item.courseReference?.name ?? []));
  const titleEnding = TRAILING_PHRASE.exec(findSharedEnding([...titles], ' '))?.[0] ?? '';
  const nameEnding = findSharedEnding([...courseNames], SEGMENT_SEPARATOR);
  return items.map((item) => {
    const reference = item.courseReference;
    const courseReference = reference && { ...reference, name: removeEnding(reference.name, nameEnding) };
    return item.occurrence.event.metadata
      ? item
      : { ...item, title: removeEnding(item.title, titleEnding), courseReference };
  });
}

/** Finds the course with the reference's key, or else the longest course name that the reference contains as whole words. */
export function findReferencedCourse<Candidate extends CourseReference>(
  reference: CourseReference,
  candidates: readonly Candidate[],
): Candidate | undefined {
  const containsName = (name: string): boolean => ` ${reference.key} `.includes(` ${normalizeTitle(name)} `);
  return (
    candidates.find((candidate) => candidate.key === reference.key) ??
    candidates
      .filter((candidate) => containsName(candidate.name))
      .sort((first, second) => second.name.length - first.name.length)[0]
  );
}
