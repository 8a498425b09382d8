import type { recovery as english } from '../en/recovery';
import type { JapaneseCatalog } from '../catalog';

export const recovery: JapaneseCatalog<typeof english> = {};
