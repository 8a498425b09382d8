/** Reads the properties of one component with ical.js's line parser. */
import ICAL from 'ical.js';
import type { SkipReason } from './types';

/** A property in jCal form (RFC 7265). */
export type Property = [name: string, parameters: { tzid?: string }, valueType: string, ...values: unknown[]];

export class UnreadableEventError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason, value: unknown) {
    super(`Component is unreadable: reason is ${reason}, value is ${JSON.stringify(value)}`);
    this.reason = reason;
  }
}

/** Removes blank lines and joins folded ones. Lines of the result are separated by LF. */
export function unfoldLines(text: string): string {
  return text.replace(/[\r\n]+/g, '\n').replace(/\n[ \t]/g, '');
}

/** Builds the pattern with which `parseProperties` skips the lines that the app does not use. */
export function buildLinePattern(propertyNames: readonly string[]): RegExp {
  return new RegExp(`\\n(?:${propertyNames.join('|')})[;:][^\\n]*`, 'gi');
}

function parseProperty(line: string): Property {
  // RFC 5545 makes rule parts case-insensitive, but ical.js accepts only upper case.
  const isRule = /^rrule/i.test(line);
  try {
    return ICAL.parse.property(isRule ? line.toUpperCase().trim() : line) as Property;
  } catch {
    throw new UnreadableEventError(isRule ? 'invalidRule' : 'malformed', line);
  }
}

export type PropertiesByName = Map<string, Property[]>;

export function parseProperties(unfoldedText: string, linePattern: RegExp): PropertiesByName {
  const propertiesByName: PropertiesByName = new Map();
  for (const line of unfoldedText.match(linePattern) ?? []) {
    const property = parseProperty(line.slice(1));
    const namesakes = propertiesByName.get(property[0]);
    if (namesakes) namesakes.push(property);
    else propertiesByName.set(property[0], [property]);
  }
  return propertiesByName;
}

/** Returns the first value of the property, or an empty string. */
export function getText(properties: PropertiesByName, name: string): string {
  const value = properties.get(name)?.[0]?.[3];
  return typeof value === 'string' ? value.trim() : '';
}
