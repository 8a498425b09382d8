import type { TestApp } from './renderApp';
import { observeConnection } from './sqlite/observeConnection';

export async function observeReads(services: TestApp['services'], onRead: () => void) {
  const connection = await services.openDatabase();
  services.openDatabase.mockResolvedValue(
    observeConnection(connection, {
      beforeExecute(source) {
        if (source.startsWith('select')) onRead();
      },
    }),
  );
}
