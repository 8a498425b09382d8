import { MAX_FILE_BYTES } from '../limits';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  listColumnNames,
  PARENT_TABLE_BY_COLUMN,
  TABLE_NAMES,
  type Backup,
  type BackupProblem,
  type BackupTables,
  type TableName,
} from './backup';
import { findBackupProblem } from './findBackupProblem';

export type WriteBackupResult =
  { kind: 'written'; text: string } | { kind: 'tooLarge' } | { kind: 'invalidData'; problem: BackupProblem };

function createColumnEncoder(tables: BackupTables, columnName: string): (row: Record<string, unknown>) => unknown {
  const parentName = PARENT_TABLE_BY_COLUMN[columnName];
  if (parentName === undefined) return (row) => row[columnName];
  const indexById = new Map<unknown, number>(tables[parentName].map(({ id }, index) => [id, index]));
  return (row) => indexById.get(row[columnName]) ?? null;
}

function encodeTable(tables: BackupTables, tableName: TableName): { columns: string[]; rows: unknown[][] } {
  const columns = listColumnNames(tableName);
  const encoders = columns.map((columnName) => createColumnEncoder(tables, columnName));
  return { columns, rows: tables[tableName].map((row) => encoders.map((encodeColumn) => encodeColumn(row))) };
}

/** Applies the checks of `readBackup` too, so that it returns no text that a restore would refuse. */
export function writeBackup(backup: Backup): WriteBackupResult {
  const problem = findBackupProblem(backup);
  if (problem !== undefined) return { kind: 'invalidData', problem };

  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: backup.createdAt,
    preferences: backup.preferences,
    tables: Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, encodeTable(backup.tables, tableName)])),
  });
  return new TextEncoder().encode(text).length > MAX_FILE_BYTES ? { kind: 'tooLarge' } : { kind: 'written', text };
}
