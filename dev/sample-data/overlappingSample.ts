import { addDays, type LocalDate, type Weekday } from '../../src/domain/dates';
import { COURSE_COLORS } from '../../src/domain/model';
import type { TimeOfDay } from '../../src/domain/times';
import { buildCourse, buildSlot, buildTimetable, buildWeeklyRecurrence } from '../../test/builders';
import type { SampleData } from './sampleData';

const COURSE_TIMES: [name: string, weekdays: Weekday[], startTime: TimeOfDay, endTime: TimeOfDay][] = [
  ['CS 2040 Data Structures and Algorithms', [1, 3], '08:15', '10:00'],
  ['Wahrscheinlichkeitstheorie', [1, 4], '09:00', '11:30'],
  ['Introduction to Macroeconomics', [2, 4], '10:00', '11:15'],
  ['Thermodynamics', [4], '10:30', '12:00'],
  ['Academic Writing', [4, 5], '10:45', '12:15'],
  ['Research Methods', [4], '11:00', '13:00'],
  ['Office hour', [2], '13:00', '13:20'],
  ['Organic Chemistry Laboratory', [3, 5], '13:30', '17:20'],
  ['線形代数学演習', [3], '14:00', '15:30'],
  ['Evening Seminar', [1], '19:00', '20:30'],
];

/** A timetable like an imported one: long names, custom times, overlaps, and a course without slots. */
export function buildOverlappingSample(today: LocalDate): SampleData {
  const courses = COURSE_TIMES.map(([name, weekdays, startTime, endTime], index) =>
    buildCourse({
      name,
      room: `Science Centre ${101 + index}`,
      color: COURSE_COLORS[index] ?? 'indigo',
      slots: weekdays.map((weekday) =>
        buildSlot({ recurrence: buildWeeklyRecurrence(weekday), time: { kind: 'customTime', startTime, endTime } }),
      ),
    }),
  );
  const timetable = buildTimetable({
    title: 'Imported semester',
    term: { from: addDays(today, -35), to: addDays(today, 70) },
    courses: [...courses, buildCourse({ name: 'Online Ethics Module', slots: [] })],
  });
  return { timetables: [timetable], assignments: [], plans: [] };
}
