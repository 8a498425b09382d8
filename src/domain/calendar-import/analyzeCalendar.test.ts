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
    [['Lecture\\; BIO2040 Genetics', 'Practical\\; BIO2040 Genetics'], { Genetics: ['Lecture', 'Practical'] }],
    [['BIO 204-001 Genetics', 'BIO 204-D04 Genetics Discussion'], { Genetics: ['', 'Discussion'] }],
    [
      ['BIO 204-L1 Genetics Lab', 'BIO 204-L2 Genetics Lab', 'BIO 204-01 Genetics'],
      { Genetics: ['Lab L1', 'Lab L2', ''] },
    ],
    [['CM - Algèbre', 'TD - Algèbre - Groupe 2'], { Algèbre: ['CM', 'TD Groupe 2'] }],
    [['Analysis (V)', 'Übung zu Analysis'], { Analysis: ['V', 'Übung'] }],
    [['WYK - Analiza', 'CW - Analiza'], { Analiza: ['WYK', 'CW'] }],
    [['Analysis', 'Analysis V'], { Analysis: [''], 'Analysis V': [''] }],
    [['【月1】線形代数', '2限 線形代数'], { 線形代数: [''] }],
    [['Genetics', '[MOVED] Genetics'], { Genetics: [''] }],
    [['Lecture\\, Hall 4 / BIO2040 - Genetics\\, 01.09.2026-15.12.2026'], { Genetics: ['Lecture'] }],
  ])('%j gives %j', (titles, expected) => {
    const meetings = titles.map((title, index) => buildWeeklyMeeting(title, addDays(MONDAY, index)));
    expect(listLabelsByCourse(...meetings)).toEqual(expected);
  });

  describe('titles that change every week', () => {
    const buildMeetings = (titles) => titles.map((title, week) => buildMeeting(title, addDays(MONDAY, 7 * week)));

    test.each([
      [['Anatomy - Week 1', 'Anatomy - Week 2', 'Anatomy - Week 3'], { Anatomy: [''] }],
      [['Anatomy Lecture 1: Bones', 'Anatomy Lecture 2: Skin', 'Anatomy Lecture 3'], { Anatomy: ['Lecture'] }],
      [['LAW201 Torts: Duty', 'LAW201 Torts: Breach', 'LAW201 Torts: Damage'], { Torts: [''] }],
      [['解剖学（第1回）', '解剖学（第2回）', '解剖学（第3回）'], { 解剖学: [''] }],
    ])('%j give %j', (titles, expected) => {
      expect(listLabelsByCourse(...buildMeetings(titles))).toEqual(expected);
    });

    test('keep their own text as the topic', () => {
      const { groups } = analyzeEvents(...buildMeetings(['LAW201: Duty', 'LAW201: Breach', 'LAW201: Damage']));
      expect(groups[0].items.map(({ meeting }) => meeting.topic)).toEqual(['Duty', 'Breach', 'Damage']);
    });
  });

  test.each([
    ['Cancelled: Genetics', { isCancelled: true }],
    ['【休講】Genetics', { isCancelled: true }],
    ['Genetics (canceled)', { isCancelled: true }],
    ['Genetics Final', { isExam: true }],
  ])('the meeting "%s" of a class has %j', (title, expected) => {
    const { groups } = analyzeEvents(buildWeeklyMeeting('Genetics', MONDAY), buildMeeting(title, '2026-10-05'));
    expect(groups[0].items.at(-1).meeting).toMatchObject(expected);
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
    ['a single event whose code starts a sentence', 'plan', [buildMeeting('BA 2490 to London', MONDAY)]],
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
    ['the opening of a quiz', 'plan', [buildDeadline('Quiz 1 - Available')]],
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
    ['a location', buildDeadline('Essay', { LOCATION: 'Fall 2026 BIO 204 - Genetics' }), 'BIO 204'],
    ['a leading code', buildDeadline('BIO204: Essay'), 'BIO204'],
  ])('%s names the class', (_, deadline, name) => {
    expect(listDeadlines(deadline)).toMatchObject([{ title: 'Essay', courseReference: { name } }]);
  });

  test('a category that only says "homework" names no class', () => {
    expect(listDeadlines(buildDeadline('Essay', { CATEGORIES: 'Homework' }))[0].courseReference).toBeNull();
  });

  test('a room that has the form of a code names no class', () => {
    expect(listDeadlines(buildDeadline('Essay', { LOCATION: 'Room ENG 2001' }))[0].courseReference).toBeNull();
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
