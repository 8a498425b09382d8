import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { createDeviceFiles } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

const EXPORT = {
  name: 'Fall.ics',
  text: '統計学',
  mimeType: 'text/calendar',
  uniformTypeIdentifier: 'com.apple.ical.ics',
};

/** jest-expo backs expo-file-system with an in-memory file system. */
async function writeFile(directory: Directory, name: string, text: string) {
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  await file.write(text);
  return file;
}

function getDatabaseDirectory() {
  return new Directory(Paths.document, 'SQLite');
}

function listSharedUris() {
  return jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);
}

async function subscribeToOpenedFiles(files = createDeviceFiles()) {
  const listener = jest.fn();
  files.subscribeToOpenedFiles(listener);
  await Promise.resolve();
  return listener;
}

function emitUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  Paths.document.list().forEach((entry) => entry.delete());
});

describe('pickFile', () => {
  test('offers files of every type', async () => {
    const pickFileAsync = jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

    await createDeviceFiles().pickFile();

    expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: '*/*' });
  });

  test('resolves to null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

    expect(await createDeviceFiles().pickFile()).toBeNull();
  });

  test('resolves to the name, size and bytes of the selected file', async () => {
    const result = await writeFile(Paths.cache, 'term.ics', 'AB');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false });

    const { name, size, readBytes } = (await createDeviceFiles().pickFile())!;

    expect({ name, size, bytes: [...(await readBytes())] }).toEqual({ name: 'term.ics', size: 2, bytes: [65, 66] });
  });
});

describe('shareFile', () => {
  test('shares a cached file with both type identifiers', async () => {
    await createDeviceFiles().shareFile(EXPORT);

    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'Fall.ics').uri, {
      mimeType: 'text/calendar',
      UTI: 'com.apple.ical.ics',
    });
  });

  test('replaces an earlier file of the same name', async () => {
    await writeFile(Paths.cache, 'Fall.ics', 'an earlier and longer export');

    await createDeviceFiles().shareFile(EXPORT);

    expect(await new File(Paths.cache, 'Fall.ics').text()).toBe('統計学');
  });

  test('replaces path separators in the name', async () => {
    await createDeviceFiles().shareFile({ ...EXPORT, name: 'Winter 2026/27.ics' });

    expect(listSharedUris()).toEqual([new File(Paths.cache, 'Winter 2026-27.ics').uri]);
  });
});

describe('subscribeToOpenedFiles', () => {
  test('passes on the file that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('file:///Inbox/term.ics');

    expect(await subscribeToOpenedFiles()).toHaveBeenCalledWith(expect.objectContaining({ name: 'term.ics' }));
  });

  test('does not pass the launch file to a second subscriber', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('file:///Inbox/term.ics');
    const files = createDeviceFiles();
    await subscribeToOpenedFiles(files);

    expect(await subscribeToOpenedFiles(files)).not.toHaveBeenCalled();
  });

  test('passes on the file that started a second Android activity in the same process', async () => {
    const files = createDeviceFiles();
    await subscribeToOpenedFiles(files);
    jest.mocked(Linking.getInitialURL).mockResolvedValue('content://downloads/term.ics');

    expect(await subscribeToOpenedFiles(files)).toHaveBeenCalledWith(expect.objectContaining({ name: 'term.ics' }));
  });

  test('does not use an Android document id as the name', async () => {
    const listener = await subscribeToOpenedFiles();

    emitUrl('content://com.android.providers.downloads.documents/document/msf%3A1042');

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ name: null }));
  });

  test.each([
    'file:///Inbox/term.ics',
    'content://downloads/term.ics',
    'content://com.android.externalstorage.documents/document/primary%3Aterm.ics',
  ])('passes on %s while running', async (url) => {
    const listener = await subscribeToOpenedFiles();

    emitUrl(url);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ name: 'term.ics' }));
  });

  test('ignores a URL that is not a file', async () => {
    const listener = await subscribeToOpenedFiles();

    emitUrl('exp://localhost:8081');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the database file', () => {
  test('is shared alone when it has no write-ahead log', async () => {
    const databaseFile = await writeFile(getDatabaseDirectory(), 'timetable.db', 'pages');

    await createDeviceFiles().shareDatabaseFile();

    expect(listSharedUris()).toEqual([databaseFile.uri]);
  });

  test('is shared with a write-ahead log that has content', async () => {
    const databaseFile = await writeFile(getDatabaseDirectory(), 'timetable.db', 'pages');
    const logFile = await writeFile(getDatabaseDirectory(), 'timetable.db-wal', 'frames');

    await createDeviceFiles().shareDatabaseFile();

    expect(listSharedUris()).toEqual([databaseFile.uri, logFile.uri]);
  });

  test('is archived by renaming its directory', async () => {
    await writeFile(getDatabaseDirectory(), 'timetable.db', 'pages');

    await createDeviceFiles().archiveDatabaseFile();

    expect(Paths.document.list().map(({ name }) => name)).toEqual([expect.stringMatching(/^SQLite-archive-\d+$/)]);
  });
});
