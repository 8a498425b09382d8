import { ReminderReconciler } from '../../src/commands/notifications/ReminderReconciler';
import { createStore, type Command, type Store } from '../../src/commands/store';
import type { Database } from '../../src/database/database';
import { createLocalization } from '../../src/i18n/createLocalization';
import { createFakeNotificationServices } from '../fakes/createFakeNotificationServices';
import { FakeClock } from '../fakes/FakeClock';
import { FakeSystem } from '../fakes/FakeSystem';
import { createTestDatabase } from '../sqlite/createTestDatabase';

export const ENGLISH = createLocalization({ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true });

/** The reconciler on real SQLite and the fake OS, without React. */
export class ReminderHarness {
  readonly clock: FakeClock;
  readonly system = new FakeSystem();
  readonly services;
  reconciler: ReminderReconciler;
  private readonly store: Store;

  constructor(
    readonly database: Database,
    now: number,
  ) {
    this.clock = new FakeClock(now);
    this.services = { ...createFakeNotificationServices(this.clock), clock: this.clock, system: this.system };
    this.store = createStore(database, this.clock);
    this.reconciler = new ReminderReconciler(database, this.services, ENGLISH);
  }

  get scheduler() {
    return this.services.notificationScheduler;
  }

  get permissions() {
    return this.services.notificationPermissions;
  }

  /** Discards everything that the app held in memory. */
  launch() {
    this.reconciler = new ReminderReconciler(this.database, this.services, ENGLISH);
    return this.reconciler.resubmitAll(ENGLISH);
  }

  enterForeground() {
    return this.reconciler.reconcileWithSystem();
  }

  commit(command: Command<unknown>) {
    const result = this.store.executeCommand(command);
    if (result.kind === 'failed') throw result.error;
    return this.reconciler.reconcileAfterCommit();
  }
}

export async function launchReminderHarness(now: number, populate: (database: Database) => void = () => {}) {
  const harness = new ReminderHarness(await createTestDatabase(), now);
  populate(harness.database);
  await harness.launch();
  return harness;
}
