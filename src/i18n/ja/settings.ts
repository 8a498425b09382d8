import type { JapaneseCatalog } from '../catalog';
import type { settings as english } from '../en/settings';

export const settings: JapaneseCatalog<typeof english> = {
  calendar: 'カレンダー',
  weekStart: '週の始まり',
  showWeekend: '土日を表示',
  appearance: '外観',
  appearances: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  data: 'データ',
  dataFootnote: 'アカウントもサーバーも不要。アプリがデータを外部に送ることはありません。',
  importCalendar: 'カレンダーを読み込む',
  exportCalendar: 'カレンダーを書き出す',
  backup: 'バックアップと復元',
  neverBackedUp: '未作成',
  deleteAll: {
    action: 'すべてのデータを削除',
    title: '全データを削除しますか？',
    message: '時間割、課題、予定、出欠の記録、設定がすべて削除されます。元に戻すことはできません。',
    confirm: 'すべて削除',
    done: 'すべてのデータを削除しました',
  },
};
