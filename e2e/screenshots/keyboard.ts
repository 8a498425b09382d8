/** A browser has no on-screen keyboard. These scenarios shorten the viewport by its height and focus the last field. */
import type { Page } from 'playwright-core';

import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';
import { openTasks } from '../harness/tasks';

/** An iPhone's keyboard with its suggestion bar covers this part of the screen. */
const KEYBOARD_HEIGHT_RATIO = 0.4;

async function openKeyboard(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)) });
  await page.getByRole('textbox').or(page.getByRole('searchbox')).last().fill('Statistics');
}

function buildKeyboardScenario(name: string, openScreen: NonNullable<Scenario['steps']>): Scenario {
  return {
    name,
    options: { sample: 'semester' },
    async steps(page, t) {
      await openScreen(page, t);
      await openKeyboard(page);
    },
  };
}

export const scenarios: Scenario[] = [
  buildKeyboardScenario('class', async (page, t) => {
    await press(page, t('common.add'));
    await press(page, t('home.add.course'));
  }),
  buildKeyboardScenario('assignment', async (page, t) => {
    await press(page, t('common.add'));
    await press(page, t('home.add.assignment'));
  }),
  buildKeyboardScenario('plan', async (page, t) => {
    await press(page, t('common.add'));
    await press(page, t('home.add.plan'));
  }),
  buildKeyboardScenario('holidays', async (page, t) => {
    await press(page, t('navigation.timetable'));
    await press(page, t('timetables.menu.label'));
    await press(page, t('timetables.holidaysAndSubstituteDays'));
  }),
  buildKeyboardScenario('search', async (page, t) => {
    await openTasks(page, t);
    await press(page, t('common.search'));
  }),
];
