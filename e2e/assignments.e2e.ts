import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator, Page } from 'playwright-core';

import { dragTouch, findControl, press, typeText } from './harness/actions';
import { waitForStartup } from './harness/preview';
import { setUpPreview } from './harness/setUpPreview';

const SWIPE_DISTANCE = 140;
const SHORT_SWIPE_DISTANCE = 25;
const CLOSE_ANIMATION_MILLISECONDS = 1000;

const openPage = setUpPreview();

function findEssayRow(page: Page): Locator {
  return findControl(page, /^Essay, /);
}

async function openTasksWithEssay(): Promise<Page> {
  const page = await openPage();
  await press(page, /^Tasks/);
  await press(page, 'Add assignment');
  await typeText(page, 'Title', 'Essay');
  await press(page, 'Save');
  // A trial click waits until the row has stopped moving and receives pointer events.
  await findEssayRow(page).click({ trial: true });
  return page;
}

test('a swipe to the right completes an assignment', async () => {
  const page = await openTasksWithEssay();

  await dragTouch(findEssayRow(page), { deltaX: SWIPE_DISTANCE });

  await page.getByText('All caught up').waitFor();
  await page.getByRole('radio', { name: 'Done' }).click();
  assert.equal(await findControl(page, 'Done: Essay').isChecked(), true);
});

test('a swipe to the left deletes an assignment', async () => {
  const page = await openTasksWithEssay();

  await dragTouch(findEssayRow(page), { deltaX: -SWIPE_DISTANCE });

  await page.getByText('No assignments yet').waitFor();
  assert.equal(await findEssayRow(page).count(), 0);
});

test('Undo restores an assignment that a swipe deleted', async () => {
  const page = await openTasksWithEssay();
  await dragTouch(findEssayRow(page), { deltaX: -SWIPE_DISTANCE });

  await press(page, 'Undo');

  assert.equal(await findControl(page, 'Done: Essay').isChecked(), false);
});

test('a short swipe leaves the assignment in the list', async () => {
  const page = await openTasksWithEssay();

  await dragTouch(findEssayRow(page), { deltaX: -SHORT_SWIPE_DISTANCE });

  await page.waitForTimeout(CLOSE_ANIMATION_MILLISECONDS);
  assert.equal(await findEssayRow(page).isVisible(), true);
});

test('an assignment survives a reload', async () => {
  const page = await openTasksWithEssay();

  await page.reload();
  await waitForStartup(page);
  await press(page, /^Tasks/);

  assert.equal(await findEssayRow(page).getAttribute('aria-label'), 'Essay, Submission, due Today 23:59');
});
