import type { home as english } from '../en/home';
import type { JapaneseCatalog } from '../catalog';

export const home: JapaneseCatalog<typeof english> = {};
