import type { calendarImport as english } from '../en/calendarImport';
import type { JapaneseCatalog } from '../catalog';

export const calendarImport: JapaneseCatalog<typeof english> = {};
