/** Builds small .ics files for tests, screenshots and benchmarks. */
import { addDays, type LocalDate } from '../src/domain/dates';

/** Keys are property names with their parameters, such as `DTSTART;TZID=Asia/Tokyo`. */
type Properties = Record<string, string>;

export function buildComponent(name: string, properties: Properties, ...children: string[]): string {
  const lines = Object.entries(properties).map(([property, value]) => `${property}:${value}`);
  return [`BEGIN:${name}`, ...lines, ...children, `END:${name}`].join('\r\n');
}

export function buildEvent(properties: Properties): string {
  return buildComponent('VEVENT', properties);
}

export function buildCalendar(...components: string[]): string {
  return `${buildComponent('VCALENDAR', { VERSION: '2.0', PRODID: '-//Test//EN' }, ...components)}\r\n`;
}

function formatDate(date: LocalDate): string {
  return date.replace(/-/g, '');
}

/** `times` is `HH:mm-HH:mm`. The times are floating, so the result is the same in every time zone. */
export function buildMeeting(
  title: string,
  date: LocalDate,
  times = '09:00-10:30',
  properties: Properties = {},
): string {
  const [DTSTART = '', DTEND = ''] = times.split('-').map((time) => `${formatDate(date)}T${time.replace(':', '')}00`);
  return buildEvent({ SUMMARY: title, DTSTART, DTEND, ...properties });
}

/** Repeats for four weeks, unless `properties` has another RRULE. */
export function buildWeeklyMeeting(
  title: string,
  date: LocalDate,
  times?: string,
  properties: Properties = {},
): string {
  return buildMeeting(title, date, times, { RRULE: 'FREQ=WEEKLY;COUNT=4', ...properties });
}

export function buildAllDayEvent(title: string, date: LocalDate, properties: Properties = {}): string {
  return buildEvent({ SUMMARY: title, 'DTSTART;VALUE=DATE': formatDate(date), ...properties });
}

const SUMMER_TERM = { RRULE: 'FREQ=WEEKLY;UNTIL=20250725T235900' };
const ALTERNATE_WEEKS = { RRULE: 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20250725T235900' };

/** The events of a term from 7 April to 25 July 2025. */
export const SAMPLE_EVENTS = [
  buildMeeting('Statistics (Lecture)', '2025-04-07', '10:40-12:10', {
    ...SUMMER_TERM,
    UID: 'statistics',
    LOCATION: 'B201',
    EXDATE: '20250505T104000',
  }),
  buildMeeting('Statistics (Tutorial)', '2025-04-11', '09:00-10:30', { ...SUMMER_TERM, LOCATION: 'C12' }),
  buildMeeting('Statistics (Exam)', '2025-07-28', '09:00-11:00', { LOCATION: 'Main hall' }),
  buildMeeting('Linear Algebra', '2025-04-07', '09:00-10:30', {
    RRULE: 'FREQ=WEEKLY;BYDAY=MO,TH;COUNT=32',
    LOCATION: 'A104',
  }),
  buildMeeting('Chemistry Lab\\, group A', '2025-04-15', '13:00-16:10', { ...ALTERNATE_WEEKS, LOCATION: 'Lab 2' }),
  buildMeeting('Chemistry Lab\\, group B', '2025-04-15', '14:40-16:10', { ...ALTERNATE_WEEKS, LOCATION: 'Lab 3' }),
  buildMeeting('Algorithms', '2025-04-09', '13:00-14:30', {
    ...SUMMER_TERM,
    LOCATION: 'E301',
    DESCRIPTION: 'Bring a laptop\\nRaum für Übungen 💻',
  }),
  buildAllDayEvent('Problem set 5 [Linear Algebra]', '2025-05-14', { UID: 'problem-set-5' }),
  buildEvent({
    UID: 'report',
    SUMMARY: 'Survey report [Statistics]',
    DTSTART: '20250520T100000Z',
    DTEND: '20250520T100000Z',
  }),
  buildAllDayEvent('Founders’ Day', '2025-06-09', { UID: 'founders-day' }),
  buildAllDayEvent('Sports week', '2025-06-23', { UID: 'sports-week', 'DTEND;VALUE=DATE': '20250628' }),
  buildEvent({
    UID: 'fair',
    SUMMARY: 'Careers fair',
    'DTSTART;TZID=Europe/London': '20250528T140000',
    DURATION: 'PT3H',
  }),
];

export const SAMPLE_CALENDAR = buildCalendar(...SAMPLE_EVENTS);

const MEETINGS_PER_COURSE = 25;

/** A whole programme's feed with one event per meeting, of about 170 bytes each. */
export function buildLargeCalendar(eventCount: number): string {
  const events = Array.from({ length: eventCount }, (_, index) => {
    const courseIndex = Math.floor(index / MEETINGS_PER_COURSE);
    const date = addDays('2025-04-07', (index % MEETINGS_PER_COURSE) * 7 + (courseIndex % 5));
    const hour = 10 + (courseIndex % 8);
    const properties = {
      UID: `meeting-${index}@example.edu`,
      LOCATION: `Building A\\, room ${(courseIndex + (index % 2)) % 40}`,
    };
    return buildMeeting(`CS${1000 + courseIndex} - Subject ${courseIndex}`, date, `${hour}:00-${hour}:50`, properties);
  });
  return buildCalendar(events.join('\r\n'));
}
