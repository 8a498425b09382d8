import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LocalDate, Weekday } from '../src/domain/dates';
import type { Holiday, SubstituteDay, Timetable } from '../src/domain/model';
import type { TimeOfDay, TimeRange } from '../src/domain/times';
import {
  buildCourse,
  buildHoliday,
  buildPeriodTime,
  buildSlot,
  buildTimetable,
  buildWeeklyRecurrence,
} from './builders';

export const SEMESTER_NAMES = ['dresden', 'tsukuba', 'valparaiso'] as const;

type SemesterName = (typeof SEMESTER_NAMES)[number];
type SemesterSlot = { weekday: Weekday; weekNumbers: number[] | null } & (
  { periodFrom: number; periodTo: number } | TimeRange
);
type ExpectedSession = { title: string; start: string; end: string; location: string };

export type Semester = {
  title: string;
  termStart: LocalDate;
  termEnd: LocalDate;
  periodTimes: { period: number; start: TimeOfDay; end: TimeOfDay }[];
  holidays: Pick<Holiday, 'startDate' | 'endDate'>[];
  substituteDays: SubstituteDay[];
  courses: { name: string; room: string; credits: number; slots: SemesterSlot[] }[];
};

function readFixture(fileName: string): unknown {
  return JSON.parse(readFileSync(join('test', 'fixtures', 'semesters', fileName), 'utf8'));
}

export function readSemester(name: SemesterName): Semester {
  return readFixture(`${name}.json`) as Semester;
}

export function readExpectedSessions(name: SemesterName): ExpectedSession[] {
  const { occurrences } = readFixture(`${name}.expected.json`) as { occurrences: ExpectedSession[] };
  return occurrences.map(({ title, start, end, location }) => ({ title, start, end, location }));
}

export function buildSemesterTimetable(semester: Semester): Timetable {
  return buildTimetable({
    title: semester.title,
    term: { from: semester.termStart, to: semester.termEnd },
    periods: semester.periodTimes.map(({ start, end }) => ({ startTime: start, endTime: end })),
    holidays: semester.holidays.map((holiday) => buildHoliday(holiday)),
    substituteDays: semester.substituteDays,
    courses: semester.courses.map(({ slots, ...course }) =>
      buildCourse({
        ...course,
        slots: slots.map((slot) =>
          buildSlot({
            recurrence: buildWeeklyRecurrence(slot.weekday, slot.weekNumbers),
            time:
              'periodFrom' in slot
                ? buildPeriodTime(slot.periodFrom, slot.periodTo)
                : { kind: 'customTime', startTime: slot.startTime, endTime: slot.endTime },
          }),
        ),
      }),
    ),
  });
}
