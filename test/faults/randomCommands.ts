/** Every command of the app, with seeded arguments that its form or menu could produce. */
import { createStore, type Command } from '../../src/commands/store';
import type { Database } from '../../src/database/database';
import { findActiveTimetable } from '../../src/database/timetables';
import { buildTimetable } from '../builders';
import type { SeededRandom } from '../SeededRandom';
import type { CommandFactory } from './randomValues';
import { RECORD_COMMAND_FACTORIES } from './recordCommandFactories';
import { SCHEDULE_COMMAND_FACTORIES, TIMETABLE_COMMAND_FACTORIES } from './timetableCommandFactories';

const COMMAND_FACTORIES = {
  ...SCHEDULE_COMMAND_FACTORIES,
  ...TIMETABLE_COMMAND_FACTORIES,
  ...RECORD_COMMAND_FACTORIES,
};

export type CommandName = keyof typeof COMMAND_FACTORIES;

export const COMMAND_NAMES = Object.keys(COMMAND_FACTORIES) as CommandName[];

/** Relative to 1 for any other command. Commands that discard data are rare, so that a history builds up. */
const PROBABILITIES: Partial<Record<CommandName, number>> = {
  deleteAllData: 0.05,
  restoreBackup: 0.05,
  createTimetable: 0.1,
  duplicateTimetable: 0.1,
  deleteTimetable: 0.2,
  activateTimetable: 0.3,
  applyImport: 0.3,
  deleteCourse: 0.6,
};

/** Without a timetable, the command is createTimetable whatever `name` is. */
export function buildCommand(name: CommandName, database: Database, now: number, random: SeededRandom) {
  const timetable = findActiveTimetable(database);
  const createCommand: CommandFactory = COMMAND_FACTORIES[timetable === null ? 'createTimetable' : name];
  return createCommand({ database, now, random, timetable: timetable ?? buildTimetable() });
}

export function pickCommand(
  database: Database,
  now: number,
  random: SeededRandom,
): { name: CommandName; command: Command<unknown> } {
  for (;;) {
    const name = random.pickItem(COMMAND_NAMES) as CommandName;
    const command = random.getBoolean(PROBABILITIES[name] ?? 1) ? buildCommand(name, database, now, random) : undefined;
    if (command !== undefined) return { name, command };
  }
}

export function runRandomCommands(database: Database, now: number, random: SeededRandom, commandCount: number) {
  const store = createStore(database, { getNow: () => now });
  for (let index = 0; index < commandCount; index += 1) {
    const result = store.executeCommand(pickCommand(database, now, random).command);
    if (result.kind === 'failed') throw result.error;
  }
}
