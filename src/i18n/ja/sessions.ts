import type { sessions as english } from '../en/sessions';
import type { JapaneseCatalog } from '../catalog';

export const sessions: JapaneseCatalog<typeof english> = {};
