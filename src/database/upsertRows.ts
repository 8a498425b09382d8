import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type SQLiteInsertValue, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { definePreparedQuery, type Database } from './database';

type PreparedUpsert = { run(row: Record<string, unknown>): unknown };

const getUpsertByTable = definePreparedQuery(() => new Map<SQLiteTable, PreparedUpsert>());

function prepareUpsert(database: Database, table: SQLiteTable): PreparedUpsert {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyColumns = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  const fields = Object.entries(getTableColumns(table));
  const placeholders = Object.fromEntries(fields.map(([field]) => [field, sql.placeholder(field)]));
  const updates = Object.fromEntries(
    fields
      .filter(([, column]) => !column.primary)
      .map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
  return database
    .insert(table)
    .values(placeholders as SQLiteInsertValue<SQLiteTable>)
    .onConflictDoUpdate({ target: keyColumns, set: updates })
    .prepare();
}

/** Inserts each row, or updates the row with the same primary key and keeps its children. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const upsertByTable = getUpsertByTable(database);
  const upsert = upsertByTable.get(table) ?? prepareUpsert(database, table);
  upsertByTable.set(table, upsert);
  for (const row of rows) upsert.run(row);
}
