import { writeCalendar, type OutputEvent } from '../calendar-file/writeCalendar';
import { addDays, DAYS_PER_WEEK, getStartOfWeek, MONDAY } from '../dates';
import type { AssignmentWithCourse, Plan, Timetable } from '../model';
import {
  findTimetableSpan,
  getSessionEnd,
  getSessionId,
  getSessionStart,
  listSessions,
  type Session,
} from '../sessions';
import { toLocalDate, type Instant } from '../times';

export type ExportRecords = { timetable: Timetable | null; assignments: AssignmentWithCourse[]; plans: Plan[] };

/** A timetable without term dates repeats for ever, so its export covers this many weeks from the current one. */
const OPEN_TERM_WEEK_COUNT = 26;

function listExportedSessions(timetable: Timetable, now: Instant): Session[] {
  const monday = getStartOfWeek(toLocalDate(now), MONDAY);
  const term = timetable.term ?? { from: monday, to: addDays(monday, OPEN_TERM_WEEK_COUNT * DAYS_PER_WEEK - 1) };
  return listSessions(timetable, findTimetableSpan(timetable, term) ?? term);
}

function convertSession(session: Session): OutputEvent {
  const { course, slot } = session;
  return {
    uid: getSessionId(session),
    title: slot.label ? `${course.name} (${slot.label})` : course.name,
    location: session.room,
    description: course.memo,
    timing: { kind: 'timed', start: getSessionStart(session), end: getSessionEnd(session) },
    isCancelled: session.isCancelled,
    metadata: { kind: slot.isExam ? 'exam' : 'session', courseName: course.name, detail: slot.label ?? '' },
  };
}

function convertAssignment({ id, title, memo, deadline, kind, course }: AssignmentWithCourse): OutputEvent {
  return {
    uid: id,
    title,
    location: null,
    description: memo,
    timing: { kind: 'timed', start: deadline, end: deadline },
    isCancelled: false,
    metadata: { kind: 'assignment', courseName: course?.name ?? '', detail: kind },
  };
}

function convertPlan({ id, title, location, memo, timing, category }: Plan): OutputEvent {
  const metadata = { kind: 'plan', courseName: '', detail: category } as const;
  return { uid: id, title, location, description: memo, timing, isCancelled: false, metadata };
}

/** Returns the text of an .ics file, or null when there is nothing to export. */
export function exportCalendar({ timetable, assignments, plans }: ExportRecords, now: Instant): string | null {
  const sessions = timetable ? listExportedSessions(timetable, now) : [];
  const events = [...sessions.map(convertSession), ...assignments.map(convertAssignment), ...plans.map(convertPlan)];
  return events.length === 0 ? null : writeCalendar(timetable?.title ?? '', events, now);
}
