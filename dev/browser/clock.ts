import { deviceClock } from '../../src/device/clock';
import type { Clock } from '../../src/services/clock';

/** Returns a clock that starts at `startTime` and runs at normal speed. */
export function createShiftedClock(startTime: string): Clock {
  const offset = Date.parse(startTime) - Date.now();
  if (Number.isNaN(offset)) {
    throw new RangeError(`now must have the form YYYY-MM-DDTHH:mm, received "${startTime}"`);
  }
  return { ...deviceClock, getNow: () => Date.now() + offset };
}
