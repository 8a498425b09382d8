import type { Instant } from '../domain/times';

export type Clock = {
  getNow(): Instant;
  /** Returns the IANA name of the zone that the system reports now. `Date` can lag behind it until the app reloads. */
  getTimeZone(): string;
  /** Calls `listener` at the start of every minute. Returns the function that unsubscribes. */
  subscribeToMinutes(listener: () => void): () => void;
};
