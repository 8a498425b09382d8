import type { MigrationSet } from '../../src/database/initializeDatabase';
import bundledMigrations from '../../src/database/migrations/migrations';

const BREAKPOINT = '--> statement-breakpoint';

/** Returns the app's migrations followed by one that runs `statements`. */
export function appendMigration(...statements: string[]): MigrationSet {
  const { journal, migrations } = bundledMigrations;
  const idx = journal.entries.length;
  const when = Math.max(...journal.entries.map((entry) => entry.when)) + 1;
  return {
    journal: { entries: [...journal.entries, { idx, when, tag: 'test', breakpoints: true }] },
    migrations: { ...migrations, [`m${String(idx).padStart(4, '0')}`]: statements.join(BREAKPOINT) },
  };
}

/** Rebuilds `courses` with the statements that drizzle-kit generates for a changed column, then adds a column. */
export const TABLE_REBUILD_MIGRATIONS = appendMigration(
  'PRAGMA foreign_keys=OFF;',
  String(bundledMigrations.migrations.m0000)
    .split(BREAKPOINT)
    .filter((statement) => statement.includes('CREATE TABLE `courses`'))
    .join()
    .replace('`courses`', '`__new_courses`'),
  'INSERT INTO `__new_courses` SELECT * FROM `courses`;',
  'DROP TABLE `courses`;',
  'ALTER TABLE `__new_courses` RENAME TO `courses`;',
  'PRAGMA foreign_keys=ON;',
  'ALTER TABLE `courses` ADD `code` text;',
);
