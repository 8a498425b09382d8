import { addDays, getStartOfWeek, MONDAY, type LocalDate, type Weekday } from '../../src/domain/dates';
import type {
  Assignment,
  AttendanceRecord,
  AttendanceStatus,
  Course,
  CourseSlot,
  Plan,
  Timetable,
} from '../../src/domain/model';
import { listSessionHistory } from '../../src/domain/attendance/sessionHistory';
import { selectCourse } from '../../src/domain/sessions';
import { getDateInTermWeek } from '../../src/domain/terms';
import { toInstant, type TimeOfDay } from '../../src/domain/times';
import {
  buildAssignment,
  buildCourse,
  buildHoliday,
  buildOverride,
  buildPeriodTime,
  buildPlan,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from '../../test/builders';
import type { SampleData } from './sampleData';

const TERM_DAY_COUNT = 110;
const UNRECORDED_DAY_COUNT = 3;

function buildWeeklySlot(
  id: string,
  weekday: Weekday,
  period: number,
  overrides: Partial<CourseSlot> = {},
): CourseSlot {
  return buildSlot({ id, recurrence: buildWeeklyRecurrence(weekday), time: buildPeriodTime(period), ...overrides });
}

function buildCourses(examDate: LocalDate): Course[] {
  const exam = buildSlot({
    isExam: true,
    room: 'Great Hall',
    recurrence: { kind: 'oneDate', date: examDate },
    time: { kind: 'customTime', startTime: '13:00', endTime: '15:00' },
  });
  const evenWeekLab = {
    time: buildPeriodTime(3, 4),
    recurrence: buildWeeklyRecurrence(2, [2, 4, 6, 8, 10, 12, 14, 16]),
  };
  return [
    buildCourse({
      id: 'statistics',
      absenceLimit: 5,
      notifyEnabled: true,
      memo: 'Slides: https://example.edu/statistics',
      slots: [buildWeeklySlot('statistics-1', 1, 2), buildWeeklySlot('statistics-2', 5, 1, { room: 'PC Room' })],
    }),
    buildCourse({
      id: 'algebra',
      name: 'Linear Algebra',
      room: 'A104',
      color: 'teal',
      slots: [buildWeeklySlot('algebra-1', 1, 1), buildWeeklySlot('algebra-2', 4, 2)],
    }),
    buildCourse({
      id: 'english',
      name: 'Academic English',
      room: 'C5',
      color: 'orange',
      absenceLimit: 2,
      slots: [buildWeeklySlot('english-1', 1, 4)],
    }),
    buildCourse({
      id: 'history',
      name: 'Modern History',
      room: 'C12',
      color: 'pink',
      slots: [buildWeeklySlot('history-1', 2, 2)],
    }),
    buildCourse({
      id: 'chemistry',
      name: 'Chemistry Lab',
      room: 'Lab 2',
      color: 'green',
      slots: [buildWeeklySlot('chemistry-1', 2, 3, evenWeekLab)],
    }),
    buildCourse({
      id: 'algorithms',
      name: 'Algorithms',
      room: 'E301',
      color: 'blue',
      slots: [buildWeeklySlot('algorithms-1', 3, 1), buildWeeklySlot('algorithms-2', 5, 3)],
    }),
    buildCourse({
      id: 'economics',
      name: 'Economics',
      room: 'Hall 1',
      color: 'yellow',
      slots: [buildWeeklySlot('economics-1', 3, 2), exam],
    }),
    buildCourse({
      id: 'seminar',
      name: 'Seminar',
      room: 'D2',
      color: 'slate',
      credits: 1,
      slots: [buildWeeklySlot('seminar-1', 3, 5)],
    }),
    buildCourse({
      id: 'spanish',
      name: 'Spanish II',
      room: 'C20',
      color: 'purple',
      slots: [buildWeeklySlot('spanish-1', 4, 3)],
    }),
    buildCourse({
      id: 'tennis',
      name: 'Tennis',
      room: 'Court 2',
      color: 'red',
      credits: 1,
      slots: [buildWeeklySlot('tennis-1', 5, 4)],
    }),
  ];
}

function selectStatus(sessionIndex: number): AttendanceStatus {
  if (sessionIndex % 9 === 2) return 'absent';
  return sessionIndex % 9 === 6 ? 'cancelled' : 'attended';
}

/** Leaves the last UNRECORDED_DAY_COUNT days unrecorded. */
function buildAttendanceRecords(timetable: Timetable, today: LocalDate): AttendanceRecord[] {
  return timetable.courses.flatMap((course) =>
    listSessionHistory(selectCourse(timetable, course.id), addDays(today, -UNRECORDED_DAY_COUNT - 1)).map(
      ({ slotId, scheduledDate }, index) => ({ slotId, scheduledDate, status: selectStatus(index) }),
    ),
  );
}

function buildAssignments(today: LocalDate): Assignment[] {
  const getDeadline = (dayOffset: number, time: TimeOfDay = '23:59'): number =>
    toInstant(addDays(today, dayOffset), time);
  return [
    buildAssignment({
      title: 'Problem set 4',
      kind: 'submission',
      courseId: 'statistics',
      deadline: getDeadline(-7),
      doneAt: getDeadline(-8),
    }),
    buildAssignment({ title: 'Lab report 4', courseId: 'chemistry', deadline: getDeadline(-1) }),
    buildAssignment({
      title: 'Problem set 5',
      kind: 'submission',
      courseId: 'statistics',
      deadline: getDeadline(0),
      memo: 'Chapter 7, exercises 1–12.',
      reminderOffsetsMinutes: [60],
    }),
    buildAssignment({
      title: 'Vocabulary quiz',
      kind: 'quiz',
      courseId: 'spanish',
      deadline: getDeadline(4, '13:00'),
      reminderOffsetsMinutes: [1440],
    }),
    buildAssignment({
      title: 'Slides: Meiji reforms',
      kind: 'presentation',
      courseId: 'history',
      deadline: getDeadline(5),
    }),
    buildAssignment({
      title: 'Graph search exercise',
      kind: 'submission',
      courseId: 'algorithms',
      deadline: getDeadline(6),
    }),
    buildAssignment({
      title: 'Midterm essay',
      courseId: 'economics',
      deadline: getDeadline(18),
      reminderOffsetsMinutes: [1440, 180],
    }),
  ];
}

function buildPlans(today: LocalDate): Plan[] {
  const buildTiming = (dayOffset: number, startTime: TimeOfDay, endTime: TimeOfDay): Plan['timing'] => {
    const date = addDays(today, dayOffset);
    return { kind: 'timed', start: toInstant(date, startTime), end: toInstant(date, endTime) };
  };
  return [
    ...[-7, 0, 7, 14].map((dayOffset) =>
      buildPlan({
        title: 'Café shift',
        location: 'Station Café',
        seriesId: 'cafe-shifts',
        reminderOffsetMinutes: 60,
        timing: buildTiming(dayOffset, '18:00', '22:00'),
      }),
    ),
    buildPlan({
      title: 'Film club',
      category: 'club',
      location: 'Student Union',
      timing: buildTiming(-2, '19:00', '21:30'),
    }),
    buildPlan({ title: 'Birthday dinner', category: 'friends', timing: buildTiming(5, '19:00', '22:00') }),
    buildPlan({
      title: 'Hiking trip',
      category: 'friends',
      timing: { kind: 'allDay', startDate: addDays(today, 12), endDate: addDays(today, 13) },
    }),
  ];
}

/** A 16-week term in which `today` falls in week `currentWeekNumber`. Week 9 is a break. */
export function buildSemesterSample(today: LocalDate, currentWeekNumber: number): SampleData {
  const termStart = addDays(getStartOfWeek(today, MONDAY), -7 * (currentWeekNumber - 1));
  const term = { from: termStart, to: addDays(termStart, TERM_DAY_COUNT - 1) };
  const timetable = buildTimetable({
    title: 'Sample semester',
    createdAt: toInstant(termStart, '09:00'),
    term,
    courses: buildCourses(getDateInTermWeek(term, 7, 4)),
    holidays: [
      buildHoliday({
        name: 'Reading week',
        startDate: getDateInTermWeek(term, 9, 1),
        endDate: getDateInTermWeek(term, 9, 0),
      }),
    ],
    substituteDays: [{ date: getDateInTermWeek(term, 10, 4), sourceDate: getDateInTermWeek(term, 9, 1) }],
    overrides: [
      buildOverride({ slotId: 'english-1', scheduledDate: getDateInTermWeek(term, 6, 1), room: 'Library 3F' }),
      buildOverride({ slotId: 'seminar-1', scheduledDate: getDateInTermWeek(term, 6, 3), isCancelled: true }),
    ],
  });
  return {
    timetables: [{ ...timetable, attendanceRecords: buildAttendanceRecords(timetable, today) }],
    assignments: buildAssignments(today),
    plans: buildPlans(today),
  };
}
