import type { grid as english } from '../en/grid';
import type { JapaneseCatalog } from '../catalog';

export const grid: JapaneseCatalog<typeof english> = {};
