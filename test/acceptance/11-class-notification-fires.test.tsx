import { insertTimetable } from '../../src/database/timetables';
import { buildCourse, buildTimetable } from '../builders';
import { renderApp } from '../renderApp';

describe('11. Class notification fires', () => {
  /** Statistics starts at 10:40 in B201. */
  async function listDeliveredNotifications(time: string) {
    const courses = [buildCourse({ notifyEnabled: false, notifyIncludeRoom: false })];
    const app = await renderApp({
      now: '2025-05-12T08:00',
      seed: (database) => insertTimetable(database, buildTimetable({ courses })),
    });
    await app.press(/^Statistics, 10:40/);
    await app.press('Edit');
    await app.press('Remind me before class');
    await app.press('5 min before');
    await app.press('Include the room');
    await app.press('Save');
    await app.setNow(`2025-05-12T${time}`);
    return app.services.notificationScheduler.tray;
  }

  test('5 minutes before the slot, the notification text includes the class name and room', async () => {
    expect(await listDeliveredNotifications('10:35')).toMatchObject([
      { title: 'Statistics', body: 'Starts at 10:40 · B201' },
    ]);
  });

  test('6 minutes before the slot, there is no notification yet', async () => {
    expect(await listDeliveredNotifications('10:34')).toEqual([]);
  });
});
