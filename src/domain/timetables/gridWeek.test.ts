import { buildCourse, buildHoliday, buildSlot, buildTimetable, buildWeeklyRecurrence } from '../../../test/builders';
import { getWeekday } from '../dates';
import { buildGridWeek, findInitialGridDate, type GridWeek } from './gridWeek';
import type { Timetable } from '../model';

const term = { from: '2025-04-07', to: '2025-07-25' } as const;
const oddWeekCourse = buildCourse({
  name: 'Odd',
  slots: [buildSlot({ recurrence: buildWeeklyRecurrence(1, [1, 3, 5]) })],
});
const evenWeekCourse = buildCourse({
  name: 'Even',
  slots: [buildSlot({ recurrence: buildWeeklyRecurrence(1, [2, 4, 6]) })],
});

function buildWeekSix(overrides: Partial<Timetable>, showWeekend = false) {
  return buildGridWeek(buildTimetable({ term, ...overrides }), '2025-05-12', showWeekend);
}

function listColumnWeekdays({ days }: GridWeek) {
  return days.map(({ date }) => getWeekday(date));
}

describe('columns', () => {
  test('are the days of the timetable', () => {
    expect(listColumnWeekdays(buildWeekSix({ days: [1, 3] }))).toEqual([1, 3]);
  });

  test('include the weekend when the preference is on', () => {
    expect(listColumnWeekdays(buildWeekSix({ days: [1] }, true))).toEqual([1, 6, 0]);
  });

  test('include a day that has a session in the week', () => {
    const courses = [buildCourse({ slots: [buildSlot({ recurrence: { kind: 'oneDate', date: '2025-05-17' } })] })];

    expect(listColumnWeekdays(buildWeekSix({ days: [1], courses }))).toEqual([1, 6]);
  });
});

describe('a course that does not meet in the week', () => {
  test('has an entry without a session where its cell is free', () => {
    expect(buildWeekSix({ courses: [oddWeekCourse] }).days[0]?.entries).toMatchObject([
      { course: { name: 'Odd' }, session: null },
    ]);
  });

  test('has no entry where another course meets', () => {
    expect(buildWeekSix({ courses: [oddWeekCourse, evenWeekCourse] }).days[0]?.entries).toMatchObject([
      { course: { name: 'Even' } },
    ]);
  });

  test('yields a free cell to the course that meets in a nearer week', () => {
    const laterCourse = buildCourse({
      name: 'Later',
      slots: [buildSlot({ recurrence: buildWeeklyRecurrence(1, [15]) })],
    });

    expect(buildWeekSix({ courses: [laterCourse, oddWeekCourse] }).days[0]?.entries).toMatchObject([
      { course: { name: 'Odd' } },
    ]);
  });

  test('is unlisted where another course meets', () => {
    expect(buildWeekSix({ courses: [oddWeekCourse, evenWeekCourse] }).unlistedCourses).toMatchObject([{ name: 'Odd' }]);
  });
});

test('a course held on a substitute day has an entry on that day only', () => {
  const { days } = buildWeekSix({
    courses: [buildCourse()],
    holidays: [buildHoliday({ startDate: '2025-05-12' })],
    substituteDays: [{ date: '2025-05-15', sourceDate: '2025-05-12' }],
  });

  expect(days.map(({ entries }) => entries.length)).toEqual([0, 0, 0, 1, 0]);
});

test.each([
  ['2025-05-12', 6],
  ['2025-05-11', 6],
  ['2025-03-31', null],
  ['2025-07-21', 16],
  ['2025-07-28', null],
] as const)('the week that starts on %s has the number %s', (firstDate, expectedNumber) => {
  expect(buildGridWeek(buildTimetable({ term }), firstDate, false).weekNumber).toBe(expectedNumber);
});

describe('findInitialGridDate', () => {
  const timetable = buildTimetable({
    term,
    holidays: [buildHoliday({ startDate: '2025-07-21', endDate: '2025-07-25' })],
  });

  test('is today inside the term', () => {
    expect(findInitialGridDate(timetable, '2025-07-22')).toBe('2025-07-22');
  });

  test('is the first class day before the term', () => {
    expect(findInitialGridDate(timetable, '2025-03-01')).toBe('2025-04-07');
  });

  test('is the last class day that is no holiday after the term', () => {
    expect(findInitialGridDate(timetable, '2025-09-01')).toBe('2025-07-18');
  });
});
