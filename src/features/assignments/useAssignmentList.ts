import { useState } from 'react';

import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { loadAssignmentList } from '../../database/assignmentList';
import type { AssignmentStatusFilter } from '../../domain/assignments/assignmentGroups';
import { useNow, useToday } from '../../services/NowProvider';
import { buildListItems, type AssignmentListItem } from './listItems';

/** A short first page keeps today's assignments near the top of the list. */
const INITIAL_OVERDUE_LIMIT = 10;
const PAGE_SIZE = 50;

type PagedAssignmentList = { items: AssignmentListItem[]; loadMoreOverdue(): void; loadMoreEarlier(): void };

/** The minute tick regroups the loaded assignments; only a new date or a commit runs the query again. */
export function useAssignmentList(status: AssignmentStatusFilter, courseId: string | null): PagedAssignmentList {
  const now = useNow();
  const today = useToday();
  const [overdueLimit, setOverdueLimit] = useState(INITIAL_OVERDUE_LIMIT);
  const [earlierLimit, setEarlierLimit] = useState(PAGE_SIZE);
  const query = { status, courseId, today, overdueLimit, earlierLimit };
  const list = useDatabaseQuery(['assignmentList', query], (database) => loadAssignmentList(database, query));

  return {
    items: buildListItems(list, now),
    loadMoreOverdue: () => setOverdueLimit(overdueLimit + PAGE_SIZE),
    loadMoreEarlier: () => setEarlierLimit(list.hasMoreEarlier ? earlierLimit + PAGE_SIZE : earlierLimit),
  };
}
