import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import type { Database } from '../src/database/database';
import { initializeDatabase } from '../src/database/initializeDatabase';
import { MILLISECONDS_PER_MINUTE, type Instant } from '../src/domain/times';
import type { IncomingFile } from '../src/services/files';
import type { DeviceLocale } from '../src/services/locale';
import { createPromptStore } from '../src/services/promptStore';
import { createUser, flushUpdates } from './createUser';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakePromptHost } from './fakes/FakePromptHost';
import { openSqliteConnection } from './sqlite/openSqliteConnection';

/** An instant, or a local time as `YYYY-MM-DDTHH:mm`. */
type TestTime = Instant | string;

export type RenderAppOptions = {
  now?: TestTime;
  language?: keyof typeof LOCALES;
  /** Overrides single settings of the language's locale. */
  locale?: Partial<DeviceLocale>;
  /** Fills the migrated database before the app starts. */
  seed?(database: Database): unknown;
  /** Sets the state of the fakes before the app starts. */
  configureServices?(services: FakeServices): unknown;
  /** The file that launched the app through "Open with". */
  launchFile?: IncomingFile;
};

/** A Monday. */
const DEFAULT_NOW = '2025-05-12T08:00';

const LOCALES = {
  en: { languageTag: 'en-GB', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true },
  ja: { languageTag: 'ja-JP', regionCode: 'JP', firstWeekday: 0, uses24HourClock: true },
} satisfies Record<string, DeviceLocale>;

function parseTestTime(time: TestTime): Instant {
  return new Date(time).getTime();
}

/** Starts the whole app on real in-memory SQLite with a fake for every phone service. */
export async function renderApp(options: RenderAppOptions = {}) {
  const connection = openSqliteConnection();
  const database = await initializeDatabase(connection);
  const promptStore = createPromptStore();
  const services = createFakeServices({
    connection,
    promptStore,
    now: parseTestTime(options.now ?? DEFAULT_NOW),
    locale: { ...LOCALES[options.language ?? 'en'], ...options.locale },
    launchFile: options.launchFile,
  });

  async function startApp() {
    await render(
      <View>
        <SafeAreaProvider>
          <App services={services} />
        </SafeAreaProvider>
        <FakePromptHost store={promptStore} />
      </View>,
    );
    await flushUpdates();
  }

  /** Runs `emit`, which calls the app's listeners, and resolves after the app has reacted. */
  async function emitEvent(emit: () => unknown) {
    await act(async () => void (await emit()));
    await flushUpdates();
  }

  /** Sets the clock and emits one minute tick. */
  function setNow(time: TestTime) {
    services.clock.now = parseTestTime(time);
    return emitEvent(() => services.clock.emitMinuteTick());
  }

  /** Returns to the app at `time`, with no minute tick in between. */
  function enterForeground(time: TestTime = services.clock.now) {
    services.clock.now = parseTestTime(time);
    return emitEvent(() => services.system.emitForeground());
  }

  /** Starts the app again with the same database and the same fakes. */
  async function restart() {
    await screen.unmount();
    await startApp();
  }

  await options.seed?.(database);
  await options.configureServices?.(services);
  await startApp();

  return {
    ...createUser(),
    database,
    connection,
    services,
    emitEvent,
    setNow,
    advanceMinutes: (minuteCount: number) => setNow(services.clock.now + minuteCount * MILLISECONDS_PER_MINUTE),
    enterForeground,
    restart,
    openFile: (file: IncomingFile) => emitEvent(() => services.files.emitOpenedFile(file)),
    /** Makes SQLite refuse every write until `allowWrites`. */
    failWrites: () => connection.execSync('PRAGMA query_only = ON'),
    allowWrites: () => connection.execSync('PRAGMA query_only = OFF'),
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
