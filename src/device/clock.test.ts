import { getCalendars } from 'expo-localization';
import { deviceClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-10-19T08:00:45Z') }));
afterEach(() => jest.useRealTimers());

test('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  deviceClock.subscribeToMinutes(() => tickTimes.push(new Date(deviceClock.getNow()).toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2026-10-19T08:01:00.000Z', '2026-10-19T08:02:00.000Z']);
});

test('stops ticking after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = deviceClock.subscribeToMinutes(listener);
  jest.advanceTimersByTime(15_000);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports the system's time zone, not the one that Date has cached", () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);

  expect(deviceClock.getTimeZone()).toBe('Pacific/Auckland');
});
