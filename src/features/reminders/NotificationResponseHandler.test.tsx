import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCourse, buildPlan, buildSlot, buildTimetable } from '../../../test/builders';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { findAssignment, upsertAssignments } from '../../database/assignments';
import { listAttendanceRecords } from '../../database/attendanceRecords';
import type { Database } from '../../database/database';
import { deleteAllData } from '../../database/deleteAllData';
import { upsertPlans } from '../../database/plans';
import { insertTimetable } from '../../database/timetables';
import type { DateRange } from '../../domain/dates';
import type { Course, ReminderOwnerType } from '../../domain/model';
import { toInstant } from '../../domain/times';
import type { NotificationResponse } from '../../services/notifications';

const TERM: DateRange = { from: '2025-04-07', to: '2025-07-25' };

function seedCourse(database: Database, term: DateRange | null, overrides: Partial<Course> = {}) {
  const course = buildCourse({ notifyEnabled: true, memo: 'Bring a calculator', ...overrides });
  insertTimetable(database, buildTimetable({ id: 'timetable', term, courses: [course] }));
}

/** A class, a plan and an assignment have each notified on Monday 12 May. */
async function renderWithDeliveries(term: DateRange | null = TERM) {
  const app = await renderApp({
    seed(database) {
      seedCourse(database, term);
      upsertPlans(database, [buildPlan({ reminderOffsetMinutes: 30 })]);
      upsertAssignments(database, [buildAssignment({ id: 'problems', reminderOffsetsMinutes: [60] })]);
    },
  });
  await app.enterForeground('2025-05-12T23:00');
  return app;
}

function buildResponse({ services }: TestApp, channel: ReminderOwnerType, action: NotificationResponse['action']) {
  return {
    action,
    notification: services.notificationScheduler.delivered.find((delivery) => delivery.channel === channel)!,
  };
}

function emitResponse(app: TestApp, channel: ReminderOwnerType, action: NotificationResponse['action']) {
  return app.emitEvent(() => app.services.notificationResponses.emit(buildResponse(app, channel, action)));
}

describe.each([
  ['course', () => screen.findByText('Bring a calculator'), 'This class has been deleted'],
  ['assignment', () => screen.findByDisplayValue('Problem set 5'), 'This assignment has been deleted'],
  ['plan', () => screen.findByDisplayValue('Part-time shift'), 'This plan has been deleted'],
] as const)('a tap on the reminder of a %s', (channel, findRecord, deletedMessage) => {
  test('opens the record', async () => {
    const app = await renderWithDeliveries();

    await emitResponse(app, channel, 'open');

    expect(await findRecord()).toBeOnTheScreen();
  });

  test('opens the record from a cold start', async () => {
    const app = await renderWithDeliveries();
    await screen.unmount();
    app.services.notificationResponses.emit(buildResponse(app, channel, 'open'));

    await app.restart();

    expect(await findRecord()).toBeOnTheScreen();
  });

  test('says that the record is deleted', async () => {
    const app = await renderWithDeliveries();
    deleteAllData(app.database);

    await emitResponse(app, channel, 'open');

    expect(app.services.toast.showError).toHaveBeenCalledWith(deletedMessage);
  });
});

test('two taps open one form', async () => {
  const app = await renderWithDeliveries();

  await emitResponse(app, 'plan', 'open');
  await emitResponse(app, 'plan', 'open');

  expect(screen.getAllByDisplayValue('Part-time shift', { includeHiddenElements: true })).toHaveLength(1);
});

test('a tap keeps the text of a form that is open', async () => {
  const app = await renderWithDeliveries();
  await emitResponse(app, 'plan', 'open');
  await app.typeText('Title', 'Late shift');

  await emitResponse(app, 'assignment', 'open');

  expect(screen.getByDisplayValue('Late shift', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('an attendance button', () => {
  test.each(['attended', 'absent'] as const)('records %s', async (status) => {
    const app = await renderWithDeliveries();

    await emitResponse(app, 'course', status);

    expect(listAttendanceRecords(app.database, 'timetable')).toMatchObject([{ scheduledDate: '2025-05-12', status }]);
  });

  test('handled twice leaves one record', async () => {
    const app = await renderWithDeliveries();

    await emitResponse(app, 'course', 'attended');
    await emitResponse(app, 'course', 'attended');

    expect(listAttendanceRecords(app.database, 'timetable')).toMatchObject([{ status: 'attended' }]);
  });

  test.each([
    ['date', TERM],
    ['weekly', null],
  ])('pressed three days after a %s trigger records the date of the reminder', async (_kind, term) => {
    const app = await renderWithDeliveries(term);
    await app.enterForeground('2025-05-15T12:00');

    await emitResponse(app, 'course', 'attended');

    expect(listAttendanceRecords(app.database, 'timetable')).toMatchObject([{ scheduledDate: '2025-05-12' }]);
  });

  test('removes its notification from the tray', async () => {
    const app = await renderWithDeliveries();

    await emitResponse(app, 'course', 'attended');

    expect(app.services.notificationScheduler.tray.map(({ channel }) => channel)).not.toContain('course');
  });

  test('explains that a session after midnight cannot be recorded yet', async () => {
    const slots = [buildSlot({ time: { kind: 'customTime', startTime: '00:10', endTime: '01:00' } })];
    const app = await renderApp({
      now: '2025-05-11T20:00',
      seed: (database) => seedCourse(database, null, { notifyMinutesBefore: 30, slots }),
    });
    await app.enterForeground('2025-05-11T23:45');

    await emitResponse(app, 'course', 'attended');

    expect(app.services.toast.showError).toHaveBeenCalledWith('Record attendance on the day of class');
  });

  test('explains that the class is deleted', async () => {
    const app = await renderWithDeliveries();
    deleteAllData(app.database);

    await emitResponse(app, 'course', 'attended');

    expect(app.services.toast.showError).toHaveBeenCalledWith('That class is no longer in your timetable');
  });

  test('reports no success when the write fails', async () => {
    const app = await renderWithDeliveries();
    app.failWrites();

    await emitResponse(app, 'course', 'attended');

    expect(app.services.toast.showSuccess).not.toHaveBeenCalled();
  });
});

describe('the Done button', () => {
  test('completes the assignment', async () => {
    const app = await renderWithDeliveries();

    await emitResponse(app, 'assignment', 'done');

    expect(findAssignment(app.database, 'problems')?.doneAt).toBe(toInstant('2025-05-12', '23:00'));
  });

  test('handled twice keeps the first completion time', async () => {
    const app = await renderWithDeliveries();
    await emitResponse(app, 'assignment', 'done');
    await app.advanceMinutes(5);

    await emitResponse(app, 'assignment', 'done');

    expect(findAssignment(app.database, 'problems')?.doneAt).toBe(toInstant('2025-05-12', '23:00'));
  });

  test('explains that the assignment is deleted', async () => {
    const app = await renderWithDeliveries();
    deleteAllData(app.database);

    await emitResponse(app, 'assignment', 'done');

    expect(app.services.toast.showError).toHaveBeenCalledWith('This assignment has been deleted');
  });
});
