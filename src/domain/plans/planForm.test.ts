import * as v from 'valibot';

import { buildPlan, buildPlanSchedule } from '../../../test/builders';
import { moveRepeatWeekday, planFormSchema, toPlanFormValues, type PlanFormValues } from './planForm';

type Repeat = NonNullable<PlanFormValues['repeat']>;

function findFirstIssue(overrides: Partial<PlanFormValues>) {
  const issue = v.safeParse(planFormSchema, { ...toPlanFormValues(buildPlan()), ...overrides }).issues?.[0];
  return issue && `${v.getDotPath(issue)}: ${issue.message}`;
}

function buildRepeat(overrides: Partial<Repeat> = {}): Repeat {
  return { intervalWeeks: 1, weekdays: [1], until: '2025-07-25', ...overrides };
}

test.each<[string, Partial<PlanFormValues>]>([
  ['a title of 80 code points', { title: '𠮷'.repeat(80) }],
  ['a location of 60 characters', { location: 'a'.repeat(60) }],
  ['a memo of 1000 characters', { memo: 'a'.repeat(1000) }],
  ['an end equal to the start', { schedule: buildPlanSchedule({ endTime: '18:00' }) }],
  ['unordered times of an all-day plan', { schedule: buildPlanSchedule({ isAllDay: true, endTime: '17:00' }) }],
  ['a repeat of one year', { repeat: buildRepeat({ until: '2026-05-12' }) }],
])('accepts %s', (_name, overrides) => {
  expect(findFirstIssue(overrides)).toBeUndefined();
});

test.each<[string, Partial<PlanFormValues>, string]>([
  ['a blank title', { title: '  ' }, 'title: required'],
  ['a title of 81 code points', { title: '𠮷'.repeat(81) }, 'title: tooLong:80'],
  ['a location of 61 characters', { location: 'a'.repeat(61) }, 'location: tooLong:60'],
  ['a memo of 1001 characters', { memo: 'a'.repeat(1001) }, 'memo: tooLong:1000'],
  ['an end before the start', { schedule: buildPlanSchedule({ endTime: '17:59' }) }, 'schedule: planEndsBeforeStart'],
  [
    'an all-day end before the start',
    { schedule: buildPlanSchedule({ isAllDay: true, endDate: '2025-05-11' }) },
    'schedule: planEndsBeforeStart',
  ],
  ['a repeat without a weekday', { repeat: buildRepeat({ weekdays: [] }) }, 'repeat: repeatWithoutWeekday'],
  ['a repeat without a date', { repeat: buildRepeat({ until: '2025-05-11' }) }, 'repeat: repeatEndsBeforeStart'],
  ['a repeat of over one year', { repeat: buildRepeat({ until: '2026-05-13' }) }, 'repeat: repeatTooLong'],
])('rejects %s', (_name, overrides, expectedIssue) => {
  expect(findFirstIssue(overrides)).toBe(expectedIssue);
});

describe('moveRepeatWeekday', () => {
  test('replaces the weekday of the previous start date', () => {
    expect(moveRepeatWeekday(buildRepeat(), '2025-05-12', '2025-05-14')?.weekdays).toEqual([3]);
  });

  test('keeps several chosen weekdays', () => {
    expect(moveRepeatWeekday(buildRepeat({ weekdays: [1, 5] }), '2025-05-12', '2025-05-14')?.weekdays).toEqual([1, 5]);
  });
});
