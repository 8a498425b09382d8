import * as v from 'valibot';

import { buildSemesterTimetable, readSemester, SEMESTER_NAMES } from '../../../test/semesters';
import { DEFAULT_TIMETABLE_FORM_VALUES, toTimetableFormValues } from './timetableDefaults';
import { timetableSchema, type TimetableFormValues } from './timetableSchemas';

const term = { from: '2025-10-01', to: '2026-02-16' } as const;

function listIssues(overrides: Partial<TimetableFormValues>) {
  const input = { ...DEFAULT_TIMETABLE_FORM_VALUES, title: 'Fall', ...overrides };
  const { issues = [] } = v.safeParse(timetableSchema, input, { abortPipeEarly: true });
  return issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
}

test.each<[string, Partial<TimetableFormValues>]>([
  ['a title of 40 supplementary code points', { title: '𠮷'.repeat(40) }],
  ['a term of 60 weeks', { term: { from: '2025-01-06', to: '2026-03-01' } }],
  [
    'a period that starts when the previous one ends',
    {
      periods: [
        { startTime: '09:00', endTime: '10:00' },
        { startTime: '10:00', endTime: '11:00' },
      ],
    },
  ],
  [
    'a substitute day on the last day of the term',
    { term, substituteDays: [{ date: '2026-02-16', sourceDate: '2026-02-11' }] },
  ],
  ['a source date before the term', { term, substituteDays: [{ date: '2025-10-01', sourceDate: '2025-09-29' }] }],
  ['a substitute day without a term', { substituteDays: [{ date: '2025-10-16', sourceDate: '2025-10-13' }] }],
])('accepts %s', (_description, overrides) => {
  expect(listIssues(overrides)).toEqual([]);
});

test.each<[string, Partial<TimetableFormValues>, string]>([
  ['a blank title', { title: '  ' }, 'title required'],
  ['a title of 41 code points', { title: 'a'.repeat(41) }, 'title tooLong:40'],
  ['no days', { days: [] }, 'days noTimetableDays'],
  ['a term that ends before it starts', { term: { from: '2025-10-01', to: '2025-09-30' } }, 'term termEndBeforeStart'],
  ['a term of 61 weeks', { term: { from: '2025-01-06', to: '2026-03-02' } }, 'term termTooLong:60'],
  [
    'a period that ends at its start',
    { periods: [{ startTime: '09:00', endTime: '09:00' }] },
    'periods.0 endNotAfterStart',
  ],
  [
    'a period that crosses midnight',
    { periods: [{ startTime: '23:00', endTime: '00:30' }] },
    'periods.0 endNotAfterStart',
  ],
  [
    'a period that starts before the previous one ends',
    {
      periods: [
        { startTime: '09:00', endTime: '10:00' },
        { startTime: '09:59', endTime: '11:00' },
      ],
    },
    'periods.1 periodOverlap',
  ],
  [
    'a holiday that ends before it starts',
    { holidays: [{ id: 'holiday', name: '', startDate: '2025-10-13', endDate: '2025-10-12' }] },
    'holidays.0.endDate holidayEndBeforeStart',
  ],
  [
    'a substitute day that follows itself',
    { substituteDays: [{ date: '2025-10-16', sourceDate: '2025-10-16' }] },
    'substituteDays.0.sourceDate substituteDayFollowsItself',
  ],
  [
    'a substitute day after the term',
    { term, substituteDays: [{ date: '2026-02-17', sourceDate: '2026-02-11' }] },
    'substituteDays.0.date dateOutsideTerm',
  ],
  [
    'two substitute days on one date',
    {
      substituteDays: [
        { date: '2025-10-16', sourceDate: '2025-10-13' },
        { date: '2025-10-16', sourceDate: '2025-10-14' },
      ],
    },
    'substituteDays.1 duplicateSubstituteDay',
  ],
])('rejects %s', (_description, overrides, expectedIssue) => {
  expect(listIssues(overrides)).toEqual([expectedIssue]);
});

test.each(SEMESTER_NAMES)('accepts the %s semester', (name) => {
  expect(listIssues(toTimetableFormValues(buildSemesterTimetable(readSemester(name))))).toEqual([]);
});
