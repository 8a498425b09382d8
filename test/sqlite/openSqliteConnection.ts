import LibsqlDatabase from 'libsql';

import type { SqliteConnection, SqliteResult, SqliteStatement } from '../../src/database/connection';

/** Real SQLite behind expo-sqlite's synchronous interface, for Node. */
export function openSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const database = new LibsqlDatabase(filePath);
  // expo-sqlite opens with foreign keys off; libsql opens with them on.
  database.exec('PRAGMA foreign_keys = OFF');

  function prepareSync(source: string): SqliteStatement {
    const statement = database.prepare(source);
    const returnsRows = statement.columns().length > 0;

    function executeStatement(parameters: unknown[], isRaw: boolean): SqliteResult {
      if (!returnsRows) {
        const { changes, lastInsertRowid } = statement.run(parameters);
        return { changes, lastInsertRowId: Number(lastInsertRowid), getAllSync: () => [], getFirstSync: () => null };
      }
      const rows = statement.raw(isRaw).all(parameters);
      return { changes: 0, lastInsertRowId: 0, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    }

    return {
      executeSync: (parameters) => executeStatement(parameters, false),
      executeForRawResultSync: (parameters) => executeStatement(parameters, true),
      // libsql finalizes a statement when it is garbage-collected.
      finalizeSync: () => undefined,
    };
  }

  return {
    execSync: (source) => void database.exec(source),
    prepareSync,
    closeSync: () => void database.close(),
  };
}
