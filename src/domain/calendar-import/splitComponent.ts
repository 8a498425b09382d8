/** Separates the component (lecture, lab, exam) or the number of a meeting from the subject of a title. */
import { trimSeparators } from './text';
import { ABBREVIATION_SOURCE, COMPONENT_SOURCE, SEQUENCE_SOURCE } from './vocabulary';

export type TitleParts = {
  /** The title without its code and component. */
  subject: string;
  component: string;
  /** True when only a space separates the component, so it may be part of the name, as in "Fuel Laboratory". */
  isComponentAmbiguous: boolean;
};

const ONLY_COMPONENT = new RegExp(`^${COMPONENT_SOURCE}$`, 'i');
const SEPARATOR = '[\\s:;,\\-–]+';
const GROUP_TAIL = /,? (?:[-–] )?((?:group|groupe|gruppe|grupo) \w{1,3})$/i;

/** Each captures the subject, then the component. */
const TRAILING_PATTERNS = [
  // "Anatomy Lecture 3: Bones", "Anatomy - Week 3"
  `^(.+?)${SEPARATOR}(${SEQUENCE_SOURCE}(?:(?::| [-–]) .+)?)$`,
  // "Chemistry Lab"
  `^(.+?)${SEPARATOR}(${COMPONENT_SOURCE}|final)$`,
  // "Chemistry (Lab)"
  `^(.+?)\\s*[([（](${COMPONENT_SOURCE}|${SEQUENCE_SOURCE}|${ABBREVIATION_SOURCE}|final)[)\\]）]$`,
].map((source) => new RegExp(source, 'i'));

/** Each captures the component, then the subject. */
const LEADING_PATTERNS = [
  // "Lecture: Chemistry", "Übung zu Chemie"
  `^[([]?(${COMPONENT_SOURCE}|${SEQUENCE_SOURCE})[)\\]]?${SEPARATOR}(?:zu[mr]? )?(.+)$`,
  // "WYK - Chemia"
  `^(${ABBREVIATION_SOURCE}) [-–] (.+)$`,
].map((source) => new RegExp(source, 'i'));

export function isComponentOnly(text: string): boolean {
  return ONLY_COMPONENT.test(text);
}

function findSubjectAndComponent(text: string): [subject: string, component: string] {
  if (isComponentOnly(text)) return ['', text];
  for (const pattern of TRAILING_PATTERNS) {
    const [, subject, component] = pattern.exec(text) ?? [];
    if (subject && component) return [subject, component];
  }
  for (const pattern of LEADING_PATTERNS) {
    const [, component, subject] = pattern.exec(text) ?? [];
    if (!subject || !component) continue;
    const group = GROUP_TAIL.exec(subject)?.[1];
    return group ? [subject.replace(GROUP_TAIL, ''), `${component} ${group}`] : [subject, component];
  }
  return [text, ''];
}

export function splitComponent(text: string): TitleParts {
  const [untrimmedSubject, component] = findSubjectAndComponent(text);
  const subject = trimSeparators(untrimmedSubject);
  const isComponentAmbiguous = component !== '' && text.length === `${subject} ${component}`.length;
  return { subject, component, isComponentAmbiguous };
}
