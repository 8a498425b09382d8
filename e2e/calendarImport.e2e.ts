import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';

import { buildLargeCalendar } from '../test/calendars';
import { findControl, press } from './harness/actions';
import { openFile } from './harness/openFile';
import { setUpPreview } from './harness/setUpPreview';

const THREE_MEGABYTE_CALENDAR = buildLargeCalendar(18_000);
const READ_TIMEOUT_MILLISECONDS = 120_000;

const openPage = setUpPreview();

/** Resolves once the progress bar has advanced, which shows that the screen is drawn between batches. */
async function startReading(cpuSlowdown: number): Promise<Page> {
  const page = await openPage();
  page.setDefaultTimeout(READ_TIMEOUT_MILLISECONDS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: cpuSlowdown });
  await openFile(page, 'programme.ics', THREE_MEGABYTE_CALENDAR);
  await page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
  return page;
}

test('a 3 MB file shows progress, then its preview', async () => {
  const page = await startReading(4);

  await findControl(page, 'Add to a new timetable').waitFor();

  assert.equal(await page.getByLabel('Sessions: 18000').count(), 1);
  await page.close();
});

test('a 3 MB file can be cancelled while it is read', async () => {
  const page = await startReading(10);

  await press(page, 'Cancel');

  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  assert.equal(await page.getByText('programme.ics').count(), 0);
  await page.close();
});
