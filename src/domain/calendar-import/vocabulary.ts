/** The words by which titles are classified, in the languages that university timetables commonly use. */
import type { AssignmentKind } from '../model';

const EXAM_WORDS = `exam exams examination midterm test examen partiel klausur prüfung tentamen tentti kurssitentti esame
  exame prova экзамен зачёт зачет 試験 期末試験 中間試験 考试 시험`;

const COMPONENT_WORDS = `lecture lectures lec lab labs laboratory tutorial tut seminar recitation discussion workshop
  practical practicum exercise exercises studio colloquium office_hours vorlesung übung uebung praktikum tutorium cours
  cm td tp séminaire teoría práctica prácticas laboratorio seminario lezione esercitazione hoorcollege werkcollege
  föreläsning övning laboration forelesning luento harjoitukset wykład ćwiczenia лекция практика семинар лабораторная
  講義 演習 実験 実習 实验 강의 실습`;

/** Components only in brackets or before a dash, because "Analysis V" is a name. */
const COMPONENT_ABBREVIATIONS = 'v vl vo ü ue lec sem pra tut wyk cw ćw';

/** Words that number the meetings of a course. */
const SEQUENCE_WORDS = 'week session lesson woche sitzung semaine séance semana sesión';

const DEADLINE_WORDS = `due deadline assignment assignments homework submission abgabe frist rendu entrega consegna
  inlämning palautus дедлайн 締切 締め切り 提出 課題 截止 作业 마감 과제`;

const ASSIGNMENT_KIND_WORDS: [AssignmentKind, string][] = [
  ['quiz', `quiz test exam midterm questionário cuestionario 小テスト 测验`],
  ['presentation', 'presentation referat präsentation exposé apresentação presentación 発表'],
  ['report', 'report essay paper bericht hausarbeit rapport relatório informe レポート'],
];

const WORD_BOUNDARY = '[\\s\\d,;:./()[\\]（）【】_\\-–—]';
const UNSPACED_SCRIPT = /[\u3040-\u9fff]/;

/** `words` is separated by whitespace; an underscore stands for a space inside a phrase. */
function toAlternatives(words: string): string[] {
  return words.split(/\s+/).map((word) => word.replace('_', ' '));
}

/** Matches any of `words` as a whole word, or anywhere for a script that is written without spaces. */
function buildWordPattern(words: string): RegExp {
  const alternatives = toAlternatives(words);
  const wholeWords = `(?:^|${WORD_BOUNDARY})(?:${alternatives.join('|')})(?=$|${WORD_BOUNDARY})`;
  return new RegExp([wholeWords, ...alternatives.filter((word) => UNSPACED_SCRIPT.test(word))].join('|'), 'i');
}

/** A regular expression source for one component with its optional number: "Lab", "Tutorial 2", "Final exam". */
export const COMPONENT_SOURCE = `(?:final |term )?(?:${toAlternatives(`${COMPONENT_WORDS} ${EXAM_WORDS}`).join('|')})(?: ?\\d{1,2})?`;

export const ABBREVIATION_SOURCE = `(?:${toAlternatives(COMPONENT_ABBREVIATIONS).join('|')})`;

/** A regular expression source for the number of a meeting: "Week 3", "Lecture 3", "第3回". */
export const SEQUENCE_SOURCE = `(?:(?:${toAlternatives(`${SEQUENCE_WORDS} ${COMPONENT_WORDS}`).join('|')}) ?\\d{1,2}|第[\\d０-９]{1,2}[回週])`;

/** "Final" is an exam only on its own, unlike in "Final presentation". */
export const EXAM_PATTERN = new RegExp(`${buildWordPattern(EXAM_WORDS).source}|^final$`, 'i');
export const COMPONENT_PATTERN = buildWordPattern(COMPONENT_WORDS);
export const DEADLINE_PATTERN = buildWordPattern(DEADLINE_WORDS);
/** Unlike DEADLINE_PATTERN, it cannot match the name of a class: "due" must end a phrase. */
export const EXPLICIT_DEADLINE_PATTERN =
  /\b(?:deadline|abgabefrist|due date)\b|\bdue\s*(?:$|[:([\-–])|締切|締め切り|截止|마감/i;
/** Course sites also list the moment at which an assignment opens. */
export const OPENING_PATTERN = /(?: - available| opens)$/i;

const CANCELLATION_WORDS = 'cancelled canceled entfällt abgesagt annulé cancelado 休講';
const CANCELLATION_SOURCE = `(?:${toAlternatives(CANCELLATION_WORDS).join('|')})`;
export const CANCELLATION_PATTERN = buildWordPattern(CANCELLATION_WORDS);
/** "Cancelled: Genetics", "【休講】Genetics", "Genetics (cancelled)" or "Genetics - cancelled". */
export const CANCELLATION_TAG = new RegExp(
  `^${CANCELLATION_SOURCE}(?::| [-–]) ?|[([（【]${CANCELLATION_SOURCE}[)\\]）】]| [-–] ${CANCELLATION_SOURCE}$`,
  'i',
);

const ASSIGNMENT_KIND_PATTERNS = ASSIGNMENT_KIND_WORDS.map(([kind, words]) => ({
  kind,
  pattern: buildWordPattern(words),
}));

export function guessAssignmentKind(title: string): AssignmentKind {
  return ASSIGNMENT_KIND_PATTERNS.find(({ pattern }) => pattern.test(title))?.kind ?? 'submission';
}
