import type { Scenario } from '../harness/scenario';

export const scenarios: Scenario[] = [{ name: 'first-launch' }, { name: 'recovery', options: { fail: 'open' } }];
