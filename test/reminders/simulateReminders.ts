import type { CallFailure } from '../fakes/FakeNotificationScheduler';
import type { SeededRandom } from '../SeededRandom';
import { setTimeZone } from '../timeZone/setTimeZone';
import { listActualDeliveries, listExpectedDeliveries, readAllRecords } from './expectedReminders';
import { applyRandomEdit } from './randomEdits';
import type { ReminderHarness } from './ReminderHarness';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const TIME_ZONES = ['Europe/Berlin', 'Asia/Tokyo', 'America/Santiago', 'America/Chicago', 'Australia/Lord_Howe'];

/** The deliveries cover only the intervals that follow a reconciliation with no failed call. */
export type SimulationResult = {
  expectedDeliveries: string[];
  actualDeliveries: string[];
  failedCallCount: number;
  zoneChangeCount: number;
};

/** Runs day by day from the harness's current time until `endTime`. The app is opened at least every 7 days. */
export async function simulateReminders(harness: ReminderHarness, random: SeededRandom, endTime: number) {
  const { clock, database, scheduler, permissions } = harness;
  const result: SimulationResult = {
    expectedDeliveries: [],
    actualDeliveries: [],
    failedCallCount: 0,
    zoneChangeCount: 0,
  };
  let records = readAllRecords(database);
  let isReconciled = true;
  let isGranted = true;
  let isRunning = true;
  let lastOpenedAt = clock.now;

  function advanceClock(until: number) {
    const after = clock.now;
    clock.now = until;
    const deliveries = listActualDeliveries(scheduler.delivered, after, until);
    if (!isReconciled) return;
    result.actualDeliveries.push(...deliveries);
    if (isGranted) result.expectedDeliveries.push(...listExpectedDeliveries(records, after, until));
  }

  async function reconcileWithFailures(reconcile: () => Promise<void>) {
    const previousFailedCallCount = result.failedCallCount;
    const failureProbability = random.getBoolean(0.2) ? 0.15 : 0;
    scheduler.getCallFailure = (): CallFailure => {
      if (!random.getBoolean(failureProbability)) return 'none';
      result.failedCallCount += 1;
      return random.getBoolean() ? 'beforeEffect' : 'afterStoring';
    };
    await reconcile();
    isReconciled = result.failedCallCount === previousFailedCallCount;
  }

  async function openAppAndEdit() {
    lastOpenedAt = clock.now;
    await reconcileWithFailures(() => (isRunning ? harness.enterForeground() : harness.launch()));
    isRunning = true;
    for (let remainingEditCount = random.getInteger(0, 3); remainingEditCount > 0; remainingEditCount -= 1) {
      advanceClock(clock.now + random.getInteger(0, 20) * MINUTE);
      await reconcileWithFailures(() => harness.commit((_database, now) => applyRandomEdit(database, now, random)));
      records = readAllRecords(database);
    }
  }

  function applyBackgroundEvents() {
    if (random.getBoolean(0.15)) isRunning = false;
    if (random.getBoolean(0.04)) {
      scheduler.forceStop();
      isRunning = false;
      isReconciled = false;
    }
    if (random.getBoolean(0.04)) {
      clock.timeZone = random.pickItem(TIME_ZONES.filter((timeZone) => timeZone !== clock.timeZone)) ?? clock.timeZone;
      setTimeZone(clock.timeZone);
      result.zoneChangeCount += 1;
      isReconciled = false;
    }
    if (random.getBoolean(isGranted ? 0.02 : 0.5)) {
      isGranted = !isGranted;
      permissions.setState({ isGranted });
      isReconciled = false;
    }
  }

  // Events fall on second 30, because a reminder under 5 seconds away is deliberately not submitted.
  for (let dayStart = clock.now + MINUTE / 2; dayStart < endTime; dayStart += DAY) {
    advanceClock(dayStart + random.getInteger(0, 600) * MINUTE);
    applyBackgroundEvents();
    advanceClock(clock.now + random.getInteger(0, 720) * MINUTE);
    if (random.getBoolean(0.45) || dayStart + 2 * DAY - lastOpenedAt > 7 * DAY) await openAppAndEdit();
  }
  return result;
}
