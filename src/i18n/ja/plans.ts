import type { plans as english } from '../en/plans';
import type { JapaneseCatalog } from '../catalog';

export const plans: JapaneseCatalog<typeof english> = {};
