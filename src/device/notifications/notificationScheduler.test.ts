import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getRequestSignature, type NotificationContent } from '../../services/notifications';
import { notificationScheduler } from './notificationScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoriesAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const content: NotificationContent = {
  id: 'assignment:essay:1800000000000',
  title: 'Essay',
  body: 'Due today at 23:59',
  channel: 'assignment',
  category: 'assignment',
  payload: { kind: 'assignment', assignmentId: 'essay' },
};
const dateTrigger = { kind: 'date', fireAt: 1_800_000_000_000 } as const;
const labels = {
  channels: { course: 'Classes', assignment: 'Assignments', plan: 'Plans' },
  actions: { attended: 'Attended', absent: 'Absent', done: 'Done' },
};

function getSubmittedRequest() {
  return library.scheduleNotificationAsync.mock.calls[0]![0];
}

beforeEach(() => jest.clearAllMocks());

test('a date trigger is submitted with its id, channel, category and signature', async () => {
  await notificationScheduler.schedule(dateTrigger, content);

  expect(getSubmittedRequest()).toStrictEqual({
    identifier: 'assignment:essay:1800000000000',
    content: {
      title: 'Essay',
      body: 'Due today at 23:59',
      sound: true,
      categoryIdentifier: 'assignment',
      data: { payload: content.payload, signature: getRequestSignature(dateTrigger, content) },
    },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'assignment' },
  });
});

test('schedule resolves to the id that the library returns', async () => {
  expect(await notificationScheduler.schedule(dateTrigger, content)).toBe(content.id);
});

test.each([
  ['Sunday', 0, 1],
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
] as const)('a weekly trigger on %s (%i) has the library weekday %i', async (_name, weekday, expectedWeekday) => {
  await notificationScheduler.schedule({ kind: 'weekly', weekday, time: '09:05' }, { ...content, channel: 'course' });

  expect(getSubmittedRequest().trigger).toStrictEqual({
    type: 'weekly',
    weekday: expectedWeekday,
    hour: 9,
    minute: 5,
    channelId: 'course',
  });
});

test('an immediate trigger names only its channel', async () => {
  await notificationScheduler.schedule({ kind: 'immediate' }, content);

  expect(getSubmittedRequest().trigger).toStrictEqual({ channelId: 'assignment' });
});

test('content without a category has no categoryIdentifier', async () => {
  await notificationScheduler.schedule(dateTrigger, { ...content, category: null });

  expect(getSubmittedRequest().content).not.toHaveProperty('categoryIdentifier');
});

test('configure creates three vibrating high-importance channels on Android and none on iOS', async () => {
  const settings = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };

  await notificationScheduler.configure(labels);

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [
        ['course', { name: 'Classes', ...settings }],
        ['assignment', { name: 'Assignments', ...settings }],
        ['plan', { name: 'Plans', ...settings }],
      ],
    }),
  );
});

test('configure registers buttons that open the app', async () => {
  const options = { opensAppToForeground: true };

  await notificationScheduler.configure(labels);

  expect(library.setNotificationCategoriesAsync).toHaveBeenCalledWith([
    {
      identifier: 'attendance',
      actions: [
        { identifier: 'attended', buttonTitle: 'Attended', options },
        { identifier: 'absent', buttonTitle: 'Absent', options },
      ],
    },
    { identifier: 'assignment', actions: [{ identifier: 'done', buttonTitle: 'Done', options }] },
  ]);
});

test('cancel passes the id', async () => {
  await notificationScheduler.cancel('plan:shift');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('plan:shift');
});

test('dismissNotification passes the id', async () => {
  await notificationScheduler.dismissNotification('plan:shift');

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('plan:shift');
});

test.each([
  ['its stored signature', { signature: 'stored' }, 'stored'],
  ['a null signature when it has no data', undefined, null],
])('a pending request has %s', async (_description, data, expectedSignature) => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'request', content: { data }, trigger: { type: 'timeInterval', seconds: 600 } } as never,
  ]);

  expect(await notificationScheduler.listPendingRequests()).toEqual([{ id: 'request', signature: expectedSignature }]);
});

test('a delivered notification has its id, delivery time and payload', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    { date: 1234, request: { identifier: 'request', content: { data: { payload: content.payload } } } } as never,
  ]);

  expect(await notificationScheduler.listDeliveredNotifications()).toEqual([
    { id: 'request', deliveredAt: 1234, payload: content.payload },
  ]);
});
