import { buildCalendar, buildMeeting, buildWeeklyMeeting } from '../../../test/calendars';
import { runToCompletion } from '../calendar-file/batchedTask';
import { addDays } from '../dates';
import { readCalendar } from './analyzeCalendar';
import { buildMemo, countCutMemos, listCourseParagraphs } from './memos';

const MONDAY = '2026-09-07';
const TEXTS = { untitled: 'Untitled', breakName: 'Break', otherRooms: 'Other rooms:' };

const readGroup = (...components) =>
  runToCompletion(readCalendar(buildCalendar(...components), MONDAY)).analysis.groups[0];
const buildCourseMemo = (...components) => buildMemo(listCourseParagraphs(readGroup(...components), TEXTS));

describe.each(['course', 'assignment', 'plan'])('the kind %s', (kind) => {
  test.each([
    [1000, 0],
    [1001, 1],
  ])('with a description of %i characters has %i cut memos', (length, expectedCount) => {
    const group = readGroup(buildMeeting('Genetics', MONDAY, undefined, { DESCRIPTION: '𠮷'.repeat(length) }));
    expect(countCutMemos({ ...group, kind }, TEXTS)).toBe(expectedCount);
  });
});

test('the memo of a class keeps the lines that only one meeting has, after those that repeat', () => {
  const meetings = ['A', 'B', 'C', 'D'].map((chapter, week) =>
    buildMeeting('Genetics', addDays(MONDAY, 7 * week), undefined, { DESCRIPTION: `${chapter}\\nDr Ito` }),
  );
  expect(buildCourseMemo(...meetings)).toBe('Dr Ito\nA\nB\nC\nD');
});

test('the memo of a class keeps its URL', () => {
  const url = 'https://example.edu/genetics';
  expect(buildCourseMemo(buildWeeklyMeeting('Genetics', MONDAY, undefined, { URL: url }))).toBe(url);
});
