import type { JapaneseCatalog } from '../catalog';
import type { validation as english } from '../en/validation';

export const validation: JapaneseCatalog<typeof english> = {
  invalid: '入力内容を確認してください',
  invalidDate: '正しい日付を選んでください',
  invalidTime: '正しい時刻を選んでください',
  endNotAfterStart: '終了は開始より後にしてください',
  required: '入力してください',
  tooLong: '{{argument}}文字以内で入力してください',
  repeatEndsBeforeStart: '初回以降の日付を選んでください',
  repeatTooLong: '繰り返しは最長1年までです',
  slotRequired: '曜日・時限を1つ以上追加してください',
  slotWeekdayRequired: '曜日を1つ以上選んでください',
  slotWeekRequired: '週を1つ以上選んでください',
  weeksRequireTerm: '週は学期の開始日から数えます。先に時間割で学期の期間を設定してください。',
  examHasAttendance: 'この回には出欠の記録があります。試験にするには、先に記録を消してください。',
  planEndsBeforeStart: '終了は開始以降にしてください',
  repeatWithoutWeekday: '曜日を1つ以上選んでください',
};
