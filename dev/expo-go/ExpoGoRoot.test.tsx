/** Runs the app on the real device services, with jest-expo's mocks in place of the native modules. */
import { render, screen } from '@testing-library/react-native';
import { ExpoGoRoot } from './ExpoGoRoot';

jest.mock('burnt', () => {
  throw new Error("Cannot find native module 'Burnt'");
});
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('../../test/sqlite/openSqliteConnection').openSqliteConnection(),
}));
jest.mock('../../src/device/notifications/notificationServices', () => ({
  notificationServices: jest
    .requireActual('../../test/fakes/createFakeNotificationServices')
    .createFakeNotificationServices({ getNow: Date.now }),
}));

test('starts without the native module of burnt', async () => {
  await render(<ExpoGoRoot />);

  expect(await screen.findByLabelText('Timetable')).toBeOnTheScreen();
});
