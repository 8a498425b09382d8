import { screen, waitFor } from '@testing-library/react-native';

import { buildCourse, buildTimetable } from '../../../test/builders';
import { buildCalendar, buildEvent, buildMeeting, SAMPLE_CALENDAR, SAMPLE_EVENTS } from '../../../test/calendars';
import { buildIncomingFile } from '../../../test/fakes/FakeFiles';
import { importCalendar } from '../../../test/importCalendar';
import { renderApp } from '../../../test/renderApp';
import { upsertCourse } from '../../database/courses';
import { findActiveTimetable, insertTimetable, listTimetableSummaries } from '../../database/timetables';

const ADD_BUTTON = 'Add to a new timetable';
const READ_TIMEOUT = { timeout: 30_000 };
const SAMPLE_FILE = buildIncomingFile('my-timetable.ics', SAMPLE_CALENDAR);

async function openPreview(text = SAMPLE_CALENDAR, options = {}) {
  const app = await renderApp(options);
  await app.openFile(buildIncomingFile('my-timetable.ics', text));
  await screen.findByRole('button', { name: /^Add to / }, READ_TIMEOUT);
  return app;
}

async function confirmImport(app, buttonName = ADD_BUTTON) {
  await app.press(buttonName);
  await waitFor(() => expect(app.services.toast.showSuccess).toHaveBeenCalledWith('Imported'), READ_TIMEOUT);
}

const listCourseNames = (app) => findActiveTimetable(app.database).courses.map(({ name }) => name);
const seedSample = (database) => importCalendar(database, SAMPLE_CALENDAR, { today: '2025-05-12' });

test('a timetable file takes two taps from first launch to a filled grid', async () => {
  const app = await renderApp({ configureServices: ({ files }) => (files.fileToPick = SAMPLE_FILE) });

  await app.press('Import a calendar file');
  await screen.findByRole('button', { name: ADD_BUTTON }, READ_TIMEOUT);
  await confirmImport(app);

  expect(await screen.findByRole('button', { name: /^Monday, period 2, Statistics/ })).toBeOnTheScreen();
  expect(app.getPressCount()).toBe(2);
});

test('a file that launches the app opens the preview', async () => {
  await renderApp({ launchFile: SAMPLE_FILE });
  expect(await screen.findByRole('button', { name: ADD_BUTTON }, READ_TIMEOUT)).toBeOnTheScreen();
});

describe('the preview', () => {
  test('shows the times and rooms of a class', async () => {
    await openPreview();
    expect(screen.getByText('Mon 10:40, Fri 9:00 · B201 and 2 more')).toBeOnTheScreen();
  });

  test('flags an overlap', async () => {
    await openPreview();
    expect(screen.getByText('Overlaps Chemistry Lab, group A')).toBeOnTheScreen();
  });

  test('drops the flag when the other class is unticked', async () => {
    const app = await openPreview();
    await app.press('Import Chemistry Lab, group A');
    expect(screen.queryByText('Overlaps Chemistry Lab, group A')).toBeNull();
  });

  test('lists an unreadable event with the reason', async () => {
    await openPreview(buildCalendar(SAMPLE_EVENTS[0], buildEvent({ SUMMARY: 'Field trip' })));
    expect(screen.getByText('It has no date')).toBeOnTheScreen();
  });

  test('lists a class that the student edited', async () => {
    function seedEditedSample(database) {
      seedSample(database);
      upsertCourse(database, { ...findActiveTimetable(database).courses[0], isUserEdited: true });
    }
    await openPreview(buildCalendar(SAMPLE_EVENTS[0]), { seed: seedEditedSample });
    expect(screen.getByRole('heading', { name: 'Kept as you edited them' })).toBeOnTheScreen();
  });

  test('says that a class is left out of a second import', async () => {
    const seed = (database) => importCalendar(database, buildCalendar(SAMPLE_EVENTS[0]), { today: '2025-05-12' });
    await openPreview(buildCalendar(SAMPLE_EVENTS[0], SAMPLE_EVENTS[3]), { seed });
    expect(screen.getByText('New, or left out last time. Tick it to add it.')).toBeOnTheScreen();
  });

  test('says that a part of a class is left out of a second import', async () => {
    const seed = (database) => importCalendar(database, buildCalendar(SAMPLE_EVENTS[0]), { today: '2025-05-12' });
    await openPreview(buildCalendar(SAMPLE_EVENTS[0], SAMPLE_EVENTS[1]), { seed });
    expect(screen.getByText('Leaves out Tutorial. Tap to change.')).toBeOnTheScreen();
  });

  test('lists an imported class that has left the file', async () => {
    await openPreview(buildCalendar(SAMPLE_EVENTS[0]), { seed: seedSample });
    expect(screen.getByText('Linear Algebra')).toBeOnTheScreen();
  });

  test('says that a memo will be cut', async () => {
    await openPreview(buildCalendar(buildMeeting('Fair', '2025-05-20', undefined, { DESCRIPTION: 'x'.repeat(1001) })));
    expect(screen.getByText('1 memo is too long and will be cut at 1000 characters')).toBeOnTheScreen();
  });

  test('proposes the timetable of an earlier import', async () => {
    await openPreview(SAMPLE_CALENDAR, { seed: seedSample });
    expect(screen.getByRole('button', { name: 'Add to Imported' })).toBeOnTheScreen();
  });

  test('refuses a range of more than 60 weeks', async () => {
    const app = await openPreview();
    await app.press(/^my-timetable.ics/);
    await app.pickValue(/^Dates end/, '2026-12-31');
    expect(screen.getByText('Choose at most 60 weeks.')).toBeOnTheScreen();
  });
});

describe('choices', () => {
  test('an unticked class is not imported', async () => {
    const app = await openPreview();
    await app.press('Import Chemistry Lab, group B');
    await confirmImport(app);
    expect(listCourseNames(app)).toEqual(['Statistics', 'Linear Algebra', 'Chemistry Lab, group A', 'Algorithms']);
  });

  test('a renamed class has the new name', async () => {
    const app = await openPreview();
    await app.press(/^Algorithms/);
    await app.typeText('Name', 'Algo');
    await confirmImport(app);
    expect(listCourseNames(app)).toContain('Algo');
  });

  test('an event can become a holiday', async () => {
    const app = await openPreview();
    await app.press(/^Sports week/);
    await app.press('Holiday');
    await confirmImport(app);
    expect(findActiveTimetable(app.database).holidays).toMatchObject([
      { name: 'Sports week', startDate: '2025-06-23', endDate: '2025-06-27' },
    ]);
  });

  test('all all-day events can become holidays at once', async () => {
    const app = await openPreview();
    await app.press('Change all');
    await app.press('Import all-day events as holidays');
    await confirmImport(app);
    expect(findActiveTimetable(app.database).holidays.map(({ name }) => name)).toEqual([
      'Founders’ Day',
      'Sports week',
    ]);
  });

  test('a shorter range gives a shorter term', async () => {
    const app = await openPreview();
    await app.press(/^my-timetable.ics/);
    await app.pickValue(/^Dates end/, '2025-05-02');
    await screen.findByText(/events are outside these dates/, {}, READ_TIMEOUT);
    await confirmImport(app);
    expect(findActiveTimetable(app.database).term).toEqual({ from: '2025-04-07', to: '2025-05-02' });
  });

  test('classes can be added to an existing timetable', async () => {
    const seedTimetable = (database) =>
      insertTimetable(database, buildTimetable({ courses: [buildCourse({ name: 'French' })] }));
    const app = await openPreview(buildCalendar(SAMPLE_EVENTS[0]), { seed: seedTimetable });
    await app.press(/^Timetable,? New timetable/);
    await app.press('Spring 2025');
    await confirmImport(app, 'Add to Spring 2025');
    expect(listCourseNames(app)).toEqual(['French', 'Statistics']);
  });
});

describe('saving', () => {
  test('an import with a reminder requests the notification permission', async () => {
    const configureServices = ({ notificationPermissions }) =>
      notificationPermissions.setState({ isGranted: false, canAskAgain: true });
    const app = await openPreview(SAMPLE_CALENDAR, { configureServices });
    await confirmImport(app);
    expect(app.services.notificationPermissions.promptCount).toBe(1);
  });

  test('a failed write keeps the preview open for another try', async () => {
    const app = await openPreview();
    app.failWrites();
    await app.press(ADD_BUTTON);
    await waitFor(() => expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save"), READ_TIMEOUT);

    app.allowWrites();
    await confirmImport(app);

    expect(listTimetableSummaries(app.database)).toHaveLength(1);
  });

  test('a double tap imports once', async () => {
    const app = await openPreview();
    const button = screen.getByRole('button', { name: ADD_BUTTON });
    await app.emitEvent(() => [button.props.onClick({}), button.props.onClick({})]);
    await waitFor(() => expect(listTimetableSummaries(app.database)).toHaveLength(1), READ_TIMEOUT);
  });
});

describe('a refused file', () => {
  const oversizedFile = { name: 'large.ics', size: 11 * 2 ** 20, readBytes: jest.fn() };
  const unreadableFile = { name: 'gone.ics', size: 1, readBytes: () => Promise.reject(new Error('ENOENT')) };
  const secondlyCalendar = buildCalendar(buildMeeting('Tick', '2025-05-12', undefined, { RRULE: 'FREQ=SECONDLY' }));

  test.each([
    ['web page', buildIncomingFile('login.ics', '<html><body>Sign in</body></html>')],
    ['file is empty', buildIncomingFile('empty.ics', '')],
    ['cut off', buildIncomingFile('part.ics', SAMPLE_CALENDAR.slice(0, 500))],
    ['larger than 10 MB', oversizedFile],
    ['more than 50,000 events', buildIncomingFile('tick.ics', secondlyCalendar)],
    ["couldn't be opened", unreadableFile],
  ])('gets a message with "%s"', async (cause, file) => {
    const app = await renderApp();
    await app.openFile(file);
    expect(await screen.findByText(new RegExp(cause), {}, READ_TIMEOUT)).toBeOnTheScreen();
  });

  test('can be replaced by another file', async () => {
    const app = await renderApp({ launchFile: buildIncomingFile('empty.ics', '') });
    app.services.files.fileToPick = SAMPLE_FILE;
    await app.press('Choose another file');
    expect(await screen.findByRole('button', { name: ADD_BUTTON }, READ_TIMEOUT)).toBeOnTheScreen();
  });
});

describe('a file that is still being read', () => {
  const pendingFile = { name: 'slow.ics', size: 1, readBytes: () => new Promise(() => {}) };

  test('shows progress', async () => {
    await renderApp({ launchFile: pendingFile });
    expect(screen.getByRole('progressbar', { name: 'Reading the calendar…' })).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const app = await renderApp({ launchFile: pendingFile });
    await app.press('Cancel');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('export', () => {
  async function exportFromSettings(options) {
    const app = await renderApp(options);
    await app.press('Settings');
    await app.press(/^Export a calendar file/);
    return app.services;
  }

  test('shares one .ics file', async () => {
    const { files } = await exportFromSettings({ seed: seedSample });
    expect(files.sharedFiles).toMatchObject([
      {
        name: 'timetable-2025-05-12.ics',
        mimeType: 'text/calendar',
        text: expect.stringContaining('SUMMARY:Algorithms'),
      },
    ]);
  });

  test('says so when the planner is empty', async () => {
    const { toast } = await exportFromSettings();
    expect(toast.showError).toHaveBeenCalledWith('There is nothing to export yet');
  });
});
