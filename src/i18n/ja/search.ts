import type { search as english } from '../en/search';
import type { JapaneseCatalog } from '../catalog';

export const search: JapaneseCatalog<typeof english> = {};
