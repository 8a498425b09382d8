import { useStore } from '../../commands/StoreProvider';
import { useCommand } from '../../commands/useCommand';
import { listCourseAssignments } from '../../database/assignments';
import { deleteCourse } from '../../database/courseCommands';
import type { Course } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useAssignmentDeletionChoice } from './useAssignmentDeletionChoice';

/** The returned function asks for confirmation, and resolves to true once `course` is deleted. */
export function useDeleteCourse(): (course: Course) => Promise<boolean> {
  const { database } = useStore();
  const runCommand = useCommand();
  const chooseAssignmentDeletion = useAssignmentDeletionChoice();
  const { t } = useTranslation();

  return async function confirmAndDeleteCourse({ id, name }) {
    const choice = await chooseAssignmentDeletion({
      title: t('courses.deleteTitle', { name }),
      message: t('courses.deleteMessage'),
      assignmentCount: listCourseAssignments(database, id).length,
    });
    return choice !== null && runCommand((transaction) => deleteCourse(transaction, id, choice)).kind === 'committed';
  };
}
