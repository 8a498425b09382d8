import { sql } from 'drizzle-orm';

import { createStore } from '../../src/commands/store';
import { loadBackup } from '../../src/database/backup';
import type { Database } from '../../src/database/database';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { MAX_OPEN_STATEMENT_COUNT } from '../../src/database/statementCache';
import { findBackupProblem } from '../../src/domain/backup/findBackupProblem';
import { MILLISECONDS_PER_MINUTE, toLocalDate } from '../../src/domain/times';
import { SAMPLE_NOW } from '../backup/insertSampleRecords';
import { listActualDeliveries, listExpectedDeliveries, readAllRecords } from '../reminders/expectedReminders';
import { ReminderHarness } from '../reminders/ReminderHarness';
import { SeededRandom } from '../SeededRandom';
import { observeConnection } from '../sqlite/observeConnection';
import { openSqliteConnection } from '../sqlite/openSqliteConnection';
import { listAllSessions, listRowViolations } from './invariants';
import { COMMAND_NAMES, pickCommand } from './randomCommands';
import { SCHEDULE_COMMAND_FACTORIES } from './timetableCommandFactories';

type Violations = Record<'commands' | 'rows' | 'attendance' | 'sessions' | 'reminders' | 'backup', string[]>;

const SEED = 7;
const COMMAND_COUNT = 10_000;
/** The checks that read all data run once in this many commands. */
const FULL_CHECK_INTERVAL = 25;
const STEP_MILLISECONDS = 10 * MILLISECONDS_PER_MINUTE;

function readAttendanceCounts(database: Database) {
  const query = sql`SELECT course_id, status, count(*) FROM attendance_records
    JOIN course_slots ON course_slots.id = slot_id GROUP BY 1, 2 ORDER BY 1, 2`;
  return JSON.stringify(database.values(query));
}

/** Returns the pending requests that the stored records do not call for. */
function listStaleReminders({ database, scheduler, clock }: ReminderHarness) {
  const requests = scheduler.pending.filter(({ payload }) => payload.kind !== 'coverageNotice');
  const until = requests.at(-1)?.fireAt ?? clock.now;
  const expectedDeliveries = listExpectedDeliveries(readAllRecords(database), clock.now, until);
  const deliveries = requests.map((request) => ({ ...request, deliveredAt: request.fireAt }));
  return listActualDeliveries(deliveries, clock.now, until).filter(
    (delivery) => !expectedDeliveries.includes(delivery),
  );
}

function listSessionErrors({ database, clock }: ReminderHarness) {
  try {
    listAllSessions(database, toLocalDate(clock.now));
    return [];
  } catch (error) {
    return [String(error)];
  }
}

async function simulateCommands() {
  const violations: Violations = { commands: [], rows: [], attendance: [], sessions: [], reminders: [], backup: [] };
  const statements = { openCount: 0, maxOpenCount: 0 };
  const executedNames = new Set<string>();
  const connection = observeConnection(openSqliteConnection(), {
    onPrepare: () => (statements.openCount += 1),
    onFinalize: () => (statements.openCount -= 1),
    beforeExecute: () => (statements.maxOpenCount = Math.max(statements.maxOpenCount, statements.openCount)),
  });
  const harness = new ReminderHarness(await initializeDatabase(connection), SAMPLE_NOW);
  const { database, clock } = harness;
  const store = createStore(database, clock);
  const random = new SeededRandom(SEED);
  await harness.launch();

  for (let step = 1; step <= COMMAND_COUNT; step += 1) {
    clock.now += STEP_MILLISECONDS;
    const { name, command } = pickCommand(database, clock.now, random);
    const reportViolations = (kind: keyof Violations, messages: string[]) =>
      violations[kind].push(...messages.map((message) => `step ${step} (${name}): ${message}`));

    const mustKeepAttendance = name in SCHEDULE_COMMAND_FACTORIES || name === 'applyImport';
    const attendanceBefore = mustKeepAttendance ? readAttendanceCounts(database) : null;
    const result = store.executeCommand(command);
    executedNames.add(name);
    if (result.kind === 'failed') reportViolations('commands', [String(result.error)]);
    if (mustKeepAttendance && readAttendanceCounts(database) !== attendanceBefore)
      reportViolations('attendance', ['changed']);
    reportViolations('rows', listRowViolations(database));

    if (step % FULL_CHECK_INTERVAL === 0) {
      await harness.reconciler.reconcileAfterCommit();
      reportViolations('reminders', listStaleReminders(harness));
      reportViolations('sessions', listSessionErrors(harness));
      const problem = findBackupProblem(loadBackup(database, clock.now));
      if (problem !== undefined) reportViolations('backup', [JSON.stringify(problem)]);
    }
  }
  return { violations, statements, executedNames };
}

describe('a seeded run of 10,000 random commands', () => {
  let run: Awaited<ReturnType<typeof simulateCommands>>;

  beforeAll(async () => {
    run = await simulateCommands();
  }, 600_000);

  test('includes every command', () => expect([...run.executedNames].sort()).toEqual([...COMMAND_NAMES].sort()));

  test('has no command that throws', () => expect(run.violations.commands).toEqual([]));

  test('keeps exactly one active timetable and no orphan', () => expect(run.violations.rows).toEqual([]));

  test('loses no attendance record in a slot, holiday or term edit or an import', () =>
    expect(run.violations.attendance).toEqual([]));

  test('stores only timetables whose sessions can be listed', () => expect(run.violations.sessions).toEqual([]));

  test('leaves no stale reminder', () => expect(run.violations.reminders).toEqual([]));

  test('stores only data that a restore accepts', () => expect(run.violations.backup).toEqual([]));

  test('keeps the number of open prepared statements bounded', () =>
    expect(run.statements.maxOpenCount).toBeLessThanOrEqual(MAX_OPEN_STATEMENT_COUNT));
});
