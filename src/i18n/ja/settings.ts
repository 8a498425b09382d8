import type { settings as english } from '../en/settings';
import type { JapaneseCatalog } from '../catalog';

export const settings: JapaneseCatalog<typeof english> = {};
