/** @jest-environment ./test/timeZone/timeZoneEnvironment.js */
import { insertTimetable } from '../../src/database/timetables';
import { addDays } from '../../src/domain/dates';
import type { Timetable } from '../../src/domain/model';
import { MILLISECONDS_PER_MINUTE, toInstant } from '../../src/domain/times';
import { SeededRandom } from '../SeededRandom';
import { buildSemesterTimetable, readExpectedSessions, readSemester, SEMESTER_NAMES } from '../semesters';
import { setTimeZone } from '../timeZone/setTimeZone';
import { launchReminderHarness } from './ReminderHarness';
import { simulateReminders, type SimulationResult } from './simulateReminders';

type SemesterName = (typeof SEMESTER_NAMES)[number];

const SEEDS = [1, 2, 3];
const OFFSET_MINUTES = 10;
const TIME_ZONE_BY_SEMESTER = { dresden: 'Europe/Berlin', tsukuba: 'Asia/Tokyo', valparaiso: 'America/Chicago' };

/** The ids are fixed, because they order simultaneous reminders and so decide which call fails. */
function enableReminders(timetable: Timetable): Timetable {
  const courses = timetable.courses.map((course, courseIndex) => ({
    ...course,
    id: `course-${courseIndex}`,
    notifyEnabled: true,
    notifyMinutesBefore: OFFSET_MINUTES,
    slots: course.slots.map((slot, slotIndex) => ({ ...slot, id: `slot-${courseIndex}-${slotIndex}` })),
  }));
  return { ...timetable, courses };
}

function removeTerm(timetable: Timetable): Timetable {
  const courses = timetable.courses.map((course) => ({
    ...course,
    slots: course.slots.filter(({ recurrence }) => recurrence.kind === 'weekly' && recurrence.weekNumbers === null),
  }));
  return { ...timetable, term: null, courses };
}

/** Launches three days before the term. `endTime` is ten days after it. */
async function launchSemester(name: SemesterName, hasTerm = true) {
  setTimeZone(TIME_ZONE_BY_SEMESTER[name]);
  const semester = readSemester(name);
  const timetable = enableReminders(buildSemesterTimetable(semester));
  const harness = await launchReminderHarness(toInstant(addDays(semester.termStart, -3), '00:00'), (database) =>
    insertTimetable(database, hasTerm ? timetable : removeTerm(timetable)),
  );
  return { harness, endTime: toInstant(addDays(semester.termEnd, 10), '00:00') };
}

function listPublishedReminders(name: SemesterName) {
  return readExpectedSessions(name)
    .map(({ title, start }) => ({ title, deliveredAt: Date.parse(start) - OFFSET_MINUTES * MILLISECONDS_PER_MINUTE }))
    .sort((first, second) => first.deliveredAt - second.deliveredAt);
}

describe.each([
  ['dresden', true],
  ['tsukuba', true],
  ['valparaiso', true],
  ['dresden', false],
] as const)('%s (term dates: %s) with random edits, failures, restarts and zone changes', (name, hasTerm) => {
  const resultBySeed = new Map<number, SimulationResult & { maxPendingCount: number }>();

  beforeAll(async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    for (const seed of SEEDS) {
      const { harness, endTime } = await launchSemester(name, hasTerm);
      const result = await simulateReminders(harness, new SeededRandom(seed), endTime);
      resultBySeed.set(seed, { ...result, maxPendingCount: harness.scheduler.maxPendingCount });
    }
    warn.mockRestore();
  });

  test.each(SEEDS)('seed %i delivers every expected reminder once, at its minute, and no other', (seed) => {
    const { actualDeliveries, expectedDeliveries } = resultBySeed.get(seed)!;

    expect(actualDeliveries).toEqual(expectedDeliveries);
  });

  test.each(SEEDS)('seed %i never has more than 60 requests pending', (seed) => {
    expect(resultBySeed.get(seed)!.maxPendingCount).toBeLessThanOrEqual(60);
  });

  test.each(SEEDS)('seed %i exercises deliveries, failed calls and zone changes', (seed) => {
    const { expectedDeliveries, failedCallCount, zoneChangeCount } = resultBySeed.get(seed)!;

    expect([expectedDeliveries.length, failedCallCount, zoneChangeCount]).not.toContain(0);
  });
});

describe.each(SEMESTER_NAMES)('%s without edits', (name) => {
  test('opened weekly, the deliveries match the published sessions', async () => {
    const { harness, endTime } = await launchSemester(name);

    while (harness.clock.now < endTime) {
      harness.clock.now += 7 * 1440 * MILLISECONDS_PER_MINUTE;
      await harness.enterForeground();
    }

    expect(harness.scheduler.delivered).toMatchObject(listPublishedReminders(name));
  });

  test('left unopened, 59 reminders arrive and then a notice at the time of the 60th', async () => {
    const { harness, endTime } = await launchSemester(name);
    const reminders = listPublishedReminders(name);

    harness.clock.now = endTime;

    expect(harness.scheduler.delivered).toMatchObject([
      ...reminders.slice(0, 59),
      { title: 'Open the app to keep your reminders', deliveredAt: reminders[59]!.deliveredAt },
    ]);
  });
});
