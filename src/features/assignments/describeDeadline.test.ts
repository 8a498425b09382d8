import { toInstant } from '../../domain/times';
import { createLocalization } from '../../i18n/createLocalization';
import { describeDeadline } from './describeDeadline';

const localization = createLocalization({
  languageTag: 'en-GB',
  regionCode: 'GB',
  firstWeekday: 1,
  uses24HourClock: true,
});
const now = toInstant('2025-05-12', '10:32');

test.each([
  ['2025-05-09', '23:59', '3 days ago'],
  ['2025-05-11', '23:59', 'Yesterday'],
  ['2025-05-12', '08:00', '2 hours ago'],
  ['2025-05-12', '10:00', '32 min ago'],
  ['2025-05-12', '23:59', 'Today 23:59'],
  ['2025-05-13', '00:00', 'Tomorrow 0:00'],
  ['2025-05-18', '13:00', 'Sun 13:00'],
  ['2025-05-19', '13:00', '19 May'],
  ['2026-01-10', '13:00', '10 Jan 2026'],
] as const)('on Monday at 10:32, the deadline %s %s reads "%s"', (date, time, expectedText) => {
  expect(describeDeadline(localization, { deadline: toInstant(date, time), doneAt: null }, now)).toBe(expectedText);
});

test('a completed assignment shows its past deadline as a date', () => {
  expect(describeDeadline(localization, { deadline: toInstant('2025-05-09', '23:59'), doneAt: now }, now)).toBe(
    '9 May',
  );
});
