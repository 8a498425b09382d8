import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { hasAssignments } from '../../database/assignmentList';
import type { AssignmentStatusFilter } from '../../domain/assignments/assignmentGroups';
import { useTranslation } from '../../i18n/I18nProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

type AssignmentEmptyStateProps = {
  status: AssignmentStatusFilter;
  /** The name of the filtered course. */
  courseName: string | undefined;
  onClearCourse: () => void;
};

export function AssignmentEmptyState({ status, courseName, onClearCourse }: AssignmentEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const hasAnyAssignment = useDatabaseQuery(['hasAssignments'], hasAssignments);

  if (courseName !== undefined) {
    return (
      <EmptyState
        icon={ListFilter}
        title={t('assignments.empty.courseTitle')}
        message={t('assignments.empty.courseMessage', { name: courseName })}
      >
        <Button variant="secondary" label={t('assignments.empty.showAllCourses')} onPress={onClearCourse} />
      </EmptyState>
    );
  }
  if (status === 'done') {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('assignments.empty.doneTitle')}
        message={t('assignments.empty.doneMessage')}
      />
    );
  }
  if (hasAnyAssignment) {
    return (
      <EmptyState
        icon={CheckCheck}
        tint="success"
        title={t('assignments.empty.incompleteTitle')}
        message={t('assignments.empty.incompleteMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={ListTodo}
      title={t('assignments.empty.firstTitle')}
      message={t('assignments.empty.firstMessage')}
    />
  );
}
