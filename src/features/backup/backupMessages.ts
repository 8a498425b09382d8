import type { BackupProblem, BackupRefusal } from '../../domain/backup/backup';
import { MAX_FILE_MEGABYTES } from '../../domain/limits';
import type { Translate } from '../../i18n/catalog';

export type RestoreFailure = BackupRefusal | { cause: 'unreadableFile' };

export function describeProblem(t: Translate, { kind, tableName, rowIndex }: BackupProblem): string {
  const table = t(`backup.tables.${tableName}`);
  const location = rowIndex === null ? table : t('backup.entry', { table, number: rowIndex + 1 });
  return t(`backup.problem.${kind}`, { location });
}

export function describeRestoreFailure(t: Translate, failure: RestoreFailure): string {
  if (failure.cause === 'invalidData') {
    return t('backup.refusal.invalidData', { problem: describeProblem(t, failure.problem) });
  }
  return t(`backup.refusal.${failure.cause}`, { megabytes: MAX_FILE_MEGABYTES });
}
