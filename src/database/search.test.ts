import { buildAssignment, buildCourse, buildPlan, buildTimetable } from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import type { Assignment } from '../domain/model';
import { toInstant } from '../domain/times';
import { upsertAssignments } from './assignments';
import type { Database } from './database';
import { upsertPlans } from './plans';
import { MAX_SEARCH_RESULT_COUNT, searchRecords } from './search';
import { insertTimetable } from './timetables';

const now = toInstant('2025-05-12', '08:00');
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function searchAssignments(query: string, records: Partial<Assignment>[]) {
  upsertAssignments(database, records.map(buildAssignment));
  return searchRecords(database, query, now)?.assignments;
}

function searchTitles(query: string, records: Partial<Assignment>[]) {
  return searchAssignments(query, records)?.items.map(({ title }) => title);
}

describe('matching', () => {
  test.each([
    ['case', 'ESSAY', 'Final essay'],
    ['an accent in the title', 'resume', 'Résumé'],
    ['an accent in the query', 'café', 'Cafe report'],
    ['the width of Latin letters', 'ｂ２０１', 'Poster for B201'],
    ['the width of katakana', 'ﾚﾎﾟｰﾄ', '期末レポート'],
    ['the order of words', 'report lab', 'Lab report'],
  ])('ignores %s', (_description, query, title) => {
    expect(searchTitles(query, [{ title }, { title: 'Other' }])).toEqual([title]);
  });

  test.each(['%', '_', '\\', "'", '*'])('treats %s as plain text', (character) => {
    expect(searchTitles(`a${character}b`, [{ title: `a${character}b` }, { title: 'axb' }])).toEqual([`a${character}b`]);
  });

  test('requires every word', () => {
    expect(searchTitles('lab essay', [{ title: 'Lab report' }])).toEqual([]);
  });

  test('returns null for a blank query', () => {
    expect(searchRecords(database, ' \u3000', now)).toBeNull();
  });

  test('accepts a query of 5000 words', () => {
    expect(searchTitles('lab '.repeat(5000), [{ title: 'Lab report' }])).toEqual(['Lab report']);
  });

  test.each(['statistics', 'b201', 'textbook'])('finds a course by "%s"', (query) => {
    insertTimetable(database, buildTimetable({ courses: [buildCourse({ memo: 'Bring the textbook' })] }));

    expect(searchRecords(database, query, now)?.courses.items).toMatchObject([{ name: 'Statistics' }]);
  });

  test.each(['shift', 'station', 'apron'])('finds a plan by "%s"', (query) => {
    upsertPlans(database, [buildPlan({ location: 'Station Café', memo: 'Bring an apron' })]);

    expect(searchRecords(database, query, now)?.plans.items).toMatchObject([{ title: 'Part-time shift' }]);
  });
});

describe('ranking', () => {
  test('a title match precedes a memo match', () => {
    const records = [{ title: 'Notes', memo: 'For the essay', deadline: now }, { title: 'Essay' }];

    expect(searchTitles('essay', records)).toEqual(['Essay', 'Notes']);
  });

  test('an incomplete assignment precedes a completed one', () => {
    const records = [{ title: 'Essay 1', doneAt: now, deadline: now }, { title: 'Essay 2' }];

    expect(searchTitles('essay', records)).toEqual(['Essay 2', 'Essay 1']);
  });

  test('the nearest deadline is first', () => {
    const records = [
      { title: 'Essay 1', deadline: toInstant('2024-05-12', '08:00') },
      { title: 'Essay 2', deadline: toInstant('2025-05-13', '08:00') },
      { title: 'Essay 3', deadline: toInstant('2025-07-01', '08:00') },
    ];

    expect(searchTitles('essay', records)).toEqual(['Essay 2', 'Essay 3', 'Essay 1']);
  });

  test('the nearest plan is first, whether it is timed or all-day', () => {
    upsertPlans(database, [
      buildPlan({ id: 'far', timing: { kind: 'allDay', startDate: '2025-08-01', endDate: '2025-08-01' } }),
      buildPlan({ id: 'near', timing: { kind: 'allDay', startDate: '2025-05-20', endDate: '2025-05-20' } }),
      buildPlan({ id: 'today' }),
    ]);

    expect(searchRecords(database, 'shift', now)?.plans.items.map(({ id }) => id)).toEqual(['today', 'near', 'far']);
  });

  test('an upcoming plan precedes a nearer one that has ended', () => {
    upsertPlans(database, [
      buildPlan({ id: 'ended', timing: { kind: 'timed', start: now - 2000, end: now - 1000 } }),
      buildPlan({ id: 'upcoming', timing: { kind: 'allDay', startDate: '2025-08-01', endDate: '2025-08-01' } }),
    ]);

    expect(searchRecords(database, 'shift', now)?.plans.items.map(({ id }) => id)).toEqual(['upcoming', 'ended']);
  });

  test('a course of the active timetable is first', () => {
    insertTimetable(database, buildTimetable({ title: 'Active', courses: [buildCourse()] }));
    insertTimetable(database, buildTimetable({ isActive: false, createdAt: now, courses: [buildCourse()] }));

    expect(searchRecords(database, 'statistics', now)?.courses.items[0]?.timetableTitle).toBe('Active');
  });
});

test.each([
  [MAX_SEARCH_RESULT_COUNT, false],
  [MAX_SEARCH_RESULT_COUNT + 1, true],
])('%i matches give a full page, and hasMore is %s', (matchCount, hasMore) => {
  const matches = searchAssignments('essay', Array(matchCount).fill({ title: 'Essay' }));

  expect({ itemCount: matches?.items.length, hasMore: matches?.hasMore }).toEqual({
    itemCount: MAX_SEARCH_RESULT_COUNT,
    hasMore,
  });
});
