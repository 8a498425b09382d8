/** Resolves a TZID from the file's VTIMEZONE, or through Intl when the file has none. */
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { MILLISECONDS_PER_DAY } from '../dates';
import type { Instant } from '../times';
import { createPropertyParser, getText, UnreadableEventError } from './contentLines';
import { getStartOfDay, MILLISECONDS_PER_SECOND, readDateValues } from './dateValues';
import { expandRule } from './expandRule';
import { readRule } from './parseRule';
import type { RecurrenceRule, TimeZone, WallClock } from './types';

/** Returns the UTC offset in milliseconds. */
type GetOffset = (instant: Instant) => number;

/** A STANDARD or DAYLIGHT component. `onsets` holds DTSTART and the RDATE values. */
type Observance = {
  start: WallClock;
  onsets: WallClock[];
  rule: RecurrenceRule | null;
  offsetFrom: number;
  offsetTo: number;
};

const OBSERVANCE_PROPERTIES = ['dtstart', 'rdate', 'rrule', 'tzoffsetfrom', 'tzoffsetto'];
const OFFSET_PATTERN = /^[+-]\d\d:\d\d/;
/** The territory code that selects a Windows zone's primary IANA zone. */
const WORLD_TERRITORY = '001';
/** The part of a globally unique TZID before its IANA name, as in "/mozilla.org/20050126_1/Europe/Paris". */
const VENDOR_PREFIX = /^\/(?:.*?\/)??(?=(?:Africa|America|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)\/)/;
const ONSET_LOOKBACK = 400 * MILLISECONDS_PER_DAY;
const MAX_ONSET_COUNT = 12;
const HOURS_PER_DAY = 24;

/** No zone changes its offset twice within this interval, so equal offsets at both ends hold throughout. */
const OFFSET_SAMPLE_INTERVAL = 7 * MILLISECONDS_PER_DAY;

function cacheOffsets(getOffset: GetOffset): GetOffset {
  const offsetsByInstant = new Map<Instant, number>();
  function getCachedOffset(instant: Instant): number {
    const offset = offsetsByInstant.get(instant) ?? getOffset(instant);
    offsetsByInstant.set(instant, offset);
    return offset;
  }
  return (instant) => {
    const sampleStart = Math.floor(instant / OFFSET_SAMPLE_INTERVAL) * OFFSET_SAMPLE_INTERVAL;
    const offset = getCachedOffset(sampleStart);
    return offset === getCachedOffset(sampleStart + OFFSET_SAMPLE_INTERVAL) ? offset : getCachedOffset(instant);
  };
}

/** A time that is repeated or skipped by a transition takes the earlier offset, as RFC 5545 requires. */
function createZone(getUncachedOffset: GetOffset): TimeZone {
  const getOffset = cacheOffsets(getUncachedOffset);
  return (wallClock) => {
    const day = getStartOfDay(wallClock);
    const earlierOffset = getOffset(day - MILLISECONDS_PER_DAY);
    const laterOffset = getOffset(day + 2 * MILLISECONDS_PER_DAY);
    const isAfterTransition =
      earlierOffset !== laterOffset &&
      getOffset(wallClock - earlierOffset) === laterOffset &&
      getOffset(wallClock - laterOffset) === laterOffset;
    return wallClock - (isAfterTransition ? laterOffset : earlierOffset);
  };
}

function parseOffset(text: string): number {
  if (!OFFSET_PATTERN.test(text)) throw new UnreadableEventError('malformed', text);
  return ICAL.UtcOffset.fromString(text).toSeconds() * MILLISECONDS_PER_SECOND;
}

function parseObservance(text: string): Observance {
  const properties = createPropertyParser(OBSERVANCE_PROPERTIES)(text);
  const onsets = ['dtstart', 'rdate'].flatMap((name) => readDateValues(properties, name, () => null));
  if (!onsets[0]) throw new UnreadableEventError('missingStart', text);
  return {
    start: onsets[0].wallClock,
    onsets: onsets.map((onset) => onset.wallClock),
    rule: readRule(properties),
    offsetFrom: parseOffset(getText(properties, 'tzoffsetfrom')),
    offsetTo: parseOffset(getText(properties, 'tzoffsetto')),
  };
}

/** Returns -Infinity when the observance has no onset at or before `instant`. */
function findLastOnset({ start, onsets, rule, offsetFrom }: Observance, instant: Instant): Instant {
  const wallClock = instant + offsetFrom;
  const to = Math.min(wallClock + 1, (rule?.until?.wallClock ?? Infinity) + MILLISECONDS_PER_DAY);
  const ruleOnsets = rule ? expandRule(rule, start, { from: to - ONSET_LOOKBACK, to, maxCount: MAX_ONSET_COUNT }) : [];
  const pastOnsets = [...onsets, ...ruleOnsets].filter((onset) => onset <= wallClock);
  return pastOnsets.reduce((latest, onset) => Math.max(latest, onset), -Infinity) - offsetFrom;
}

function getObservedOffset(observances: Observance[], instant: Instant): number {
  let latest = { onset: -Infinity, offset: observances[0]?.offsetFrom ?? 0 };
  for (const observance of observances) {
    const onset = findLastOnset(observance, instant);
    if (onset > latest.onset) latest = { onset, offset: observance.offsetTo };
  }
  return latest.offset;
}

/** Returns null for an unreadable VTIMEZONE, whose TZID is then resolved through Intl. */
export function parseTimeZone(unfoldedText: string): { id: string; zone: TimeZone } | null {
  try {
    const [header = '', ...observanceTexts] = unfoldedText.split(/[\r\n]BEGIN:(?:STANDARD|DAYLIGHT)/i);
    const observances = observanceTexts.map(parseObservance);
    if (observances.length === 0) return null;
    const id = getText(createPropertyParser(['tzid'])(header), 'tzid');
    return { id, zone: createZone((instant) => getObservedOffset(observances, instant)) };
  } catch (error) {
    if (error instanceof UnreadableEventError) return null;
    throw error;
  }
}

/** Reads the digits of `format`, because Hermes on iOS can mislabel the results of `formatToParts`. */
function getIntlOffset(formatter: Intl.DateTimeFormat, instant: Instant): number {
  const fields = (formatter.format(instant).match(/\d+/g) ?? []).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
  return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute) - instant;
}

/** Returns null when Intl does not know `timeZoneId`. */
export function createIntlZone(timeZoneId: string): TimeZone | null {
  try {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: findIana(timeZoneId, WORLD_TERRITORY)[0] ?? timeZoneId.replace(VENDOR_PREFIX, ''),
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    return createZone((instant) => getIntlOffset(formatter, instant));
  } catch {
    return null;
  }
}
