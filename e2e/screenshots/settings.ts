import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

async function pressSetting(page: Page, t: Translate, label: string): Promise<void> {
  await press(page, t('navigation.settings'));
  await press(page, new RegExp(label));
}

export const scenarios: Scenario[] = [
  { name: 'list', options: { sample: 'semester' }, steps: (page, t) => press(page, t('navigation.settings')) },
  { name: 'week-start', steps: (page, t) => pressSetting(page, t, t('settings.weekStart')) },
  { name: 'delete-all', steps: (page, t) => pressSetting(page, t, t('settings.deleteAll.action')) },
];
