/** The sheet is the app's on iOS. The input inside it stands in for the native picker. */
import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'date',
    async steps(page, t) {
      await press(page, t('home.noTimetable.setUp'));
      await press(page, t('common.startOf', { label: t('timetables.term.dates') }));
    },
  },
  {
    name: 'time',
    async steps(page, t) {
      await press(page, t('home.noTimetable.setUp'));
      await press(page, t('common.startOf', { label: t('timetables.periods.period', { period: 1 }) }));
    },
  },
];
