import { getCalendars } from 'expo-localization';
import { MILLISECONDS_PER_MINUTE } from '../domain/times';
import type { Clock } from '../services/clock';

/** Each timeout is computed from the current time, so the ticks do not drift as an interval would. */
function subscribeToMinutes(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delay = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delay);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  // The type allows null for browsers only.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribeToMinutes,
};
