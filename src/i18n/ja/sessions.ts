import type { JapaneseCatalog } from '../catalog';
import type { sessions as english } from '../en/sessions';

export const sessions: JapaneseCatalog<typeof english> = {
  cancelled: '休講',
  movedFrom: '{{date}}から振替',
  timeChanged: '時間変更',
  roomChanged: '教室変更：{{room}}',
  openMenu: 'この回を休講・変更',
  menu: {
    change: '教室・時間を変更',
    move: '別の日に振り替える',
    cancel: '休講にする',
    cancelExam: '試験を中止にする',
    restore: '元に戻す',
  },
  cancelDone: '休講にしました',
  cancelExamDone: '試験を中止にしました',
  restoreDone: '元に戻しました',
  editTitle: 'この回を変更',
  original: '通常：{{schedule}}',
  editHint: 'この回だけが変わります。毎週の予定は授業の編集で変更できます。',
  deleteRecord: {
    title: '出欠の記録を消しますか？',
    attended: 'この回は「出席」と記録されています。変更すると記録は消えます。',
    absent: 'この回は「欠席」と記録されています。変更すると記録は消えます。',
    cancelled: 'この回は「休講」と記録されています。変更すると記録は消えます。',
    confirm: '記録を消す',
    cancel: '戻る',
  },
  notFound: 'この日の授業は見つかりません',
  notFoundMessage: '授業または曜日が変更、削除されました。',
  addMakeUp: '補講を追加',
  addExam: '試験を追加',
  makeUpTitle: '補講を追加',
  examTitle: '試験を追加',
  makeUpLabel: '補講',
  examHint: '試験の14日前から、ホームに残り日数を表示します。',
};
