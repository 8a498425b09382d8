/** @jest-environment ./test/timeZone/timeZoneEnvironment.js */
import {
  buildAssignment,
  buildCourse,
  buildOverride,
  buildPlan,
  buildSlot,
  buildTimetable,
} from '../../../test/builders';
import { launchReminderHarness, type ReminderHarness } from '../../../test/reminders/ReminderHarness';
import { setTimeZone } from '../../../test/timeZone/setTimeZone';
import { completeAssignment, reopenAssignment, upsertAssignments } from '../../database/assignments';
import { upsertCourse } from '../../database/courses';
import { upsertPlans } from '../../database/plans';
import { listReminderRows } from '../../database/reminders';
import { assignments, plans, timetables } from '../../database/schema';
import { upsertSessionOverrides } from '../../database/sessionOverrides';
import { insertTimetable } from '../../database/timetables';
import type { DateRange } from '../../domain/dates';
import type { Assignment } from '../../domain/model';
import { toInstant, toLocalDate, toTimeOfDay } from '../../domain/times';
import { createLocalization } from '../../i18n/createLocalization';

const ONE_WEEK_TERM: DateRange = { from: '2025-05-12', to: '2025-05-18' };
const slot = buildSlot({ time: { kind: 'customTime', startTime: '10:00', endTime: '11:30' } });
const course = buildCourse({ timetableId: 'timetable', notifyEnabled: true, notifyMinutesBefore: 5, slots: [slot] });

/** Launches on Monday at 08:00 with a class at 10:00. */
function launchWithCourse(term: DateRange | null = ONE_WEEK_TERM) {
  return launchReminderHarness(toInstant('2025-05-12', '08:00'), (database) =>
    insertTimetable(database, buildTimetable({ id: 'timetable', term, courses: [course] })),
  );
}

function buildEssay(overrides: Partial<Assignment> = {}) {
  return buildAssignment({
    id: 'essay',
    deadline: toInstant('2025-05-14', '23:59'),
    reminderOffsetsMinutes: [60],
    ...overrides,
  });
}

function launchWithEssay(overrides: Partial<Assignment> = {}) {
  return launchReminderHarness(toInstant('2025-05-12', '08:00'), (database) =>
    upsertAssignments(database, [buildEssay(overrides)]),
  );
}

function listPendingTimes({ scheduler }: ReminderHarness) {
  return scheduler.pending.map(({ fireAt }) => `${toLocalDate(fireAt)} ${toTimeOfDay(fireAt)}`);
}

function countDeliveriesByEvening({ clock, scheduler }: ReminderHarness) {
  clock.now = toInstant('2025-05-12', '20:00');
  return scheduler.delivered.length;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a date trigger', ONE_WEEK_TERM],
  ['a weekly trigger', null],
])('a class with %s', (_description, term) => {
  test('moved from 10:00 to 11:00 leaves one reminder, at 10:55', async () => {
    const harness = await launchWithCourse(term);
    const time = { kind: 'customTime', startTime: '11:00', endTime: '12:30' } as const;

    await harness.commit((database) => upsertCourse(database, { ...course, slots: [{ ...slot, time }] }));

    expect(listPendingTimes(harness)).toEqual(['2025-05-12 10:55']);
  });

  test('notifies once in total after a restart between the reminder and the class', async () => {
    const harness = await launchWithCourse(term);
    harness.clock.now = toInstant('2025-05-12', '09:57');

    await harness.launch();

    expect(countDeliveriesByEvening(harness)).toBe(1);
  });

  test('notifies once after a restart two seconds before the reminder', async () => {
    const harness = await launchWithCourse(term);
    harness.clock.now = toInstant('2025-05-12', '09:55') - 2000;

    await harness.launch();

    expect(countDeliveriesByEvening(harness)).toBe(1);
  });

  test('names a changed room', async () => {
    const harness = await launchWithCourse(term);
    const override = buildOverride({ slotId: slot.id, scheduledDate: '2025-05-12', room: 'Hall 1' });

    await harness.commit((database) => upsertSessionOverrides(database, [override]));

    expect(harness.scheduler.pending[0]?.body).toBe('Starts at 10:00 · Hall 1');
  });

  test('is armed again by the launch after a force stop', async () => {
    const harness = await launchWithCourse(term);
    harness.scheduler.forceStop();

    await harness.launch();

    expect(countDeliveriesByEvening(harness)).toBe(1);
  });

  test('follows the wall clock after a zone change', async () => {
    setTimeZone('Asia/Tokyo');
    const harness = await launchWithCourse(term);
    setTimeZone('America/Chicago');
    harness.clock.timeZone = 'America/Chicago';

    await harness.enterForeground();

    expect(harness.scheduler.pending.map(({ fireAt }) => fireAt)).toEqual([Date.parse('2025-05-12T09:55-05:00')]);
  });

  test('leaves nothing in the tray once it is deleted', async () => {
    const harness = await launchWithCourse(term);
    harness.clock.now = toInstant('2025-05-12', '09:57');

    await harness.commit((database) => database.delete(timetables).run());

    expect(harness.scheduler.tray).toEqual([]);
  });
});

describe('an assignment', () => {
  test('moves its offsets with the deadline and keeps its custom time', async () => {
    const customReminderAt = toInstant('2025-05-13', '12:00');
    const harness = await launchWithEssay({ customReminderAt });
    const deadline = toInstant('2025-05-16', '18:00');

    await harness.commit((database) => upsertAssignments(database, [buildEssay({ customReminderAt, deadline })]));

    expect(listPendingTimes(harness)).toEqual(['2025-05-13 12:00', '2025-05-16 17:00']);
  });

  test('keeps a custom reminder after its deadline has passed', async () => {
    const harness = await launchWithEssay({
      deadline: toInstant('2025-05-01', '12:00'),
      customReminderAt: toInstant('2025-05-13', '12:00'),
    });

    expect(listPendingTimes(harness)).toEqual(['2025-05-13 12:00']);
  });

  test('due in Chicago on 2025-11-02 23:59 has its 1-day reminder on 11-01 23:59', async () => {
    setTimeZone('America/Chicago');

    const harness = await launchWithEssay({
      deadline: Date.parse('2025-11-02T23:59-06:00'),
      reminderOffsetsMinutes: [1440],
    });

    expect(harness.scheduler.pending[0]?.fireAt).toBe(Date.parse('2025-11-01T23:59-05:00'));
  });

  test('reopened 2 hours before its deadline, with offsets of 1 day and 1 hour, has one pending reminder', async () => {
    const harness = await launchWithEssay({
      reminderOffsetsMinutes: [1440, 60],
      doneAt: toInstant('2025-05-11', '12:00'),
    });
    harness.clock.now = toInstant('2025-05-14', '21:59');

    await harness.commit((database) => reopenAssignment(database, 'essay'));

    expect(listPendingTimes(harness)).toEqual(['2025-05-14 22:59']);
  });

  test('stays in the tray while it is incomplete', async () => {
    const harness = await launchWithEssay();
    harness.clock.now = toInstant('2025-05-14', '23:00');

    await harness.enterForeground();

    expect(harness.scheduler.tray).toHaveLength(1);
  });

  test('leaves the tray when it is completed', async () => {
    const harness = await launchWithEssay();
    harness.clock.now = toInstant('2025-05-14', '23:00');
    await harness.enterForeground();

    await harness.commit((database, now) => completeAssignment(database, 'essay', now));

    expect(harness.scheduler.tray).toEqual([]);
  });
});

describe('OS calls', () => {
  test('an edit that changes no reminder makes none', async () => {
    const harness = await launchWithEssay();
    const getPermissionState = jest.spyOn(harness.permissions, 'getState');
    harness.scheduler.calls.length = 0;

    await harness.commit((database) => upsertAssignments(database, [buildEssay({ memo: 'Chapter 7' })]));

    expect([...harness.scheduler.calls, ...getPermissionState.mock.calls]).toEqual([]);
  });

  test('a foreground with nothing to repair only reads', async () => {
    const harness = await launchWithEssay();
    harness.scheduler.calls.length = 0;

    await harness.enterForeground();

    expect(harness.scheduler.calls).toEqual(['listPendingRequests', 'listDeliveredNotifications']);
  });

  test('concurrent triggers submit a request once', async () => {
    const harness = await launchWithEssay({ reminderOffsetsMinutes: [] });

    await Promise.all([
      harness.enterForeground(),
      harness.commit((database) => upsertAssignments(database, [buildEssay()])),
      harness.enterForeground(),
    ]);

    expect(harness.scheduler.calls.filter((method) => method === 'schedule')).toHaveLength(1);
  });

  test('a zone change reloads the app', async () => {
    const harness = await launchWithEssay();
    harness.clock.timeZone = 'Pacific/Chatham';

    await harness.enterForeground();

    expect(harness.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('a foreground in the same zone does not reload the app', async () => {
    const harness = await launchWithEssay();

    await harness.enterForeground();

    expect(harness.system.reloadApp).not.toHaveBeenCalled();
  });
});

describe('repair', () => {
  test('a pending request without a record is cancelled', async () => {
    const harness = await launchWithEssay();
    harness.database.delete(assignments).run();

    await harness.launch();

    expect(harness.scheduler.pending).toEqual([]);
  });

  test.each(['beforeEffect', 'afterStoring'] as const)(
    'the next foreground arms a request whose call failed (%s)',
    async (failure) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const harness = await launchWithEssay({ reminderOffsetsMinutes: [] });
      harness.scheduler.getCallFailure = (method) => (method === 'schedule' ? failure : 'none');
      await harness.commit((database) => upsertAssignments(database, [buildEssay()]));
      harness.scheduler.getCallFailure = () => 'none';

      await harness.enterForeground();

      expect(harness.scheduler.pending).toMatchObject([{ isArmed: true }]);
    },
  );

  test('granting exact alarms submits every request again', async () => {
    const harness = await launchWithEssay();
    harness.scheduler.calls.length = 0;
    harness.permissions.setState({ exactAlarms: 'granted' });

    await harness.enterForeground();

    expect(harness.scheduler.calls).toContain('schedule');
  });

  test('a language change rewrites the pending text', async () => {
    const harness = await launchWithCourse();

    await harness.reconciler.resubmitAll(
      createLocalization({ languageTag: 'ja-JP', regionCode: 'JP', uses24HourClock: true }),
    );

    expect(harness.scheduler.pending.map(({ body }) => body)).toEqual(['10:00開始 · B201']);
  });
});

describe('reminder rows', () => {
  test('hold the OS id of their request', async () => {
    const harness = await launchWithEssay();

    expect(listReminderRows(harness.database)).toMatchObject([
      {
        ownerType: 'assignment',
        ownerId: 'essay',
        fireAt: toInstant('2025-05-14', '22:59'),
        osNotificationId: harness.scheduler.pending[0]?.id,
      },
    ]);
  });

  test('hold no OS id while the permission is off', async () => {
    const harness = await launchWithEssay();
    harness.permissions.setState({ isGranted: false });

    await harness.enterForeground();

    expect(listReminderRows(harness.database)).toMatchObject([{ ownerId: 'essay', osNotificationId: null }]);
  });

  test('are deleted with their owner', async () => {
    const harness = await launchWithEssay();

    await harness.commit((database) => database.delete(assignments).run());

    expect(listReminderRows(harness.database)).toEqual([]);
  });
});

test('deleting all data leaves nothing pending and nothing in the tray', async () => {
  const harness = await launchWithCourse(null);
  await harness.commit((database) => upsertPlans(database, [buildPlan({ reminderOffsetMinutes: 0 })]));
  await harness.commit((database) => upsertAssignments(database, [buildEssay()]));
  harness.clock.now = toInstant('2025-05-12', '20:00');
  await harness.reconciler.sendTestNotification();

  await harness.commit((database) => [timetables, assignments, plans].forEach((table) => database.delete(table).run()));

  expect([...harness.scheduler.pending, ...harness.scheduler.tray]).toEqual([]);
});
