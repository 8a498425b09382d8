import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { IncomingFile } from '../../services/files';
import { useServices } from '../../services/ServicesProvider';

/** `sequenceNumber` distinguishes two selections of the same file. */
type FileSelection = { file: IncomingFile; sequenceNumber: number };

const SelectionContext = createContext<FileSelection | null>(null);
const OpenFileContext = createContext<((file: IncomingFile) => void) | null>(null);

/**
 * Holds the file being imported, because route parameters must be serializable, and opens the import screen for a file
 * sent through "Open with". It must be inside the navigation container.
 */
export function IncomingFileProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { files } = useServices();
  const [selection, setSelection] = useState<FileSelection | null>(null);

  const openFile = useCallback(
    (file: IncomingFile) => {
      setSelection((previous) => ({ file, sequenceNumber: (previous?.sequenceNumber ?? 0) + 1 }));
      navigation.navigate('CalendarImport');
    },
    [navigation],
  );

  useEffect(() => files.subscribeToOpenedFiles(openFile), [files, openFile]);

  return (
    <OpenFileContext value={openFile}>
      <SelectionContext value={selection}>{children}</SelectionContext>
    </OpenFileContext>
  );
}

export function useFileSelection(): FileSelection | null {
  return useContext(SelectionContext);
}

export function useOpenFile(): (file: IncomingFile) => void {
  const openFile = useContext(OpenFileContext);
  if (openFile === null) throw new Error('useOpenFile must be called inside IncomingFileProvider');
  return openFile;
}
