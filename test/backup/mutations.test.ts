import { loadAgenda } from '../../src/database/agenda';
import type { Database } from '../../src/database/database';
import { listAllSessions, listRowViolations } from '../faults/invariants';
import { SeededRandom } from '../SeededRandom';
import { createTestDatabase } from '../sqlite/createTestDatabase';
import { dumpTables } from '../sqlite/dumpTables';
import { createBackupText, restoreBackupFile } from './backupFiles';
import { insertSampleRecords, SAMPLE_NOW } from './insertSampleRecords';

const MUTATION_COUNT = 1000;
const JSON_SCALAR_PATTERN = /"(?:[^"\\]|\\.)*"(?!:)|-?\d+(?=[,\]}])|true|false|null/g;
const UNUSUAL_VALUES = [
  null,
  true,
  -1,
  0,
  1,
  7,
  0.5,
  1e300,
  '',
  '__proto__',
  '9999-12-31',
  '1000-01-01',
  '23:59',
  [],
  {},
];

function mutateBytes(text: string, random: SeededRandom) {
  const bytes = Buffer.from(text);
  const start = random.getInteger(0, bytes.length - 1);
  const end = start + random.getInteger(0, 3);
  const insertedBytes = Buffer.from(Array.from({ length: random.getInteger(0, 2) }, () => random.getInteger(0, 255)));
  return Buffer.concat([bytes.subarray(0, start), insertedBytes, bytes.subarray(end)]);
}

/** The result is valid JSON, so it reaches the checks of the data. */
function mutateValue(text: string, random: SeededRandom) {
  const matches = [...text.matchAll(JSON_SCALAR_PATTERN)];
  const { 0: value, index } = random.pickItem(matches)!;
  const replacement = random.getBoolean()
    ? JSON.stringify(random.pickItem(UNUSUAL_VALUES))
    : random.pickItem(matches)![0];
  return text.slice(0, index) + replacement + text.slice(index + value.length);
}

/** Deletes, repeats or moves one row. */
function mutateRows(text: string, random: SeededRandom) {
  const document = JSON.parse(text);
  const { rows } = random.pickItem(Object.values<{ rows: unknown[] }>(document.tables))!;
  const [row] = rows.splice(random.getInteger(0, rows.length - 1), 1);
  rows.push(...Array.from({ length: random.getInteger(0, 2) }, () => row));
  return JSON.stringify(document);
}

/** Reads the data as the screens and the next backup do. */
function readStoredData(database: Database) {
  listAllSessions(database, '2025-05-12');
  loadAgenda(database, { from: '2025-05-01', to: '2025-05-31' });
  createBackupText(database, SAMPLE_NOW);
}

test.each([
  ['bytes', mutateBytes, MUTATION_COUNT],
  ['values', mutateValue, MUTATION_COUNT],
  ['rows', mutateRows, MUTATION_COUNT / 5],
])('a backup with mutated %s is refused without a change, or restores usable data', async (_name, mutate, count) => {
  const database = await createTestDatabase();
  insertSampleRecords(database);
  const text = createBackupText(database, SAMPLE_NOW);
  const random = new SeededRandom(11);
  const resultKinds = new Set<string>();
  let rowsBefore = dumpTables(database);

  for (let index = 0; index < count; index += 1) {
    const { kind } = restoreBackupFile(database, mutate(text, random));
    const rows = dumpTables(database);
    resultKinds.add(kind);
    if (kind === 'refused') {
      expect(rows).toEqual(rowsBefore);
    } else {
      expect(listRowViolations(database)).toEqual([]);
      expect(() => readStoredData(database)).not.toThrow();
    }
    rowsBefore = rows;
  }

  expect(resultKinds).toEqual(new Set(['read', 'refused']));
});
