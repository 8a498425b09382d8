import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';

/** The tab's name ends in the due count while an assignment is due. */
export function openTasks(page: Page, t: Translate): Promise<void> {
  return page.getByRole('tab', { name: t('navigation.tasks') }).click();
}
