import type { navigation as english } from '../en/navigation';
import type { JapaneseCatalog } from '../catalog';

export const navigation: JapaneseCatalog<typeof english> = {};
