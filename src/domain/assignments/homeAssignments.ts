import { addDays, toSingleDateRange, type LocalDate } from '../dates';
import type { Assignment } from '../model';
import { toInstantRange, type Instant } from '../times';

const DUE_SOON_DAY_COUNT = 3;
const MAX_LISTED_OVERDUE_COUNT = 5;

/** Home lists deadlines before the returned instant: the end of the third day after `today`. */
export function getDueSoonEnd(today: LocalDate): Instant {
  return toInstantRange({ from: today, to: addDays(today, DUE_SOON_DAY_COUNT) }).end;
}

/** Returns how many of the oldest `assignments` Home replaces with a link, so that a backlog cannot bury today. */
export function countHiddenOverdue(assignments: readonly Assignment[], today: LocalDate): number {
  const { start } = toInstantRange(toSingleDateRange(today));
  return Math.max(0, assignments.filter((assignment) => assignment.deadline < start).length - MAX_LISTED_OVERDUE_COUNT);
}
