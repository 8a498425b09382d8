import { buildCalendar, buildComponent, buildEvent, SAMPLE_CALENDAR, SAMPLE_EVENTS } from '../../test/calendars';
import { importCalendar } from '../../test/importCalendar';
import { SeededRandom } from '../../test/SeededRandom';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { findBackupProblem } from '../domain/backup/findBackupProblem';
import { exportCalendar } from '../domain/calendar-export/exportCalendar';
import { loadBackup } from './backup';
import { loadExportRecords } from './calendarImport';
import { deleteAllData } from './deleteAllData';

const MUTANT_COUNT = 100;
const TODAY = '2025-05-12';
const INSERTIONS = [
  '\0',
  '"',
  '\\',
  ':',
  ';',
  '=',
  ',',
  '\r\n',
  '\r\n ',
  '-',
  '9999',
  '\uD83D',
  'BEGIN:VEVENT\r\n',
  'END:VCALENDAR\r\n',
];
const PROPERTY_LINES = [
  ...[
    'RRULE:FREQ=SECONDLY',
    'RRULE:FREQ=DAILY;INTERVAL=0',
    'RRULE:FREQ=DAILY;COUNT=999999999999;BYMONTH=2;BYMONTHDAY=31',
  ],
  ...[
    'RRULE:FREQ=YEARLY;INTERVAL=1e400',
    'RRULE:',
    'DURATION:P9999999W',
    'DURATION:-PT1H',
    'DURATION:PT',
    'EXDATE:',
    'RDATE:x/y',
  ],
  ...[
    'DTSTART:99991231T235900',
    'DTSTART:10000101',
    'DTEND;VALUE=DATE:20250101',
    'RECURRENCE-ID:20250407',
    'SUMMARY:',
    'STATUS:CANCELLED',
  ],
  ...['SUMMARY;VALUE=RECUR:FREQ=DAILY', 'X-TIMETABLE-KIND:session', 'X-TIMETABLE-KIND:assignment', 'UID:__proto__'],
];

const ZONED_CALENDAR = buildCalendar(
  buildComponent(
    'VTIMEZONE',
    { TZID: 'Campus' },
    buildComponent('STANDARD', {
      DTSTART: '19701025T030000',
      TZOFFSETFROM: '+0200',
      TZOFFSETTO: '+0100',
      RRULE: 'FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU',
    }),
  ),
  buildEvent({
    UID: 'zoned',
    SUMMARY: 'Statistics',
    'DTSTART;TZID=Campus': '20250407T090000',
    DURATION: 'PT1H',
    RRULE: 'FREQ=WEEKLY;COUNT=9',
  }),
  ...SAMPLE_EVENTS.slice(-3),
);

function mutateText(text, random) {
  const index = random.getInteger(0, text.length);
  const lineIndex = text.lastIndexOf('\n', index) + 1;
  return random.pickItem([
    () => text.slice(0, index) + text.slice(index + random.getInteger(1, 200)),
    () => text.slice(0, index) + random.pickItem(INSERTIONS) + text.slice(index),
    () => text.slice(0, index) + text.slice(index).replace(/\d/, String(random.getInteger(0, 9))),
    () => text.slice(0, index) + text.slice(random.getInteger(0, index)),
    () => `${text.slice(0, lineIndex)}${random.pickItem(PROPERTY_LINES)}\r\n${text.slice(lineIndex)}`,
    () => (random.getBoolean(0.3) ? text.slice(0, index) : text),
  ])();
}

test.each([
  ['a term', SAMPLE_CALENDAR],
  ['a file with a time zone', ZONED_CALENDAR],
])('each mutation of %s is imported, or refused with the stored data unchanged', async (_, sample) => {
  const database = await createTestDatabase();
  const random = new SeededRandom(1);
  const outcomeKinds = new Set();
  for (let mutantIndex = 0; mutantIndex < MUTANT_COUNT; mutantIndex += 1) {
    deleteAllData(database);
    importCalendar(database, sample, { today: TODAY });
    const records = loadExportRecords(database);
    const mutant = mutateText(mutateText(mutateText(sample, random), random), random);

    const { kind } = importCalendar(database, mutant, { today: TODAY });

    outcomeKinds.add(kind);
    if (kind === 'imported') expect(exportCalendar(loadExportRecords(database), 0)).toContain('END:VCALENDAR');
    else expect(loadExportRecords(database)).toEqual(records);
  }
  expect([...outcomeKinds]).toEqual(expect.arrayContaining(['imported', 'refused']));
});

test('whatever a mutated file stores can be backed up', async () => {
  const database = await createTestDatabase();
  const random = new SeededRandom(2);
  for (let mutantIndex = 0; mutantIndex < MUTANT_COUNT; mutantIndex += 1) {
    deleteAllData(database);
    importCalendar(database, mutateText(mutateText(SAMPLE_CALENDAR, random), random), { today: TODAY });

    expect(findBackupProblem(loadBackup(database, 0))).toBeUndefined();
  }
});
