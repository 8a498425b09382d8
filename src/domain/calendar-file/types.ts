import type { PlanTiming } from '../model';
import type { Instant } from '../times';

export const MAX_OCCURRENCE_COUNT = 50_000;

export type RefusalCause =
  'fileTooLarge' | 'emptyFile' | 'webPage' | 'notCalendar' | 'truncatedFile' | 'noEvents' | 'tooManyOccurrences';
export type Refusal = { kind: 'refused'; cause: RefusalCause };

export type SkipReason = 'missingStart' | 'invalidDate' | 'endBeforeStart' | 'invalidRule' | 'malformed' | 'cancelled';
export type SkippedEvent = { title: string; reason: SkipReason };

/** A date and time without a zone, as the number of milliseconds that it would have in UTC. */
export type WallClock = number;

/** Converts a wall-clock time in one zone to an instant. */
export type TimeZone = (wallClock: WallClock) => Instant;

/** `zone` is null for a floating time and for a date. */
export type DateValue = { wallClock: WallClock; isDate: boolean; zone: TimeZone | null };

export type Frequency = 'SECONDLY' | 'MINUTELY' | 'HOURLY' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';

/** An RRULE. An empty list means that the rule part is absent; weekday 0 is Sunday and ordinal 0 is every week. */
export type RecurrenceRule = {
  frequency: Frequency;
  interval: number;
  count: number | null;
  until: DateValue | null;
  weekStart: number;
  byDay: { weekday: number; ordinal: number }[];
  byMonth: number[];
  byMonthDay: number[];
  bySetPosition: number[];
  byHour: number[];
  byMinute: number[];
};

export const RECORD_KINDS = ['session', 'exam', 'assignment', 'plan'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** The extension properties of an export, which make inference unnecessary. */
export const RECORD_PROPERTY = {
  kind: 'x-timetable-kind',
  courseName: 'x-timetable-course',
  detail: 'x-timetable-detail',
} as const;

/** `detail` is a session's label, an assignment's kind or a plan's category. */
export type RecordMetadata = { kind: RecordKind; courseName: string; detail: string };

/** A VEVENT, or a VTODO at its due time. Absent text is an empty string. */
export type CalendarEvent = {
  uid: string;
  title: string;
  location: string;
  description: string;
  category: string;
  url: string;
  isTodo: boolean;
  isCancelled: boolean;
  metadata: RecordMetadata | null;
  start: DateValue;
  durationMilliseconds: number;
  rule: RecurrenceRule | null;
  exclusionRule: RecurrenceRule | null;
  additionalStarts: DateValue[];
  excludedStarts: DateValue[];
  recurrenceId: DateValue | null;
  /** RANGE=THISANDFUTURE: the event also changes the later occurrences of its series. */
  overridesFuture: boolean;
};

export type CalendarFile = {
  name: string;
  events: CalendarEvent[];
  skippedEvents: SkippedEvent[];
  /** TZID values that neither the file nor Intl defines. Their times are read in the device's zone. */
  unknownTimeZoneIds: string[];
  /** True when the file is not valid UTF-8, so that some of its letters are replacement characters. */
  hasInvalidCharacters: boolean;
};

/** `key` identifies the occurrence across versions of a file. */
export type Occurrence = { key: string; event: CalendarEvent; timing: PlanTiming };
