import { press } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

export const scenarios: Scenario[] = [
  { name: 'next-class', options: { sample: 'semester' } },
  { name: 'in-class', options: { sample: 'semester', now: '2025-05-12T11:15' } },
  { name: 'after-classes', options: { sample: 'semester', now: '2025-05-12T17:00' } },
  { name: 'weekend', options: { sample: 'semester', now: '2025-05-17T10:00' } },
  { name: 'longest-date', options: { sample: 'semester', now: '2025-09-24T10:32' } },
  { name: 'holiday', options: { sample: 'holiday' } },
  { name: 'before-term', options: { sample: 'beforeTerm', now: '2025-05-14T10:00' } },
  { name: 'after-term', options: { sample: 'afterTerm' } },
  { name: 'no-classes', options: { sample: 'emptyTimetable' } },
  { name: 'crowded', options: { sample: 'crowded' } },
  { name: 'long-text', options: { sample: 'longText' } },
  { name: 'long-japanese-text', options: { sample: 'longJapaneseText' } },
  { name: 'add-menu', options: { sample: 'semester' }, steps: (page, t) => press(page, t('common.add')) },
];
