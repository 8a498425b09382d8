import type { Page } from 'playwright-core';
import type { Translate } from '../../src/i18n/catalog';
import { pickValue, press, typeText } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const SEMESTER = { sample: 'semester' };
const MONTH_TITLE = /^(May 2025|2025年5月)$/;

function openPlans(page: Page, t: Translate): Promise<void> {
  return press(page, t('navigation.plans'));
}

function openDate(date: string): Scenario['steps'] {
  return async (page, t) => {
    await openPlans(page, t);
    await pickValue(page, MONTH_TITLE, date);
  };
}

async function openNewPlan(page: Page, t: Translate): Promise<void> {
  await openPlans(page, t);
  await press(page, t('plans.add'));
}

function openStoredPlan(title: RegExp): NonNullable<Scenario['steps']> {
  return async (page, t) => {
    await openPlans(page, t);
    await press(page, title);
  };
}

const openShift = openStoredPlan(/Café shift/);

export const scenarios: Scenario[] = [
  { name: 'empty', steps: openPlans },
  { name: 'typical', options: SEMESTER, steps: openPlans },
  { name: 'crowded', options: { sample: 'crowded' }, steps: openPlans },
  { name: 'long-text', options: { sample: 'longText' }, steps: openPlans },
  { name: 'long-japanese-text', options: { sample: 'longJapaneseText' }, steps: openPlans },
  { name: 'after-term', options: { sample: 'afterTerm' }, steps: openPlans },
  { name: 'holiday', options: SEMESTER, steps: openDate('2025-06-03') },
  { name: 'day-change', options: SEMESTER, steps: openDate('2025-06-12') },
  { name: 'all-day-plan', options: SEMESTER, steps: openDate('2025-05-24') },
  { name: 'longest-month-name', options: SEMESTER, steps: openDate('2026-09-30') },
  {
    name: 'go-to-date',
    options: SEMESTER,
    steps: async (page, t) => {
      await openPlans(page, t);
      await press(page, MONTH_TITLE);
    },
  },
  {
    name: 'day-menu',
    options: SEMESTER,
    steps: async (page, t) => {
      await openPlans(page, t);
      await press(page, t('plans.day.menu'));
    },
  },
  { name: 'form-new', steps: openNewPlan },
  { name: 'form-templates-and-overlap', options: SEMESTER, steps: openNewPlan },
  {
    name: 'form-repeat-and-denied-permission',
    options: { ...SEMESTER, permission: 'denied', height: 1400 },
    steps: async (page, t) => {
      await openNewPlan(page, t);
      await press(page, /Film club ·/);
      await press(page, t('series.weekly'));
      await press(page, t('format.minutes', { count: 30 }));
    },
  },
  {
    name: 'form-all-day',
    steps: async (page, t) => {
      await openNewPlan(page, t);
      await press(page, t('common.allDay'));
    },
  },
  {
    name: 'form-invalid',
    steps: async (page, t) => {
      await openNewPlan(page, t);
      await pickValue(page, t('common.timeOf', { label: t('plans.form.ends') }), '10:00');
      await press(page, t('common.save'));
    },
  },
  {
    name: 'form-failed-save',
    options: { fail: 'write' },
    steps: async (page, t) => {
      await openNewPlan(page, t);
      await typeText(page, t('plans.form.title'), 'Dentist');
      await press(page, t('common.save'));
    },
  },
  { name: 'form-series', options: SEMESTER, steps: openShift },
  { name: 'form-long-text', options: { sample: 'longText', height: 1400 }, steps: openStoredPlan(/^(18:00|6:00 PM)/) },
  {
    name: 'form-long-japanese-text',
    options: { sample: 'longJapaneseText', height: 1400 },
    steps: openStoredPlan(/^(18:00|6:00 PM)/),
  },
  {
    name: 'delete-scope',
    options: SEMESTER,
    steps: async (page, t) => {
      await openShift(page, t);
      await press(page, t('plans.form.delete'));
    },
  },
  {
    name: 'undo',
    options: SEMESTER,
    steps: async (page, t) => {
      await openShift(page, t);
      await press(page, t('plans.form.delete'));
      await press(page, t('series.following'));
    },
  },
];
