/** Finds the course and the component (lecture, lab, exam) in the title of one event. */
import { splitComponent, type TitleParts } from './splitComponent';
import { collapseWhitespace, normalizeTitle, trimSeparators } from './text';
import { CANCELLATION_PATTERN, CANCELLATION_TAG, COMPONENT_PATTERN, EXAM_PATTERN } from './vocabulary';

export type ParsedTitle = TitleParts & {
  /** Equal for all titles of one course. */
  courseKey: string;
  code: string | null;
  section?: string;
  /** The title without its status tag and course segment. */
  text: string;
  room: string;
};

/** "MATH 6170", "CS-150_A" and "HAI708I"; or letters and digits in any order, as in "28C00300" and "CSCB63". */
const CODE_SOURCE =
  '[A-Z]{2,6}[- ]?\\d{3,6}[A-Z]{0,2}(?:_[A-Z])?(?![A-Za-z\\d])|[A-Z]{4}\\d\\d[A-Z\\d]{0,2}(?![A-Za-z\\d])|\\d\\d[A-Z]{1,2}\\d{4,6}(?![A-Za-z\\d])';
const LEADING_CODE = new RegExp(`^[[(]?(${CODE_SOURCE})[\\])]?(.*)$`);
const EMBEDDED_CODE = new RegExp(`(?:^|[^A-Za-z\\d])(${CODE_SOURCE})`);
const COURSE_SEGMENT = new RegExp(`^(.+) / (${CODE_SOURCE}) [-–] (.+?)(?:, [\\d./ \\-–]+)?$`);
const STATUS_TAG = /^[[【][^\]】\d]*[\]】]\s*(?=\S)/;
/** The weekday and period before a Japanese title: "【月2】", "3限". */
const PERIOD_TAG = /^[[【]?(?:[月火水木金土日](?:曜日?)? ?[\d０-９]限?|[\d０-９]限目?)[\]】 ]+(?=\S)/;
/** The section that follows a code, as in "ECON 101-002" and "ECON 101-D04". */
const SECTION = /^-([A-Z]{0,2}\d{1,3}[A-Z]?)(?=[\s:,]|$)/;

/** Bounds the cost of the patterns above; no real course title is longer. */
const MAX_PARSED_LENGTH = 300;

export function findCourseCode(text: string): string | null {
  return EMBEDDED_CODE.exec(text)?.[1] ?? null;
}

/** "CS-150_A" gives "CS-150". */
export function removeSection(code: string): string {
  return code.replace(/_[A-Z]$/, '');
}

/** "Lecture, Room 4 / MATH101 - Calculus, 01.09.2026-15.12.2026": the event comes first, and its course last. */
function parseCourseSegment(title: string): ParsedTitle | null {
  const [, text = '', code, subject = ''] = COURSE_SEGMENT.exec(title) ?? [];
  if (!code) return null;
  const [activity = '', ...roomParts] = text.split(', ');
  const component = (activity.split('/')[0] ?? '')
    .replace(subject, '')
    .replace(/^\s*\(.*?\)/, '')
    .trim();
  return {
    courseKey: normalizeTitle(code),
    code,
    subject,
    component,
    isComponentAmbiguous: false,
    text,
    room: roomParts.join(', '),
  };
}

/** "MATH101 - Calculus (Lab)". Some producers repeat the code, without its section, after the separator. */
function parseLeadingCode(title: string): ParsedTitle | null {
  const [, code, remainder = ''] = LEADING_CODE.exec(title) ?? [];
  if (!code) return null;
  const text = trimSeparators(remainder.replace(SECTION, '').replace(removeSection(code), ''));
  const section = SECTION.exec(remainder)?.[1];
  return { courseKey: normalizeTitle(code), code, section, ...splitComponent(text), text, room: '' };
}

/** A calendar that is named after a course calls its meetings just "Lecture" or "Final exam". */
function parseCalendarComponent(title: string, calendarName: string): ParsedTitle | null {
  const isActivity = (COMPONENT_PATTERN.test(title) || EXAM_PATTERN.test(title)) && !CANCELLATION_PATTERN.test(title);
  const course = isActivity ? parseLeadingCode(calendarName) : null;
  return course && { ...course, component: title, isComponentAmbiguous: false, text: title };
}

function removeTags(title: string): string {
  return (
    collapseWhitespace(title.replace(CANCELLATION_TAG, '')).replace(STATUS_TAG, '').replace(PERIOD_TAG, '') || title
  );
}

export function parseTitle(rawTitle: string, calendarName: string): ParsedTitle {
  const title = removeTags(collapseWhitespace(rawTitle).slice(0, MAX_PARSED_LENGTH));
  const codedTitle =
    parseCourseSegment(title) ?? parseLeadingCode(title) ?? parseCalendarComponent(title, calendarName);
  if (codedTitle) return codedTitle;
  const parts = splitComponent(title);
  // "Lecture; MATH101 Calculus"
  const codedSubject = parseLeadingCode(parts.subject);
  if (codedSubject)
    return { ...codedSubject, component: parts.component, text: `${codedSubject.text} ${parts.component}`.trim() };
  return { courseKey: normalizeTitle(parts.subject || title), code: null, ...parts, text: title, room: '' };
}
