import { screen } from '@testing-library/react-native';

import { findActiveTimetable, insertTimetable } from '../../src/database/timetables';
import { buildCourse, buildTimetable } from '../builders';
import { renderApp } from '../renderApp';

describe('10. Denied notification permission', () => {
  async function enableClassReminder() {
    const courses = [buildCourse({ notifyEnabled: false, notifyMinutesBefore: 30 })];
    const app = await renderApp({
      now: '2025-05-12T08:00',
      seed: (database) => insertTimetable(database, buildTimetable({ courses })),
      configureServices: ({ notificationPermissions }) =>
        notificationPermissions.setState({ isGranted: false, canAskAgain: false }),
    });
    await app.press(/^Statistics, 10:40/);
    await app.press('Edit');
    await app.press('Remind me before class');
    await app.press('10 min before');
    return app;
  }

  test('the setting is saved', async () => {
    const app = await enableClassReminder();

    await app.press('Save');

    expect(findActiveTimetable(app.database)?.courses).toMatchObject([
      { notifyEnabled: true, notifyMinutesBefore: 10 },
    ]);
  });

  test('the "Notifications are off" banner is shown', async () => {
    await enableClassReminder();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
