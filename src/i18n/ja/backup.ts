import type { backup as english } from '../en/backup';
import type { JapaneseCatalog } from '../catalog';

export const backup: JapaneseCatalog<typeof english> = {};
