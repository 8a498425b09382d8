import type { Files, IncomingFile, OutgoingFile } from '../../src/services/files';

export function buildIncomingFile(name: string, content: string | Uint8Array): IncomingFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, readBytes: async () => bytes };
}

export class FakeFiles implements Files {
  /** What the user selects in the file picker. Null cancels it. */
  fileToPick: IncomingFile | null = null;
  readonly sharedFiles: OutgoingFile[] = [];
  shareDatabaseFile = jest.fn(async () => {});
  archiveDatabaseFile = jest.fn(async () => {});
  private readonly listeners = new Set<(file: IncomingFile) => void>();

  constructor(private launchFile?: IncomingFile) {}

  pickFile = async () => this.fileToPick;

  shareFile = jest.fn(async (file: OutgoingFile) => {
    this.sharedFiles.push(file);
  });

  subscribeToOpenedFiles = (listener: (file: IncomingFile) => void) => {
    const { launchFile } = this;
    this.launchFile = undefined;
    if (launchFile !== undefined) {
      void Promise.resolve(launchFile).then(listener);
    }
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitOpenedFile(file: IncomingFile) {
    this.listeners.forEach((listener) => listener(file));
  }
}
