import { addDays, toSingleDateRange, type LocalDate } from '../domain/dates';
import type { Plan } from '../domain/model';
import { loadDueAssignments, type BoundedAssignments } from './assignmentList';
import type { Database } from './database';
import { listPlansInRange } from './plans';

export type HomeItems = BoundedAssignments & { plans: Plan[] };

const DUE_SOON_DAY_COUNT = 3;

/** Home replaces the older overdue assignments with a link, so that today's stay near the top. */
const MAX_LISTED_OVERDUE_COUNT = 5;

export function loadHomeItems(database: Database, today: LocalDate): HomeItems {
  const dueSoonRange = { from: today, to: addDays(today, DUE_SOON_DAY_COUNT) };
  return {
    ...loadDueAssignments(database, dueSoonRange, MAX_LISTED_OVERDUE_COUNT),
    plans: listPlansInRange(database, toSingleDateRange(today)),
  };
}
