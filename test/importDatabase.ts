/** The events and queries that the calendar import tests share. */
import { loadExportRecords } from '../src/database/calendarImport';
import { findActiveTimetable } from '../src/database/timetables';
import { listSessions } from '../src/domain/sessions';
import { buildAllDayEvent, buildCalendar, buildMeeting, buildWeeklyMeeting } from './calendars';
import { importCalendar } from './importCalendar';
import { createTestDatabase } from './sqlite/createTestDatabase';

export const MONDAYS = ['2026-09-07', '2026-09-14', '2026-09-21', '2026-09-28'];
export const [MONDAY] = MONDAYS;
export const GENETICS = buildWeeklyMeeting('Genetics', MONDAY, '09:00-10:30', { LOCATION: 'B201' });
export const ESSAY = buildAllDayEvent('Essay [Genetics]', '2026-09-18', { UID: 'essay' });
export const FAIR = buildMeeting('Careers fair', '2026-09-16', '14:00-17:00', { UID: 'fair' });

/** A new, empty database for each test of the importing file. */
export let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

export const importEvents = (components, options?) => importCalendar(database, buildCalendar(...components), options);
export const getTimetable = () => findActiveTimetable(database);
export const getCourse = () => getTimetable().courses[0];
export const getRecords = () => loadExportRecords(database);
export const listAllSessions = () => listSessions(getTimetable(), { from: '2026-01-01', to: '2027-12-31' });
export const listSessionDates = (name = 'Genetics') =>
  listAllSessions()
    .filter(({ course }) => course.name === name)
    .map(({ date }) => date);
export const chooseKind = (groupId, kind) => ({ choices: new Map([[groupId, { kind }]]) });
