/** Relates the events that share a UID: a series, and the RECURRENCE-ID events that override its occurrences. */
import { convertFromUtc, getZone, toWallClock } from './dateValues';
import { listStarts, toStartValue, type StartValue } from './eventStarts';
import type { ExpansionWindow } from './expandRule';
import type { CalendarEvent, DateValue, TimeZone } from './types';

/** `futureIds` holds the RECURRENCE-ID values that have RANGE=THISANDFUTURE, and `singleIds` the others. */
export type Series = { masters: CalendarEvent[]; singleIds: DateValue[]; futureIds: DateValue[] };

/** `key` identifies the occurrence across versions of a file. */
export type KeyedStart = { key: string; value: StartValue };

export const EMPTY_SERIES: Series = { masters: [], singleIds: [], futureIds: [] };

export function indexSeries(events: readonly CalendarEvent[]): Map<string, Series> {
  const seriesByUid = new Map<string, Series>();
  for (const event of events) {
    if (event.uid === '') continue;
    const series = seriesByUid.get(event.uid) ?? { masters: [], singleIds: [], futureIds: [] };
    seriesByUid.set(event.uid, series);
    if (event.recurrenceId) (event.overridesFuture ? series.futureIds : series.singleIds).push(event.recurrenceId);
    else series.masters.push(event);
  }
  return seriesByUid;
}

function isRecurring({ rule, additionalStarts }: CalendarEvent): boolean {
  return rule !== null || additionalStarts.length > 0;
}

/** An occurrence of a series keeps the key of its original start when a RECURRENCE-ID event moves it. */
function buildKey(event: CalendarEvent, startValue: StartValue, { masters }: Series): string {
  if (event.uid === '' || masters.length > 1) return `${event.title}@${startValue}`;
  if (isRecurring(event)) return `${event.uid}@${startValue}`;
  return event.recurrenceId
    ? `${event.uid}@${toStartValue(event.recurrenceId, (masters[0] ?? event).start)}`
    : event.uid;
}

/** Lists the starts of `event` that no single override replaces, from `from` up to the next THISANDFUTURE override. */
function listSegmentStarts(
  event: CalendarEvent,
  { singleIds, futureIds }: Series,
  from: StartValue,
  expansionWindow: ExpansionWindow,
): StartValue[] | null {
  if (singleIds.length + futureIds.length === 0) return listStarts(event, expansionWindow);
  const end = futureIds
    .map((id) => toStartValue(id, event.start))
    .reduce((earliest, value) => (value > from ? Math.min(earliest, value) : earliest), Infinity);
  const starts = listStarts({ ...event, excludedStarts: [...event.excludedStarts, ...singleIds] }, expansionWindow);
  return starts && starts.filter((value) => value >= from && value < end);
}

function getStartZone(start: DateValue): TimeZone {
  return start.isDate ? convertFromUtc : getZone(start);
}

/** Moves the master's starts from `recurrenceId` onward by the same wall-clock difference as `override`. */
function listShiftedStarts(
  override: CalendarEvent,
  recurrenceId: DateValue,
  master: CalendarEvent,
  series: Series,
  expansionWindow: ExpansionWindow,
): KeyedStart[] | null {
  const masterZone = getStartZone(master.start);
  const zone = master.start.isDate === override.start.isDate ? masterZone : getStartZone(override.start);
  const from = toStartValue(recurrenceId, master.start);
  const shift = toWallClock(toStartValue(override.start, override.start), zone) - toWallClock(from, masterZone);
  const starts = listSegmentStarts(master, series, from, {
    ...expansionWindow,
    from: expansionWindow.from - shift,
    to: expansionWindow.to - shift,
  });
  return (
    starts &&
    starts.map((value) => ({
      key: buildKey(master, value, series),
      value: zone(toWallClock(value, masterZone) + shift),
    }))
  );
}

/** Lists the starts that take their details from `event`. Returns null when a rule reaches `expansionWindow.maxCount`. */
export function listKeyedStarts(
  event: CalendarEvent,
  series: Series,
  expansionWindow: ExpansionWindow,
): KeyedStart[] | null {
  const addKeys = (source: CalendarEvent, starts: StartValue[] | null): KeyedStart[] | null =>
    starts && starts.map((value) => ({ key: buildKey(source, value, series), value }));
  const { recurrenceId } = event;
  const [master] = series.masters;
  if (!recurrenceId) return addKeys(event, listSegmentStarts(event, series, -Infinity, expansionWindow));
  if (!master) return addKeys(event, listStarts(event, expansionWindow));
  if (!event.overridesFuture) {
    // Some producers copy the master's rules into an override, which still replaces one occurrence.
    const single = { ...event, rule: null, exclusionRule: null, additionalStarts: [], excludedStarts: [] };
    return addKeys(single, listStarts(single, expansionWindow));
  }
  return listShiftedStarts(event, recurrenceId, master, series, expansionWindow);
}
