import type { attendance as english } from '../en/attendance';
import type { JapaneseCatalog } from '../catalog';

export const attendance: JapaneseCatalog<typeof english> = {};
