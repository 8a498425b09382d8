/** A record is deleted while a screen shows it. */
import type { Page } from 'playwright-core';

import { EXECUTE_SQL_EVENT } from '../../dev/browser/events';
import { findControl, press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const options = { sample: 'semester' };
const STATISTICS_ROW = /^Statistics, \d/;

/** Presses `rowName` after its record has been deleted without the app's knowledge. */
async function pressStaleRow(page: Page, rowName: RegExp, tableName: string): Promise<void> {
  await findControl(page, rowName).waitFor();
  await page.evaluate(({ type, detail }) => document.dispatchEvent(new CustomEvent(type, { detail })), {
    type: EXECUTE_SQL_EVENT,
    detail: `DELETE FROM ${tableName}`,
  });
  await press(page, rowName);
}

export const scenarios: Scenario[] = [
  { name: 'assignment', options, steps: (page) => pressStaleRow(page, /^Lab report 4/, 'assignments') },
  { name: 'plan', options, steps: (page) => pressStaleRow(page, /Café shift/, 'plans') },
  {
    name: 'class-in-another-tab',
    options,
    async steps(page, t) {
      await press(page, STATISTICS_ROW);
      await press(page, t('navigation.timetable'));
      await press(page, /Statistics.+B201/);
      await press(page, t('common.edit'));
      await press(page, t('courses.delete'));
      await press(page, t('courses.assignmentChoice.keep'));
      await press(page, t('navigation.home'));
    },
  },
];
