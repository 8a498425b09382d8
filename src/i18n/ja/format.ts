import type { JapaneseCatalog } from '../catalog';
import type { format as english } from '../en/format';

export const format: JapaneseCatalog<typeof english> = {
  time12Hour: 'Ah:mm',
  time24Hour: 'H:mm',
  compactRange: '{{from}}〜{{to}}',
  range: '{{from}}〜{{to}}',
  dateTime: '{{date}} {{time}}',
  minutes: '{{count}}分',
  hours: '{{count}}時間',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  days: '{{count}}日',
  countdown: 'あと{{duration}}',
  atStart: '開始時',
  before: '{{duration}}前',
  listSeparator: '、',
  listEnd: '{{leadingItems}}、{{lastItem}}',
};
