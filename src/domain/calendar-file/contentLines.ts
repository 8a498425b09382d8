/** Reads the properties of one component with ical.js's line parser. */
import ICAL from 'ical.js';
import type { SkipReason } from './types';

/** A property in jCal form (RFC 7265). */
export type Property = [
  name: string,
  parameters: { tzid?: string; range?: string },
  valueType: string,
  ...values: unknown[],
];

export class UnreadableEventError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason, value: unknown) {
    super(`Component is unreadable: reason is ${reason}, value is ${JSON.stringify(value)}`);
    this.reason = reason;
  }
}

/** Joins folded lines, across blank ones too. The repeat is bounded to keep the search linear. */
export function unfoldLines(text: string): string {
  return text.replace(/[\r\n]{1,8}[ \t]/g, '');
}

function parseProperty(line: string): Property {
  // RFC 5545 makes rule parts case-insensitive, but ical.js accepts only upper case.
  const isRule = /^(?:rrule|exrule)/i.test(line);
  try {
    return ICAL.parse.property(isRule ? line.toUpperCase() : line) as Property;
  } catch {
    throw new UnreadableEventError(isRule ? 'invalidRule' : 'malformed', line);
  }
}

export type PropertiesByName = Map<string, Property[]>;

export type ParseProperties = (unfoldedText: string) => PropertiesByName;

/** The parser skips all other properties, and parses each distinct line once: a feed repeats most of its lines. */
export function createPropertyParser(propertyNames: readonly string[]): ParseProperties {
  const linePattern = new RegExp(`[\\r\\n](?:${propertyNames.join('|')})[;:][^\\r\\n]*`, 'gi');
  const propertiesByLine = new Map<string, Property>();
  return (unfoldedText) => {
    const propertiesByName: PropertiesByName = new Map();
    for (const line of unfoldedText.match(linePattern) ?? []) {
      let property = propertiesByLine.get(line);
      if (!property) {
        property = parseProperty(line.trim());
        propertiesByLine.set(line, property);
      }
      const sameNameProperties = propertiesByName.get(property[0]);
      if (sameNameProperties) sameNameProperties.push(property);
      else propertiesByName.set(property[0], [property]);
    }
    return propertiesByName;
  };
}

/** Returns the first value of the property, or an empty string. */
export function getText(properties: PropertiesByName, name: string): string {
  const value = properties.get(name)?.[0]?.[3];
  return typeof value === 'string' ? value.trim() : '';
}
