import { listUnique } from '../collections';
import { getEarlierDate, getWeekday } from '../dates';
import type { Timetable } from '../model';
import { getMaxRepeatDate, listRepeatDates } from '../series';
import { getSessionStart, listSessions, selectCourse } from '../sessions';
import { toInstant, toLocalDate, toTimeOfDay, type Instant } from '../times';
import type { AssignmentInput } from './assignmentForm';

type RepeatSettings = Pick<AssignmentInput, 'repeat' | 'repeatUntil' | 'deadline' | 'courseId'>;

/** Returns the deadlines after the first, in ascending order. `timetable` is the one that contains the course. */
export function listRepeatDeadlines(settings: RepeatSettings, timetable: Timetable | null): Instant[] {
  switch (settings.repeat) {
    case 'never':
      return [];
    case 'weekly':
      return listWeeklyDeadlines(settings);
    case 'eachSession':
      return listSessionDeadlines(settings, timetable);
  }
}

function listWeeklyDeadlines({ deadline, repeatUntil }: RepeatSettings): Instant[] {
  const firstDate = toLocalDate(deadline);
  return listRepeatDates(firstDate, { intervalWeeks: 1, weekdays: [getWeekday(firstDate)], until: repeatUntil })
    .slice(1)
    .map((date) => toInstant(date, toTimeOfDay(deadline)));
}

function listSessionDeadlines(
  { deadline, repeatUntil, courseId }: RepeatSettings,
  timetable: Timetable | null,
): Instant[] {
  if (timetable === null || courseId === null) return [];
  const from = toLocalDate(deadline);
  const to = getEarlierDate(repeatUntil, getMaxRepeatDate(from));
  const sessionStarts = listSessions(selectCourse(timetable, courseId), { from, to })
    .filter((session) => !session.isCancelled && !session.slot.isExam)
    .map(getSessionStart);
  return listUnique(sessionStarts).filter((start) => start > deadline);
}
