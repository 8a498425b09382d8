import {
  buildAllDayEvent,
  buildCalendar,
  buildComponent,
  buildEvent,
  buildMeeting,
  buildWeeklyMeeting,
  SAMPLE_CALENDAR,
} from '../../../test/calendars';
import { MAX_FILE_BYTES } from '../limits';
import { toInstant, toLocalDate } from '../times';
import { runToCompletion } from './batchedTask';
import { decodeCalendar } from './decodeCalendar';
import { findDefaultRange } from './defaultRange';
import { expandEvents } from './expandEvents';
import { parseCalendar } from './parseCalendar';

const RANGE = { from: '2025-01-01', to: '2025-12-31' };

const parseText = (text) => runToCompletion(parseCalendar(text));
const parseEvents = (...components) => parseText(buildCalendar(...components)).calendar;
const expandCalendar = (calendar) => runToCompletion(expandEvents(calendar.events, RANGE));
const listTimings = (...components) =>
  expandCalendar(parseEvents(...components)).occurrences.map(({ timing }) => timing);
const listUtcStarts = (...components) =>
  listTimings(...components).map(({ start }) => new Date(start).toISOString().slice(0, 16));
const listLocalDates = (...components) => listTimings(...components).map(({ start }) => toLocalDate(start));

describe('refused files', () => {
  test.each([
    ['emptyFile', ' \r\n'],
    ['webPage', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['notCalendar', 'title,start\nStatistics,2025-04-07'],
    ['truncatedFile', SAMPLE_CALENDAR.slice(0, 900)],
    ['noEvents', buildCalendar()],
    ['fileTooLarge', SAMPLE_CALENDAR.padEnd(MAX_FILE_BYTES + 1)],
  ])('the cause is %s', (cause, text) => {
    expect(parseText(text)).toEqual({ kind: 'refused', cause });
  });

  test('a rule that repeats every second has too many occurrences', () => {
    const calendar = parseEvents(buildMeeting('Tick', '2025-04-07', undefined, { RRULE: 'FREQ=SECONDLY' }));
    expect(expandCalendar(calendar)).toEqual({ kind: 'refused', cause: 'tooManyOccurrences' });
  });

  test.each([
    [50_000, 'expanded'],
    [50_001, 'refused'],
  ])('%i occurrences are %s', (count, kind) => {
    const calendar = parseEvents(buildEvent({ DTSTART: '20250407T090000Z', RRULE: `FREQ=MINUTELY;COUNT=${count}` }));
    expect(expandCalendar(calendar).kind).toBe(kind);
  });
});

describe('equivalent spellings', () => {
  const readOccurrences = (text) =>
    expandCalendar(parseText(decodeCalendar(new TextEncoder().encode(text))).calendar).occurrences.map(
      ({ event, timing }) => [event.title, event.location, timing],
    );

  test.each([
    ['LF line endings', SAMPLE_CALENDAR.replace(/\r\n/g, '\n')],
    ['CR line endings', SAMPLE_CALENDAR.replace(/\r\n/g, '\r')],
    ['a BOM', `\uFEFF${SAMPLE_CALENDAR}`],
    ['blank lines', `\r\n${SAMPLE_CALENDAR.replace(/\r\n/g, '\r\n\r\n')}`],
    [
      'lower-case names',
      SAMPLE_CALENDAR.replace(/^(BEGIN|END|RRULE):.*|^[A-Z-]+|;TZID|;VALUE=DATE/gm, (name) => name.toLowerCase()),
    ],
    ['folded lines', SAMPLE_CALENDAR.replace(/^(SUMMARY:...)/gm, '$1\r\n\t')],
    ['trailing spaces', SAMPLE_CALENDAR.replace(/\r\n/g, ' \r\n')],
    ['dates without VALUE=DATE', SAMPLE_CALENDAR.replace(/;VALUE=DATE/g, '')],
  ])('a file with %s gives the same occurrences', (_, text) => {
    expect(readOccurrences(text)).toEqual(readOccurrences(SAMPLE_CALENDAR));
  });

  test('a character that a fold splits is restored', () => {
    const [firstByte, ...otherBytes] = new TextEncoder().encode('統');
    expect(decodeCalendar(Uint8Array.from([firstByte, 0x0d, 0x0a, 0x20, ...otherBytes]))).toBe('統');
  });

  test('a file in another encoding is marked', () => {
    const bytes = Buffer.from(buildCalendar(buildMeeting('Übung', '2025-04-07')), 'latin1');
    expect(parseText(decodeCalendar(bytes)).calendar.hasInvalidCharacters).toBe(true);
  });
});

describe('unreadable events', () => {
  test.each([
    ['missingStart', {}],
    ['invalidDate', { DTSTART: '20250231T090000' }],
    ['endBeforeStart', { DTSTART: '20250407T090000', DTEND: '20250407T080000' }],
    ['invalidRule', { DTSTART: '20250407T090000', RRULE: 'FREQ=SOMETIMES' }],
    ['malformed', { 'DTSTART;TZID="Asia/Tokyo': '20250407T090000' }],
  ])('an event is listed with the reason %s', (reason, properties) => {
    expect(parseEvents(buildEvent({ SUMMARY: 'Damaged', ...properties })).skippedEvents).toEqual([
      { title: 'Damaged', reason },
    ]);
  });

  test('an event without its END line does not hide the next one', () => {
    const { events } = parseEvents('BEGIN:VEVENT\r\nSUMMARY:Damaged', buildMeeting('Statistics', '2025-04-07'));
    expect(events.map(({ title }) => title)).toEqual(['Statistics']);
  });

  test("an alarm's description is not the event's", () => {
    const alarm = buildComponent('VALARM', { DESCRIPTION: 'Reminder' });
    expect(parseEvents(buildComponent('VEVENT', { DTSTART: '20250407T090000' }, alarm)).events[0].description).toBe('');
  });
});

describe('time zones', () => {
  const windowsZone = buildComponent(
    'VTIMEZONE',
    { TZID: 'Campus Time' },
    buildComponent('STANDARD', {
      DTSTART: '16010101T020000',
      TZOFFSETFROM: '-0400',
      TZOFFSETTO: '-0500',
      RRULE: 'FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    }),
    buildComponent('DAYLIGHT', {
      DTSTART: '16010101T020000',
      TZOFFSETFROM: '-0500',
      TZOFFSETTO: '-0400',
      RRULE: 'FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
    }),
  );

  describe.each(['Campus Time', 'America/New_York'])('%s', (zoneId) => {
    const listStarts = (start, properties = {}) =>
      listUtcStarts(buildEvent({ [`DTSTART;TZID=${zoneId}`]: start, ...properties }), windowsZone);

    test('a weekly event keeps its wall-clock time across DST', () => {
      expect(listStarts('20250303T090000', { RRULE: 'FREQ=WEEKLY;COUNT=2' })).toEqual([
        '2025-03-03T14:00',
        '2025-03-10T13:00',
      ]);
    });

    test('a time in the DST gap takes the earlier offset', () => {
      expect(listStarts('20250309T023000')).toEqual(['2025-03-09T07:30']);
    });

    test('a repeated time is the first of the two', () => {
      expect(listStarts('20251102T013000')).toEqual(['2025-11-02T05:30']);
    });

    test('a floating UNTIL is read in the zone of DTSTART', () => {
      expect(listStarts('20250407T210000', { RRULE: 'FREQ=WEEKLY;UNTIL=20250414T210000' })).toHaveLength(2);
    });
  });

  test('a floating time is a local time', () => {
    expect(listTimings(buildMeeting('Statistics', '2025-04-07'))[0].start).toBe(toInstant('2025-04-07', '09:00'));
  });

  test('an undefined zone is reported', () => {
    expect(parseEvents(buildEvent({ 'DTSTART;TZID=Campus time': '20250407T090000' })).unknownTimeZoneIds).toEqual([
      'Campus time',
    ]);
  });
});

describe('recurrence', () => {
  const listDatesWith = (properties, ...others) =>
    listLocalDates(buildWeeklyMeeting('Statistics', '2025-04-07', undefined, properties), ...others);

  test('an EXDATE that matches nothing does not hide a later one', () => {
    expect(listDatesWith({ EXDATE: '20250408T090000,20250409T090000,20250414T090000' })).toEqual([
      '2025-04-07',
      '2025-04-21',
      '2025-04-28',
    ]);
  });

  test('an EXDATE without a time excludes that date', () => {
    expect(listDatesWith({ 'EXDATE;VALUE=DATE': '20250414' })).not.toContain('2025-04-14');
  });

  test('an UNTIL without a time includes that date', () => {
    expect(listDatesWith({ RRULE: 'FREQ=WEEKLY;UNTIL=20250414' })).toEqual(['2025-04-07', '2025-04-14']);
  });

  test('an RDATE adds an occurrence', () => {
    expect(listDatesWith({ RDATE: '20250601T090000' })).toContain('2025-06-01');
  });

  test('a RECURRENCE-ID event replaces its occurrence', () => {
    const movedMeeting = buildMeeting('Statistics', '2025-04-16', undefined, {
      UID: 'series',
      'RECURRENCE-ID': '20250414T090000',
    });
    expect(listDatesWith({ UID: 'series' }, movedMeeting).sort()).toEqual([
      '2025-04-07',
      '2025-04-16',
      '2025-04-21',
      '2025-04-28',
    ]);
  });

  test('a rule that matches no date ends', () => {
    expect(listDatesWith({ RRULE: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' })).toEqual([]);
  });

  test('the end of an all-day event is exclusive', () => {
    const [timing] = listTimings(buildAllDayEvent('Trip', '2025-04-07', { 'DTEND;VALUE=DATE': '20250410' }));
    expect(timing).toEqual({ kind: 'allDay', startDate: '2025-04-07', endDate: '2025-04-09' });
  });
});

describe('default range', () => {
  const buildTerm = (date, weekCount) =>
    buildMeeting('Statistics', date, undefined, { RRULE: `FREQ=WEEKLY;COUNT=${weekCount}` });
  const findRange = (today, ...components) =>
    runToCompletion(findDefaultRange(parseEvents(...components).events, today));

  test('is the 52 weeks with the most events', () => {
    expect(findRange('2025-05-12', buildTerm('2021-04-07', 15), buildTerm('2025-04-07', 6))).toEqual({
      from: '2021-04-05',
      to: '2022-04-03',
    });
  });

  test('contains today when such a range has nearly as many events', () => {
    expect(findRange('2025-05-12', buildTerm('2021-04-07', 15), buildTerm('2025-04-07', 14)).from).toBe('2025-04-07');
  });

  test('contains today for an endless rule that began years ago', () => {
    expect(findRange('2025-05-12', buildMeeting('Choir', '2015-01-05', undefined, { RRULE: 'FREQ=WEEKLY' })).from).toBe(
      '2025-05-12',
    );
  });
});

test.each(['"Eastern Standard Time"', '/mozilla.org/20050126_1/America/New_York'])(
  'the TZID %s needs no VTIMEZONE',
  (timeZoneId) => {
    expect(listUtcStarts(buildEvent({ [`DTSTART;TZID=${timeZoneId}`]: '20250707T090000' }))).toEqual([
      '2025-07-07T13:00',
    ]);
  },
);

test('control characters are removed from text', () => {
  expect(parseEvents(buildMeeting('\u0000Gene\u001btics', '2025-04-07')).events[0].title).toBe('Genetics');
});
