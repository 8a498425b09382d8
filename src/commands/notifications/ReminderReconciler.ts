import type { Database } from '../../database/database';
import { loadReminderSources, replaceReminderRows } from '../../database/reminders';
import { REMINDER_OWNER_TYPES } from '../../domain/model';
import type { ReminderSelection } from '../../domain/reminders/reminder';
import { selectReminders } from '../../domain/reminders/selectReminders';
import type { Localization } from '../../i18n/createLocalization';
import type { DeliveredNotification, NotificationPermissionState } from '../../services/notifications';
import type { Services } from '../../services/services';
import {
  buildNotificationLabels,
  buildNotificationRequests,
  buildTestContent,
  type NotificationRequest,
} from './notificationRequests';
import { dismissObsoleteNotifications, isNotificationObsolete } from './obsoleteNotifications';
import { reconcileNotifications } from './reconcileNotifications';

export type ReconcilerServices = Pick<Services, 'notificationScheduler' | 'notificationPermissions' | 'clock'> & {
  system: Pick<Services['system'], 'reloadApp'>;
};

/** `permission` and `selection` are null until a run has read them. */
export type ReminderStatus = {
  permission: NotificationPermissionState | null;
  selection: ReminderSelection | null;
  hasFailed: boolean;
  /** Whether the permission prompt was shown since launch. */
  hasPrompted: boolean;
};

/** What the OS held after the last run. */
type OsSnapshot = { fingerprint: string; osIdByRequestId: Map<string, string>; tray: DeliveredNotification[] };

/** Decides when and how thoroughly to reconcile, and runs one reconciliation at a time. */
export class ReminderReconciler {
  private readonly database: Database;
  private readonly services: ReconcilerServices;
  private readonly listeners = new Set<() => void>();
  private localization: Localization;
  private timeZone: string;
  private status: ReminderStatus = { permission: null, selection: null, hasFailed: false, hasPrompted: false };
  private osSnapshot: OsSnapshot | null = null;
  private needsSystemRead = true;
  private needsResubmission = true;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;

  constructor(database: Database, services: ReconcilerServices, localization: Localization) {
    this.database = database;
    this.services = services;
    this.localization = localization;
    this.timeZone = services.clock.getTimeZone();
  }

  readonly getStatus = (): ReminderStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** For launch and a language change: registers the channels and buttons, and submits every request. */
  resubmitAll(localization: Localization): Promise<void> {
    this.localization = localization;
    this.needsResubmission = true;
    return this.reconcileWithSystem();
  }

  /** For foreground and a permission change: reads the time zone, the permission and the pending requests again. */
  reconcileWithSystem(): Promise<void> {
    this.needsSystemRead = true;
    return this.queueRun();
  }

  /** Makes no OS call when the commit changed no reminder. */
  reconcileAfterCommit(): Promise<void> {
    return this.queueRun();
  }

  async promptForPermission(): Promise<void> {
    this.updateStatus({ hasPrompted: true });
    await this.services.notificationPermissions.requestNotifications();
    await this.reconcileWithSystem();
  }

  async sendTestNotification(): Promise<void> {
    await this.lastRun;
    const mutedChannels = this.status.permission?.mutedChannels ?? [];
    const channel = REMINDER_OWNER_TYPES.find((candidate) => !mutedChannels.includes(candidate)) ?? 'course';
    await this.services.notificationScheduler.schedule(
      { kind: 'immediate' },
      buildTestContent(channel, this.localization),
    );
    this.osSnapshot = null;
  }

  /** Calls made before the queued run starts share that run. The promise never rejects. */
  private queueRun(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isRunQueued = false;
        return this.run();
      });
    }
    return this.lastRun;
  }

  private async run(): Promise<void> {
    const errors: unknown[] = [];
    try {
      if (this.needsSystemRead) await this.readSystemState();
      await this.applySelection(errors);
    } catch (error) {
      errors.push(error);
    }
    const hasFailed = errors.length > 0;
    if (hasFailed) {
      console.warn('Reminder reconciliation failed; the next run resubmits every request.', ...errors);
      this.needsSystemRead = true;
      this.needsResubmission = true;
    }
    this.updateStatus({ hasFailed });
  }

  private async readSystemState(): Promise<void> {
    const { clock, system, notificationPermissions } = this.services;
    this.needsSystemRead = false;
    this.osSnapshot = null;

    const timeZone = clock.getTimeZone();
    if (timeZone !== this.timeZone) {
      this.timeZone = timeZone;
      this.needsResubmission = true;
      // Hermes caches the UTC offset, so local times stay in the old zone until the runtime restarts.
      await system.reloadApp();
    }

    const permission = await notificationPermissions.getState();
    if (JSON.stringify(permission) !== JSON.stringify(this.status.permission)) {
      // Granting exact alarms does not upgrade the existing alarms.
      this.needsResubmission = true;
      this.updateStatus({ permission });
    }
  }

  private async applySelection(errors: unknown[]): Promise<void> {
    const { database } = this;
    const now = this.services.clock.getNow();
    const selection = selectReminders(loadReminderSources(database, now), now);
    this.updateStatus({ selection });

    const requests = this.status.permission?.isGranted ? buildNotificationRequests(selection, this.localization) : [];
    // The fire times reveal that a weekly request was delivered, and so that the tray may have changed.
    const fingerprint = JSON.stringify([requests, selection.reminders.map(({ fireAt }) => fireAt)]);
    if (this.osSnapshot === null || !this.isSnapshotCurrent(this.osSnapshot, fingerprint)) {
      this.osSnapshot = { fingerprint, ...(await this.updateOs(requests, errors)) };
    }

    const { osIdByRequestId } = this.osSnapshot;
    const rows = selection.reminders.map(({ id, ownerType, ownerId, fireAt }) => {
      return { id, ownerType, ownerId, fireAt, osNotificationId: osIdByRequestId.get(id) ?? null };
    });
    replaceReminderRows(database, rows);
  }

  private isSnapshotCurrent(snapshot: OsSnapshot, fingerprint: string): boolean {
    return (
      snapshot.fingerprint === fingerprint &&
      !snapshot.tray.some((notification) => isNotificationObsolete(this.database, notification))
    );
  }

  private async updateOs(requests: NotificationRequest[], errors: unknown[]): Promise<Omit<OsSnapshot, 'fingerprint'>> {
    const { notificationScheduler: scheduler, clock } = this.services;
    const shouldResubmit = this.needsResubmission;
    this.needsResubmission = false;
    if (shouldResubmit) {
      // A reminder without its buttons is better than no reminder.
      await scheduler.configure(buildNotificationLabels(this.localization)).catch((error) => errors.push(error));
    }
    const result = await reconcileNotifications({ scheduler, requests, shouldResubmit, getNow: () => clock.getNow() });
    errors.push(...result.errors);
    const tray = await dismissObsoleteNotifications(this.database, scheduler);
    return { osIdByRequestId: result.osIdByRequestId, tray };
  }

  private updateStatus(changes: Partial<ReminderStatus>): void {
    this.status = { ...this.status, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
