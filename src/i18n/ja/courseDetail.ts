import type { JapaneseCatalog } from '../catalog';
import type { courseDetail as english } from '../en/courseDetail';

export const courseDetail: JapaneseCatalog<typeof english> = {
  credits: '{{count}}単位',
  reminder: '通知：{{offset}}',
  assignments: '課題',
  addAssignment: '課題を追加',
  noAssignments: 'この授業の課題はありません',
  upcoming: '今後の授業',
  noUpcoming: '今後の授業はありません',
  addSession: '試験・補講を追加',
  showAll: '{{total}}件すべて表示',
  showFewer: '表示を減らす',
  showWholeMemo: 'メモをすべて表示',
  sessions: 'これまでの授業',
  notScheduled: '現在の時間割にはない回です',
  noSessions: 'まだ授業は行われていません',
};
