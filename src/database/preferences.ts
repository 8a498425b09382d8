import { getTableColumns } from 'drizzle-orm';

import type { Preferences } from '../domain/model';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { definePreparedQuery, type Database } from './database';
import { preferences } from './schema';
import { upsertRows } from './upsertRows';

const PREFERENCES_ROW_ID = 1;

const { id: _id, ...preferenceColumns } = getTableColumns(preferences);

const getPreferencesQuery = definePreparedQuery((database) =>
  database.select(preferenceColumns).from(preferences).prepare(),
);

export function getPreferences(database: Database): Preferences {
  return getPreferencesQuery(database).get() ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(database: Database, changes: Partial<Preferences>): void {
  upsertRows(database, preferences, [{ ...getPreferences(database), ...changes, id: PREFERENCES_ROW_ID }]);
}
