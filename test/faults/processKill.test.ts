import { sql } from 'drizzle-orm';
import { spawnSync } from 'node:child_process';

import type { Database } from '../../src/database/database';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { insertSampleRecords } from '../backup/insertSampleRecords';
import { createTemporaryPath } from '../sqlite/createTemporaryPath';
import { dumpTables } from '../sqlite/dumpTables';
import { openSqliteConnection } from '../sqlite/openSqliteConnection';
import { OPERATIONS, type OperationName } from './operations';
import { TABLE_REBUILD_MIGRATIONS } from './testMigrations';

const CHILD_ARGUMENTS = ['--require', 'tsx/cjs', '--require', './scripts/registerSqlLoader.js'];

async function createSampleFile() {
  const filePath = createTemporaryPath();
  const connection = openSqliteConnection(filePath);
  const database = await initializeDatabase(connection);
  insertSampleRecords(database);
  const rowsBefore = dumpTables(database);
  // Leaving WAL mode releases the shared-memory file, so the next connection has to recover the child's log.
  connection.execSync('PRAGMA journal_mode = DELETE');
  connection.closeSync();
  return { filePath, rowsBefore };
}

function killDuringOperation(filePath: string, name: OperationName, statementPrefix: string, executionCount: number) {
  const { signal, stderr } = spawnSync(
    process.execPath,
    [...CHILD_ARGUMENTS, 'test/faults/runUntilKilled.ts', filePath, name, statementPrefix, String(executionCount)],
    { encoding: 'utf8' },
  );
  if (signal !== 'SIGKILL') throw new Error(`the child process ended without SIGKILL: ${stderr}`);
}

/** Row counts, because an import creates random ids. */
function countRows(database: Database) {
  return Object.entries(dumpTables(database)).map(([tableName, rows]) => [tableName, rows.length]);
}

function checkIntegrity(database: Database) {
  return database.values(sql`PRAGMA integrity_check`).flat();
}

test.each([
  ['import', 'insert into "session_overrides"', 100],
  ['restore', 'insert into "plans"', 400],
  ['migration', 'drop table `courses`', 1],
] as const)('a process killed in the middle of the %s leaves none of it', async (name, statementPrefix, count) => {
  const { filePath, rowsBefore } = await createSampleFile();

  killDuringOperation(filePath, name, statementPrefix, count);

  const database = await initializeDatabase(openSqliteConnection(filePath));
  expect(dumpTables(database)).toEqual(rowsBefore);
  expect(checkIntegrity(database)).toEqual(['ok']);
});

test.each(['import', 'restore', 'migration'] as const)(
  'a process killed just after the commit of the %s leaves all of it',
  async (name) => {
    const migrationSet = name === 'migration' ? TABLE_REBUILD_MIGRATIONS : undefined;
    const referenceConnection = openSqliteConnection((await createSampleFile()).filePath);
    await OPERATIONS[name](referenceConnection);
    const expectedCounts = countRows(await initializeDatabase(referenceConnection, migrationSet));
    const { filePath } = await createSampleFile();

    killDuringOperation(filePath, name, 'commit', 1);

    // Without its SQL, the set can open only a file that is already migrated.
    const journalOnlySet = migrationSet && { ...migrationSet, migrations: {} };
    const database = await initializeDatabase(openSqliteConnection(filePath), journalOnlySet);
    expect(countRows(database)).toEqual(expectedCounts);
    expect(checkIntegrity(database)).toEqual(['ok']);
  },
);
