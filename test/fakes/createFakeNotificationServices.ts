import type { Clock } from '../../src/services/clock';
import { FakeNotificationPermissions } from './FakeNotificationPermissions';
import { FakeNotificationResponses } from './FakeNotificationResponses';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';

export function createFakeNotificationServices(clock: Pick<Clock, 'getNow'>) {
  return {
    notificationScheduler: new FakeNotificationScheduler(() => clock.getNow()),
    notificationPermissions: new FakeNotificationPermissions(),
    notificationResponses: new FakeNotificationResponses(),
  };
}
