import type { JapaneseCatalog } from '../catalog';
import type { series as english } from '../en/series';

export const series: JapaneseCatalog<typeof english> = {
  repeat: '繰り返し',
  never: 'なし',
  weekly: '毎週',
  until: '終了日',
  saveTitle: 'どの回を変更しますか？',
  deleteTitle: 'どの回を削除しますか？',
  single: 'この回のみ',
  following: 'この回以降すべて',
};
