import type { Course } from '../../domain/model';
import type { Option } from '../../ui/options';

/** The values are course ids. The first option is null, with the label `nullLabel`. */
export function buildCourseOptions(courses: readonly Course[], nullLabel: string): Option<string | null>[] {
  return [{ value: null, label: nullLabel }, ...courses.map(({ id, name }) => ({ value: id, label: name }))];
}
