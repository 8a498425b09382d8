import type { JapaneseCatalog } from '../catalog';
import type { grid as english } from '../en/grid';

export const grid: JapaneseCatalog<typeof english> = {
  firstCourseHint: '空いているコマをタップして、授業を追加しましょう。',
  week: '週',
  weekNumber: '第{{weekNumber}}週',
  outsideTerm: '学期外',
  credits: '{{count}}単位',
  previousWeek: '前の週',
  nextWeek: '次の週',
  dayHint: '休みや振替授業日を追加・編集します',
  period: '{{period}}限',
  periodRange: '{{periodFrom}}限から{{periodTo}}限',
  freeCell: '授業を追加',
  cancelled: '休講',
  exam: '試験',
  moved: '日程変更',
  notThisWeek: 'この週はなし',
  openCourse: '「{{name}}」を開く',
  addCourseHere: 'このコマに別の授業を追加',
  changeSession: 'この回の授業を変更',
  moreCourses: '+{{count}}',
};
