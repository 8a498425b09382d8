/** What the grid shows for one week, independent of the screen size. */
import {
  advanceToWeekday,
  getWeekday,
  getWeekRange,
  listDates,
  MONDAY,
  WEEKEND_DAYS,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { Course, CourseSlot, Holiday, SubstituteDay, Timetable } from '../model';
import { resolveSlotTime } from '../periods';
import { getSessionId, listSessions, type Session } from '../sessions';
import { listCurrentSlots } from '../courses/slots';
import { countTermWeeks, findHoliday, findSubstituteDay, getWeekNumber, isDateInTerm } from '../terms';
import { doTimeRangesOverlap, type TimeRange } from '../times';

/** `session` is null for a weekly slot that does not meet in the week. */
export type GridEntry = TimeRange & {
  id: string;
  course: Course;
  slot: CourseSlot;
  room: string | null;
  session: Session | null;
};

export type GridDay = {
  date: LocalDate;
  holiday: Holiday | undefined;
  substituteDay: SubstituteDay | undefined;
  entries: GridEntry[];
};

export type GridWeek = {
  /** Null without a term and outside it. */
  weekNumber: number | null;
  /** From the first column to the last. */
  range: DateRange;
  days: GridDay[];
  /** The courses that have no entry in any column. */
  unlistedCourses: Course[];
};

/** Returns `today` inside the term, otherwise the nearest class day of the term. */
export function findInitialGridDate({ term, days, holidays }: Timetable, today: LocalDate): LocalDate {
  if (term === null || isDateInTerm(today, term)) return today;
  const classDates = listDates(term).filter(
    (date) => days.includes(getWeekday(date)) && findHoliday(holidays, date) === undefined,
  );
  return today < term.from ? (classDates[0] ?? term.from) : (classDates.at(-1) ?? term.to);
}

export function sumCredits(courses: readonly Course[]): number {
  return courses.reduce((total, course) => total + course.credits, 0);
}

export function buildGridWeek(timetable: Timetable, firstDate: LocalDate, showWeekend: boolean): GridWeek {
  const weekRange = getWeekRange(firstDate);
  const sessions = listSessions(timetable, weekRange);
  const meetingSlotIds = new Set(sessions.map((session) => session.slotId));
  const visibleWeekdays = [...timetable.days, ...(showWeekend ? WEEKEND_DAYS : [])];

  const days = listDates(weekRange)
    .filter((date) => visibleWeekdays.includes(getWeekday(date)) || sessions.some((session) => session.date === date))
    .map((date) => {
      const entries = sessions.filter((session) => session.date === date).map(toSessionEntry);
      for (const entry of listWeeklyEntries(timetable, date)) {
        const isTimeFree = !entries.some((other) => doTimeRangesOverlap(other, entry));
        if (isTimeFree && !meetingSlotIds.has(entry.slot.id)) entries.push(entry);
      }
      return {
        date,
        holiday: findHoliday(timetable.holidays, date),
        substituteDay: findSubstituteDay(timetable.substituteDays, date),
        entries,
      };
    });

  const listedCourseIds = new Set(days.flatMap((day) => day.entries.map((entry) => entry.course.id)));
  return {
    weekNumber: findWeekNumber(timetable.term, firstDate),
    range: { from: days[0]?.date ?? weekRange.from, to: days.at(-1)?.date ?? weekRange.to },
    days,
    unlistedCourses: timetable.courses.filter((course) => !listedCourseIds.has(course.id)),
  };
}

/** A displayed week that starts on Saturday or Sunday takes the number of its Monday. */
function findWeekNumber(term: DateRange | null, firstDate: LocalDate): number | null {
  if (term === null) return null;
  const weekNumber = getWeekNumber(term, advanceToWeekday(firstDate, MONDAY));
  return weekNumber >= 1 && weekNumber <= countTermWeeks(term) ? weekNumber : null;
}

function toSessionEntry(session: Session): GridEntry {
  const { course, slot, room, startTime, endTime } = session;
  return { id: getSessionId(session), course, slot, room, startTime, endTime, session };
}

/** Returns the number of weeks from `date` to the nearest listed week of `slot`; 0 when it has no week list. */
function countWeeksToNearestMeeting({ recurrence }: CourseSlot, term: DateRange | null, date: LocalDate): number {
  if (term === null || recurrence.kind === 'oneDate' || recurrence.weekNumbers === null) return 0;
  return Math.min(...recurrence.weekNumbers.map((weekNumber) => Math.abs(weekNumber - getWeekNumber(term, date))));
}

/** Returns an entry without a session for each current weekly slot on the weekday of `date`, nearest meeting first. */
function listWeeklyEntries({ courses, periods, term }: Timetable, date: LocalDate): GridEntry[] {
  const weekday = getWeekday(date);
  const getDistance = ({ slot }: GridEntry): number => countWeeksToNearestMeeting(slot, term, date);
  const entries = courses.flatMap((course) =>
    listCurrentSlots(course)
      .filter(({ recurrence }) => recurrence.kind === 'weekly' && recurrence.weekday === weekday)
      .map((slot) => ({
        ...resolveSlotTime(slot.time, periods),
        id: slot.id,
        course,
        slot,
        room: slot.room ?? course.room,
        session: null,
      })),
  );
  return entries.sort((first, second) => getDistance(first) - getDistance(second));
}
