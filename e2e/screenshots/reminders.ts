import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

function openSettings(page: Page, t: Translate): Promise<void> {
  return press(page, t('navigation.settings'));
}

async function openDefaults(page: Page, t: Translate): Promise<void> {
  await openSettings(page, t);
  await press(page, new RegExp(`^${t('reminders.defaults.title')}`));
}

async function openUpcoming(page: Page, t: Translate): Promise<void> {
  await openSettings(page, t);
  await press(page, new RegExp(`^${t('reminders.upcoming.title')}`));
}

async function openExactAlarmOffer(page: Page, t: Translate): Promise<void> {
  await openSettings(page, t);
  await press(page, t('reminders.permission.allow'));
}

export const scenarios: Scenario[] = [
  { name: 'settings-denied', options: { sample: 'semester', permission: 'denied' }, steps: openSettings },
  { name: 'settings-inexact', options: { sample: 'semester', permission: 'inexact' }, steps: openSettings },
  { name: 'settings-muted', options: { sample: 'semester', permission: 'muted' }, steps: openSettings },
  {
    name: 'exact-alarm-offer',
    options: { sample: 'semester', permission: 'undeterminedInexact' },
    steps: openExactAlarmOffer,
  },
  { name: 'defaults', steps: openDefaults },
  { name: 'upcoming', options: { sample: 'semester' }, steps: openUpcoming },
  { name: 'upcoming-empty', steps: openUpcoming },
  { name: 'upcoming-denied', options: { sample: 'semester', permission: 'denied' }, steps: openUpcoming },
  { name: 'upcoming-crowded', options: { sample: 'crowded' }, steps: openUpcoming },
  { name: 'upcoming-long-text', options: { sample: 'longText' }, steps: openUpcoming },
];
