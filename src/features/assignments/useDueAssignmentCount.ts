import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { countDueAssignments } from '../../database/assignmentList';
import { useToday } from '../../services/NowProvider';

/** Counts the incomplete assignments that are overdue or due today. */
export function useDueAssignmentCount(): number {
  const today = useToday();
  return useDatabaseQuery(['dueAssignmentCount', today], (database) => countDueAssignments(database, today));
}
