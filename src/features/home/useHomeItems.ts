import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { listIncompleteAssignmentsDueBefore } from '../../database/assignments';
import { listPlansInRange } from '../../database/plans';
import { toSingleDateRange, type LocalDate } from '../../domain/dates';
import { getDueSoonEnd } from '../../domain/assignments/homeAssignments';
import type { AssignmentWithCourse, Plan } from '../../domain/model';

export function useHomeItems(today: LocalDate): { assignments: AssignmentWithCourse[]; plans: Plan[] } {
  return useDatabaseQuery(['homeItems', today], (database) => ({
    assignments: listIncompleteAssignmentsDueBefore(database, getDueSoonEnd(today)),
    plans: listPlansInRange(database, toSingleDateRange(today)),
  }));
}
