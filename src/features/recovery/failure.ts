import { MigrationError, NewerSchemaError } from '../../database/initializeDatabase';

export type FailureCause = 'newerSchema' | 'migrationFailed' | 'damagedFile' | 'openFailed' | 'renderFailed';

/** `message` is the innermost error's, in technical English. */
export type Failure = { cause: FailureCause; message: string };

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const DAMAGED_FILE_PATTERN = /malformed|file is not a database/;

function getInnermostMessage(error: unknown): string {
  if (typeof error !== 'object' || error === null) return String(error);
  if ('cause' in error && error.cause !== undefined) return getInnermostMessage(error.cause);
  return 'message' in error ? String(error.message) : String(error);
}

export function classifyFailure(error: unknown, defaultCause: 'openFailed' | 'renderFailed'): Failure {
  const message = getInnermostMessage(error);
  if (error instanceof NewerSchemaError) return { cause: 'newerSchema', message };
  if (DAMAGED_FILE_PATTERN.test(message)) return { cause: 'damagedFile', message };
  return { cause: error instanceof MigrationError ? 'migrationFailed' : defaultCause, message };
}
