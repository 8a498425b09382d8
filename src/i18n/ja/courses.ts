import type { courses as english } from '../en/courses';
import type { JapaneseCatalog } from '../catalog';

export const courses: JapaneseCatalog<typeof english> = {};
