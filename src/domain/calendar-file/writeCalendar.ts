import ICAL from 'ical.js';
import { addDays } from '../dates';
import type { PlanTiming } from '../model';
import type { Instant } from '../times';
import { RECORD_PROPERTY, type RecordMetadata } from './types';

export type OutputEvent = {
  uid: string;
  title: string;
  location: string | null;
  description: string | null;
  timing: PlanTiming;
  isCancelled: boolean;
  metadata: RecordMetadata;
};

type OutputProperty = [name: string, parameters: object, valueType: string, value: string];

const PRODUCT_ID = '-//Timetable Organiser//EN';

function buildTextProperties(textsByName: Record<string, string | null>): OutputProperty[] {
  return Object.entries(textsByName).flatMap(([name, text]): OutputProperty[] =>
    // ical.js escapes LF only, and a raw CR would end the content line.
    text ? [[name, {}, 'text', text.replace(/\r\n?/g, '\n')]] : [],
  );
}

function buildUtcProperty(name: string, instant: Instant): OutputProperty {
  return [name, {}, 'date-time', new Date(instant).toISOString().replace(/\.\d+Z$/, 'Z')];
}

function buildTimingProperties(timing: PlanTiming): OutputProperty[] {
  if (timing.kind === 'timed')
    return [buildUtcProperty('dtstart', timing.start), buildUtcProperty('dtend', timing.end)];
  return [
    ['dtstart', {}, 'date', timing.startDate],
    ['dtend', {}, 'date', addDays(timing.endDate, 1)],
  ];
}

function buildEventComponent(event: OutputEvent, now: Instant): unknown[] {
  const properties = [
    ...buildTextProperties({ uid: event.uid }),
    buildUtcProperty('dtstamp', now),
    ...buildTimingProperties(event.timing),
    ...buildTextProperties({
      summary: event.title,
      location: event.location,
      description: event.description,
      status: event.isCancelled ? 'CANCELLED' : null,
      [RECORD_PROPERTY.kind]: event.metadata.kind,
      [RECORD_PROPERTY.courseName]: event.metadata.courseName,
      [RECORD_PROPERTY.detail]: event.metadata.detail,
    }),
  ];
  return ['vevent', properties, []];
}

/** Writes one VEVENT per event, in UTC, so that a reader needs neither recurrence rules nor time zone data. */
export function writeCalendar(name: string, events: readonly OutputEvent[], now: Instant): string {
  const properties = buildTextProperties({ version: '2.0', prodid: PRODUCT_ID, 'x-wr-calname': name });
  return ICAL.stringify(['vcalendar', properties, events.map((event) => buildEventComponent(event, now))]);
}
