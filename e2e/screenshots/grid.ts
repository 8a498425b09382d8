import type { Page } from 'playwright-core';
import type { Translate } from '../../src/i18n/catalog';
import { dragTouch, findControl, press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const SWIPE_ANIMATION_MILLISECONDS = 300;

function openGrid(page: Page, t: Translate): Promise<void> {
  return press(page, t('navigation.timetable'));
}

async function openLaterWeek(page: Page, t: Translate, weekCount: number): Promise<void> {
  await openGrid(page, t);
  for (let index = 0; index < weekCount; index += 1) {
    await dragTouch(findControl(page, /Algorithms/), { deltaX: -120 });
    await page.waitForTimeout(SWIPE_ANIMATION_MILLISECONDS);
  }
}

const SAMPLE_BY_SCENARIO_NAME = {
  typical: 'semester',
  empty: 'emptyTimetable',
  'one-class': 'singleItem',
  crowded: 'crowded',
  overlapping: 'overlapping',
  'long-text': 'longText',
  'long-japanese-text': 'longJapaneseText',
  'before-term': 'beforeTerm',
  holiday: 'holiday',
  'after-term': 'afterTerm',
};

export const scenarios: Scenario[] = [
  { name: 'first-launch', steps: openGrid },
  ...Object.entries(SAMPLE_BY_SCENARIO_NAME).map(([name, sample]) => ({ name, options: { sample }, steps: openGrid })),
  { name: 'exam-week', options: { sample: 'semester' }, steps: (page, t) => openLaterWeek(page, t, 1) },
  { name: 'day-change', options: { sample: 'holiday' }, steps: (page, t) => openLaterWeek(page, t, 1) },
  {
    name: 'off-week-menu',
    options: { sample: 'holiday' },
    steps: async (page, t) => {
      await openGrid(page, t);
      await press(page, /Chemistry Lab/);
    },
  },
  {
    name: 'overlap-menu',
    options: { sample: 'overlapping' },
    steps: async (page, t) => {
      await openGrid(page, t);
      await press(page, /Research Methods/);
    },
  },
];
