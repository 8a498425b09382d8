import type { Instant } from '../../src/domain/times';
import type { Clock } from '../../src/services/clock';

export class FakeClock implements Clock {
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  private readonly listeners = new Set<() => void>();

  constructor(public now: Instant) {}

  getNow = () => this.now;

  getTimeZone = () => this.timeZone;

  subscribeToMinutes = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitMinuteTick() {
    this.listeners.forEach((listener) => listener());
  }
}
