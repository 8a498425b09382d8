import { QueryClient } from '@tanstack/react-query';

import { runTransaction, type Database } from '../database/database';
import type { Instant } from '../domain/times';
import type { Clock } from '../services/clock';

/** It must be synchronous. It returns an expected failure before it writes, and throws to roll back. */
export type Command<Value> = (database: Database, now: Instant) => Value;

export type CommandResult<Value> = { kind: 'committed'; value: Value } | { kind: 'failed'; error: unknown };

/** The open database, its query cache and the only write path. */
export type Store = {
  database: Database;
  queryClient: QueryClient;
  executeCommand<Value>(command: Command<Value>): CommandResult<Value>;
  /** Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
};

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With a gcTime above 0, a reopened form would show, and then save, the cached values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
    },
  });
}

export function createStore(database: Database, clock: Pick<Clock, 'getNow'>): Store {
  const queryClient = createQueryClient();
  const commitListeners = new Set<() => void>();

  function executeCommand<Value>(command: Command<Value>): CommandResult<Value> {
    let value: Value;
    try {
      value = runTransaction(database, () => command(database, clock.getNow()));
    } catch (error) {
      return { kind: 'failed', error };
    }
    void queryClient.invalidateQueries();
    for (const listener of commitListeners) listener();
    return { kind: 'committed', value };
  }

  function subscribeToCommits(listener: () => void): () => void {
    commitListeners.add(listener);
    return () => void commitListeners.delete(listener);
  }

  return { database, queryClient, executeCommand, subscribeToCommits };
}
