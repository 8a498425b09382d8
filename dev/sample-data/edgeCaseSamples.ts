import { addDays, getWeekday, WEEKDAYS, type LocalDate } from '../../src/domain/dates';
import { MAX_TEXT_LENGTH } from '../../src/domain/limits';
import { ASSIGNMENT_KINDS, COURSE_COLORS } from '../../src/domain/model';
import { DEFAULT_PERIODS } from '../../src/domain/periods';
import { truncateCodePoints } from '../../src/domain/text';
import { fromMinuteOfDay, toInstant } from '../../src/domain/times';
import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildPeriodTime,
  buildPlan,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../test/builders';
import type { SampleData } from './sampleData';

const COURSE_NAMES = [
  'Statistics',
  'Microeconomics',
  'Linear Algebra',
  'Art',
  'Thermodynamics',
  'Spanish II',
  'Data Structures',
  'Ethics',
  'Organic Chemistry',
  'Law',
  'Databases',
];
const CROWDED_ASSIGNMENT_COUNT = 200;

/** One course, assignment and plan, all on `today`, in a timetable without a term. */
export function buildSingleItemSample(today: LocalDate): SampleData {
  const course = buildCourse({ slots: [buildSlot({ recurrence: buildWeeklyRecurrence(getWeekday(today)) })] });
  return {
    timetables: [buildTimetable({ title: 'Sample semester', createdAt: toInstant(today, '00:00'), courses: [course] })],
    assignments: [buildAssignment({ courseId: course.id, deadline: toInstant(today, '23:59') })],
    plans: [buildPlan({ timing: { kind: 'timed', start: toInstant(today, '18:00'), end: toInstant(today, '22:00') } })],
  };
}

/** Seven days of ten periods, all used. */
export function buildCrowdedSample(today: LocalDate): SampleData {
  const cells = WEEKDAYS.flatMap((weekday) => DEFAULT_PERIODS.map((_, index) => ({ weekday, period: index + 1 })));
  const courses = COURSE_NAMES.map((name, courseIndex) =>
    buildCourse({
      name,
      room: `B${201 + courseIndex}`,
      color: COURSE_COLORS[courseIndex] ?? 'indigo',
      slots: cells
        .filter((_, cellIndex) => cellIndex % COURSE_NAMES.length === courseIndex)
        .map(({ weekday, period }) =>
          buildSlot({ recurrence: buildWeeklyRecurrence(weekday), time: buildPeriodTime(period) }),
        ),
    }),
  );
  const term = { from: addDays(today, -35), to: addDays(today, 70) };
  return {
    timetables: [
      buildTimetable({ title: 'Crowded semester', term, days: [...WEEKDAYS], periods: [...DEFAULT_PERIODS], courses }),
    ],
    assignments: Array.from({ length: CROWDED_ASSIGNMENT_COUNT }, (_, index) =>
      buildAssignment({
        title: `Exercise sheet ${index + 1}`,
        kind: ASSIGNMENT_KINDS[index % ASSIGNMENT_KINDS.length] ?? 'other',
        courseId: courses[index % courses.length]?.id ?? null,
        deadline: toInstant(addDays(today, Math.floor(index / 3) - 2), '23:59'),
        reminderOffsetsMinutes: [1440],
      }),
    ),
    plans: ['Morning run', 'Study group'].map((title, index) => {
      const getHour = (hour: number): number => toInstant(today, fromMinuteOfDay((hour + index) * 60));
      return buildPlan({ title, category: 'club', timing: { kind: 'timed', start: getHour(6), end: getHour(7) } });
    }),
  };
}

/** The single-item sample with every text field filled to its limit by repeating `phrase`. */
export function buildLongTextSample(today: LocalDate, phrase: string): SampleData {
  const fillField = (field: keyof typeof MAX_TEXT_LENGTH): string =>
    truncateCodePoints(phrase.repeat(MAX_TEXT_LENGTH[field]), MAX_TEXT_LENGTH[field]).trim();
  const memo = fillField('memo');
  const { timetables, assignments, plans } = buildSingleItemSample(today);
  return {
    timetables: timetables.map((timetable) => ({
      ...timetable,
      title: fillField('timetableTitle'),
      term: { from: addDays(today, -35), to: addDays(today, 70) },
      holidays: [buildHoliday({ name: fillField('holidayName'), startDate: addDays(today, 1) })],
      courses: timetable.courses.map((course) => ({
        ...course,
        name: fillField('courseName'),
        room: fillField('room'),
        instructor: fillField('instructor'),
        notifyEnabled: true,
        memo,
        slots: course.slots.map((slot) => ({ ...slot, label: fillField('slotLabel') })),
      })),
    })),
    assignments: assignments.map((assignment) => ({ ...assignment, title: fillField('assignmentTitle'), memo })),
    plans: plans.map((plan) => ({ ...plan, title: fillField('planTitle'), location: fillField('planLocation'), memo })),
  };
}
