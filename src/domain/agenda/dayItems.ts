import type { Agenda } from './agenda';
import type { LocalDate } from '../dates';
import type { AssignmentWithCourse, Plan } from '../model';
import { getPlanTimesOnDate } from '../plans/plans';
import { getSessionId, type Session } from '../sessions';
import { compareStrings } from '../text';
import { FIRST_MINUTE_OF_DAY, toTimeOfDay } from '../times';

export type DayItem =
  | { kind: 'session'; id: string; session: Session }
  | { kind: 'assignment'; id: string; assignment: AssignmentWithCourse }
  | { kind: 'plan'; id: string; plan: Plan };

/** Precedes every time of day in string order. */
const ALL_DAY_SORT_KEY = '';

function getSortKey(item: DayItem, date: LocalDate): string {
  if (item.kind === 'session') return item.session.startTime;
  if (item.kind === 'assignment') return toTimeOfDay(item.assignment.deadline);
  const { startTime, endTime } = getPlanTimesOnDate(item.plan.timing, date);
  if (startTime === null && endTime === null) return ALL_DAY_SORT_KEY;
  return startTime ?? FIRST_MINUTE_OF_DAY;
}

/** Merges the `agenda` of `date` into one list: plans that fill the day first, then everything by time. */
export function listDayItems({ sessions, assignments, plans }: Agenda, date: LocalDate): DayItem[] {
  const items: DayItem[] = [
    ...sessions.map((session) => ({ kind: 'session' as const, id: getSessionId(session), session })),
    ...plans.map((plan) => ({ kind: 'plan' as const, id: plan.id, plan })),
    ...assignments.map((assignment) => ({ kind: 'assignment' as const, id: assignment.id, assignment })),
  ];
  return items.sort((first, second) => compareStrings(getSortKey(first, date), getSortKey(second, date)));
}
