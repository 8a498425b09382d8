import type { Files, IncomingFile, OutgoingFile } from '../../src/services/files';

function toIncomingFile(file: File): IncomingFile {
  return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

function pickFile(): Promise<IncomingFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file === undefined ? null : toIncomingFile(file));
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function downloadFile({ name, text, mimeType }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
}

/** Dropping a file on the page stands in for "Open with". */
function subscribeToDroppedFiles(listener: (file: IncomingFile) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    Array.from(event.dataTransfer?.files ?? [], toIncomingFile).forEach((file) => listener(file));
  }
  document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  document.addEventListener('drop', handleDrop, { signal });
  return () => controller.abort();
}

async function rejectDatabaseFileAccess(): Promise<void> {
  throw new Error('The browser preview has no database file. Clear the site data to start with an empty database.');
}

export const browserFiles: Files = {
  pickFile,
  shareFile: downloadFile,
  subscribeToOpenedFiles: subscribeToDroppedFiles,
  shareDatabaseFile: rejectDatabaseFileAccess,
  archiveDatabaseFile: rejectDatabaseFileAccess,
};
