import type { assignments as english } from '../en/assignments';
import type { JapaneseCatalog } from '../catalog';

export const assignments: JapaneseCatalog<typeof english> = {};
