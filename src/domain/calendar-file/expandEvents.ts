import { fromDayNumber, MILLISECONDS_PER_DAY, toDayNumber, type DateRange } from '../dates';
import type { PlanTiming } from '../model';
import { toInstantRange, type Instant } from '../times';
import type { BatchedTask } from './batchedTask';
import { getStartOfDay, getZone, resolveInstant } from './dateValues';
import { expandRule, type ExpansionWindow } from './expandRule';
import {
  MAX_OCCURRENCE_COUNT,
  type CalendarEvent,
  type DateValue,
  type Occurrence,
  type Refusal,
  type WallClock,
} from './types';

/** `outsideRangeCount` is the number of events with no occurrence in the range. */
export type ExpansionResult = { kind: 'expanded'; occurrences: Occurrence[]; outsideRangeCount: number } | Refusal;

/** The start of an occurrence: an instant for a timed event, and midnight UTC of the date for an all-day event. */
type StartValue = number;

/** Exceeds the largest difference between the offsets of two zones. */
const ZONE_MARGIN = 2 * MILLISECONDS_PER_DAY;

const TOO_MANY_OCCURRENCES: Refusal = { kind: 'refused', cause: 'tooManyOccurrences' };

function toStartValue(value: DateValue, eventStart: DateValue): StartValue {
  if (eventStart.isDate) return getStartOfDay(value.wallClock);
  if (!value.isDate) return resolveInstant(value, eventStart);
  return getZone(eventStart)(value.wallClock + eventStart.wallClock - getStartOfDay(eventStart.wallClock));
}

function getLastRuleStart(until: DateValue, eventStart: DateValue): StartValue {
  if (eventStart.isDate) return until.wallClock;
  return until.isDate
    ? getZone(eventStart)(until.wallClock + MILLISECONDS_PER_DAY) - 1
    : resolveInstant(until, eventStart);
}

/** Returns DTSTART alone, whatever the window, for an event without a rule. */
export function listRuleStarts({ start, rule }: CalendarEvent, window: ExpansionWindow): WallClock[] {
  if (!rule) return [start.wallClock];
  const to = Math.min(window.to, (rule.until?.wallClock ?? Infinity) + ZONE_MARGIN);
  return expandRule(rule, start.wallClock, { ...window, to });
}

/** Converts `ruleStarts` from the event's zone, then applies UNTIL, RDATE and EXDATE. */
export function resolveStarts(event: CalendarEvent, ruleStarts: WallClock[]): StartValue[] {
  const { start, rule, additionalStarts, excludedStarts } = event;
  let starts = ruleStarts.map(start.isDate ? getStartOfDay : getZone(start));
  if (rule?.until) {
    const lastStart = getLastRuleStart(rule.until, start);
    starts = starts.filter((value) => value <= lastStart);
  }
  if (additionalStarts.length > 0) {
    starts = [...new Set([...starts, ...additionalStarts.map((value) => toStartValue(value, start))])];
  }
  if (excludedStarts.length === 0) return starts;
  const exclusions = new Set(excludedStarts.map((value) => toStartValue(value, start)));
  return starts.filter((value) => !exclusions.has(value));
}

function buildTiming({ start, durationMilliseconds }: CalendarEvent, startValue: StartValue): PlanTiming {
  if (!start.isDate) return { kind: 'timed', start: startValue, end: startValue + durationMilliseconds };
  const dayNumber = startValue / MILLISECONDS_PER_DAY;
  const dayCount = Math.max(1, Math.ceil(durationMilliseconds / MILLISECONDS_PER_DAY));
  return { kind: 'allDay', startDate: fromDayNumber(dayNumber), endDate: fromDayNumber(dayNumber + dayCount - 1) };
}

type UidIndex = Map<string, { series: CalendarEvent[]; recurrenceIds: DateValue[] }>;

function indexByUid(events: readonly CalendarEvent[]): UidIndex {
  const index: UidIndex = new Map();
  for (const event of events) {
    if (event.uid === '') continue;
    const entry = index.get(event.uid) ?? { series: [], recurrenceIds: [] };
    index.set(event.uid, entry);
    if (event.recurrenceId) entry.recurrenceIds.push(event.recurrenceId);
    else entry.series.push(event);
  }
  return index;
}

/** An occurrence of a series keeps the key of its original start when a RECURRENCE-ID event moves it. */
function buildKey(event: CalendarEvent, startValue: StartValue, series: CalendarEvent[]): string {
  if (event.uid === '' || series.length > 1) return `${event.title}@${startValue}`;
  if (event.recurrenceId) return `${event.uid}@${toStartValue(event.recurrenceId, (series[0] ?? event).start)}`;
  return event.rule || event.additionalStarts.length > 0 ? `${event.uid}@${startValue}` : event.uid;
}

/** Lists the occurrences that start inside `range`, in the device's zone, in the order of their events. */
export function* expandEvents(events: readonly CalendarEvent[], range: DateRange): BatchedTask<ExpansionResult> {
  const instantBounds = toInstantRange(range);
  const dateBounds: { start: Instant; end: Instant } = {
    start: toDayNumber(range.from) * MILLISECONDS_PER_DAY,
    end: (toDayNumber(range.to) + 1) * MILLISECONDS_PER_DAY,
  };
  const window = {
    from: dateBounds.start - ZONE_MARGIN,
    to: dateBounds.end + ZONE_MARGIN,
    maxCount: MAX_OCCURRENCE_COUNT + 1,
  };
  const uidIndex = indexByUid(events);
  const occurrences: Occurrence[] = [];
  let outsideRangeCount = 0;
  let completedCount = 0;

  for (const event of events) {
    const ruleStarts = listRuleStarts(event, window);
    if (ruleStarts.length > MAX_OCCURRENCE_COUNT) return TOO_MANY_OCCURRENCES;
    const { series = [], recurrenceIds = [] } = uidIndex.get(event.uid) ?? {};
    const isOverridden = recurrenceIds.length > 0 && !event.recurrenceId;
    const source = isOverridden ? { ...event, excludedStarts: [...event.excludedStarts, ...recurrenceIds] } : event;
    const bounds = event.start.isDate ? dateBounds : instantBounds;
    const starts = resolveStarts(source, ruleStarts).filter((value) => value >= bounds.start && value < bounds.end);
    if (occurrences.length + starts.length > MAX_OCCURRENCE_COUNT) return TOO_MANY_OCCURRENCES;
    if (starts.length === 0) outsideRangeCount += 1;
    for (const startValue of starts) {
      occurrences.push({ key: buildKey(event, startValue, series), event, timing: buildTiming(event, startValue) });
    }
    completedCount += 1;
    yield completedCount / events.length;
  }
  return { kind: 'expanded', occurrences, outsideRangeCount };
}
