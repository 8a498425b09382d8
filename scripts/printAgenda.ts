/** Loads a semester .json or an .ics into an empty database, and prints what the calendar shows, as JSON. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { loadAgenda } from '../src/database/agenda';
import { runTransaction, type Database } from '../src/database/database';
import { insertTimetable } from '../src/database/timetables';
import type { Agenda } from '../src/domain/agenda/agenda';
import { decodeCalendar } from '../src/domain/calendar-file/decodeCalendar';
import { addDays, isLocalDate, type DateRange } from '../src/domain/dates';
import { MAX_FILE_BYTES, MAX_TERM_WEEK_COUNT } from '../src/domain/limits';
import type { PlanTiming } from '../src/domain/model';
import { getSessionEnd, getSessionStart } from '../src/domain/sessions';
import { compareStrings } from '../src/domain/text';
import { toLocalDate, toTimeOfDay, type Instant } from '../src/domain/times';
import { describeFailure } from '../src/features/calendar-import/importMessages';
import { createLocalization } from '../src/i18n/createLocalization';
import { importCalendar } from '../test/importCalendar';
import { buildSemesterTimetable, type Semester } from '../test/semesters';
import { createTestDatabase } from '../test/sqlite/createTestDatabase';

type AgendaItem = { kind: string; title: string; start: string; end: string; location: string; allDay: boolean };

const USAGE = 'Usage: npm run print:agenda -- FILE --from YYYY-MM-DD --to YYYY-MM-DD';

function parseArguments(): { filePath: string; range: DateRange } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { from: { type: 'string' }, to: { type: 'string' } },
  });
  const [filePath] = positionals;
  const { from, to } = values;
  if (filePath === undefined || !isLocalDate(from) || !isLocalDate(to) || to < from) throw new Error(USAGE);
  return { filePath, range: { from, to } };
}

function loadFile(database: Database, filePath: string, range: DateRange): void {
  const bytes = readFileSync(filePath);
  if (filePath.endsWith('.json')) {
    const timetable = buildSemesterTimetable(JSON.parse(bytes.toString()) as Semester);
    runTransaction(database, () => insertTimetable(database, timetable));
    return;
  }
  const { t } = createLocalization({ languageTag: 'en', regionCode: null, uses24HourClock: true });
  if (bytes.length > MAX_FILE_BYTES) throw new Error(describeFailure(t, 'fileTooLarge'));
  const outcome = importCalendar(database, decodeCalendar(bytes), { range });
  if (outcome.kind === 'refused') throw new Error(describeFailure(t, outcome.cause));
  if (outcome.kind === 'termTooLong')
    throw new Error(t('calendarImport.rangeTooLong', { weekCount: MAX_TERM_WEEK_COUNT }));
}

function formatInstant(instant: Instant): string {
  return `${toLocalDate(instant)}T${toTimeOfDay(instant)}`;
}

function buildItem(kind: string, title: string, timing: PlanTiming, location: string | null): AgendaItem {
  const [start, end] =
    timing.kind === 'timed'
      ? [formatInstant(timing.start), formatInstant(timing.end)]
      : [`${timing.startDate}T00:00`, `${addDays(timing.endDate, 1)}T00:00`];
  return { kind, title, start, end, location: location ?? '', allDay: timing.kind === 'allDay' };
}

function listItems({ sessions, assignments, plans, holidays }: Agenda): AgendaItem[] {
  return [
    ...sessions
      .filter((session) => !session.isCancelled)
      .map((session) =>
        buildItem(
          'session',
          session.course.name,
          { kind: 'timed', start: getSessionStart(session), end: getSessionEnd(session) },
          session.room,
        ),
      ),
    ...assignments.map(({ title, deadline }) =>
      buildItem('assignment', title, { kind: 'timed', start: deadline, end: deadline }, null),
    ),
    ...plans.map(({ title, timing, location }) => buildItem('plan', title, timing, location)),
    ...holidays.map(({ name, startDate, endDate }) =>
      buildItem('holiday', name ?? '', { kind: 'allDay', startDate, endDate }, null),
    ),
  ].sort((first, second) =>
    compareStrings(first.start + first.end + first.title, second.start + second.end + second.title),
  );
}

async function printAgenda(): Promise<void> {
  const { filePath, range } = parseArguments();
  const database = await createTestDatabase();
  loadFile(database, filePath, range);
  console.log(JSON.stringify(listItems(loadAgenda(database, range)), null, 2));
}

printAgenda().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
