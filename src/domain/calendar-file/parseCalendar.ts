/** Splits a file into components and parses them one by one, so that a damaged event does not affect the others. */
import { MAX_FILE_BYTES } from '../limits';
import { forEachInBatches, scaleProgress, type BatchedTask } from './batchedTask';
import { unfoldLines } from './contentLines';
import { createEventParser, findRawTitle } from './parseEvent';
import { createIntlZone, parseTimeZone } from './timeZones';
import type { CalendarFile, Refusal, RefusalCause, TimeZone } from './types';

export type ParseResult = { kind: 'parsed'; calendar: CalendarFile } | Refusal;

type Component = { name: string; text: string; isClosed: boolean };

/** RFC 5545 forbids every control character but tab and the line breaks, and SQLite ends a text at U+0000. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]/g;
const HEAD_LENGTH = 4096;
const COMPONENTS_PER_BATCH = 100;
const SPLIT_PROGRESS_SHARE = 0.15;

function findRefusalCause(text: string): RefusalCause | null {
  if (text.length > MAX_FILE_BYTES) return 'fileTooLarge';
  const trimmedText = text.trim();
  if (trimmedText === '') return 'emptyFile';
  const head = trimmedText.slice(0, HEAD_LENGTH);
  if (/^<[^]*?(html|head|body)\b/i.test(head)) return 'webPage';
  if (!/^BEGIN:VCALENDAR/im.test(head)) return 'notCalendar';
  const lastDelimiter = trimmedText
    .slice(-HEAD_LENGTH)
    .match(/^(BEGIN|END):[\w-]*/gim)
    ?.pop();
  return lastDelimiter?.toUpperCase() === 'END:VCALENDAR' ? null : 'truncatedFile';
}

function* splitComponents(text: string): BatchedTask<Component[]> {
  const components: Component[] = [];
  const delimiterPattern = /[\r\n](BEGIN|END):(VEVENT|VTODO|VTIMEZONE|VCALENDAR)/gi;
  let openComponent: { name: string; startIndex: number } | null = null;
  for (let match = delimiterPattern.exec(text); match; match = delimiterPattern.exec(text)) {
    const isBegin = match[1]?.toUpperCase() === 'BEGIN';
    const name = (match[2] ?? '').toUpperCase();
    if (openComponent) {
      const isClosed = !isBegin && name === openComponent.name;
      components.push({ name: openComponent.name, text: text.slice(openComponent.startIndex, match.index), isClosed });
      if (components.length % COMPONENTS_PER_BATCH === 0) yield match.index / text.length;
    }
    openComponent = isBegin && name !== 'VCALENDAR' ? { name, startIndex: delimiterPattern.lastIndex } : null;
  }
  return components;
}

function findCalendarName(text: string): string {
  const name = /^(?:X-WR-CALNAME|NAME)\b[^:\r\n]*:(.*)/im.exec(unfoldLines(text.slice(0, HEAD_LENGTH)))?.[1] ?? '';
  return name.replace(/\\([,;\\])/g, '$1').trim();
}

export function* parseCalendar(fileText: string): BatchedTask<ParseResult> {
  const cause = findRefusalCause(fileText);
  if (cause) return { kind: 'refused', cause };
  const text = fileText.replace(CONTROL_CHARACTERS, '');
  const components = yield* scaleProgress(splitComponents(text), 0, SPLIT_PROGRESS_SHARE);
  const eventComponents = components.filter((component) => component.name !== 'VTIMEZONE');
  if (eventComponents.length === 0) return { kind: 'refused', cause: 'noEvents' };

  const calendar: CalendarFile = {
    name: findCalendarName(text),
    events: [],
    skippedEvents: [],
    unknownTimeZoneIds: [],
    hasInvalidCharacters: text.includes('\uFFFD'),
  };
  const zonesById = new Map<string, TimeZone | null>();
  for (const component of components.filter(({ name }) => name === 'VTIMEZONE')) {
    const definition = parseTimeZone(unfoldLines(component.text));
    if (definition) zonesById.set(definition.id, definition.zone);
    yield SPLIT_PROGRESS_SHARE;
  }

  function resolveZone(timeZoneId: string): TimeZone | null {
    const knownZone = zonesById.get(timeZoneId);
    if (knownZone !== undefined) return knownZone;
    const zone = createIntlZone(timeZoneId);
    zonesById.set(timeZoneId, zone);
    if (!zone) calendar.unknownTimeZoneIds.push(timeZoneId);
    return zone;
  }

  const parseEvent = createEventParser(resolveZone);

  function addEvent({ name, text: componentText, isClosed }: Component): void {
    const unfoldedText = unfoldLines(componentText);
    const result = isClosed
      ? parseEvent(unfoldedText, name === 'VTODO')
      : ({ title: findRawTitle(unfoldedText), reason: 'malformed' } as const);
    if ('reason' in result) calendar.skippedEvents.push(result);
    else calendar.events.push(result);
  }

  yield* scaleProgress(forEachInBatches(eventComponents, addEvent), SPLIT_PROGRESS_SHARE, 1);
  return { kind: 'parsed', calendar };
}
