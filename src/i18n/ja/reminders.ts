import type { reminders as english } from '../en/reminders';
import type { JapaneseCatalog } from '../catalog';

export const reminders: JapaneseCatalog<typeof english> = {};
