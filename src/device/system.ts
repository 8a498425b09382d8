import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking } from 'react-native';
import type { System } from '../services/system';

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Call it before the first render; the splash screen then stays until `hideSplashScreen`. */
export function keepSplashScreenVisible(): void {
  void SplashScreen.preventAutoHideAsync();
}

export const deviceSystem: System = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  reloadApp: () => reloadAppAsync(),
  subscribeToForeground,
  hideSplashScreen: () => SplashScreen.hide(),
  setColorScheme: (preference) => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
  setRootBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
