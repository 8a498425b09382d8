import type { Course } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

type CourseMenuOptions = {
  title: string;
  /** The label of the first item, whose `courseId` is null. */
  nullLabel: string;
  courses: readonly Course[];
  selectedCourseId: string | null;
  onSelect: (courseId: string | null) => void;
};

export function useCourseMenu(): (options: CourseMenuOptions) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return async function openCourseMenu({ title, nullLabel, courses, selectedCourseId, onSelect }) {
    const options = [{ id: null, name: nullLabel }, ...courses];
    const selectedOption = await dialogs.showMenu({
      title,
      items: options.map((option) => ({
        value: option,
        label: option.name,
        isSelected: option.id === selectedCourseId,
      })),
      cancelLabel: t('common.cancel'),
    });
    if (selectedOption !== null) onSelect(selectedOption.id);
  };
}
