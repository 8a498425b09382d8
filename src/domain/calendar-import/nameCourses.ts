/** Chooses a readable name for each course, and a label for each of its titles. */
import { groupBy } from '../collections';
import { findCourseCode, removeSection, type ParsedTitle } from './parseTitle';
import { isComponentOnly } from './splitComponent';
import { listTextLines, trimSeparators } from './text';
import { COMPONENT_PATTERN } from './vocabulary';

/** `titles` and `descriptions` hold distinct values. */
export type CourseEvidence = { key: string; titles: ParsedTitle[]; descriptions: string[] };

export type CourseNaming = { name: string; getLabel: (title: ParsedTitle) => string };

const MIN_NAME_LINE_SHARE = 0.8;
const MAX_SAMPLED_DESCRIPTIONS = 20;
const MAX_NAME_LINE_LENGTH = 100;
const MAX_COMPONENT_WORD_COUNT = 2;

/** A "Key: value" line, a #tag, a person with a title, or a line without letters. */
const NON_NAME_LINE = /:|^#|^(?:dr|prof|professor|mr|mrs|ms)\b|^[\d\s\-./]*$/i;
/** A section number or tag at the end: "[01]", "(#STUD)". */
const TRAILING_TAG = /\s*[[(](?:#\w+|\d+)[\])]$/;
/** A registration number at the end, such as "KL00CQ14-3004". It is longer than a room number. */
const TRAILING_IDENTIFIER = /\s+(?=[A-Z-]*\d)[A-Z][A-Z\d-]{7,}$/;
const PARENTHESIZED_TAIL = /\s*\(([^()]*)\).*$/;

export function findCommonPrefix(texts: readonly string[]): string {
  const [firstWords = [], ...otherWordLists] = texts.map((text) => text.split(' '));
  const differenceIndex = firstWords.findIndex((word, index) => otherWordLists.some((words) => words[index] !== word));
  return trimSeparators((differenceIndex === -1 ? firstWords : firstWords.slice(0, differenceIndex)).join(' '));
}

function removeIdentifiers(subject: string): string {
  const parenthesized = PARENTHESIZED_TAIL.exec(subject)?.[1] ?? '';
  const hasDetailTail = findCourseCode(parenthesized) !== null || isComponentOnly(parenthesized);
  const name = hasDetailTail ? subject.replace(PARENTHESIZED_TAIL, '') : subject;
  return name.replace(TRAILING_TAG, '').replace(TRAILING_IDENTIFIER, '') || subject;
}

/** The words that all titles share. A lone "Fuel Laboratory" stays whole, since no other title shows it to be a component. */
function findSharedSubject({ titles }: CourseEvidence): string {
  const [firstTitle] = titles;
  const isLonePhrase = firstTitle?.isComponentAmbiguous && titles.every((title) => title.text === firstTitle.text);
  if (isLonePhrase) return firstTitle.text;
  return findCommonPrefix(titles.map((title) => title.subject));
}

/** Finds, for each course, the first line that nearly all of its descriptions contain and no other course's does. */
function findDescribedNames(courses: readonly CourseEvidence[]): Map<string, string> {
  const samples = courses.map(({ key, descriptions }) => {
    const lineLists = descriptions.slice(0, MAX_SAMPLED_DESCRIPTIONS).map(listTextLines);
    return { key, descriptionCount: lineLists.length, repeatsByLine: groupBy(lineLists.flat(), (line) => line) };
  });
  const coursesByLine = groupBy(
    samples.flatMap((sample) => [...sample.repeatsByLine.keys()]),
    (line) => line,
  );
  const namesByKey = new Map<string, string>();
  for (const { key, descriptionCount, repeatsByLine } of samples) {
    const nameEntry = [...repeatsByLine].find(
      ([line, repeats]) =>
        repeats.length >= MIN_NAME_LINE_SHARE * descriptionCount &&
        coursesByLine.get(line)?.length === 1 &&
        line.length <= MAX_NAME_LINE_LENGTH &&
        !NON_NAME_LINE.test(line) &&
        findCourseCode(line) === null,
    );
    if (nameEntry) namesByKey.set(key, nameEntry[0]);
  }
  return namesByKey;
}

function buildTitleNaming(course: CourseEvidence): CourseNaming {
  const sharedSubject = findSharedSubject(course);
  return {
    name: removeIdentifiers(sharedSubject) || course.titles[0]?.code || course.titles[0]?.text || '',
    getLabel: ({ subject, component, text }) =>
      text === sharedSubject ? '' : trimSeparators(`${subject.slice(sharedSubject.length)} ${component}`),
  };
}

function isActivityPhrase(text: string): boolean {
  return COMPONENT_PATTERN.test(text) && text.split(' ').length <= MAX_COMPONENT_WORD_COUNT;
}

/** "PC Lab" alone is an activity, but "Genetics Lab" beside "Genetics Lecture" holds a name. */
function hasOnlyActivities({ titles }: CourseEvidence): boolean {
  const hasSeveralComponents = titles.some(({ component }) => component !== titles[0]?.component);
  return !hasSeveralComponents && titles.every((title) => isActivityPhrase(title.text));
}

/** True when the text after the code is the name for most coded courses, and not a component or a group. */
function doTitlesHoldNames(codedCourses: readonly CourseEvidence[]): boolean {
  const namedCourses = codedCourses.filter((course) => findSharedSubject(course) !== '' && !hasOnlyActivities(course));
  return 2 * namedCourses.length >= codedCourses.length;
}

/** Adds the section to each label that several sections of the course share. */
function addSections({ titles }: CourseEvidence, getLabel: CourseNaming['getLabel']): CourseNaming['getLabel'] {
  const titlesByLabel = groupBy(titles, getLabel);
  return (title) => {
    const label = getLabel(title);
    const isShared = titlesByLabel.get(label)?.some(({ section }) => section && section !== title.section);
    return isShared && title.section ? `${label} ${title.section}`.trim() : label;
  };
}

export function nameCourses(courses: readonly CourseEvidence[]): Map<string, CourseNaming> {
  const codedCourses = courses.filter((course) => course.titles[0]?.code);
  const describedNames = doTitlesHoldNames(codedCourses) ? null : findDescribedNames(codedCourses);
  const namings = courses.map((course) => {
    const code = course.titles[0]?.code;
    if (!code || !describedNames) return { course, ...buildTitleNaming(course) };
    return {
      course,
      name: describedNames.get(course.key) ?? removeSection(code),
      getLabel: (title: ParsedTitle) => title.text,
    };
  });

  // Two courses with one name, such as two sections, keep the identifier that tells them apart.
  const namingsByName = groupBy(namings, (naming) => naming.name);
  return new Map(
    namings.map(({ course, name, getLabel }) => {
      const code = course.titles[0]?.code;
      const distinctName = code ? `${name} (${code})` : findSharedSubject(course) || name;
      return [
        course.key,
        { name: namingsByName.get(name)?.length === 1 ? name : distinctName, getLabel: addSections(course, getLabel) },
      ];
    }),
  );
}
