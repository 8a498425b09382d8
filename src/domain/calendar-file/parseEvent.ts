import ICAL from 'ical.js';
import { MILLISECONDS_PER_DAY } from '../dates';
import { createPropertyParser, getText, UnreadableEventError, type PropertiesByName } from './contentLines';
import { MILLISECONDS_PER_SECOND, readDateValues, resolveInstant, type ResolveTimeZone } from './dateValues';
import { readRule } from './parseRule';
import {
  RECORD_KINDS,
  RECORD_PROPERTY,
  type CalendarEvent,
  type DateValue,
  type RecordMetadata,
  type SkippedEvent,
} from './types';

const EVENT_PROPERTIES = [
  ...['uid', 'summary', 'location', 'description', 'categories', 'url', 'status'],
  ...['dtstart', 'dtend', 'due', 'duration', 'rrule', 'exrule', 'rdate', 'exdate', 'recurrence-id'],
  ...Object.values(RECORD_PROPERTY),
];
const TITLE_LINE = /[\r\n]SUMMARY[^:\r\n]*:([^\r\n]*)/i;
const ALARM_COMPONENT = /[\r\n]BEGIN:VALARM[^]*?(?:[\r\n]END:VALARM|$)/gi;
const MAX_DURATION = 3660 * MILLISECONDS_PER_DAY;

function parseDuration(text: string): number {
  try {
    return ICAL.Duration.fromString(text.toUpperCase()).toSeconds() * MILLISECONDS_PER_SECOND;
  } catch {
    throw new UnreadableEventError('invalidDate', text);
  }
}

function readDuration(properties: PropertiesByName, start: DateValue, resolveZone: ResolveTimeZone): number {
  const end = readDateValues(properties, 'dtend', resolveZone)[0];
  if (end)
    return start.isDate ? end.wallClock - start.wallClock : resolveInstant(end, start) - resolveInstant(start, start);
  const durationText = getText(properties, 'duration');
  return durationText ? parseDuration(durationText) : 0;
}

function readMetadata(properties: PropertiesByName): RecordMetadata | null {
  if (!properties.has(RECORD_PROPERTY.kind)) return null;
  const kindText = getText(properties, RECORD_PROPERTY.kind);
  const kind = RECORD_KINDS.find((candidate) => candidate === kindText);
  if (!kind) return null;
  return {
    kind,
    courseName: getText(properties, RECORD_PROPERTY.courseName),
    detail: getText(properties, RECORD_PROPERTY.detail),
  };
}

function buildEvent(properties: PropertiesByName, isTodo: boolean, resolveZone: ResolveTimeZone): CalendarEvent {
  const start = readDateValues(properties, isTodo && properties.has('due') ? 'due' : 'dtstart', resolveZone)[0];
  if (!start) throw new UnreadableEventError('missingStart', getText(properties, 'uid'));
  const durationMilliseconds = isTodo ? 0 : readDuration(properties, start, resolveZone);
  if (durationMilliseconds < 0) throw new UnreadableEventError('endBeforeStart', durationMilliseconds);
  if (durationMilliseconds > MAX_DURATION) throw new UnreadableEventError('invalidDate', durationMilliseconds);
  return {
    uid: getText(properties, 'uid'),
    title: getText(properties, 'summary'),
    location: getText(properties, 'location'),
    description: getText(properties, 'description'),
    category: getText(properties, 'categories'),
    url: getText(properties, 'url'),
    isTodo,
    isCancelled: getText(properties, 'status').toUpperCase() === 'CANCELLED',
    metadata: readMetadata(properties),
    start,
    durationMilliseconds,
    rule: readRule(properties),
    exclusionRule: readRule(properties, 'exrule'),
    additionalStarts: readDateValues(properties, 'rdate', resolveZone),
    excludedStarts: readDateValues(properties, 'exdate', resolveZone),
    recurrenceId: readDateValues(properties, 'recurrence-id', resolveZone)[0] ?? null,
    overridesFuture: properties.get('recurrence-id')?.[0]?.[1].range?.toUpperCase() === 'THISANDFUTURE',
  };
}

/** Returns the raw SUMMARY value, for an event that cannot be parsed. */
export function findRawTitle(unfoldedText: string): string {
  return (
    TITLE_LINE.exec(unfoldedText)?.[1]
      ?.replace(/\\([,;])/g, '$1')
      .trim() ?? ''
  );
}

type ParseEvent = (unfoldedText: string, isTodo: boolean) => CalendarEvent | SkippedEvent;

/** Returns the parser for the events of one file. */
export function createEventParser(resolveZone: ResolveTimeZone): ParseEvent {
  const parseProperties = createPropertyParser(EVENT_PROPERTIES);
  return (unfoldedText, isTodo) => {
    const text = unfoldedText.replace(ALARM_COMPONENT, '');
    try {
      return buildEvent(parseProperties(text), isTodo, resolveZone);
    } catch (error) {
      if (error instanceof UnreadableEventError) return { title: findRawTitle(text), reason: error.reason };
      throw error;
    }
  };
}
