import type { Page } from 'playwright-core';

/** Sends a file to the app as "Open with" does. The browser preview receives it as a drop. */
export async function openFile(page: Page, name: string, text: string): Promise<void> {
  await page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.text], file.name));
      document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, text },
  );
}
