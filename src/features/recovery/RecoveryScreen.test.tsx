import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { readFileSync, writeFileSync } from 'node:fs';

import { buildCourse, buildTimetable } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { createTemporaryPath } from '../../../test/sqlite/createTemporaryPath';
import { openSqliteConnection } from '../../../test/sqlite/openSqliteConnection';
import type { Database } from '../../database/database';
import { initializeDatabase } from '../../database/initializeDatabase';
import { insertTimetable } from '../../database/timetables';

const DAMAGED_CONTENT = 'This text replaced the header of the database file. '.repeat(100);

/** Only the first start opens the damaged file. A later one finds an empty database. */
async function renderWithDamagedFile() {
  const filePath = createTemporaryPath();
  writeFileSync(filePath, DAMAGED_CONTENT);
  const app = await renderApp({
    configureServices: ({ openDatabase }) =>
      openDatabase.mockImplementationOnce(async () => openSqliteConnection(filePath)),
  });
  return { app, filePath };
}

function addUnknownMigration(database: Database) {
  database.run(sql`INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9999999999999)`);
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

function findHomeTab() {
  return screen.findByLabelText('Home');
}

describe('a database that cannot be opened', () => {
  test('a newer schema asks for an update', async () => {
    await renderApp({ seed: addUnknownMigration });

    expect(await findHeading('Update the app')).toBeOnTheScreen();
  });

  test('a failed migration is named', async () => {
    // The initial migration runs again and fails, because its tables exist.
    await renderApp({ seed: (database) => database.run(sql`DELETE FROM __drizzle_migrations`) });

    expect(await findHeading("The update didn't finish")).toBeOnTheScreen();
  });

  test('a damaged file is named', async () => {
    await renderWithDamagedFile();

    expect(await findHeading('Your data file is damaged')).toBeOnTheScreen();
  });

  test('a damaged file is kept unchanged', async () => {
    const { filePath } = await renderWithDamagedFile();

    expect(readFileSync(filePath, 'utf8')).toBe(DAMAGED_CONTENT);
  });

  test('the splash screen hides', async () => {
    const { app } = await renderWithDamagedFile();

    expect(app.services.system.hideSplashScreen).toHaveBeenCalled();
  });

  test('the file can be shared', async () => {
    const { app } = await renderWithDamagedFile();

    await app.press('Share the data file');

    expect(app.services.files.shareDatabaseFile).toHaveBeenCalledTimes(1);
  });

  test('a retry opens the app once the cause is gone', async () => {
    const app = await renderApp({
      configureServices: ({ openDatabase }) => openDatabase.mockRejectedValueOnce(new Error('disk I/O error')),
    });

    await app.press('Try again');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('a failed retry is reported', async () => {
    const app = await renderApp({ seed: addUnknownMigration });

    await app.press('Try again');

    expect(app.services.toast.showError).toHaveBeenCalledWith("That didn't work");
  });

  async function confirmStartAgain() {
    const { app } = await renderWithDamagedFile();
    await app.press('Start again');
    await app.press('Set aside and start again');
    return app;
  }

  test('starting again archives the file', async () => {
    const app = await confirmStartAgain();

    expect(app.services.files.archiveDatabaseFile).toHaveBeenCalledTimes(1);
  });

  test('starting again opens the app', async () => {
    await confirmStartAgain();

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('cancelling the confirmation archives nothing', async () => {
    const { app } = await renderWithDamagedFile();

    await app.press('Start again');
    await app.press('Cancel');

    expect(app.services.files.archiveDatabaseFile).not.toHaveBeenCalled();
  });
});

describe('an error in a screen', () => {
  // React logs each error that a boundary catches, and the reminder reconciler logs its own failure.
  const LOG_METHODS = ['error', 'warn'] as const;
  beforeEach(() => LOG_METHODS.forEach((method) => jest.spyOn(console, method).mockImplementation(() => undefined)));
  afterEach(() => LOG_METHODS.forEach((method) => jest.mocked(console[method]).mockRestore()));

  /** The file opens, because its header and schema are intact. */
  async function createFileWithDamagedTable() {
    const filePath = createTemporaryPath();
    const connection = openSqliteConnection(filePath);
    const database = await initializeDatabase(connection);
    const [pageOffset] = database
      .values<[number]>(
        sql`SELECT (rootpage - 1) * page_size FROM sqlite_master, pragma_page_size WHERE name = 'preferences'`,
      )
      .flat();
    connection.execSync('PRAGMA journal_mode = DELETE');
    const bytes = readFileSync(filePath);
    bytes.write('damage', Number(pageOffset));
    writeFileSync(filePath, bytes);
    return filePath;
  }

  test('a query that finds a damaged page reports a damaged file', async () => {
    const filePath = await createFileWithDamagedTable();

    await renderApp({
      configureServices: ({ openDatabase }) => openDatabase.mockResolvedValueOnce(openSqliteConnection(filePath)),
    });

    expect(await findHeading('Your data file is damaged')).toBeOnTheScreen();
  });

  function insertSlotWithoutPeriod(database: Database) {
    insertTimetable(database, buildTimetable({ courses: [buildCourse()] }));
    database.run(sql`DELETE FROM period_times`);
  }

  test('a render error shows a way back', async () => {
    const app = await renderApp({ seed: insertSlotWithoutPeriod });
    app.database.run(sql`DELETE FROM courses`);

    await app.press('Back to Home');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('a render error that recurs offers the file', async () => {
    const app = await renderApp({ seed: insertSlotWithoutPeriod });

    await app.press('Back to Home');

    expect(screen.getByRole('button', { name: 'Share the data file' })).toBeOnTheScreen();
  });

  test('a query that fails after a commit shows a way back', async () => {
    const app = await renderApp();
    await app.press('Settings');
    app.database.run(sql`DROP TABLE assignments`);

    await app.press(/^Show Sat and Sun/);

    expect(await screen.findByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
  });
});
