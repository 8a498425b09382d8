import { screen } from '@testing-library/react-native';

import { buildCourse, buildPlan, buildTimetable } from '../../../test/builders';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import type { Database } from '../../database/database';
import { upsertPlans } from '../../database/plans';
import { getPreferences } from '../../database/preferences';
import { insertTimetable } from '../../database/timetables';
import { addCalendarDays, toInstant } from '../../domain/times';

/** One plan per day at 18:00, from Monday 12 May. */
function seedPlans(planCount: number) {
  const starts = Array.from({ length: planCount }, (_value, index) =>
    addCalendarDays(toInstant('2025-05-12', '18:00'), index),
  );
  return (database: Database) =>
    upsertPlans(
      database,
      starts.map((start) => buildPlan({ timing: { kind: 'timed', start, end: start }, reminderOffsetMinutes: 30 })),
    );
}

function seedWeeklyCourse(database: Database) {
  insertTimetable(database, buildTimetable({ courses: [buildCourse({ notifyEnabled: true })] }));
}

async function openScreen(name: RegExp, options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  await app.press('Settings');
  await app.press(name);
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('Default reminders', () => {
  test.each([
    ['radio', '15 min', { defaultCourseOffsetMinutes: 15 }],
    ['checkbox', '3 hours', { defaultAssignmentOffsetsMinutes: [1440, 180] }],
    ['radio', '1 day', { defaultPlanOffsetMinutes: 1440 }],
  ])('the %s "%s" stores %j', async (role, name, expectedPreferences) => {
    const app = await openScreen(/Default reminders/);

    await app.press(screen.getByRole(role, { name }));

    expect(getPreferences(app.database)).toMatchObject(expectedPreferences);
  });

  test('a failed save is reported', async () => {
    const app = await openScreen(/Default reminders/);
    app.failWrites();

    await app.press('15 min');

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });
});

describe('Upcoming reminders', () => {
  test('explains an empty list', async () => {
    await openScreen(/Upcoming reminders/);

    expect(screen.getByText('No upcoming reminders')).toBeOnTheScreen();
  });

  test('lists a reminder with its time and text', async () => {
    await openScreen(/Upcoming reminders/, { seed: seedPlans(1) });

    expect(screen.getByRole('button', { name: /17:30.*Part-time shift.*Starts at 18:00/ })).toBeOnTheScreen();
  });

  test('drops a reminder once its time has passed', async () => {
    const app = await openScreen(/Upcoming reminders/, { seed: seedPlans(1) });

    await app.setNow('2025-05-12T17:30');

    expect(screen.getByText('No upcoming reminders')).toBeOnTheScreen();
  });

  test('moves a weekly reminder to the next week once its time has passed', async () => {
    const app = await openScreen(/Upcoming reminders/, { seed: seedWeeklyCourse });

    await app.setNow('2025-05-12T10:30');

    expect(screen.getByRole('heading', { name: 'Mon 19 May' })).toBeOnTheScreen();
  });

  test('says that 60 reminders are all set', async () => {
    await openScreen(/Upcoming reminders/, { seed: seedPlans(60) });

    expect(screen.getByText('All your reminders are set')).toBeOnTheScreen();
  });

  test('says until when 61 reminders are covered', async () => {
    await openScreen(/Upcoming reminders/, { seed: seedPlans(61) });

    expect(screen.getByText('Covered until Thu 10 Jul at 17:30')).toBeOnTheScreen();
  });

  test('sends a test notification', async () => {
    const app = await openScreen(/Upcoming reminders/);

    await app.press('Send a test notification');

    expect(app.services.notificationScheduler.tray).toMatchObject([{ title: 'Reminders are working' }]);
  });

  test('reports a test notification that the OS refused', async () => {
    const app = await openScreen(/Upcoming reminders/);
    app.services.notificationScheduler.getCallFailure = () => 'beforeEffect';

    await app.press('Send a test notification');

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't send the test notification");
  });

  test('schedules the reminders on "Try again" after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openScreen(/Upcoming reminders/, {
      seed: seedPlans(1),
      configureServices: ({ notificationScheduler }) => (notificationScheduler.getCallFailure = () => 'beforeEffect'),
    });
    app.services.notificationScheduler.getCallFailure = () => 'none';

    await app.press('Try again');

    expect(app.services.notificationScheduler.pending).toHaveLength(1);
  });
});

test('a language change in the system settings translates the channels', async () => {
  const app = await renderApp();
  app.services.locale.getLocale.mockReturnValue({ ...app.services.locale.getLocale(), languageTag: 'ja-JP' });

  await app.enterForeground();

  expect(app.services.notificationScheduler.labels?.channels).toEqual({
    course: '授業',
    assignment: '課題',
    plan: '予定',
  });
});
