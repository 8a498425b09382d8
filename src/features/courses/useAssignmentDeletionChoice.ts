import type { AssignmentDeletionChoice } from '../../database/courseCommands';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

/** `title` and `message` describe the course or timetable that is about to be deleted. */
type DeletionPrompt = { title: string; message: string; assignmentCount: number };

/**
 * The returned function confirms a deletion in one dialog, and resolves to null when the user cancels.
 * It asks about assignments only when `assignmentCount` is above 0.
 */
export function useAssignmentDeletionChoice(): (prompt: DeletionPrompt) => Promise<AssignmentDeletionChoice | null> {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return function chooseAssignmentDeletion({ title, message, assignmentCount }) {
    const cancelLabel = t('common.cancel');
    if (assignmentCount === 0) {
      const choices = [{ value: 'keep', label: t('common.delete'), isDestructive: true }] as const;
      return dialogs.choose({ title, message, cancelLabel, choices });
    }
    return dialogs.choose<AssignmentDeletionChoice>({
      title,
      message: t('courses.assignmentChoice.message', { message, count: assignmentCount }),
      cancelLabel,
      choices: [
        { value: 'keep', label: t('courses.assignmentChoice.keep'), isDestructive: true },
        { value: 'delete', label: t('courses.assignmentChoice.delete'), isDestructive: true },
      ],
    });
  };
}
