import { sql } from 'drizzle-orm';

import type { Database } from '../../src/database/database';

/** SQLite raises a limit below the current size to that size, so any write that needs a new page fails with SQLITE_FULL. */
export function fillDisk(database: Database) {
  database.all(sql`PRAGMA max_page_count = 1`);
}

export function freeDisk(database: Database) {
  database.all(sql`PRAGMA max_page_count = 1000000`);
}
