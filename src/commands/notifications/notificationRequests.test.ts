import { buildAssignment, buildCourse, buildPlan, buildSlot, buildTimetable } from '../../../test/builders';
import { ENGLISH } from '../../../test/reminders/ReminderHarness';
import type { AssignmentWithCourse, Course, Plan } from '../../domain/model';
import { selectReminders, type ReminderSources } from '../../domain/reminders/selectReminders';
import { toInstant } from '../../domain/times';
import { buildNotificationRequests } from './notificationRequests';

function getFirstContent(sources: Partial<ReminderSources>) {
  const selection = selectReminders(
    { timetable: null, assignments: [], plans: [], ...sources },
    toInstant('2025-05-05', '08:00'),
  );
  return buildNotificationRequests(selection, ENGLISH)[0]?.content;
}

function getCourseContent(overrides: Partial<Course> = {}) {
  return getFirstContent({
    timetable: buildTimetable({ courses: [buildCourse({ notifyEnabled: true, ...overrides })] }),
  });
}

function getAssignmentContent(overrides: Partial<AssignmentWithCourse>) {
  return getFirstContent({ assignments: [{ ...buildAssignment(), course: null, ...overrides }] });
}

function getPlanContent(overrides: Partial<Plan>) {
  return getFirstContent({ plans: [buildPlan(overrides)] });
}

test('a class reminder names the class, start and room, and offers attendance', () => {
  expect(getCourseContent()).toMatchObject({
    title: 'Statistics',
    body: 'Starts at 10:40 · B201',
    channel: 'course',
    category: 'attendance',
  });
});

test('a class reminder omits the room on request', () => {
  expect(getCourseContent({ notifyIncludeRoom: false })?.body).toBe('Starts at 10:40');
});

test('a class reminder names the label of its slot', () => {
  expect(getCourseContent({ slots: [buildSlot({ label: 'Lab' })] })?.body).toBe('Starts at 10:40 · B201 · Lab');
});

test('an exam reminder has no attendance buttons', () => {
  const exam = buildSlot({ isExam: true, recurrence: { kind: 'oneDate', date: '2025-05-12' } });

  expect(getCourseContent({ slots: [exam] })).toMatchObject({ body: 'Exam at 10:40 · B201', category: null });
});

test('markup and template syntax in user text stay literal', () => {
  const text = '<b>{{time}}</b> $t(common.save) & "𠮷"';

  expect(getCourseContent({ name: text, room: text })).toMatchObject({
    title: text,
    body: `Starts at 10:40 · ${text}`,
  });
});

test.each([
  ['2025-05-12', 'Due today at 23:59'],
  ['2025-05-11', 'Due tomorrow at 23:59'],
  ['2025-05-10', 'Due Mon 12 May at 23:59'],
] as const)('an assignment reminder on %s reads "%s"', (date, expectedBody) => {
  expect(getAssignmentContent({ customReminderAt: toInstant(date, '12:00') })?.body).toBe(expectedBody);
});

test('an assignment reminder names its class and offers Done', () => {
  const content = getAssignmentContent({
    reminderOffsetsMinutes: [60],
    course: { name: 'Statistics', color: 'indigo' },
  });

  expect(content).toMatchObject({
    body: 'Due today at 23:59 · Statistics',
    channel: 'assignment',
    category: 'assignment',
  });
});

test('a plan reminder names the start and the location', () => {
  expect(getPlanContent({ reminderOffsetMinutes: 30, location: 'Café' })).toMatchObject({
    body: 'Starts at 18:00 · Café',
    channel: 'plan',
  });
});

test('a plan reminder on the day before names the day', () => {
  expect(getPlanContent({ reminderOffsetMinutes: 1440 })?.body).toBe('Starts tomorrow at 18:00');
});

test('an all-day plan reminder names no time', () => {
  const timing = { kind: 'allDay', startDate: '2025-05-12', endDate: '2025-05-12' } as const;

  expect(getPlanContent({ reminderOffsetMinutes: 1440, timing })?.body).toBe('Tomorrow · All day');
});
