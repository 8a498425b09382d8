import { notificationAsync, selectionAsync } from 'expo-haptics';
import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('playSuccess plays the success notification feedback', () => {
  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('playSelection plays the selection feedback', () => {
  deviceHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledWith();
});
