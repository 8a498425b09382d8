import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { StoreProvider } from './commands/StoreProvider';
import { usePreferences } from './features/preferences/usePreferences';
import { ErrorBoundary } from './features/recovery/ErrorBoundary';
import { RecoveryScreen } from './features/recovery/RecoveryScreen';
import { useStartup } from './features/recovery/useStartup';
import { RemindersProvider } from './features/reminders/RemindersProvider';
import { I18nProvider } from './i18n/I18nProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { NowProvider } from './services/NowProvider';
import type { Services } from './services/services';
import { ServicesProvider } from './services/ServicesProvider';
import { SnackbarProvider } from './ui/SnackbarProvider';
import { SystemAppearance } from './ui/theme/SystemAppearance';
import { ThemeProvider } from './ui/theme/ThemeProvider';

/** The entry point supplies the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <I18nProvider>
            <Startup />
          </I18nProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, under the splash screen, until the database is open. */
function Startup(): ReactElement | null {
  const { state, retryCount, retryStartup, reportRenderError } = useStartup();

  if (state.kind === 'opening') return null;
  if (state.kind === 'failed') {
    return (
      <ThemeProvider appearance="system">
        <SystemAppearance appearance="system" />
        <RecoveryScreen failure={state.failure} hasRetried={retryCount > 0} onRetry={retryStartup} />
      </ThemeProvider>
    );
  }
  return (
    <ErrorBoundary onError={reportRenderError}>
      <StoreProvider store={state.store}>
        <Planner />
      </StoreProvider>
    </ErrorBoundary>
  );
}

function Planner(): ReactElement {
  const { appearance } = usePreferences();
  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance appearance={appearance} />
      <NowProvider>
        <RemindersProvider>
          <SnackbarProvider>
            <RootNavigator />
          </SnackbarProvider>
        </RemindersProvider>
      </NowProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
