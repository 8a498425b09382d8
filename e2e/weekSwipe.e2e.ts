import { test } from 'node:test';
import { dragTouch, findControl, press } from './harness/actions';
import { setUpPreview } from './harness/setUpPreview';

const openPage = setUpPreview();

async function dragGrid(deltaX: number) {
  const page = await openPage({ sample: 'semester' });
  await press(page, 'Timetable');
  await dragTouch(findControl(page, 'Wednesday, period 2, Economics, Hall 1'), { deltaX });
  return page;
}

test('a swipe to the left shows the next week', async () => {
  const page = await dragGrid(-140);

  await page.getByText('Week 7 · 19–23 May').waitFor();
});

test('a swipe to the right shows the previous week', async () => {
  const page = await dragGrid(140);

  await page.getByText('Week 5 · 5–9 May').waitFor();
});

test('Today returns to the current week after a swipe', async () => {
  const page = await dragGrid(-140);

  await press(page, 'Today');

  await page.getByText('Week 6 · 12–16 May').waitFor();
});
