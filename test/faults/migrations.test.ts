import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';

import { initializeDatabase, MigrationError, NewerSchemaError } from '../../src/database/initializeDatabase';
import { insertSampleRecords } from '../backup/insertSampleRecords';
import { createTemporaryPath } from '../sqlite/createTemporaryPath';
import { dumpTables } from '../sqlite/dumpTables';
import { fillDisk } from '../sqlite/fillDisk';
import { openSqliteConnection } from '../sqlite/openSqliteConnection';
import { appendMigration, TABLE_REBUILD_MIGRATIONS } from './testMigrations';

async function openSampleDatabase() {
  const filePath = createTemporaryPath();
  const connection = openSqliteConnection(filePath);
  const database = await initializeDatabase(connection);
  insertSampleRecords(database);
  return { filePath, connection, database, rowsBefore: dumpTables(database) };
}

test('a table rebuild keeps the rows of every other table', async () => {
  const { connection, rowsBefore } = await openSampleDatabase();
  const { courses: _courses, __drizzle_migrations: _migrations, ...otherRowsBefore } = rowsBefore;

  const database = await initializeDatabase(connection, TABLE_REBUILD_MIGRATIONS);

  expect(dumpTables(database)).toMatchObject(otherRowsBefore);
});

test('foreign keys cascade again after a table rebuild', async () => {
  const { connection } = await openSampleDatabase();
  const database = await initializeDatabase(connection, TABLE_REBUILD_MIGRATIONS);

  database.run(sql`DELETE FROM courses`);

  expect(dumpTables(database).course_slots).toEqual([]);
});

test.each([
  ['leaves an orphan', ['DELETE FROM courses;']],
  ['has an invalid statement', ['DELETE FROM plans;', 'ALTER TABLE missing_table ADD code text;']],
])('a migration that %s is rolled back', async (_description, statements) => {
  const { connection, database, rowsBefore } = await openSampleDatabase();

  await expect(initializeDatabase(connection, appendMigration(...statements))).rejects.toThrow(MigrationError);

  expect(dumpTables(database)).toEqual(rowsBefore);
});

test('a migration on a full disk is rolled back', async () => {
  const { connection, database, rowsBefore } = await openSampleDatabase();
  fillDisk(database);

  await expect(initializeDatabase(connection, TABLE_REBUILD_MIGRATIONS)).rejects.toThrow(MigrationError);

  expect(dumpTables(database)).toEqual(rowsBefore);
});

test('a database from a newer version is refused without a write', async () => {
  const { filePath, connection } = await openSampleDatabase();
  await initializeDatabase(connection, TABLE_REBUILD_MIGRATIONS);
  const readFiles = () => Buffer.concat([readFileSync(filePath), readFileSync(`${filePath}-wal`)]);
  const bytesBefore = readFiles();

  await expect(initializeDatabase(openSqliteConnection(filePath))).rejects.toThrow(NewerSchemaError);

  expect(readFiles().equals(bytesBefore)).toBe(true);
});
