/** The development entry point. It passes `<App>` a stand-in only for what Expo Go or the browser lacks. */
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root imports modules that throw on the other host, so only one of them may load.
registerRootComponent(
  Platform.OS === 'web' ? require('./browser/BrowserRoot').BrowserRoot : require('./expo-go/ExpoGoRoot').ExpoGoRoot,
);
