import type { ReactElement } from 'react';

import type { Course } from '../../../domain/model';
import { useLocalization } from '../../../i18n/I18nProvider';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/ListRow';
import { useOptionMenu } from '../../../ui/useOptionMenu';
import { buildCourseOptions } from '../courseOptions';

type CourseFieldProps = {
  courses: readonly Course[];
  course: Course | undefined;
  onChange: (courseId: string | null) => void;
};

export function CourseField({ courses, course, onChange }: CourseFieldProps): ReactElement {
  const { t, format } = useLocalization();
  const showOptionMenu = useOptionMenu();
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
        showOptionMenu({
          label: title,
          options: buildCourseOptions(courses, nullLabel),
          value: course?.id ?? null,
          onChange,
        })
      }
    />
  );
}
