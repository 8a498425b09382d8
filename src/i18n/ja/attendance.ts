import type { JapaneseCatalog } from '../catalog';
import type { attendance as english } from '../en/attendance';

export const attendance: JapaneseCatalog<typeof english> = {
  title: '出欠',
  status: { attended: '出席', absent: '欠席', cancelled: '休講', unrecorded: '未記録' },
  markAttended: '出席する',
  statusButton: '{{session}}：{{status}}',
  statusHint: '{{status}}に変更します',
  rate: '出席率',
  ratePercent: '{{percent}}%',
  noRate: '—',
  attendedCount: '出席{{count}}回',
  canMiss: 'あと{{count}}回まで欠席できます',
  noneLeft: 'これ以上欠席できません',
  overLimit: '欠席が上限を{{count}}回超過',
  remaining: '欠席はあと{{count}}回まで',
  unrecordedCount: '未記録の授業が{{count}}件',
  overview: {
    atRisk: '要注意',
    classes: '授業',
    emptyTitle: '授業がありません',
    emptyMessage: '授業を追加すると、ここに出欠が表示されます。',
    addClass: '授業を追加',
  },
  backfill: {
    title: 'まとめて記録',
    hint: '欠席を記録してから、残りをまとめて出席にできます。',
    markAll: 'すべて出席にする',
    markedAll: '{{count}}件を出席にしました',
    emptyTitle: 'すべて記録済み',
    emptyMessage: 'これまでの授業の出欠はすべて記録されています。',
  },
};
