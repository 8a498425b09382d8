import * as Notifications from 'expo-notifications';

import { notificationResponses } from './notificationResponses';

const mockRemoveSubscription = jest.fn();

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: mockRemoveSubscription })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const payload = { kind: 'plan', planId: 'shift' };
const listener = jest.fn();

function buildResponse(actionIdentifier: string, data: object = { payload }) {
  return { actionIdentifier, notification: { date: 1234, request: { identifier: 'id', content: { data } } } } as never;
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.calls[0]![0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
});

test('the response that launched the app reaches a later subscriber', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse(DEFAULT_ACTION_IDENTIFIER));

  notificationResponses.subscribe(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'open', notification: { id: 'id', deliveredAt: 1234, payload } }]]);
});

test.each(['attended', 'absent', 'done'])('the button %s is reported as that action', (action) => {
  notificationResponses.subscribe(listener);

  emitResponse(buildResponse(action));

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action }));
});

test('a forwarded response is cleared from the native module', () => {
  notificationResponses.subscribe(listener);

  emitResponse(buildResponse('done'));

  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('unreadable data gives a null payload', () => {
  notificationResponses.subscribe(listener);

  emitResponse(buildResponse(DEFAULT_ACTION_IDENTIFIER, { payload: { kind: 'plan' } }));

  expect(listener.mock.calls[0][0].notification.payload).toBeNull();
});

test('unsubscribing removes the native subscription', () => {
  notificationResponses.subscribe(listener)();

  expect(mockRemoveSubscription).toHaveBeenCalledTimes(1);
});
