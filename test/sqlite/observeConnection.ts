import type { SqliteConnection } from '../../src/database/connection';

/** An observer's throw fails the statement. */
export type ConnectionObserver = {
  beforeExecute?(source: string): void;
  afterExecute?(source: string): void;
  onPrepare?(): void;
  onFinalize?(): void;
};

export function observeConnection(connection: SqliteConnection, observer: ConnectionObserver): SqliteConnection {
  function observeExecution<Result>(source: string, execute: () => Result) {
    observer.beforeExecute?.(source);
    const result = execute();
    observer.afterExecute?.(source);
    return result;
  }

  return {
    ...connection,
    prepareSync(source) {
      const statement = connection.prepareSync(source);
      observer.onPrepare?.();
      return {
        executeSync: (parameters) => observeExecution(source, () => statement.executeSync(parameters)),
        executeForRawResultSync: (parameters) =>
          observeExecution(source, () => statement.executeForRawResultSync(parameters)),
        finalizeSync() {
          statement.finalizeSync();
          observer.onFinalize?.();
        },
      };
    },
  };
}
