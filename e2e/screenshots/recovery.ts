import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

export const scenarios: Scenario[] = [
  { name: 'open-failed', options: { fail: 'open' } },
  { name: 'damaged', options: { fail: 'damaged' } },
  { name: 'newer', options: { sample: 'semester', fail: 'newer' } },
  { name: 'migration', options: { sample: 'semester', fail: 'migration' } },
  { name: 'render-error', options: { sample: 'semester', fail: 'render' } },
  {
    name: 'start-again',
    options: { fail: 'damaged' },
    steps: (page, t) => press(page, t('recovery.startAgain.action')),
  },
];
