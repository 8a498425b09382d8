import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import { findControl, press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const BACKUP_TEXT = readFileSync('test/fixtures/version1/backup.json', 'utf8');

async function openBackupScreen(page: Page, t: Translate): Promise<void> {
  await press(page, t('navigation.settings'));
  await press(page, new RegExp(t('settings.backup')));
}

async function chooseFile(page: Page, t: Translate, text: string): Promise<void> {
  await openBackupScreen(page, t);
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, t('backup.restore.chooseFile'));
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

async function openConfirmation(page: Page, t: Translate): Promise<void> {
  await chooseFile(page, t, BACKUP_TEXT);
  await press(page, t('backup.summary.restore'));
}

export const scenarios: Scenario[] = [
  { name: 'never', options: { sample: 'semester' }, steps: openBackupScreen },
  {
    name: 'summary',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await chooseFile(page, t, BACKUP_TEXT);
      await findControl(page, t('backup.summary.restore')).waitFor();
    },
  },
  { name: 'confirm', options: { sample: 'semester' }, steps: openConfirmation },
  {
    name: 'restored',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openConfirmation(page, t);
      await press(page, t('backup.confirm.action'));
    },
  },
  {
    name: 'refused',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await chooseFile(page, t, BACKUP_TEXT.replace('"trip"', '"shift"'));
      await page.getByText(t('backup.refusal.title')).waitFor();
    },
  },
];
