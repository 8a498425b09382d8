import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking } from 'react-native';
import { deviceSystem, keepSplashScreenVisible } from './system';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('the app state %s calls the foreground listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  deviceSystem.subscribeToForeground(listener);
  const [[, emitChange]] = jest.mocked(AppState.addEventListener).mock.calls;

  emitChange(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('unsubscribing from foreground removes the native subscription', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });

  deviceSystem.subscribeToForeground(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('the preference %s sets the colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceSystem.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('openUrl passes the URL to the system', async () => {
  await deviceSystem.openUrl('https://example.edu/syllabus');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.edu/syllabus');
});

test("openSettings opens the app's system settings", async () => {
  await deviceSystem.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

test('reloadApp reloads the JavaScript runtime', async () => {
  await deviceSystem.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledWith();
});

test('keepSplashScreenVisible prevents the automatic hide', () => {
  keepSplashScreenVisible();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledWith();
});

test('hideSplashScreen hides the native splash screen', () => {
  deviceSystem.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledWith();
});

test('setRootBackgroundColor colours the root view', () => {
  deviceSystem.setRootBackgroundColor('#0D0E13');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0D0E13');
});
