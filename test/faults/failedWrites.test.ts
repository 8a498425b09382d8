import { isDeepStrictEqual } from 'node:util';

import { createStore, type Command } from '../../src/commands/store';
import { loadBackup, restoreBackup } from '../../src/database/backup';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { upsertPlans } from '../../src/database/plans';
import { insertSampleRecords, SAMPLE_NOW } from '../backup/insertSampleRecords';
import { buildPlan } from '../builders';
import { buildLargeCalendar } from '../calendars';
import { importCalendar } from '../importCalendar';
import { SeededRandom } from '../SeededRandom';
import { createTemporaryPath } from '../sqlite/createTemporaryPath';
import { createTestDatabase } from '../sqlite/createTestDatabase';
import { dumpTables } from '../sqlite/dumpTables';
import { fillDisk, freeDisk } from '../sqlite/fillDisk';
import { observeConnection } from '../sqlite/observeConnection';
import { openSqliteConnection } from '../sqlite/openSqliteConnection';
import { buildCommand, COMMAND_NAMES, pickCommand, type CommandName } from './randomCommands';

const MAX_SEED = 50;

async function openSampleStore(filePath?: string) {
  let remainingStatementCount = Infinity;
  const connection = observeConnection(openSqliteConnection(filePath), {
    beforeExecute(source) {
      remainingStatementCount -= 1;
      if (remainingStatementCount === 0) throw new Error(`injected failure of ${source}`);
    },
  });
  const database = await initializeDatabase(connection);
  insertSampleRecords(database);
  const store = createStore(database, { getNow: () => SAMPLE_NOW });

  /** `statementNumber` counts from 1, and includes BEGIN and COMMIT. */
  function executeWithFailure(command: Command<unknown>, statementNumber: number) {
    remainingStatementCount = statementNumber;
    const result = store.executeCommand(command);
    const hasInjectedFailure = remainingStatementCount <= 0;
    remainingStatementCount = Infinity;
    return { result, hasInjectedFailure };
  }

  return { ...store, executeWithFailure };
}

/** A command can refuse its arguments, so this searches for ones with which it changes the sample. */
async function findWritingCommand(name: CommandName) {
  const { database, executeCommand } = await openSampleStore();
  const rowsBefore = dumpTables(database);
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const command = buildCommand(name, database, SAMPLE_NOW, new SeededRandom(seed * 7919));
    if (command === undefined) continue;
    executeCommand(command);
    if (!isDeepStrictEqual(dumpTables(database), rowsBefore)) return command;
  }
  throw new Error(`no seed up to ${MAX_SEED} makes ${name} change the sample`);
}

describe('a failure of any one statement is reported and changes nothing', () => {
  test.each(COMMAND_NAMES)('%s', async (name) => {
    const command = await findWritingCommand(name);
    const { database, executeWithFailure } = await openSampleStore();
    const rowsBefore = dumpTables(database);

    for (let statementNumber = 1; ; statementNumber += 1) {
      const { result, hasInjectedFailure } = executeWithFailure(command, statementNumber);
      expect(result.kind).toBe(hasInjectedFailure ? 'failed' : 'committed');
      if (!hasInjectedFailure) break;
      expect(dumpTables(database)).toEqual(rowsBefore);
    }
  });
});

describe('on a full disk', () => {
  const manyPlans = Array.from({ length: 500 }, () => buildPlan());

  async function openFullStore() {
    const store = await openSampleStore(createTemporaryPath());
    fillDisk(store.database);
    return { ...store, rowsBefore: dumpTables(store.database) };
  }

  test('each random command that fails changes nothing', async () => {
    const { database, executeCommand } = await openFullStore();
    const random = new SeededRandom(3);
    let failureCount = 0;

    while (failureCount < 30) {
      const rowsBefore = dumpTables(database);
      if (executeCommand(pickCommand(database, SAMPLE_NOW, random).command).kind === 'committed') continue;
      failureCount += 1;
      expect(dumpTables(database)).toEqual(rowsBefore);
    }
  });

  test('an import changes nothing', async () => {
    const { database, rowsBefore } = await openFullStore();

    expect(() => importCalendar(database, buildLargeCalendar(1000), { today: '2025-05-12' })).toThrow();

    expect(dumpTables(database)).toEqual(rowsBefore);
  });

  test('a restore keeps the data that it would have replaced', async () => {
    const sourceDatabase = await createTestDatabase();
    upsertPlans(sourceDatabase, manyPlans);
    const { database, executeCommand, rowsBefore } = await openFullStore();

    executeCommand(() => restoreBackup(database, loadBackup(sourceDatabase, SAMPLE_NOW)));

    expect(dumpTables(database)).toEqual(rowsBefore);
  });

  test('a failed command succeeds once there is space', async () => {
    const { database, executeCommand } = await openFullStore();
    const insertPlans = () => upsertPlans(database, manyPlans);
    expect(executeCommand(insertPlans).kind).toBe('failed');

    freeDisk(database);

    expect(executeCommand(insertPlans).kind).toBe('committed');
  });
});
