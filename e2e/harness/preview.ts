import type { Page } from 'playwright-core';
import type { PreviewOptions } from '../../dev/browser/previewOptions';
import { launchChromium } from './chromium';
import { servePreview } from './previewServer';

const STARTUP_TIMEOUT_MILLISECONDS = 120_000;
const ACTION_TIMEOUT_MILLISECONDS = 15_000;
const DEFAULT_PIXEL_RATIO = 2;

export const DEFAULT_LOCALE = 'en-GB';

/** A Monday morning. */
const DEFAULT_NOW = '2025-05-12T10:32';

export type PageOptions = PreviewOptions & { width?: number; height?: number; colorScheme?: 'light' | 'dark' };

export type Preview = {
  createPage(pixelRatio?: number): Promise<Page>;
  /** Starts the app in `page`. A page that is used again keeps its storage and its compiled scripts. */
  loadApp(page: Page, options?: PageOptions): Promise<void>;
  /** Opens the app with empty storage and resolves when it has started. `page.close()` frees the storage too. */
  openPage(options?: PageOptions): Promise<Page>;
  close(): Promise<void>;
};

/** Resolves when the app has hidden its splash screen. Call it after `page.reload()`. */
export async function waitForStartup(page: Page): Promise<void> {
  await page.waitForSelector('body[data-started]', { timeout: STARTUP_TIMEOUT_MILLISECONDS });
}

/** Starts Chromium on the last exported preview, or on the dev server at `devServerUrl`. */
export async function startPreview(devServerUrl?: string): Promise<Preview> {
  const browser = await launchChromium();
  const server = devServerUrl === undefined ? await servePreview() : { url: devServerUrl, close: () => undefined };

  async function createPage(pixelRatio = DEFAULT_PIXEL_RATIO): Promise<Page> {
    const page = await browser.newPage({
      deviceScaleFactor: pixelRatio,
      isMobile: true,
      hasTouch: true,
      timezoneId: 'Europe/Berlin',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MILLISECONDS);
    page.on('pageerror', (error) => console.error(`Uncaught error in the page: ${error.stack}`));
    return page;
  }

  async function loadApp(page: Page, options: PageOptions = {}): Promise<void> {
    const { width = 390, height = 844, colorScheme = 'light', ...previewOptions } = options;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    const query = new URLSearchParams({ now: DEFAULT_NOW, locale: DEFAULT_LOCALE, ...previewOptions });
    await page.goto(`${server.url}/?${query}`, { timeout: STARTUP_TIMEOUT_MILLISECONDS });
    await waitForStartup(page);
  }

  async function openPage(options?: PageOptions): Promise<Page> {
    const page = await createPage();
    await loadApp(page, options);
    return page;
  }

  async function closePreview(): Promise<void> {
    await browser.close();
    server.close();
  }

  return { createPage, loadApp, openPage, close: closePreview };
}
