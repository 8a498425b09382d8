import type {
  NotificationPermissions,
  NotificationPermissionState,
  NotificationServices,
} from '../../src/services/notifications';
import { ConsoleNotificationScheduler } from './ConsoleNotificationScheduler';

const GRANTED: NotificationPermissionState = {
  isGranted: true,
  canAskAgain: false,
  exactAlarms: 'notRequired',
  mutedChannels: [],
};

const STATE_BY_NAME: Record<string, NotificationPermissionState> = {
  granted: GRANTED,
  undetermined: { ...GRANTED, isGranted: false, canAskAgain: true },
  undeterminedInexact: { ...GRANTED, isGranted: false, canAskAgain: true, exactAlarms: 'denied' },
  denied: { ...GRANTED, isGranted: false },
  inexact: { ...GRANTED, exactAlarms: 'denied' },
  muted: { ...GRANTED, exactAlarms: 'granted', mutedChannels: ['course'] },
};

/** Every request is granted without a prompt. */
function createPermissions(initialState: NotificationPermissionState): NotificationPermissions {
  let state = initialState;
  return {
    getState: async () => state,
    async requestNotifications() {
      state = { ...state, isGranted: true, canAskAgain: false };
    },
    async requestExactAlarms() {
      state = { ...state, exactAlarms: 'granted' };
    },
  };
}

/** `permission` is the value of the query parameter of that name. Null means `granted`. */
export function createBrowserNotificationServices(permission: string | null): NotificationServices {
  const initialState = STATE_BY_NAME[permission ?? 'granted'];
  if (initialState === undefined) {
    throw new RangeError(`permission must be one of ${Object.keys(STATE_BY_NAME).join(', ')}, received ${permission}`);
  }
  return {
    notificationScheduler: new ConsoleNotificationScheduler(),
    notificationPermissions: createPermissions(initialState),
    notificationResponses: { subscribe: () => () => {} },
  };
}
