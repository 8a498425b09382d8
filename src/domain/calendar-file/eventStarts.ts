/** Computes the recurrence set of one event. */
import { MILLISECONDS_PER_DAY } from '../dates';
import { getStartOfDay, getZone, resolveInstant } from './dateValues';
import { expandRule, type ExpansionWindow } from './expandRule';
import type { CalendarEvent, DateValue, WallClock } from './types';

/** The start of an occurrence: an instant for a timed event, and midnight UTC of the date for an all-day event. */
export type StartValue = number;

/** Exceeds the largest difference between the offsets of two zones. */
export const ZONE_MARGIN = 2 * MILLISECONDS_PER_DAY;

export function toStartValue(value: DateValue, eventStart: DateValue): StartValue {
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
export function listRuleStarts({ start, rule }: CalendarEvent, expansionWindow: ExpansionWindow): WallClock[] {
  if (!rule) return [start.wallClock];
  const to = Math.min(expansionWindow.to, (rule.until?.wallClock ?? Infinity) + ZONE_MARGIN);
  return expandRule(rule, start.wallClock, { ...expansionWindow, to });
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

/** Applies EXRULE as well. Returns null when either rule reaches `expansionWindow.maxCount`. */
export function listStarts(event: CalendarEvent, expansionWindow: ExpansionWindow): StartValue[] | null {
  const ruleStarts = listRuleStarts(event, expansionWindow);
  if (ruleStarts.length === expansionWindow.maxCount) return null;
  const starts = resolveStarts(event, ruleStarts);
  if (!event.exclusionRule) return starts;
  const excludedStarts = listStarts(
    { ...event, rule: event.exclusionRule, exclusionRule: null, additionalStarts: [], excludedStarts: [] },
    expansionWindow,
  );
  const exclusions = new Set(excludedStarts);
  return excludedStarts && starts.filter((value) => !exclusions.has(value));
}
