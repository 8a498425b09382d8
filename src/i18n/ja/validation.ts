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
};
