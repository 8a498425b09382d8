import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

export const scenarios: Scenario[] = [
  { name: 'home', options: { sample: 'semester' } },
  { name: 'home-in-class', options: { sample: 'semester', now: '2025-05-12T11:15' } },
  { name: 'home-after-classes', options: { sample: 'semester', now: '2025-05-12T17:00' } },
  { name: 'home-weekend', options: { sample: 'semester', now: '2025-05-17T10:00' } },
  { name: 'home-holiday', options: { sample: 'holiday' } },
  { name: 'home-before-term', options: { sample: 'beforeTerm', now: '2025-05-14T10:00' } },
  { name: 'home-after-term', options: { sample: 'afterTerm' } },
  { name: 'home-no-classes', options: { sample: 'emptyTimetable' } },
  { name: 'home-crowded', options: { sample: 'crowded' } },
  { name: 'home-long-text', options: { sample: 'longText' } },
  { name: 'home-long-japanese-text', options: { sample: 'longJapaneseText' } },
  { name: 'home-add-menu', options: { sample: 'semester' }, steps: (page, t) => press(page, t('common.add')) },
];
