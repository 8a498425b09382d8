import type { ReactElement } from 'react';

import type { Course } from '../../domain/model';
import { ColorBar } from '../../ui/ColorBar';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme/ThemeProvider';

/** Names the course to which a session form applies. */
export function CourseHeadingRow({ course, subtitle }: { course: Course; subtitle?: string }): ReactElement {
  const { palette } = useTheme();
  return (
    <ListRow title={course.name} subtitle={subtitle} leading={<ColorBar color={palette[course.color].marker} />} />
  );
}
