import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import { dragTouch, findControl, press } from './harness/actions';
import { setUpPreview } from './harness/setUpPreview';

/** 8,000 points a second at 60 frames a second, which is the maximum fling velocity of Android. */
const FLING_POINTS_PER_FRAME = 133;
const FLING_FRAME_COUNT = 60;

const openPage = setUpPreview();

async function openMonthList(): Promise<{ page: Page; monthList: Locator }> {
  const page = await openPage({ sample: 'semester', now: '2025-03-10T09:00' });
  await press(page, 'Plans');
  await findControl(page, 'March 2025').waitFor();
  return { page, monthList: page.getByLabel('Months', { exact: true }) };
}

/** Scrolls once per frame and returns, for each frame, the height of the viewport that no month covers. */
function measureBlankHeights(monthList: Locator, pointsPerFrame: number): Promise<number[]> {
  return monthList.evaluate(
    async (list, { distance, frameCount }) => {
      const blankHeights = [];
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
        await new Promise(requestAnimationFrame);
        list.scrollTop += distance;
        const viewport = list.getBoundingClientRect();
        const coveredHeight = Array.from(list.firstElementChild?.children ?? [])
          .filter((month) => month.querySelectorAll('[role="button"]').length >= 28)
          .map((month) => month.getBoundingClientRect())
          .map(({ top, bottom }) => Math.max(Math.min(bottom, viewport.bottom) - Math.max(top, viewport.top), 0))
          .reduce((sum, height) => sum + height, 0);
        blankHeights.push(Math.round(viewport.height - coveredHeight));
      }
      return blankHeights;
    },
    { distance: pointsPerFrame, frameCount: FLING_FRAME_COUNT },
  );
}

async function isInViewport(monthList: Locator, day: Locator): Promise<boolean> {
  const [listBox, dayBox] = await Promise.all([monthList.boundingBox(), day.boundingBox()]);
  return listBox !== null && dayBox !== null && dayBox.y >= listBox.y && dayBox.y < listBox.y + listBox.height;
}

test('dragging past the end of March shows April in the header', async () => {
  const { page, monthList } = await openMonthList();

  await dragTouch(monthList, { deltaY: -190 });

  await findControl(page, 'April 2025').waitFor();
  await page.close();
});

test('Today scrolls back to the current month', async () => {
  const { page, monthList } = await openMonthList();
  await measureBlankHeights(monthList, FLING_POINTS_PER_FRAME);

  await press(page, 'Today');

  assert.ok(await isInViewport(monthList, findControl(page, /^Monday 10 March/)));
  await page.close();
});

test('the month stays in view after a visit to another tab', async () => {
  const { page, monthList } = await openMonthList();

  await press(page, 'Settings');
  await press(page, 'Plans');

  assert.ok(await isInViewport(monthList, findControl(page, /^Monday 10 March/)));
  await page.close();
});

for (const [direction, sign] of [
  ['forward', 1],
  ['backward', -1],
] as const) {
  test(`a fast fling ${direction} shows no blank area in any frame`, async () => {
    const { page, monthList } = await openMonthList();

    const blankHeights = await measureBlankHeights(monthList, sign * FLING_POINTS_PER_FRAME);

    assert.deepEqual(blankHeights, new Array(FLING_FRAME_COUNT).fill(0));
    await page.close();
  });
}
