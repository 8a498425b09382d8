import type { JapaneseCatalog } from '../catalog';
import type { search as english } from '../en/search';

export const search: JapaneseCatalog<typeof english> = {
  placeholder: 'タイトル、教室、場所、メモ',
  courses: '授業',
  assignments: '課題',
  plans: '予定',
  bestMatches: '上位{{count}}件',
  emptyTitle: 'まとめて検索',
  emptyMessage: 'すべての学期の授業・課題・予定から探せます。',
  noResultsTitle: '見つかりません',
  noResultsMessage: '「{{query}}」に一致するものはありません。別の言葉で試してください。',
};
