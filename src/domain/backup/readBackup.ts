import * as v from 'valibot';

import { MAX_FILE_BYTES } from '../limits';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  listColumnNames,
  PARENT_TABLE_BY_COLUMN,
  TABLE_NAMES,
  type Backup,
  type BackupProblem,
  type BackupRefusal,
  type TableName,
} from './backup';
import { findBackupProblem } from './findBackupProblem';
import { timestampSchema } from './rowSchemas';

export type ReadBackupResult = { kind: 'read'; backup: Backup } | { kind: 'refused'; refusal: BackupRefusal };

type UncheckedRow = Record<string, unknown>;
type UncheckedTables = Partial<Record<TableName, UncheckedRow[]>>;

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

const documentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  preferences: v.unknown(),
  tables: v.object(
    v.entriesFromList(TABLE_NAMES, v.object({ columns: v.array(v.string()), rows: v.array(v.unknown()) })),
  ),
});

type BackupDocument = v.InferOutput<typeof documentSchema>;

function refuseFile(cause: Exclude<BackupRefusal['cause'], 'invalidData'>): ReadBackupResult {
  return { kind: 'refused', refusal: { cause } };
}

function refuseData(problem: BackupProblem): ReadBackupResult {
  return { kind: 'refused', refusal: { cause: 'invalidData', problem } };
}

/** Removes a BOM. Returns null unless `bytes` is UTF-8. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    // With `stream`, a file that ends inside a character is reported as truncated, not as another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

function refuseInvalidJson(text: string): ReadBackupResult {
  const content = text.trimStart();
  if (content === '') return refuseFile('emptyFile');
  if (content.startsWith('<')) return refuseFile('webPage');
  if (/^BEGIN:VCALENDAR/i.test(content)) return refuseFile('calendarFile');
  return refuseFile(content.startsWith('{') ? 'truncatedFile' : 'notBackup');
}

/** Adds the rows of `tableName` to `tables`, which must already hold its parent table. */
function decodeTable(
  backupDocument: BackupDocument,
  tableName: TableName,
  tables: UncheckedTables,
): BackupProblem | undefined {
  const { columns, rows } = backupDocument.tables[tableName];
  if (JSON.stringify(columns) !== JSON.stringify(listColumnNames(tableName))) {
    return { kind: 'invalidValue', tableName, rowIndex: null };
  }
  const decodedRows: UncheckedRow[] = [];
  for (const [rowIndex, values] of rows.entries()) {
    if (!Array.isArray(values) || values.length !== columns.length)
      return { kind: 'invalidValue', tableName, rowIndex };
    const row: UncheckedRow = {};
    columns.forEach((columnName, columnIndex) => {
      const value: unknown = values[columnIndex];
      const parentName = PARENT_TABLE_BY_COLUMN[columnName];
      row[columnName] = parentName === undefined || value === null ? value : findRowId(tables[parentName], value);
    });
    if (Object.values(row).includes(undefined)) return { kind: 'missingParent', tableName, rowIndex };
    decodedRows.push(row);
  }
  tables[tableName] = decodedRows;
  return undefined;
}

function findRowId(rows: UncheckedRow[] | undefined, rowIndex: unknown): unknown {
  return typeof rowIndex === 'number' ? rows?.[rowIndex]?.id : undefined;
}

function readDocument(json: unknown): ReadBackupResult {
  if (!v.is(headerSchema, json)) return refuseFile('notBackup');
  if (json.version > BACKUP_VERSION) return refuseFile('newerVersion');
  if (!v.is(documentSchema, json)) return refuseFile('damagedFile');

  const tables: UncheckedTables = {};
  for (const tableName of TABLE_NAMES) {
    const problem = decodeTable(json, tableName, tables);
    if (problem !== undefined) return refuseData(problem);
  }
  // findBackupProblem checks every value against this type.
  const backup = { createdAt: json.createdAt, preferences: json.preferences, tables } as Backup;
  const problem = findBackupProblem(backup);
  return problem === undefined ? { kind: 'read', backup } : refuseData(problem);
}

/** Validates all of `bytes`, in linear time. It never throws. */
export function readBackup(bytes: Uint8Array): ReadBackupResult {
  if (bytes.length > MAX_FILE_BYTES) return refuseFile('fileTooLarge');
  const text = decodeText(bytes);
  if (text === null) return refuseFile('notUtf8');

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuseInvalidJson(text);
  }
  return readDocument(json);
}
