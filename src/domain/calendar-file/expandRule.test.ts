import fc from 'fast-check';
import nodeIcal from 'node-ical';

import { buildCalendar, buildEvent } from '../../../test/calendars';
import { expandRule } from './expandRule';
import { runToCompletion } from './batchedTask';
import { parseCalendar } from './parseCalendar';

const WINDOW = { from: Date.UTC(2026, 0, 1), to: Date.UTC(2028, 0, 1), maxCount: 10_000 };

const ruleArbitrary = fc
  .tuple(
    fc.constantFrom(
      ...['DAILY', 'DAILY;BYDAY=MO,FR', 'DAILY;BYMONTH=3,4;BYHOUR=9,14', 'HOURLY'],
      ...['WEEKLY', 'WEEKLY;BYDAY=SU,TU,TH', 'WEEKLY;BYDAY=SU,TU;WKST=SU'],
      ...['MONTHLY', 'MONTHLY;BYMONTHDAY=1,-1', 'MONTHLY;BYDAY=2WE,-1FR', 'MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'],
      ...['YEARLY', 'YEARLY;BYMONTH=3,10;BYDAY=-1SU', 'YEARLY;BYDAY=20MO'],
    ),
    fc.constantFrom('', ';INTERVAL=2', ';INTERVAL=5'),
    fc.constantFrom(';COUNT=3', ';COUNT=40', ';COUNT=400', ''),
  )
  .map((parts) => `FREQ=${parts.join('')}`)
  .filter((rule) => !rule.includes('HOURLY') || rule.includes('COUNT'));

test('the starts of a rule equal those that node-ical computes', () => {
  fc.assert(
    fc.property(ruleArbitrary, fc.integer({ min: -400, max: 100 }), (rule, dayOffset) => {
      const start = Date.UTC(2026, 0, 1 + dayOffset, 9);
      const DTSTART = new Date(start).toISOString().replace(/[-:]|\.000/g, '');
      const text = buildCalendar(buildEvent({ UID: 'rule', DTSTART, RRULE: rule }));
      const [event] = runToCompletion(parseCalendar(text)).calendar.events;
      const expectedDates = nodeIcal.sync
        .parseICS(text)
        .rule.rrule.between(new Date(WINDOW.from), new Date(WINDOW.to - 1), true);

      expect(expandRule(event.rule, start, WINDOW)).toEqual(expectedDates.map((date) => date.getTime()));
    }),
    { seed: 1, numRuns: 120 },
  );
});
