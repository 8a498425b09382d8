import * as v from 'valibot';

import { buildAssignment, buildCourse, buildTimetable } from '../../../test/builders';
import { DEFAULT_PREFERENCES } from '../preferences';
import { toInstant } from '../times';
import {
  assignmentFormSchema,
  buildNewAssignment,
  toAssignmentFormValues,
  type AssignmentFormValues,
} from './assignmentForm';

describe('assignmentFormSchema', () => {
  function listIssues(overrides: Partial<AssignmentFormValues>) {
    const values = { ...toAssignmentFormValues(buildAssignment()), ...overrides };
    const { issues = [] } = v.safeParse(assignmentFormSchema, values);
    return issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  }

  test.each<[string, Partial<AssignmentFormValues>]>([
    ['a title of 80 code points', { title: '𠮷'.repeat(80) }],
    ['a memo of 1000 characters', { memo: 'a'.repeat(1000) }],
    ['a past deadline', { deadline: toInstant('2020-01-01', '09:00') }],
    ['a repeat that ends on the date of the deadline', { repeat: 'weekly', repeatUntil: '2025-05-12' }],
    ['a repeat of one year', { repeat: 'weekly', repeatUntil: '2026-05-12' }],
    ['any end date without a repeat', { repeat: 'never', repeatUntil: '2020-01-01' }],
  ])('accepts %s', (_description, overrides) => {
    expect(listIssues(overrides)).toEqual([]);
  });

  test.each<[string, Partial<AssignmentFormValues>, string]>([
    ['a blank title', { title: '  ' }, 'title required'],
    ['a title of 81 code points', { title: '𠮷'.repeat(81) }, 'title tooLong:80'],
    ['a memo of 1001 characters', { memo: 'a'.repeat(1001) }, 'memo tooLong:1000'],
    ['a repeat that ends early', { repeat: 'weekly', repeatUntil: '2025-05-11' }, 'repeatUntil repeatEndsBeforeStart'],
    ['a repeat of over a year', { repeat: 'weekly', repeatUntil: '2026-05-13' }, 'repeatUntil repeatTooLong'],
  ])('rejects %s', (_description, overrides, expectedIssue) => {
    expect(listIssues(overrides)).toEqual([expectedIssue]);
  });
});

describe('buildNewAssignment', () => {
  const options = {
    id: 'new',
    timetable: buildTimetable({ courses: [buildCourse({ id: 'statistics' }), buildCourse({ id: 'art', slots: [] })] }),
    preferences: DEFAULT_PREFERENCES,
    now: toInstant('2025-05-12', '11:00'),
  };

  test.each([
    ['10:39', null],
    ['10:40', 'statistics'],
    ['12:20', 'statistics'],
    ['15:00', null],
  ] as const)('at %s, with a session from 10:40 to 12:10, the course is %s', (time, expectedCourseId) => {
    expect(buildNewAssignment({ ...options, now: toInstant('2025-05-12', time) }).courseId).toBe(expectedCourseId);
  });

  test('courseId takes precedence over the session in progress', () => {
    expect(buildNewAssignment({ ...options, courseId: 'art' }).courseId).toBe('art');
  });

  test('date takes precedence over the next session', () => {
    expect(buildNewAssignment({ ...options, date: '2025-06-01' }).deadline).toBe(toInstant('2025-06-01', '23:59'));
  });

  test('the offsets come from the preferences', () => {
    const preferences = { ...DEFAULT_PREFERENCES, defaultAssignmentOffsetsMinutes: [180, 60] };

    expect(buildNewAssignment({ ...options, preferences }).reminderOffsetsMinutes).toEqual([180, 60]);
  });
});
