import type { TestApp } from './renderApp';

export async function observeReads(services: TestApp['services'], onRead: () => void) {
  const connection = await services.openDatabase();
  services.openDatabase.mockResolvedValue({
    ...connection,
    prepareSync(source) {
      const statement = connection.prepareSync(source);
      return {
        ...statement,
        executeForRawResultSync(parameters) {
          onRead();
          return statement.executeForRawResultSync(parameters);
        },
      };
    },
  });
}
