import { screen } from '@testing-library/react-native';

import { createBackupText } from '../../../test/backup/backupFiles';
import { buildAssignment, buildCourse, buildPlan, buildTimetable } from '../../../test/builders';
import { buildIncomingFile } from '../../../test/fakes/FakeFiles';
import { renderApp, type RenderAppOptions, type TestApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/sqlite/createTestDatabase';
import { dumpTables } from '../../../test/sqlite/dumpTables';
import { fillDisk } from '../../../test/sqlite/fillDisk';
import { upsertAssignments } from '../../database/assignments';
import { countRecords } from '../../database/backup';
import type { Database } from '../../database/database';
import { upsertPlans } from '../../database/plans';
import { getPreferences } from '../../database/preferences';
import { insertTimetable } from '../../database/timetables';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { toInstant } from '../../domain/times';

function insertPlan(database: Database) {
  upsertPlans(database, [buildPlan()]);
}

async function openBackupScreen(options: RenderAppOptions = {}) {
  const app = await renderApp({ seed: insertPlan, ...options });
  await app.press('Settings');
  await app.press(/^Back up and restore/);
  return app;
}

function chooseFile(app: TestApp, text: string) {
  app.services.files.fileToPick = buildIncomingFile('backup.json', text);
  return app.press('Choose a backup file');
}

/** The backup is from 2 May and holds one course and one assignment. */
async function chooseBackup(app: TestApp, { notifyEnabled = false } = {}) {
  const database = await createTestDatabase();
  insertTimetable(database, buildTimetable({ courses: [buildCourse({ notifyEnabled })] }));
  upsertAssignments(database, [buildAssignment()]);
  await chooseFile(app, createBackupText(database, toInstant('2025-05-02', '18:30')));
}

async function confirmRestore(app: TestApp) {
  await app.press('Restore this backup');
  await app.press('Replace and restore');
}

describe('backing up', () => {
  test('shares one JSON file named after the date', async () => {
    const app = await openBackupScreen();

    await app.press('Back up now');

    expect(app.services.files.sharedFiles).toMatchObject([
      { name: 'timetable-backup-2025-05-12.json', mimeType: 'application/json' },
    ]);
  });

  test('shows the time of the last backup', async () => {
    const app = await openBackupScreen();

    await app.press('Back up now');

    expect(screen.getByText('Mon 12 May at 8:00')).toBeOnTheScreen();
  });

  async function backUpWithFailedShare() {
    const app = await openBackupScreen();
    app.services.files.shareFile.mockRejectedValueOnce(new Error('no space left on device'));
    await app.press('Back up now');
    return app;
  }

  test('a failed share is reported', async () => {
    await backUpWithFailedShare();

    expect(screen.getByText(/couldn't be saved or shared/)).toBeOnTheScreen();
  });

  test('a failed share is not recorded as a backup', async () => {
    const app = await backUpWithFailedShare();

    expect(getPreferences(app.database).lastBackupAt).toBeNull();
  });
});

describe('restoring', () => {
  test('the summary names the time of the backup', async () => {
    const app = await openBackupScreen();

    await chooseBackup(app);

    expect(screen.getByText('Backup from Fri 2 May at 18:30')).toBeOnTheScreen();
  });

  test('cancelling the confirmation changes nothing', async () => {
    const app = await openBackupScreen();
    const rowsBefore = dumpTables(app.database);
    await chooseBackup(app);

    await app.press('Restore this backup');
    await app.press('Cancel');

    expect(dumpTables(app.database)).toEqual(rowsBefore);
  });

  test('confirming replaces the stored data', async () => {
    const app = await openBackupScreen();
    await chooseBackup(app);

    await confirmRestore(app);

    expect(countRecords(app.database)).toMatchObject({ courses: 1, assignments: 1, plans: 0 });
  });

  test('confirming withdraws a pending Undo', async () => {
    const app = await openBackupScreen({ seed: (database) => upsertAssignments(database, [buildAssignment()]) });
    await app.press('Home');
    await app.press('Done: Problem set 5');
    await app.press('Settings');
    await chooseBackup(app);

    await confirmRestore(app);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  async function restoreWithReminders() {
    const app = await openBackupScreen({
      configureServices: (services) =>
        services.notificationPermissions.setState({ isGranted: false, canAskAgain: true }),
    });
    await chooseBackup(app, { notifyEnabled: true });
    await confirmRestore(app);
    return app;
  }

  test('a backup with reminders requests permission', async () => {
    const app = await restoreWithReminders();

    expect(app.services.notificationPermissions.promptCount).toBe(1);
  });

  test('a backup with reminders schedules them', async () => {
    const app = await restoreWithReminders();

    expect(app.services.notificationScheduler.pending).toMatchObject([{ title: 'Statistics' }]);
  });

  test('a backup without reminders requests no permission', async () => {
    const app = await openBackupScreen({
      configureServices: (services) =>
        services.notificationPermissions.setState({ isGranted: false, canAskAgain: true }),
    });
    await chooseBackup(app);

    await confirmRestore(app);

    expect(app.services.notificationPermissions.promptCount).toBe(0);
  });

  async function restoreWithFailedWrite() {
    const app = await openBackupScreen();
    await chooseBackup(app);
    app.failWrites();
    await confirmRestore(app);
    return app;
  }

  test('a failed write is reported', async () => {
    const app = await restoreWithFailedWrite();

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('a failed write keeps the summary open', async () => {
    await restoreWithFailedWrite();

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const app = await openBackupScreen();
    const database = await createTestDatabase();
    upsertPlans(
      database,
      Array.from({ length: 500 }, () => buildPlan()),
    );
    await chooseFile(app, createBackupText(database, app.services.clock.now));
    fillDisk(app.database);

    await confirmRestore(app);

    expect(app.services.toast.showError).toHaveBeenCalledWith("Couldn't save");
  });

  test('a refusal names its cause', async () => {
    const app = await openBackupScreen();

    await chooseFile(app, '<!DOCTYPE html><title>Sign in</title>');

    expect(screen.getByText(/This is a web page/)).toBeOnTheScreen();
  });

  test('a file over the size limit is refused without being read', async () => {
    const app = await openBackupScreen();
    const readBytes = jest.fn();
    app.services.files.fileToPick = { name: 'video.mp4', size: MAX_FILE_BYTES + 1, readBytes };

    await app.press('Choose a backup file');

    expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is reported', async () => {
    const app = await openBackupScreen();
    app.services.files.fileToPick = { name: 'backup.json', size: 1, readBytes: () => Promise.reject(new Error('EIO')) };

    await app.press('Choose a backup file');

    expect(screen.getByText(/The file couldn't be opened/)).toBeOnTheScreen();
  });
});
