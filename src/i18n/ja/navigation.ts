import type { navigation as english } from '../en/navigation';
import type { JapaneseCatalog } from '../catalog';

export const navigation: JapaneseCatalog<typeof english> = {
  home: 'ホーム',
  timetable: '時間割',
  tasks: '課題',
  plans: '予定',
  settings: '設定',
};
