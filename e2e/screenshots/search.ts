import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';
import { openTasks } from '../harness/tasks';

function buildSearchScenario(name: string, sample: string, query: string): Scenario {
  return {
    name,
    options: { sample },
    async steps(page, t) {
      await openTasks(page, t);
      await press(page, t('common.search'));
      await page.getByRole('searchbox').fill(query);
    },
  };
}

export const scenarios: Scenario[] = [
  buildSearchScenario('empty', 'semester', ''),
  buildSearchScenario('results', 'semester', 'sta'),
  buildSearchScenario('no-results', 'semester', 'astrophysics'),
  buildSearchScenario('crowded', 'crowded', 'sheet'),
  buildSearchScenario('long-text', 'longText', 'e'),
  buildSearchScenario('long-japanese-text', 'longJapaneseText', 'の'),
];
