import { getCalendars, getLocales } from 'expo-localization';
import { deviceLocale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([
    { languageTag: 'en-US', regionCode: 'US' },
    { languageTag: 'ja-JP', regionCode: 'JP' },
  ]);
});

test('reports the first preferred language with the calendar settings', () => {
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

  expect(deviceLocale.getLocale()).toEqual({
    languageTag: 'en-US',
    regionCode: 'US',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});

test.each([
  [2, 1],
  [7, 6],
  [null, 1],
])('converts the native first weekday %s to %s', (firstWeekday, expectedWeekday) => {
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday, uses24hourClock: true }]);

  expect(deviceLocale.getLocale().firstWeekday).toBe(expectedWeekday);
});
