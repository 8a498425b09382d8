/** Saves each scenario of e2e/screenshots in each variant as DIRECTORY/AREA-NAME.VARIANT.png. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { describeLocale } from '../dev/browser/locale';
import { createLocalization } from '../src/i18n/createLocalization';
import { DEFAULT_LOCALE, startPreview, type Preview } from './harness/preview';
import { buildPreview } from './harness/previewServer';
import { VARIANTS, type Scenario } from './harness/scenario';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [--only PATTERN] [--variants ${Object.keys(VARIANTS).join(',')}] [--pixel-ratio NUMBER] [--skip-build] [--url DEV_SERVER_URL]`;
const SCENARIO_DIRECTORY = path.join(__dirname, 'screenshots');
const ANIMATION_MILLISECONDS = 500;
const CONCURRENT_PAGE_COUNT = 3;

function loadScenarios(): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const { scenarios }: { scenarios: Scenario[] } = require(path.join(SCENARIO_DIRECTORY, fileName));
    return scenarios.map((scenario) => ({ ...scenario, name: `${path.parse(fileName).name}-${scenario.name}` }));
  });
}

/** When a step fails, the page is saved as it is, under a name that ends in `.failed.png`. */
async function captureScenario(
  preview: Preview,
  page: Page,
  scenario: Scenario,
  variant: string,
  outputDirectory: string,
): Promise<void> {
  // A sample lives in memory, so a scenario leaves no data for the next one in the same page.
  const options = { sample: 'empty', ...VARIANTS[variant], ...scenario.options };
  const { t } = createLocalization(describeLocale(options.locale ?? DEFAULT_LOCALE));
  const basePath = path.join(outputDirectory, `${scenario.name}.${variant}`);
  await preview.loadApp(page, options);
  try {
    await scenario.steps?.(page, t);
    await page.waitForTimeout(ANIMATION_MILLISECONDS);
    await page.screenshot({ path: `${basePath}.png` });
    console.log(`${basePath}.png`);
  } catch (error) {
    await page.screenshot({ path: `${basePath}.failed.png` });
    console.error(`${basePath}.failed.png: ${String(error)}`);
    process.exitCode = 1;
  }
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
      'pixel-ratio': { type: 'string', default: '2' },
      'skip-build': { type: 'boolean' },
      url: { type: 'string' },
    },
  });
  const [outputDirectory] = positionals;
  const variants = values.variants.split(',');
  if (outputDirectory === undefined || !variants.every((variant) => variant in VARIANTS)) {
    throw new Error(USAGE);
  }
  const scenarios = loadScenarios().filter(({ name }) => new RegExp(values.only).test(name));
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches --only "${values.only}"`);
  }

  if (values.url === undefined && !values['skip-build']) {
    buildPreview();
  }
  const preview = await startPreview(values.url);
  try {
    const queue = scenarios.flatMap((scenario) => variants.map((variant) => ({ scenario, variant })));
    const processQueue = async (): Promise<void> => {
      const page = await preview.createPage(Number(values['pixel-ratio']));
      for (let job = queue.shift(); job !== undefined; job = queue.shift()) {
        await captureScenario(preview, page, job.scenario, job.variant, outputDirectory);
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, processQueue));
  } finally {
    await preview.close();
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
