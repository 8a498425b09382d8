import { useCommand } from '../../commands/useCommand';
import { saveCourse, type SaveCourseMode } from '../../database/courseCommands';
import type { Course } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { useRequestReminderPermission } from '../reminders/useRequestReminderPermission';

/** The returned function returns true once `course` is stored, and otherwise shows the cause. */
export function useSaveCourse(): (course: Course, mode: SaveCourseMode) => boolean {
  const runCommand = useCommand();
  const requestReminderPermission = useRequestReminderPermission();
  const { toast } = useServices();
  const { t } = useTranslation();

  return function storeCourse(course, mode) {
    const result = runCommand((database, now) => saveCourse(database, course, mode, now));
    if (result.kind === 'failed') return false;
    const { value } = result;
    if (value.kind === 'notFound') toast.showError(t('courses.notFound'));
    if (value.kind === 'slotConflict') toast.showError(t('courses.conflict', { name: value.courseName }));
    if (value.kind === 'saved' && course.notifyEnabled) void requestReminderPermission();
    return value.kind === 'saved';
  };
}
