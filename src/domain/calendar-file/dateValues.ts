import { MILLISECONDS_PER_DAY } from '../dates';
import { MILLISECONDS_PER_MINUTE, type Instant } from '../times';
import { UnreadableEventError, type PropertiesByName } from './contentLines';
import type { DateValue, TimeZone, WallClock } from './types';

export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_HOUR = 3_600_000;

/** Returns null when `timeZoneId` is unknown. */
export type ResolveTimeZone = (timeZoneId: string) => TimeZone | null;

const MIN_MONTH_LENGTH = 28;

// ical.js returns a date that lacks VALUE=DATE with the suffix `T::`.
const JCAL_DATE_PATTERN =
  /^([1-9]\d{3})-(0[1-9]|1[0-2])-(0[1-9]|[1-3]\d)(?:T::|T([01]\d|2[0-4]):([0-5]\d):(?:[0-5]\d|60)?(Z)?)?$/;

export function convertFromUtc(wallClock: WallClock): Instant {
  return wallClock;
}

function convertFromDeviceZone(wallClock: WallClock): Instant {
  const fields = new Date(wallClock);
  const minuteOfDay = (wallClock - getStartOfDay(wallClock)) / MILLISECONDS_PER_MINUTE;
  return new Date(fields.getUTCFullYear(), fields.getUTCMonth(), fields.getUTCDate(), 0, minuteOfDay).getTime();
}

export function getStartOfDay(wallClock: WallClock): WallClock {
  return Math.floor(wallClock / MILLISECONDS_PER_DAY) * MILLISECONDS_PER_DAY;
}

export function getZone(value: DateValue): TimeZone {
  return value.zone ?? convertFromDeviceZone;
}

/** Inverts `zone`. The second step corrects the estimate near a transition. */
export function toWallClock(instant: Instant, zone: TimeZone): WallClock {
  const estimate = instant + (instant - zone(instant));
  return instant + (estimate - zone(estimate));
}

/** A floating `value` is read in the zone of `reference`, as UNTIL, EXDATE and DTEND require. */
export function resolveInstant(value: DateValue, reference: DateValue): Instant {
  return (value.zone ?? getZone(reference))(value.wallClock);
}

/** Drops the seconds, because the app stores minutes. */
export function parseDateValue(jcalValue: unknown, zone: TimeZone | null): DateValue {
  const match = JCAL_DATE_PATTERN.exec(String(jcalValue));
  if (!match) throw new UnreadableEventError('invalidDate', jcalValue);
  const monthIndex = Number(match[2]) - 1;
  const day = Number(match[3]);
  const midnight = Date.UTC(Number(match[1]), monthIndex, day);
  const overflowsMonth = day > MIN_MONTH_LENGTH && new Date(midnight).getUTCMonth() !== monthIndex;
  if (overflowsMonth) throw new UnreadableEventError('invalidDate', jcalValue);
  if (match[4] === undefined) return { wallClock: midnight, isDate: true, zone: null };
  const wallClock = midnight + Number(match[4]) * MILLISECONDS_PER_HOUR + Number(match[5]) * MILLISECONDS_PER_MINUTE;
  return { wallClock, isDate: false, zone: match[6] ? convertFromUtc : zone };
}

/** Returns the values of every property called `name`. A period contributes its start. */
export function readDateValues(properties: PropertiesByName, name: string, resolveZone: ResolveTimeZone): DateValue[] {
  const namedProperties = properties.get(name);
  if (!namedProperties) return [];
  const dateValues: DateValue[] = [];
  for (const property of namedProperties) {
    const timeZoneId = property[1].tzid;
    const zone = timeZoneId ? resolveZone(timeZoneId) : null;
    for (const value of property.slice(3)) {
      dateValues.push(parseDateValue(Array.isArray(value) ? value[0] : value, zone));
    }
  }
  return dateValues;
}
