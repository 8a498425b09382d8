import { countDaysBetween, type LocalDate } from '../dates';
import type { Timetable } from '../model';
import { findHoliday } from '../terms';

/** Why a date has no session. */
export type FreeDayReason =
  | { kind: 'termEnded' }
  | { kind: 'noCourses' }
  | { kind: 'beforeTerm'; remainingDayCount: number }
  | { kind: 'holiday'; name: string | null }
  | { kind: 'noSessions' };

export function getFreeDayReason({ term, holidays, courses }: Timetable, date: LocalDate): FreeDayReason {
  if (term !== null && date > term.to) return { kind: 'termEnded' };
  if (courses.length === 0) return { kind: 'noCourses' };
  if (term !== null && date < term.from)
    return { kind: 'beforeTerm', remainingDayCount: countDaysBetween(date, term.from) };
  const holiday = findHoliday(holidays, date);
  return holiday === undefined ? { kind: 'noSessions' } : { kind: 'holiday', name: holiday.name };
}
