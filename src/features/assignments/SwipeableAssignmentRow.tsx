import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { SwipeableRow } from '../../ui/SwipeableRow';
import { AssignmentRow, type AssignmentRowProps } from './AssignmentRow';
import { useAssignmentActions } from './useAssignmentActions';

export function SwipeableAssignmentRow({ assignment, ...rowProps }: AssignmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { toggleDone, deleteWithUndo } = useAssignmentActions();
  const toggleAction =
    assignment.doneAt === null
      ? ({ name: 'complete', label: t('assignments.actions.complete'), icon: Check, color: 'success' } as const)
      : ({ name: 'reopen', label: t('assignments.actions.reopen'), icon: Undo2, color: 'accent' } as const);

  return (
    <SwipeableRow
      itemKey={assignment.id}
      leadingAction={{ ...toggleAction, onAction: () => toggleDone(assignment) }}
      trailingAction={{
        name: 'delete',
        label: t('common.delete'),
        icon: Trash,
        color: 'danger',
        onAction: () => void deleteWithUndo(assignment),
      }}
    >
      <AssignmentRow assignment={assignment} {...rowProps} />
    </SwipeableRow>
  );
}
