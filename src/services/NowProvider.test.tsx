import { act, renderHook } from '@testing-library/react-native';
import { FakeClock } from '../../test/fakes/FakeClock';
import { FakeSystem } from '../../test/fakes/FakeSystem';
import { NowProvider, useNow, useToday } from './NowProvider';
import { ServicesProvider } from './ServicesProvider';

async function renderTimeHook(useTime: () => unknown) {
  const services = { clock: new FakeClock(Date.parse('2025-05-12T23:58')), system: new FakeSystem() };
  const { result } = await renderHook(useTime, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <NowProvider>{children}</NowProvider>
      </ServicesProvider>
    ),
  });

  function tickAt(localTime: string) {
    services.clock.now = Date.parse(localTime);
    return act(() => services.clock.emitMinuteTick());
  }

  return { ...services, result, tickAt };
}

test('useNow follows the minute tick', async () => {
  const { result, tickAt } = await renderTimeHook(useNow);

  await tickAt('2025-05-12T23:59');

  expect(result.current).toBe(Date.parse('2025-05-12T23:59'));
});

test('useNow reads the clock on foreground', async () => {
  const { result, clock, system } = await renderTimeHook(useNow);
  clock.now = Date.parse('2025-05-14T07:00');

  await act(() => system.emitForeground());

  expect(result.current).toBe(Date.parse('2025-05-14T07:00'));
});

test('useToday does not re-render on a tick within the day', async () => {
  const useCountedToday = jest.fn(useToday);
  const { tickAt } = await renderTimeHook(useCountedToday);

  await tickAt('2025-05-12T23:59');

  expect(useCountedToday).toHaveBeenCalledTimes(1);
});

test('useToday changes at local midnight', async () => {
  const { result, tickAt } = await renderTimeHook(useToday);

  await tickAt('2025-05-13T00:00');

  expect(result.current).toBe('2025-05-13');
});
