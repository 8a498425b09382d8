import type { NotificationPermissions, NotificationPermissionState } from '../../src/services/notifications';

/** Starts as granted. Tests call `setState` to stand for a change in the system settings. */
export class FakeNotificationPermissions implements NotificationPermissions {
  promptCount = 0;
  promptAnswer: 'allow' | 'deny' = 'allow';

  private state: NotificationPermissionState = {
    isGranted: true,
    canAskAgain: false,
    exactAlarms: 'notRequired',
    mutedChannels: [],
  };

  setState(changes: Partial<NotificationPermissionState>) {
    this.state = { ...this.state, ...changes };
  }

  async getState() {
    return this.state;
  }

  async requestNotifications() {
    this.promptCount += 1;
    this.setState({ isGranted: this.promptAnswer === 'allow', canAskAgain: false });
  }

  async requestExactAlarms() {
    this.setState({ exactAlarms: this.promptAnswer === 'allow' ? 'granted' : 'denied' });
  }
}
