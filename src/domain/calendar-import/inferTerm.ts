import { listUnique } from '../collections';
import { MONDAY, type DateRange } from '../dates';
import type { Course } from '../model';
import { listTermWeekNumbers } from '../courses/slots';
import { countTermWeeks, getDateInTermWeek, getWeekNumber } from '../terms';
import { isWeeklyPattern, type MeetingPattern } from './inferPatterns';

const SUNDAY = 0;

/** A break is a run of whole weeks without any meeting, next to two weeks in which some slot meets consecutively. */
export function inferBreaks(patterns: readonly MeetingPattern[], term: DateRange): DateRange[] {
  const dates = listUnique(patterns.flatMap((pattern) => pattern.meetings.map(({ date }) => date)));
  const weeksByDate = new Map(dates.map((date) => [date, getWeekNumber(term, date)]));
  const listWeeks = (pattern: MeetingPattern): number[] =>
    pattern.meetings.map(({ date }) => weeksByDate.get(date) ?? 0);
  const teachingWeeks = [...new Set(patterns.filter((pattern) => !pattern.isExam).flatMap(listWeeks))].sort(
    (first, second) => first - second,
  );
  const weekSets = patterns.filter(isWeeklyPattern).map((pattern) => new Set(listWeeks(pattern)));
  const meetsWeeklyFrom = (week: number): boolean => weekSets.some((weeks) => weeks.has(week) && weeks.has(week + 1));
  return teachingWeeks.flatMap((week, index) => {
    const nextWeek = teachingWeeks[index + 1] ?? week + 1;
    const isBreak = nextWeek > week + 1 && (meetsWeeklyFrom(week - 1) || meetsWeeklyFrom(nextWeek));
    return isBreak
      ? { from: getDateInTermWeek(term, week + 1, MONDAY), to: getDateInTermWeek(term, nextWeek - 1, SUNDAY) }
      : [];
  });
}

/** Rewrites the week lists of `course`, so that it meets in the same calendar weeks after the term has grown. */
export function keepCourseDates(course: Course, oldTerm: DateRange, newTerm: DateRange): Course {
  if (countTermWeeks(oldTerm) === countTermWeeks(newTerm)) return course;
  const weekShift = getWeekNumber(newTerm, oldTerm.from) - 1;
  const slots = course.slots.map((slot) => {
    if (slot.recurrence.kind === 'oneDate') return slot;
    const weekNumbers = (slot.recurrence.weekNumbers ?? listTermWeekNumbers(oldTerm, 'every')).map(
      (week) => week + weekShift,
    );
    return { ...slot, recurrence: { ...slot.recurrence, weekNumbers } };
  });
  return { ...course, slots };
}
