import {
  buildAllDayEvent,
  buildCalendar,
  buildComponent,
  buildEvent,
  buildMeeting,
  buildWeeklyMeeting,
} from '../../../test/calendars';
import { runToCompletion } from '../calendar-file/batchedTask';
import { addDays } from '../dates';
import { readCalendar } from './analyzeCalendar';
import { inferPeriods } from './inferPeriods';

const MONDAY = '2026-09-07';

const analyzeEvents = (...components) => runToCompletion(readCalendar(buildCalendar(...components), MONDAY)).analysis;
const listKinds = (...components) => analyzeEvents(...components).groups.map((group) => group.proposedKind);
const buildDeadline = (title, properties = {}) =>
  buildEvent({ SUMMARY: title, DTSTART: '20260910T120000', ...properties });
const listDeadlines = (...components) =>
  analyzeEvents(...components).groups.find((group) => group.id === 'deadlines').items;

function listLabelsByCourse(...components) {
  const { groups } = analyzeEvents(...components);
  return Object.fromEntries(
    groups.map(({ name, items }) => [name, [...new Set(items.map(({ meeting }) => meeting.label))]]),
  );
}

describe('course names and labels', () => {
  test.each([
    [['Chemistry Lecture', 'Chemistry Lab'], { Chemistry: ['Lecture', 'Lab'] }],
    [['Chemistry', 'Chemistry (Lab 2)'], { Chemistry: ['', 'Lab 2'] }],
    [['Vorlesung: Analysis', 'Übung: Analysis'], { Analysis: ['Vorlesung', 'Übung'] }],
    [['線形代数（講義）', '線形代数（演習）'], { 線形代数: ['講義', '演習'] }],
    [['Materials Laboratory'], { 'Materials Laboratory': [''] }],
    [['Physics I', 'Physics II'], { 'Physics I': [''], 'Physics II': [''] }],
    [['BIO 2040 - Genetics', 'BIO 2040 - Genetics (Lab)'], { Genetics: ['', 'Lab'] }],
    [['BIO2040 Lecture', 'BIO2040: Field trip'], { BIO2040: ['Lecture', 'Field trip'] }],
    [['Genetics BI00XY12-3001'], { Genetics: [''] }],
    [['Genetics (BIO2040\\, BIO2041) VO'], { Genetics: [''] }],
    [['Genetics[03]'], { Genetics: [''] }],
    [['Genetics[03]', 'Genetics[04]'], { 'Genetics[03]': [''], 'Genetics[04]': [''] }],
    [['BIO101 Genetics', 'MED101 Genetics'], { 'Genetics (BIO101)': [''], 'Genetics (MED101)': [''] }],
    [['Genetics', '[MOVED] Genetics'], { Genetics: [''] }],
    [['Lecture\\, Hall 4 / BIO2040 - Genetics\\, 01.09.2026-15.12.2026'], { Genetics: ['Lecture'] }],
  ])('%j gives %j', (titles, expected) => {
    const meetings = titles.map((title, index) => buildWeeklyMeeting(title, addDays(MONDAY, index)));
    expect(listLabelsByCourse(...meetings)).toEqual(expected);
  });

  test('a course that has only a code takes the description line that no other course has', () => {
    const genetics = buildWeeklyMeeting('BIO2040', MONDAY, undefined, { DESCRIPTION: 'Year 2\\nDr Ito\\nGenetics' });
    const ecology = buildWeeklyMeeting('BIO2050', MONDAY, undefined, { DESCRIPTION: 'Year 2\\nEcology' });
    expect(Object.keys(listLabelsByCourse(genetics, ecology))).toEqual(['Genetics', 'Ecology']);
  });

  test('a calendar that is named after a course gives its name to a bare lecture', () => {
    expect(listLabelsByCourse('X-WR-CALNAME:BIO2040', buildWeeklyMeeting('Lecture', MONDAY))).toEqual({
      BIO2040: ['Lecture'],
    });
  });
});

describe('proposed kinds', () => {
  test.each([
    ['a weekly event', 'course', [buildWeeklyMeeting('Genetics', MONDAY)]],
    [
      'two events on one weekday and time',
      'course',
      [buildMeeting('Genetics', MONDAY), buildMeeting('Genetics', '2026-09-21')],
    ],
    ['a single event with a course code', 'course', [buildMeeting('BIO2040 Genetics', MONDAY)]],
    ['a single event', 'plan', [buildMeeting('Careers Workshop', MONDAY)]],
    ['an all-day event', 'plan', [buildAllDayEvent('Public holiday', MONDAY)]],
    [
      'a weekly overnight event',
      'plan',
      [
        buildEvent({
          SUMMARY: 'Night shift',
          DTSTART: '20260907T220000',
          DURATION: 'PT8H',
          RRULE: 'FREQ=WEEKLY;COUNT=4',
        }),
      ],
    ],
    ['an event without duration', 'assignment', [buildDeadline('Essay')]],
    ['a date that says it is due', 'assignment', [buildAllDayEvent('Essay due', MONDAY)]],
    ['a timed event that says it is due', 'assignment', [buildMeeting('Essay due', MONDAY)]],
    ['a weekly event about due diligence', 'course', [buildWeeklyMeeting('Due Diligence', MONDAY)]],
    ['a to-do', 'assignment', [buildComponent('VTODO', { SUMMARY: 'Essay', 'DUE;VALUE=DATE': '20260910' })]],
  ])('%s is proposed as %s', (_, kind, components) => {
    expect(listKinds(...components)).toEqual([kind]);
  });

  test('a cancelled plan is listed as skipped', () => {
    const { skippedEvents } = analyzeEvents(buildMeeting('Party', MONDAY, undefined, { STATUS: 'CANCELLED' }));
    expect(skippedEvents).toEqual([{ title: 'Party', reason: 'cancelled' }]);
  });
});

describe('deadlines', () => {
  test.each([
    ['a tag with a code', buildDeadline('Essay [2026Fall-BIO204-17]'), 'BIO204'],
    ['a category', buildDeadline('Essay', { CATEGORIES: 'Genetics' }), 'Genetics'],
    ['a course segment', buildDeadline('Essay / BIO204 - Genetics'), 'Genetics'],
    ['a leading code', buildDeadline('BIO204: Essay'), 'BIO204'],
  ])('%s names the class', (_, deadline, name) => {
    expect(listDeadlines(deadline)).toMatchObject([{ title: 'Essay', courseReference: { name } }]);
  });

  test('a category that only says "homework" names no class', () => {
    expect(listDeadlines(buildDeadline('Essay', { CATEGORIES: 'Homework' }))[0].courseReference).toBeNull();
  });

  test('a phrase that the feed appends to most titles is removed', () => {
    const deadlines = ['Essay', 'Quiz 1', 'Poster'].map((title) => buildDeadline(`${title} is due`));
    expect(listDeadlines(...deadlines).map(({ title }) => title)).toEqual(['Essay', 'Quiz 1', 'Poster']);
  });
});

describe('overlaps', () => {
  const countOverlaps = (times) =>
    analyzeEvents(buildWeeklyMeeting('Genetics', MONDAY, '09:00-10:30'), buildWeeklyMeeting('Ecology', MONDAY, times))
      .overlaps.size;

  test('classes that share a minute overlap', () => {
    expect(countOverlaps('10:29-12:00')).toBe(2);
  });

  test('adjacent classes do not overlap', () => {
    expect(countOverlaps('10:30-12:00')).toBe(0);
  });
});

describe('periods', () => {
  const inferPeriodTexts = (texts) =>
    inferPeriods(texts.map((text) => ({ startTime: text.slice(0, 5), endTime: text.slice(6) }))).map(
      ({ startTime, endTime }) => `${startTime}-${endTime}`,
    );

  test("the file's times are the periods, and a double period spans two", () => {
    expect(inferPeriodTexts(['10:00-11:30', '08:15-11:30', '08:15-09:45'])).toEqual(['08:15-09:45', '10:00-11:30']);
  });

  test('a class that runs long past the last period adds one', () => {
    expect(inferPeriodTexts(['12:00-14:00', '12:00-14:00', '13:00-17:00'])).toEqual(['12:00-14:00', '14:00-17:00']);
  });

  test('times that overlap give equal periods', () => {
    expect(inferPeriodTexts(['09:10-10:00', '09:30-10:45'])).toEqual(['09:00-10:00', '10:00-11:00']);
  });

  test('more than ten times give at most ten periods that span the day', () => {
    const periods = inferPeriodTexts(Array.from({ length: 13 }, (_, index) => `${10 + index}:00-${10 + index}:50`));
    expect([periods.length, periods[0], periods.at(-1)]).toEqual([9, '10:00-11:30', '22:00-23:30']);
  });
});
