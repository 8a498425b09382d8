import type { JapaneseCatalog } from '../catalog';
import type { home as english } from '../en/home';

export const home: JapaneseCatalog<typeof english> = {
  titleWithWeek: '{{title}} · 第{{weekNumber}}週',
  add: { assignment: '課題', plan: '予定', course: '授業' },
  classes: '授業',
  substituteClasses: '{{date}}の振替授業',
  exams: '試験',
  dueSoon: '締切が近い課題',
  plans: '予定',
  next: '次',
  inProgress: '授業中',
  classProgress: '授業の進行状況',
  endsIn: '残り{{duration}}',
  tasksDueToday: '今日締切の課題{{count}}件',
  inDays: 'あと{{count}}日',
  moreOverdue: '期限切れの課題がほかに{{count}}件',
  noTimetable: {
    title: '時間割がありません',
    message: '授業を一度登録すれば、毎日の教室と締切がひと目でわかります。',
    setUp: '時間割を作成',
    import: 'カレンダーを読み込む',
    privacy: 'アカウント不要。オフラインで使えます。',
  },
  freeDay: {
    noSessions: '今日は授業がありません',
    holiday: '休み',
    beforeTerm: '学期開始まであと{{count}}日',
    termEnded: '学期は終了しました',
    termEndedMessage: '授業と出欠の記録はそのまま残ります。',
    startNextTerm: '次の学期を始める',
    switchToNextTerm: '「{{title}}」に切り替える',
    noCourses: '授業がありません',
    noCoursesMessage: '時間割の空きコマをタップして、最初の授業を追加しましょう。',
    openTimetable: '授業を追加',
  },
  switchTimetable: {
    title: '今日は「{{title}}」の期間です',
    remainingSession: '「{{title}}」の予定です。切り替えると、ホームと通知に反映されます。',
    action: '切り替える',
  },
};
