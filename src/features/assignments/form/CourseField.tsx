import type { ReactElement } from 'react';

import type { Course } from '../../../domain/model';
import { useLocalization } from '../../../i18n/I18nProvider';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/ListRow';
import { useCourseMenu } from '../useCourseMenu';

type CourseFieldProps = {
  courses: readonly Course[];
  course: Course | undefined;
  onChange: (courseId: string | null) => void;
};

export function CourseField({ courses, course, onChange }: CourseFieldProps): ReactElement {
  const { t, format } = useLocalization();
  const openCourseMenu = useCourseMenu();
  const title = t('assignments.form.course');
  const nullLabel = t('assignments.form.noCourse');

  return (
    <ListRow
      title={title}
      accessibilityLabel={format.compactList([title, course?.name ?? nullLabel])}
      value={course ? undefined : nullLabel}
      trailing={course && <Badge label={course.name} tint={course.color} />}
      hasChevron
      onPress={() =>
        void openCourseMenu({ title, nullLabel, courses, selectedCourseId: course?.id ?? null, onSelect: onChange })
      }
    />
  );
}
