import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createStore, type Store } from './commands/store';
import { StoreProvider } from './commands/StoreProvider';
import { initializeDatabase } from './database/initializeDatabase';
import { usePreferences } from './features/preferences/usePreferences';
import { RemindersProvider } from './features/reminders/RemindersProvider';
import { I18nProvider } from './i18n/I18nProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { NowProvider } from './services/NowProvider';
import type { Services } from './services/services';
import { ServicesProvider, useServices } from './services/ServicesProvider';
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
  const { openDatabase, clock } = useServices();
  const [store, setStore] = useState<Store | null>(null);

  useEffect(() => {
    void openDatabase()
      .then(initializeDatabase)
      .then((database) => setStore(createStore(database, clock)));
  }, [openDatabase, clock]);

  if (store === null) return null;
  return (
    <StoreProvider store={store}>
      <Planner />
    </StoreProvider>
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
