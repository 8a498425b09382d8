import type { SqliteConnection } from '../../src/database/connection';
import type { Instant } from '../../src/domain/times';
import { createDialogs } from '../../src/services/createDialogs';
import type { IncomingFile } from '../../src/services/files';
import type { DeviceLocale } from '../../src/services/locale';
import type { PromptStore } from '../../src/services/promptStore';
import type { Services } from '../../src/services/services';
import { createFakeNotificationServices } from './createFakeNotificationServices';
import { FakeClock } from './FakeClock';
import { FakeFiles } from './FakeFiles';
import { fakePickers } from './fakePickers';
import { FakeSystem } from './FakeSystem';

type FakeServiceOptions = {
  connection: SqliteConnection;
  now: Instant;
  locale: DeviceLocale;
  promptStore: PromptStore;
  launchFile?: IncomingFile;
};

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({ connection, now, locale, promptStore, launchFile }: FakeServiceOptions) {
  const clock = new FakeClock(now);
  return {
    // Closing an in-memory database would discard it, and a restart must find the same data.
    openDatabase: jest.fn(async (): Promise<SqliteConnection> => ({ ...connection, closeSync: () => undefined })),
    clock,
    toast: { showSuccess: jest.fn(), showError: jest.fn() },
    dialogs: createDialogs({
      choose: ({ choices, ...text }) => promptStore.showPrompt({ ...text, items: choices }),
      showMenu: promptStore.showPrompt,
    }),
    pickers: fakePickers,
    files: new FakeFiles(launchFile),
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    locale: { getLocale: jest.fn(() => locale) },
    system: new FakeSystem(),
    ...createFakeNotificationServices(clock),
  } satisfies Services;
}
