import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { MenuHost } from './menu';

/** Surrounds `<App>` on a phone: it supplies the safe-area insets and draws the menu of `deviceDialogs`. */
export function DeviceHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
      {/* The app applies its appearance setting to the system scheme, so this theme matches the app's. */}
      <ThemeProvider appearance="system">
        <MenuHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
