import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import { deviceToast } from './toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('shows a success message as the title of a done toast', () => {
  deviceToast.showSuccess('Saved');

  expect(toast).toHaveBeenLastCalledWith({ title: 'Saved', preset: 'done', duration: 2 });
});

test('shows an error message as the title of an error toast', () => {
  deviceToast.showError("Couldn't save");

  expect(toast).toHaveBeenLastCalledWith({ title: "Couldn't save", preset: 'error', haptic: 'error', duration: 4 });
});

test('announces the message only on iOS, where the system does not', () => {
  deviceToast.showError("Couldn't save");

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.select({ ios: [["Couldn't save", { queue: true }]], android: [] }),
  );
});
