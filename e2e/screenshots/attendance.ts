import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

function openCourseDetail(page: Page): Promise<void> {
  return press(page, /, 10:40/);
}

async function openBackfill(page: Page, t: Translate): Promise<void> {
  await press(page, t('attendance.title'));
  await press(page, new RegExp(t('attendance.backfill.title')));
}

export const scenarios: Scenario[] = [
  { name: 'class-detail', options: { sample: 'semester', height: 1400 }, steps: openCourseDetail },
  { name: 'class-detail-no-records', options: { sample: 'singleItem' }, steps: openCourseDetail },
  { name: 'class-detail-long-text', options: { sample: 'longText' }, steps: openCourseDetail },
  {
    name: 'overview',
    options: { sample: 'semester' },
    steps: (page, t) => press(page, t('attendance.title')),
  },
  { name: 'catch-up', options: { sample: 'semester', now: '2025-05-15T10:00' }, steps: openBackfill },
  {
    name: 'catch-up-undo',
    options: { sample: 'semester', now: '2025-05-15T10:00' },
    async steps(page, t) {
      await openBackfill(page, t);
      await press(page, t('attendance.backfill.markAll'));
    },
  },
];
