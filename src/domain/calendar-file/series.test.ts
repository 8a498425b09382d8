import { buildCalendar, buildEvent } from '../../../test/calendars';
import { runToCompletion } from './batchedTask';
import { expandEvents } from './expandEvents';
import { parseCalendar } from './parseCalendar';

const START = 'DTSTART;TZID=Europe/Berlin';
const FUTURE_ID = 'RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Europe/Berlin';
const RULE = 'FREQ=WEEKLY;COUNT=4';

const buildMaster = (properties = {}) =>
  buildEvent({ UID: 'series', [START]: '20250307T090000', LOCATION: 'A1', RRULE: RULE, ...properties });
const buildOverride = (start, properties) => buildEvent({ UID: 'series', [START]: start, ...properties });

function expandComponents(...components) {
  const { calendar } = runToCompletion(parseCalendar(buildCalendar(...components)));
  return runToCompletion(expandEvents(calendar.events, { from: '2025-01-01', to: '2025-12-31' }));
}
const listOccurrences = (...components) => expandComponents(...components).occurrences;
const listUtcStarts = (...components) =>
  listOccurrences(...components)
    .map(({ timing }) => new Date(timing.start).toISOString().slice(5, 16))
    .sort();

describe('EXRULE', () => {
  test('removes the starts that it matches', () => {
    expect(listUtcStarts(buildMaster({ EXRULE: 'FREQ=WEEKLY;INTERVAL=2' }))).toEqual(['03-14T08:00', '03-28T08:00']);
  });

  test('removes nothing after its UNTIL', () => {
    const master = buildMaster({ EXRULE: 'FREQ=WEEKLY;UNTIL=20250321T080000Z' });
    expect(listUtcStarts(master)).toEqual(['03-28T08:00']);
  });

  test('is refused when it repeats every second', () => {
    expect(expandComponents(buildMaster({ EXRULE: 'FREQ=SECONDLY' })).cause).toBe('tooManyOccurrences');
  });
});

describe('RANGE=THISANDFUTURE', () => {
  const MOVE = buildOverride('20250314T110000', { [FUTURE_ID]: '20250314T090000', LOCATION: 'B2' });

  test('moves the later occurrences', () => {
    expect(listUtcStarts(buildMaster(), MOVE)).toEqual(['03-07T08:00', '03-14T10:00', '03-21T10:00', '03-28T10:00']);
  });

  test('gives the later occurrences its location', () => {
    expect(listOccurrences(buildMaster(), MOVE).map(({ event }) => event.location)).toEqual(['A1', 'B2', 'B2', 'B2']);
  });

  test('keeps the keys of the occurrences', () => {
    const listKeys = (...components) => listOccurrences(...components).map(({ key }) => key);
    expect(listKeys(buildMaster(), MOVE)).toEqual(listKeys(buildMaster()));
  });

  test('keeps the wall-clock time when a move crosses a DST transition', () => {
    const moveToMonday = buildOverride('20250324T090000', { [FUTURE_ID]: '20250321T090000' });
    expect(listUtcStarts(buildMaster(), moveToMonday).slice(2)).toEqual(['03-24T08:00', '03-31T07:00']);
  });

  test('ends at the next such override', () => {
    const secondMove = buildOverride('20250328T140000', { [FUTURE_ID]: '20250328T090000' });
    expect(listUtcStarts(buildMaster(), MOVE, secondMove).slice(2)).toEqual(['03-21T10:00', '03-28T13:00']);
  });

  test('yields to the override of a single occurrence', () => {
    const single = buildOverride('20250321T160000', { 'RECURRENCE-ID': '20250321T080000Z' });
    expect(listUtcStarts(buildMaster(), MOVE, single).slice(2)).toEqual(['03-21T15:00', '03-28T10:00']);
  });
});

test('an override that copies the rule of its series replaces one occurrence', () => {
  const override = buildOverride('20250314T110000', { 'RECURRENCE-ID': '20250314T080000Z', RRULE: RULE });
  expect(listUtcStarts(buildMaster(), override)).toEqual(['03-07T08:00', '03-14T10:00', '03-21T08:00', '03-28T08:00']);
});
