import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { toInstant } from '../src/domain/times';
import { I18nProvider } from '../src/i18n/I18nProvider';
import { NowProvider } from '../src/services/NowProvider';
import { createPromptStore } from '../src/services/promptStore';
import { ServicesProvider } from '../src/services/ServicesProvider';
import { createUser } from './createUser';
import { createFakeServices } from './fakes/createFakeServices';
import { FakePromptHost } from './fakes/FakePromptHost';
import { openSqliteConnection } from './sqlite/openSqliteConnection';

/** Renders a component of src/ui in English with fake services. Screens are tested with `renderApp`. */
export async function renderWithProviders(element: ReactElement) {
  const promptStore = createPromptStore();
  const services = createFakeServices({
    connection: openSqliteConnection(),
    promptStore,
    now: toInstant('2026-10-19', '08:00'),
    locale: { languageTag: 'en-GB', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true },
  });
  await render(
    <View>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesProvider services={services}>
            <NowProvider>
              <I18nProvider>{element}</I18nProvider>
            </NowProvider>
          </ServicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
      <FakePromptHost store={promptStore} />
    </View>,
  );
  return { ...createUser(), services };
}
