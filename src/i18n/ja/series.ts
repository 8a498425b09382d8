import type { JapaneseCatalog } from '../catalog';
import type { series as english } from '../en/series';

export const series: JapaneseCatalog<typeof english> = {
  repeat: '繰り返し',
  never: 'なし',
  weekly: '毎週',
  until: '終了日',
  saveTitle: '繰り返しのどれを変更しますか？',
  deleteTitle: '繰り返しのどれを削除しますか？',
  single: 'この回のみ',
  following: 'この回以降すべて',
};
