import type { Page } from 'playwright-core';
import type { Translate } from '../../src/i18n/catalog';
import type { PageOptions } from './preview';

/** One screen in one state. Each file in e2e/screenshots exports `scenarios: Scenario[]`. */
export type Scenario = {
  name: string;
  /** They take precedence over the variant's options. */
  options?: PageOptions;
  /** Navigates from Home to the state. Name controls through `t`, because the steps also run in Japanese. */
  steps?(page: Page, t: Translate): Promise<void>;
};

export const VARIANTS: Record<string, PageOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { width: 320, height: 568 },
  large: { width: 430, height: 932 },
  text200: { fontScale: '2' },
  ja: { locale: 'ja-JP' },
  us: { locale: 'en-US' },
};
