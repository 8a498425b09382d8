import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPlan,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../../test/builders';
import { addDays } from '../dates';
import type { Assignment, Course, CourseSlot, Plan, Timetable } from '../model';
import { MILLISECONDS_PER_MINUTE, toInstant, toLocalDate, toTimeOfDay } from '../times';
import type { ReminderSelection } from './reminder';
import { selectReminders } from './selectReminders';

const MONDAY_MORNING = toInstant('2025-05-12', '08:00');
const THREE_WEEK_TERM = { from: '2025-05-12', to: '2025-06-01' } as const;
const SLOT_ID = 'slot';

type CourseOptions = Partial<Timetable> & { slot?: Partial<CourseSlot>; course?: Partial<Course>; now?: number };

/** The course meets on Mondays at 10:40, with a reminder 10 minutes before. */
function selectForCourse({ slot, course, now = MONDAY_MORNING, ...settings }: CourseOptions = {}) {
  const courses = [buildCourse({ notifyEnabled: true, slots: [buildSlot({ id: SLOT_ID, ...slot })], ...course })];
  return selectReminders({ timetable: buildTimetable({ courses, ...settings }), assignments: [], plans: [] }, now);
}

function selectForAssignment(overrides: Partial<Assignment>) {
  const assignment = { ...buildAssignment({ deadline: toInstant('2025-05-14', '23:59'), ...overrides }), course: null };
  return selectReminders({ timetable: null, assignments: [assignment], plans: [] }, MONDAY_MORNING);
}

function selectForPlans(plans: Plan[]) {
  return selectReminders({ timetable: null, assignments: [], plans }, MONDAY_MORNING);
}

function listFireTimes({ reminders }: ReminderSelection) {
  return reminders.map(({ fireAt }) => `${toLocalDate(fireAt)} ${toTimeOfDay(fireAt)}`);
}

function listTriggerKinds({ reminders }: ReminderSelection) {
  return [...new Set(reminders.map(({ trigger }) => trigger.kind))];
}

describe('a weekly slot without term dates', () => {
  test('takes one weekly trigger', () => {
    expect(selectForCourse().reminders.map(({ trigger }) => trigger)).toEqual([
      { kind: 'weekly', weekday: 1, time: '10:30' },
    ]);
  });

  test('Monday 00:10 with a 30-minute offset fires on Sunday at 23:40', () => {
    const { reminders } = selectForCourse({
      slot: { time: { kind: 'customTime', startTime: '00:10', endTime: '01:00' } },
      course: { notifyMinutesBefore: 30 },
    });

    expect(reminders[0]?.trigger).toEqual({ kind: 'weekly', weekday: 0, time: '23:40' });
  });

  test.each<[string, CourseOptions]>([
    [
      'an upcoming holiday on its weekday',
      { holidays: [buildHoliday({ startDate: '2025-05-17', endDate: '2025-05-19' })] },
    ],
    ['a substitute day on its weekday', { substituteDays: [{ date: '2025-05-19', sourceDate: '2025-05-20' }] }],
    [
      'a substitute day that follows its weekday',
      { substituteDays: [{ date: '2025-05-20', sourceDate: '2025-05-19' }] },
    ],
    [
      'an upcoming override',
      { overrides: [buildOverride({ slotId: SLOT_ID, scheduledDate: '2025-05-19', room: 'C1' })] },
    ],
    [
      'a past session moved to the future',
      { overrides: [buildOverride({ slotId: SLOT_ID, scheduledDate: '2025-05-05', newDate: '2025-05-15' })] },
    ],
    [
      'a session of today recorded as cancelled',
      { attendanceRecords: [{ slotId: SLOT_ID, scheduledDate: '2025-05-12', status: 'cancelled' }] },
    ],
    ['an effective end', { slot: { effectiveUntil: '2025-05-26' } }],
    ['an effective start after its next weekday', { slot: { effectiveFrom: '2025-05-13' } }],
  ])('takes date triggers with %s', (_description, options) => {
    expect(listTriggerKinds(selectForCourse(options))).toEqual(['date']);
  });

  test.each<[string, CourseOptions]>([
    ['a past holiday', { holidays: [buildHoliday({ startDate: '2025-05-05', endDate: '2025-05-11' })] }],
    ['a holiday on other weekdays', { holidays: [buildHoliday({ startDate: '2025-05-13', endDate: '2025-05-18' })] }],
    ['a substitute day between other weekdays', { substituteDays: [{ date: '2025-05-20', sourceDate: '2025-05-21' }] }],
    [
      'a past override',
      { overrides: [buildOverride({ slotId: SLOT_ID, scheduledDate: '2025-05-05', isCancelled: true })] },
    ],
    ['an effective start on its next weekday', { slot: { effectiveFrom: '2025-05-12' } }],
  ])('keeps its weekly trigger with %s', (_description, options) => {
    expect(listTriggerKinds(selectForCourse(options))).toEqual(['weekly']);
  });

  test('with date triggers, it is followed by a coverage notice', () => {
    const { coverageNotice } = selectForCourse({ holidays: [buildHoliday({ startDate: '2025-05-12' })] });

    expect(coverageNotice?.fireAt).toBe(toInstant(addDays('2025-05-12', 60 * 7), '10:30'));
  });
});

describe('a slot in a term', () => {
  const term = THREE_WEEK_TERM;

  test('has one reminder per session', () => {
    expect(listFireTimes(selectForCourse({ term }))).toEqual([
      '2025-05-12 10:30',
      '2025-05-19 10:30',
      '2025-05-26 10:30',
    ]);
  });

  test.each<[string, CourseOptions]>([
    ['a holiday', { holidays: [buildHoliday({ startDate: '2025-05-19' })] }],
    ['an off week', { slot: { recurrence: buildWeeklyRecurrence(1, [1, 3]) } }],
    [
      'a cancelled session',
      { overrides: [buildOverride({ slotId: SLOT_ID, scheduledDate: '2025-05-19', isCancelled: true })] },
    ],
  ])('has no reminder for %s', (_description, options) => {
    expect(listFireTimes(selectForCourse({ term, ...options }))).toEqual(['2025-05-12 10:30', '2025-05-26 10:30']);
  });

  test.each<[string, CourseOptions]>([
    ['the term has ended', { now: toInstant('2025-06-02', '08:00') }],
    ['the course has reminders off', { course: { notifyEnabled: false } }],
    ['the slot has reminders off', { slot: { notify: false } }],
  ])('has no reminders when %s', (_description, options) => {
    expect(selectForCourse({ term, ...options }).reminders).toEqual([]);
  });

  test('skips a reminder at the current instant', () => {
    expect(listFireTimes(selectForCourse({ term, now: toInstant('2025-05-26', '10:30') }))).toEqual([]);
  });

  test('keeps a reminder one millisecond ahead', () => {
    expect(listFireTimes(selectForCourse({ term, now: toInstant('2025-05-26', '10:30') - 1 }))).toEqual([
      '2025-05-26 10:30',
    ]);
  });

  test('follows a session that was moved past the term end', () => {
    const overrides = [buildOverride({ slotId: SLOT_ID, scheduledDate: '2025-05-26', newDate: '2025-08-01' })];

    expect(listFireTimes(selectForCourse({ term, overrides })).at(-1)).toBe('2025-08-01 10:30');
  });

  test('reminds of an exam after the term end', () => {
    const slot: Partial<CourseSlot> = { isExam: true, recurrence: { kind: 'oneDate', date: '2025-09-01' } };

    expect(listFireTimes(selectForCourse({ term, slot }))).toEqual(['2025-09-01 10:30']);
  });
});

describe('an assignment', () => {
  test('has one reminder per offset', () => {
    expect(listFireTimes(selectForAssignment({ reminderOffsetsMinutes: [60, 1440] }))).toEqual([
      '2025-05-13 23:59',
      '2025-05-14 22:59',
    ]);
  });

  test('has one reminder when the custom time equals an offset', () => {
    const selection = selectForAssignment({
      reminderOffsetsMinutes: [60],
      customReminderAt: toInstant('2025-05-14', '22:59'),
    });

    expect(selection.reminders).toHaveLength(1);
  });

  test('has no reminder once it is done', () => {
    expect(selectForAssignment({ reminderOffsetsMinutes: [60], doneAt: MONDAY_MORNING }).reminders).toEqual([]);
  });
});

describe('a plan', () => {
  test('counts from its start', () => {
    expect(listFireTimes(selectForPlans([buildPlan({ reminderOffsetMinutes: 30 })]))).toEqual(['2025-05-12 17:30']);
  });

  test('counts from 09:00 when it is all-day', () => {
    const plan = buildPlan({
      timing: { kind: 'allDay', startDate: '2025-05-14', endDate: '2025-05-15' },
      reminderOffsetMinutes: 60,
    });

    expect(listFireTimes(selectForPlans([plan]))).toEqual(['2025-05-14 08:00']);
  });

  test('has no reminder without an offset', () => {
    expect(selectForPlans([buildPlan()]).reminders).toEqual([]);
  });
});

describe('the cap', () => {
  function getMinuteFromNow(minuteCount: number) {
    return MONDAY_MORNING + minuteCount * MILLISECONDS_PER_MINUTE;
  }

  /** The plans are in reverse order, one per minute. */
  function selectForPlanCount(planCount: number) {
    const starts = Array.from({ length: planCount }, (_value, index) => getMinuteFromNow(planCount - index));
    return selectForPlans(
      starts.map((start) => buildPlan({ timing: { kind: 'timed', start, end: start }, reminderOffsetMinutes: 0 })),
    );
  }

  test('60 reminders are all selected', () => {
    expect(selectForPlanCount(60).reminders).toHaveLength(60);
  });

  test('60 reminders need no notice', () => {
    expect(selectForPlanCount(60).coverageNotice).toBeNull();
  });

  test('of 61 reminders, the nearest 59 are selected', () => {
    const expectedTimes = Array.from({ length: 59 }, (_value, index) => getMinuteFromNow(index + 1));

    expect(selectForPlanCount(61).reminders.map(({ fireAt }) => fireAt)).toEqual(expectedTimes);
  });

  test('with 61 reminders, the notice takes the time of the 60th', () => {
    expect(selectForPlanCount(61).coverageNotice).toEqual({ fireAt: getMinuteFromNow(60), ownerType: 'plan' });
  });
});
