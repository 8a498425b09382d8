import type { SqliteConnection, SqliteStatement } from './connection';

export const MAX_OPEN_STATEMENT_COUNT = 128;

type StatementHandle = Omit<SqliteStatement, 'finalizeSync'>;

/**
 * drizzle prepares a native statement for every query and never finalizes it. This client reuses statements by their
 * SQL text and finalizes the least recently used one, so native memory stays bounded.
 */
export function createStatementCache(connection: SqliteConnection): { prepareSync(source: string): StatementHandle } {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const statementBySource = new Map<string, SqliteStatement>();

  function evictOldestStatement(): void {
    const [oldestEntry] = statementBySource;
    if (oldestEntry === undefined) return;
    const [source, statement] = oldestEntry;
    statementBySource.delete(source);
    try {
      statement.finalizeSync();
    } catch {
      // SQLite has destroyed the statement. The error is that of its last execution, whose caller already received it.
    }
  }

  function getStatement(source: string): SqliteStatement {
    const statement = statementBySource.get(source) ?? connection.prepareSync(source);
    statementBySource.delete(source);
    statementBySource.set(source, statement);
    if (statementBySource.size > MAX_OPEN_STATEMENT_COUNT) evictOldestStatement();
    return statement;
  }

  return {
    // The lookup happens at execution, so a handle stays valid after its statement is evicted.
    prepareSync: (source) => ({
      executeSync: (parameters) => getStatement(source).executeSync(parameters),
      executeForRawResultSync: (parameters) => getStatement(source).executeForRawResultSync(parameters),
    }),
  };
}
