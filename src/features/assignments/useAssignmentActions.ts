import { useStore } from '../../commands/StoreProvider';
import { useCommand } from '../../commands/useCommand';
import { useUndoOffer } from '../../commands/useUndoOffer';
import { deleteAssignment, listFollowingAssignments, restoreAssignments } from '../../database/assignmentCommands';
import { completeAssignment, reopenAssignment } from '../../database/assignments';
import type { Assignment } from '../../domain/model';
import type { SeriesScope } from '../../domain/series';
import type { Instant } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { useSeriesScopeChoice } from '../series/useSeriesScopeChoice';

type AssignmentActions = {
  toggleDone(assignment: Assignment): void;
  /** Resolves to false when the user cancels or the write fails. */
  deleteWithUndo(assignment: Assignment): Promise<boolean>;
  /** Asks only when later assignments of the series exist. Resolves to null when the user cancels. */
  chooseScope(assignment: Assignment, action: 'save' | 'delete'): Promise<SeriesScope | null>;
};

/** Reminders derive from the stored assignments, so Undo restores them too. */
export function useAssignmentActions(): AssignmentActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { database } = useStore();
  const runCommand = useCommand();
  const offerUndo = useUndoOffer();
  const chooseSeriesScope = useSeriesScopeChoice();

  function markDone({ id, title }: Assignment): void {
    if (runCommand((transaction, now) => completeAssignment(transaction, id, now)).kind === 'failed') return;
    haptics.playSuccess();
    offerUndo(t('assignments.actions.completed', { title }), (transaction) => reopenAssignment(transaction, id));
  }

  function markIncomplete({ id, title }: Assignment, doneAt: Instant): void {
    if (runCommand((transaction) => reopenAssignment(transaction, id)).kind === 'failed') return;
    haptics.playSelection();
    offerUndo(t('assignments.actions.reopened', { title }), (transaction) =>
      completeAssignment(transaction, id, doneAt),
    );
  }

  function toggleDone(assignment: Assignment): void {
    if (assignment.doneAt === null) markDone(assignment);
    else markIncomplete(assignment, assignment.doneAt);
  }

  async function chooseScope(assignment: Assignment, action: 'save' | 'delete'): Promise<SeriesScope | null> {
    return listFollowingAssignments(database, assignment).length === 0 ? 'single' : chooseSeriesScope(action);
  }

  async function deleteWithUndo(assignment: Assignment): Promise<boolean> {
    const scope = await chooseScope(assignment, 'delete');
    if (scope === null) return false;
    const result = runCommand((transaction) => deleteAssignment(transaction, assignment.id, scope));
    if (result.kind === 'failed') return false;
    const deletedAssignments = result.value;
    const message =
      deletedAssignments.length > 1
        ? t('assignments.actions.deletedSeries', { count: deletedAssignments.length })
        : t('assignments.actions.deleted', { title: assignment.title });
    offerUndo(message, (transaction) => restoreAssignments(transaction, deletedAssignments));
    return true;
  }

  return { toggleDone, deleteWithUndo, chooseScope };
}
