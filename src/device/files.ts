import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { Files, IncomingFile, OutgoingFile } from '../services/files';
import { DATABASE_FILE_NAME } from './database';

/** expo-sqlite's default directory, inside the document directory on both systems. */
const DATABASE_DIRECTORY_NAME = 'SQLite';
const FILE_URL_PATTERN = /^(file|content):/;
/** `File.name` is the last segment of the URI. On Android that is a document id: `primary:term.ics` or `msf:1042`. */
const FILE_NAME_PATTERN = /[^:]+\.[a-z]+$/i;

function toIncomingFile(file: File): IncomingFile {
  const name = FILE_NAME_PATTERN.exec(file.name)?.[0] ?? null;
  return { name, size: file.size, readBytes: () => file.bytes() };
}

async function pickFile(): Promise<IncomingFile | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return result === null ? null : toIncomingFile(result);
}

async function shareFile({ name, text, mimeType, uniformTypeIdentifier }: OutgoingFile): Promise<void> {
  // A name can come from a timetable's title, and a path separator in it would leave the cache directory.
  const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
  await file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
}

/** SQLite leaves a write-ahead log beside a database that it did not close cleanly, and the log holds commits. */
async function shareDatabaseFile(): Promise<void> {
  const shareOptions = { mimeType: 'application/octet-stream', UTI: 'public.data' };
  const databaseFile = new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_FILE_NAME);
  const logFile = new File(Paths.document, DATABASE_DIRECTORY_NAME, `${DATABASE_FILE_NAME}-wal`);
  await shareAsync(databaseFile.uri, shareOptions);
  if (logFile.exists && logFile.size !== 0) {
    await shareAsync(logFile.uri, shareOptions);
  }
}

/** One rename of the directory keeps the database and its write-ahead log together. */
async function archiveDatabaseFile(): Promise<void> {
  new Directory(Paths.document, DATABASE_DIRECTORY_NAME).rename(`${DATABASE_DIRECTORY_NAME}-archive-${Date.now()}`);
}

export function createDeviceFiles(): Files {
  let handledInitialUrl: string | null | undefined;

  function subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void {
    function handleUrl(url: string | null | undefined): void {
      if (url && FILE_URL_PATTERN.test(url)) {
        listener(toIncomingFile(new File(url)));
      }
    }

    // getInitialURL repeats its URL to every subscriber, until Android starts another activity in the same process.
    void Linking.getInitialURL().then((url) => {
      if (url === handledInitialUrl) return;
      handledInitialUrl = url;
      handleUrl(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }

  return { pickFile, shareFile, subscribeToOpenedFiles, shareDatabaseFile, archiveDatabaseFile };
}
