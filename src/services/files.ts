export type IncomingFile = {
  /** Null when an Android provider identifies the file only by an id. */
  name: string | null;
  /** In bytes, or 0 when an Android provider does not report it. `readBytes` loads the whole file. */
  size: number;
  readBytes(): Promise<Uint8Array>;
};

export type OutgoingFile = {
  name: string;
  text: string;
  mimeType: string;
  /** The iOS counterpart of `mimeType`, such as `public.json`. */
  uniformTypeIdentifier: string;
};

export type Files = {
  /** Offers files of every type, because senders label them inconsistently. Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Opens the share sheet. It also resolves when the user cancels, so it does not prove that the file was saved. */
  shareFile(file: OutgoingFile): Promise<void>;
  /**
   * Calls `listener` for each file sent through "Open with". The first subscriber also receives the file that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
  /** Shares the stored database, including its write-ahead log. It works when the database cannot be opened. */
  shareDatabaseFile(): Promise<void>;
  /**
   * Renames the stored database, so that the next `openDatabase` creates an empty one. It deletes nothing.
   * Close any open connection first.
   */
  archiveDatabaseFile(): Promise<void>;
};
