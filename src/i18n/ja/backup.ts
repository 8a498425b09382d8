import type { JapaneseCatalog } from '../catalog';
import type { backup as english } from '../en/backup';

export const backup: JapaneseCatalog<typeof english> = {
  noBackup: 'バックアップは未作成です',
  lastBackup: '前回のバックアップ',
  storedData: 'この端末のデータ',
  storedDataFootnote: 'これらすべてと設定がバックアップされます。ファイルを持っている人は誰でも内容を読めます。',
  create: {
    action: '今すぐバックアップ',
    footnote: 'ファイルはクラウドなど、この端末以外の場所に保存してください。',
    failed: 'バックアップできませんでした',
    tooLarge:
      'データがバックアップの上限（{{megabytes}} MB）を超えています。古い時間割・課題・予定を削除してから、もう一度お試しください。',
    shareFailed: 'ファイルを保存または共有できませんでした。空き容量を増やして、もう一度お試しください。',
  },
  restore: {
    label: '復元',
    chooseFile: 'バックアップを選ぶ',
    reading: 'ファイルを確認中…',
    footnote: '復元する前に、ファイルの内容を確認できます。',
    done: 'バックアップを復元しました',
  },
  summary: {
    title: '{{dateTime}} のバックアップ',
    storedCount: '現在の端末：{{number}}件',
    footnote: '復元すると、設定を含むこの端末のすべてのデータが置き換わります。',
    restore: 'この内容で復元',
  },
  confirm: {
    title: 'データを置き換えますか？',
    message: 'バックアップに含まれていないデータは削除されます。元に戻すことはできません。',
    action: '置き換えて復元',
  },
  refusal: {
    title: 'このファイルは復元できません',
    fileTooLarge:
      'バックアップの上限（{{megabytes}} MB）より大きいファイルです。timetable-backup で始まるファイルを選んでください。',
    emptyFile: 'ファイルが空です。もう一度ダウンロードまたはコピーしてください。',
    notUtf8:
      'バックアップではないか、別のアプリで UTF-8 以外の形式に保存し直されています。元のファイルを選んでください。',
    webPage: 'バックアップではなくウェブページです。サイトにログインして、もう一度ダウンロードしてください。',
    calendarFile: 'バックアップではなくカレンダーのファイルです。設定の「カレンダーを読み込む」を使ってください。',
    truncatedFile: 'ファイルが途中で切れているか、壊れています。もう一度ダウンロードまたはコピーしてください。',
    notBackup: 'このアプリのバックアップではありません。timetable-backup で始まるファイルを選んでください。',
    newerVersion: '新しいバージョンのアプリで作られたバックアップです。アプリを更新してから、もう一度お試しください。',
    damagedFile: 'バックアップの一部が欠けています。別のバックアップを選んでください。',
    invalidData: 'バックアップが壊れています。{{problem}}別のバックアップを選んでください。',
    unreadableFile: 'ファイルを開けませんでした。端末に保存してから、もう一度選んでください。',
  },
  entry: '{{table}}の{{number}}件目',
  problem: {
    invalidValue: '{{location}}に使えない値があります。',
    missingParent: '{{location}}の関連先が見つかりません。',
    duplicate: '{{location}}が重複しています。',
    activeTimetableCount: '使用中の{{location}}が1つに定まっていません。',
    invalidPeriods: '{{location}}の時限が欠けているか、順序が正しくありません。',
  },
  tables: {
    timetables: '時間割',
    periodTimes: '時限',
    holidays: '休み',
    substituteDays: '振替授業日',
    courses: '授業',
    courseSlots: '授業の日時',
    sessionOverrides: '授業の変更',
    attendanceRecords: '出欠の記録',
    assignments: '課題',
    plans: '予定',
    preferences: '設定',
  },
};
