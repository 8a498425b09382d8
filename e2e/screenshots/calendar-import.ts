import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import {
  buildCalendar,
  buildEvent,
  buildLargeCalendar,
  buildWeeklyMeeting,
  SAMPLE_CALENDAR,
  SAMPLE_EVENTS,
} from '../../test/calendars';
import { press } from '../harness/actions';
import { openFile } from '../harness/openFile';
import type { Scenario } from '../harness/scenario';

const FILE_NAME = 'my-timetable.ics';

const DAMAGED_CALENDAR = buildCalendar(
  ...SAMPLE_EVENTS.slice(0, 2),
  buildWeeklyMeeting('Advanced Topics in Comparative Constitutional Law and International Human Rights', '2025-04-08'),
  buildWeeklyMeeting('情報科学特別講義（機械学習と統計的因果推論の基礎）', '2025-04-08', '10:00-11:00', {
    LOCATION: '第三エリア 3A204',
  }),
  buildEvent({ SUMMARY: 'Orientation', 'DTSTART;TZID=Campus time': '20210407T090000', DURATION: 'PT1H' }),
  buildEvent({ SUMMARY: 'Field trip' }),
  buildEvent({ SUMMARY: 'Guest talk', DTSTART: '20250407T090000', DTEND: '20250407T080000' }),
);

const UPDATED_CALENDAR = buildCalendar(
  ...SAMPLE_EVENTS.slice(0, -2),
  buildWeeklyMeeting('Ethics', '2025-04-11', '15:00-16:30', { DESCRIPTION: 'Reading list. '.repeat(100) }),
);

async function openPreview(page: Page, text = SAMPLE_CALENDAR): Promise<void> {
  await openFile(page, FILE_NAME, text);
  await page.getByRole('button', { name: FILE_NAME }).waitFor();
}

async function importSample(page: Page, t: Translate): Promise<void> {
  await openPreview(page);
  await press(page, t('calendarImport.addToNew'));
  await page.getByRole('button', { name: FILE_NAME }).waitFor({ state: 'detached' });
}

export const scenarios: Scenario[] = [
  { name: 'preview', steps: (page) => openPreview(page) },
  {
    name: 'editing',
    options: { height: 1300 },
    steps: async (page) => {
      await openPreview(page);
      await press(page, /^my-timetable/);
      await press(page, /^Statistics(?!を)/);
    },
  },
  { name: 'warnings', options: { height: 1200 }, steps: (page) => openPreview(page, DAMAGED_CALENDAR) },
  {
    name: 'existing-timetable',
    options: { sample: 'semester', height: 1400 },
    steps: (page) => openPreview(page),
  },
  { name: 'result', steps: importSample },
  {
    name: 'updated-file',
    options: { height: 1200 },
    steps: async (page, t) => {
      await importSample(page, t);
      await openPreview(page, UPDATED_CALENDAR);
    },
  },
  {
    name: 'progress',
    steps: async (page) => {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
      // Detaching ends the throttling before the next scenario runs in this page.
      page.once('framenavigated', () => void session.detach());
      await openFile(page, 'whole-programme.ics', buildLargeCalendar(45_000));
      await page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
    },
  },
  {
    name: 'refused',
    steps: async (page, t) => {
      await openFile(page, FILE_NAME, '<html><body>Sign in</body></html>');
      await page.getByText(t('calendarImport.refusedTitle')).waitFor();
    },
  },
];
