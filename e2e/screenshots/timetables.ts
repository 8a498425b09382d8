import type { Page } from 'playwright-core';
import type { Translate } from '../../src/i18n/catalog';
import { pickValue, press, typeText } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const options = { sample: 'semester' };

async function openMenu(page: Page, t: Translate, itemLabel?: string): Promise<void> {
  await press(page, t('navigation.timetable'));
  await press(page, t('timetables.menu.label'));
  if (itemLabel !== undefined) await press(page, itemLabel);
}

/** The default date, 12 May, is the only column whose name includes "Today". */
async function showDayMenu(page: Page, t: Translate, itemLabel?: string): Promise<void> {
  await press(page, t('navigation.timetable'));
  await press(page, new RegExp(`12.*${t('common.today')}`));
  if (itemLabel !== undefined) await press(page, itemLabel);
}

export const scenarios: Scenario[] = [
  { name: 'create', steps: (page, t) => press(page, t('home.noTimetable.setUp')) },
  { name: 'menu', options, steps: openMenu },
  {
    name: 'switcher',
    options,
    steps: async (page, t) => {
      await openMenu(page, t, t('timetables.menu.duplicate'));
      await press(page, 'Sample semester');
    },
  },
  { name: 'duplicated', options, steps: (page, t) => openMenu(page, t, t('timetables.menu.duplicate')) },
  { name: 'delete', options, steps: (page, t) => openMenu(page, t, t('common.delete')) },
  { name: 'edit', options, steps: (page, t) => openMenu(page, t, t('timetables.editTimetable')) },
  {
    name: 'edit-long-text',
    options: { sample: 'longText' },
    steps: async (page, t) => {
      await openMenu(page, t, t('timetables.editTimetable'));
      await press(page, new RegExp(`^${t('timetables.holidaysAndSubstituteDays')}`));
    },
  },
  { name: 'rename', options, steps: (page, t) => openMenu(page, t, t('timetables.menu.rename')) },
  {
    name: 'periods',
    options: { sample: 'crowded' },
    steps: (page, t) => openMenu(page, t, t('timetables.periodTimes')),
  },
  {
    name: 'period-length',
    options,
    steps: async (page, t) => {
      await openMenu(page, t, t('timetables.periodTimes'));
      await press(page, new RegExp(`^${t('timetables.periods.length')}`));
    },
  },
  { name: 'holidays', options, steps: (page, t) => openMenu(page, t, t('timetables.holidaysAndSubstituteDays')) },
  {
    name: 'holidays-empty',
    options: { sample: 'emptyTimetable' },
    steps: (page, t) => openMenu(page, t, t('timetables.holidaysAndSubstituteDays')),
  },
  {
    name: 'validation-error',
    steps: async (page, t) => {
      await press(page, t('home.noTimetable.setUp'));
      await pickValue(page, t('common.startOf', { label: t('timetables.periods.period', { period: 2 }) }), '10:00');
      await press(page, t('common.save'));
    },
  },
  {
    name: 'period-in-use',
    options: { sample: 'crowded' },
    steps: async (page, t) => {
      await openMenu(page, t, t('timetables.periodTimes'));
      await press(page, t('common.decrease', { label: t('timetables.periods.count') }));
      await press(page, t('common.save'));
    },
  },
  {
    name: 'week-list-choice',
    options,
    steps: async (page, t) => {
      await openMenu(page, t, t('timetables.editTimetable'));
      await pickValue(page, t('common.startOf', { label: t('timetables.term.dates') }), '2025-04-14');
      await press(page, t('common.save'));
    },
  },
  {
    name: 'failed-save',
    options: { fail: 'write' },
    steps: async (page, t) => {
      await press(page, t('home.noTimetable.setUp'));
      await typeText(page, t('timetables.title'), 'Spring 2025');
      await press(page, t('common.save'));
    },
  },
  { name: 'day-menu', options: { sample: 'holiday' }, steps: showDayMenu },
  {
    name: 'holiday',
    options: { sample: 'holiday' },
    steps: (page, t) => showDayMenu(page, t, t('timetables.holiday.edit')),
  },
  { name: 'day-change', options, steps: (page, t) => showDayMenu(page, t, t('timetables.substituteDay.add')) },
];
