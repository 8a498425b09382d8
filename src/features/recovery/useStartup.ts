import { useEffect, useState } from 'react';

import { createStore, type Store } from '../../commands/store';
import type { SqliteConnection } from '../../database/connection';
import { initializeDatabase } from '../../database/initializeDatabase';
import type { Services } from '../../services/services';
import { useServices } from '../../services/ServicesProvider';
import { classifyFailure, type Failure } from './failure';

type StartupState =
  | { kind: 'opening' }
  | { kind: 'open'; store: Store; connection: SqliteConnection }
  | { kind: 'failed'; failure: Failure };

type Startup = {
  state: StartupState;
  retryCount: number;
  /** Opens the database again, and resolves to false when that fails. */
  retryStartup(): Promise<boolean>;
  reportRenderError(error: unknown): void;
};

/** A closed file can be renamed, and closing merges the write-ahead log, so that a shared copy is complete. */
function closeConnection(connection: SqliteConnection | undefined): void {
  try {
    connection?.closeSync();
  } catch {
    // The recovery screen must show the first error, also when the damaged file cannot be closed.
  }
}

async function openStore({ openDatabase, clock }: Pick<Services, 'openDatabase' | 'clock'>): Promise<StartupState> {
  let connection: SqliteConnection | undefined;
  try {
    connection = await openDatabase();
    return { kind: 'open', store: createStore(await initializeDatabase(connection), clock), connection };
  } catch (error) {
    closeConnection(connection);
    return { kind: 'failed', failure: classifyFailure(error, 'openFailed') };
  }
}

/** Opens and migrates the database. The connection is closed whenever the state is 'failed'. */
export function useStartup(): Startup {
  const { openDatabase, clock } = useServices();
  const [state, setState] = useState<StartupState>({ kind: 'opening' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => void openStore({ openDatabase, clock }).then(setState), [openDatabase, clock]);

  async function retryStartup(): Promise<boolean> {
    const nextState = await openStore({ openDatabase, clock });
    setState(nextState);
    setRetryCount(retryCount + 1);
    return nextState.kind === 'open';
  }

  function reportRenderError(error: unknown): void {
    if (state.kind === 'open') closeConnection(state.connection);
    setState({ kind: 'failed', failure: classifyFailure(error, 'renderFailed') });
  }

  return { state, retryCount, retryStartup, reportRenderError };
}
