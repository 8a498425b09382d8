import { screen } from '@testing-library/react-native';
import type { RootStackParamList, TabStackParamList } from '../../src/routes';
import { createBackupText } from '../backup/backupFiles';
import { SAMPLE_CALENDAR } from '../calendars';
import { buildIncomingFile } from '../fakes/FakeFiles';
import { renderApp, type TestApp } from '../renderApp';
import { listAccessibilityViolations } from './listAccessibilityViolations';
import { seedSemester } from './seedSemester';

type RouteName = Exclude<keyof RootStackParamList | keyof TabStackParamList, 'Tabs'>;

/** The name of a control to press, or any other action. */
type Step = string | RegExp | ((app: TestApp) => Promise<unknown>);

const NOW = '2025-05-12T10:32';
const SESSION_ROW = /^Statistics, 10:40/;
const TODAY_COLUMN = /^Monday 12 May, Today$/;

/** The key type makes a new route a compile error until it is listed. */
const STEPS_BY_ROUTE: Record<RouteName, Step[]> = {
  Home: [],
  Timetable: ['Timetable'],
  Tasks: [/^Tasks/],
  Plans: ['Plans'],
  Settings: ['Settings'],
  CourseDetail: [SESSION_ROW],
  AttendanceOverview: ['Attendance'],
  AttendanceBackfill: ['Attendance', /^Catch up/],
  Search: [/^Tasks/, 'Search', (app) => app.typeText('Search', 'sta')],
  DefaultReminders: ['Settings', /^Default reminders/],
  UpcomingReminders: ['Settings', /^Upcoming reminders/],
  Backup: ['Settings', /^Back up and restore/],
  CalendarImport: [
    (app) => app.openFile(buildIncomingFile('timetable.ics', SAMPLE_CALENDAR)),
    /^timetable\.ics/,
    /^Statistics/,
  ],
  CourseEdit: [SESSION_ROW, 'Edit'],
  SlotEdit: [SESSION_ROW, 'Edit', /^Monday/, 'Even'],
  TimetableEdit: ['Timetable', 'Timetable menu', 'Edit timetable', /^Holidays and day changes/],
  HolidayEdit: ['Timetable', TODAY_COLUMN, 'Add holiday'],
  SubstituteDayEdit: ['Timetable', TODAY_COLUMN, 'Add day change'],
  SessionEdit: [(app) => app.longPress(SESSION_ROW), 'Move to another date'],
  SessionCreate: [SESSION_ROW, 'Add exam or make-up', 'Add an exam'],
  AssignmentEdit: [/^Tasks/, 'Add assignment', 'Custom', 'Weekly'],
  PlanEdit: ['Plans', 'Add plan', 'Weekly'],
};

function chooseBackupFile(app: TestApp) {
  const backupText = createBackupText(app.database, app.services.clock.now);
  app.services.files.fileToPick = buildIncomingFile('timetable-backup.json', backupText);
  return app.press('Choose a backup file');
}

const STEPS_BY_STATE: Record<string, Step[]> = {
  'the restore summary': [...STEPS_BY_ROUTE.Backup, chooseBackupFile, () => screen.findByText('Restore this backup')],
  'a snackbar': ['Done: Lab report 4'],
  'a class filter': [/^Tasks/, 'Filter by class', 'Statistics'],
};

test.each(Object.entries({ ...STEPS_BY_ROUTE, ...STEPS_BY_STATE }))(
  '%s has no accessibility violation',
  async (_name, steps) => {
    const app = await renderApp({ now: NOW, seed: seedSemester });

    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.press(step));
    }

    expect(listAccessibilityViolations()).toEqual([]);
  },
);

test('the first launch has no accessibility violation', async () => {
  await renderApp();

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the recovery screen has no accessibility violation', async () => {
  await renderApp({
    configureServices: (services) => {
      services.openDatabase = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
    },
  });
  await screen.findByText("Your data couldn't be opened");

  expect(listAccessibilityViolations()).toEqual([]);
});
