/** Decides which stored sessions of a class an import replaces, and which it keeps. */
import { listCurrentSlots } from '../courses/slots';
import { findDateSpan, getEarlierDate, getLaterDate, isDateInRange, type DateRange, type LocalDate } from '../dates';
import type { Course, Timetable } from '../model';
import { findTimetableSpan, listSessions, type Session } from '../sessions';
import { toLabel } from './buildSlots';
import type { Meeting } from './types';

/** The sessions that a file describes. A feed may omit past days, and exams often have a file of their own. */
export type FileScope = { range: DateRange; hasClasses: boolean; hasExams: boolean };

export function findFileScope(meetings: readonly Meeting[], range: DateRange, today: LocalDate): FileScope {
  const firstDate = findDateSpan(meetings.map(({ date }) => date))?.from ?? range.from;
  return {
    range: { from: getLaterDate(range.from, getEarlierDate(firstDate, today)), to: range.to },
    hasClasses: meetings.some(({ isExam }) => !isExam),
    hasExams: meetings.some(({ isExam }) => isExam),
  };
}

/** Returns the stored sessions of `course` that lie outside `scope`. `meetings` are those of the course in the file. */
export function listKeptMeetings(
  timetable: Timetable,
  course: Course,
  meetings: readonly Meeting[],
  { range, hasClasses, hasExams }: FileScope,
): Meeting[] {
  const courseTimetable = {
    ...timetable,
    courses: [{ ...course, slots: listCurrentSlots(course) }],
    substituteDays: [],
    attendanceRecords: [],
  };
  const span = findTimetableSpan(courseTimetable, timetable.term);
  if (!span) return [];
  const fullLabels = new Map(meetings.map(({ label }) => [toLabel(label), label]));
  const isReplaced = ({ date, slot }: Session): boolean =>
    isDateInRange(date, range) && ((slot.isExam ? hasExams : hasClasses) || fullLabels.has(slot.label));
  return listSessions(courseTimetable, span)
    .filter((session) => !isReplaced(session))
    .map(({ date, startTime, endTime, room, isCancelled, slot }) => ({
      date,
      startTime,
      endTime,
      isCancelled,
      title: slot.id,
      label: fullLabels.get(slot.label) ?? slot.label ?? '',
      topic: '',
      location: room ?? '',
      isExam: slot.isExam,
    }));
}
