/** Touch input for scenarios and end-to-end tests. Covered screens stay in the DOM, so the last visible match is used. */
import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_MILLISECONDS = 700;
const DRAG_STEP_COUNT = 12;
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'] as const;

/** A string must equal the control's whole accessible name. */
export function findControl(page: Page, name: string | RegExp): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((controls, control) => controls.or(control))
    .last();
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return findControl(page, name).click();
}

export function longPress(page: Page, name: string | RegExp): Promise<void> {
  return findControl(page, name).click({ delay: LONG_PRESS_MILLISECONDS });
}

export function typeText(page: Page, label: string | RegExp, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Opens the picker of the field `name` and confirms `value`, given as `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(page: Page, name: string | RegExp, value: string): Promise<void> {
  await press(page, name);
  const input = page.locator('input[type="date"], input[type="time"]');
  await input.fill(value);
  await input.press('Enter');
  await input.waitFor({ state: 'detached' });
  // Confirming with the keyboard leaves the browser's focus ring on the field.
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
}

/** Drags one finger from the centre of `target`. The distances are in points. */
export async function dragTouch(target: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`target is not visible: ${String(target)}`);
  }
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    const touchPoints = [
      { x: box.x + box.width / 2 + deltaX * progress, y: box.y + box.height / 2 + deltaY * progress },
    ];
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
