import { loadBackup, restoreBackup } from '../../src/database/backup';
import { runTransaction, type Database } from '../../src/database/database';
import { readBackup, type ReadBackupResult } from '../../src/domain/backup/readBackup';
import { writeBackup } from '../../src/domain/backup/writeBackup';
import type { Instant } from '../../src/domain/times';

export function createBackupText(database: Database, now: Instant): string {
  const result = writeBackup(loadBackup(database, now));
  if (result.kind !== 'written') throw new Error(`writeBackup returned ${JSON.stringify(result)}`);
  return result.text;
}

/** Runs the steps of the backup screen without rendering it, for tests and benchmarks. */
export function restoreBackupFile(database: Database, content: string | Uint8Array): ReadBackupResult {
  const result = readBackup(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  if (result.kind === 'read') runTransaction(database, () => restoreBackup(database, result.backup));
  return result;
}
