import type { SqliteConnection } from './connection';
import { createStatementCache, MAX_OPEN_STATEMENT_COUNT } from './statementCache';

const FAILING_SOURCE = 'INSERT INTO full_disk VALUES (1)';

/** As in expo-sqlite, finalizing a statement throws the error of its last execution. */
function createConnection() {
  const openSources: string[] = [];
  const prepareSync = jest.fn((source: string) => {
    function throwIfFailing() {
      if (source === FAILING_SOURCE) throw new Error('database or disk is full');
    }
    openSources.push(source);
    return {
      executeSync: throwIfFailing,
      finalizeSync() {
        openSources.splice(openSources.indexOf(source), 1);
        throwIfFailing();
      },
    };
  });
  return { cache: createStatementCache({ prepareSync } as unknown as SqliteConnection), prepareSync, openSources };
}

function executeDistinctStatements(cache, statementCount: number) {
  for (let index = 0; index < statementCount; index += 1) cache.prepareSync(`SELECT ${index}`).executeSync([]);
}

test('prepares one native statement for repeated SQL', () => {
  const { cache, prepareSync } = createConnection();

  cache.prepareSync('SELECT 1').executeSync([]);
  cache.prepareSync('SELECT 1').executeSync([]);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

test('keeps at most MAX_OPEN_STATEMENT_COUNT statements open', () => {
  const { cache, openSources } = createConnection();

  executeDistinctStatements(cache, MAX_OPEN_STATEMENT_COUNT + 10);

  expect(openSources).toHaveLength(MAX_OPEN_STATEMENT_COUNT);
});

test('evicting a failed statement does not fail the query that caused the eviction', () => {
  const { cache } = createConnection();
  expect(() => cache.prepareSync(FAILING_SOURCE).executeSync([])).toThrow('disk is full');

  expect(() => executeDistinctStatements(cache, MAX_OPEN_STATEMENT_COUNT)).not.toThrow();
});
