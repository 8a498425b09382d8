import type { timetables as english } from '../en/timetables';
import type { JapaneseCatalog } from '../catalog';

export const timetables: JapaneseCatalog<typeof english> = {};
