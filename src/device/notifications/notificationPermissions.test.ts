import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationPermissions } from './notificationPermissions';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/src/NotificationPermissions.types'),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function setPermission(permission: object) {
  library.getPermissionsAsync.mockResolvedValue(permission as never);
}

beforeEach(() => {
  setPermission(GRANTED);
  library.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED as never);
  library.getNotificationChannelsAsync.mockResolvedValue([]);
});

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    ['13 before the first prompt', { status: 'denied', granted: false, canAskAgain: true }, false, true],
    ['13 after a permanent denial', { status: 'denied', granted: false, canAskAgain: false }, false, false],
    ['13 after a grant', GRANTED, true, false],
    [
      '13 with a grant and notifications disabled',
      { status: 'denied', granted: true, canAskAgain: true },
      false,
      false,
    ],
    ['12 with notifications disabled', { status: 'denied', granted: false, canAskAgain: false }, false, false],
  ])('version %s', async (_description, permission, isGranted, canAskAgain) => {
    setPermission(permission);

    expect(await notificationPermissions.getState()).toMatchObject({ isGranted, canAskAgain });
  });

  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('an exact-alarm result with granted: %s is reported as %s', async (granted, exactAlarms) => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted } as never);

    expect(await notificationPermissions.getState()).toMatchObject({ exactAlarms });
  });

  test('only a channel with the importance NONE is muted', async () => {
    library.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'course', importance: Notifications.AndroidImportance.LOW },
      { id: 'plan', importance: Notifications.AndroidImportance.NONE },
    ] as never);

    expect(await notificationPermissions.getState()).toMatchObject({ mutedChannels: ['plan'] });
  });
});

describe('on iOS', () => {
  const { NOT_DETERMINED, DENIED, AUTHORIZED, PROVISIONAL } = Notifications.IosAuthorizationStatus;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each([
    ['before the prompt', { granted: false, canAskAgain: true, ios: { status: NOT_DETERMINED } }, false, true],
    ['after a denial', { granted: false, canAskAgain: false, ios: { status: DENIED } }, false, false],
    ['after a grant', { granted: true, canAskAgain: true, ios: { status: AUTHORIZED } }, true, false],
    [
      'with provisional authorization',
      { granted: false, canAskAgain: true, ios: { status: PROVISIONAL } },
      true,
      false,
    ],
  ])('the state %s', async (_description, permission, isGranted, canAskAgain) => {
    setPermission(permission);

    expect(await notificationPermissions.getState()).toEqual({
      isGranted,
      canAskAgain,
      exactAlarms: 'notRequired',
      mutedChannels: [],
    });
  });
});

test('requestNotifications asks for alerts and sound, and not for provisional authorization', async () => {
  await notificationPermissions.requestNotifications();

  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
});

test('requestExactAlarms opens the system screen', async () => {
  await notificationPermissions.requestExactAlarms();

  expect(library.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
});
