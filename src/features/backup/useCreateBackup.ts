import { useState } from 'react';

import { useStore } from '../../commands/StoreProvider';
import { useCommand } from '../../commands/useCommand';
import { loadBackup } from '../../database/backup';
import { updatePreferences } from '../../database/preferences';
import { writeBackup } from '../../domain/backup/writeBackup';
import { MAX_FILE_MEGABYTES } from '../../domain/limits';
import { toLocalDate } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { describeProblem } from './backupMessages';

type BackupCreation = { createBackup(): Promise<void>; isPending: boolean; errorMessage: string | null };

export function useCreateBackup(): BackupCreation {
  const { t } = useTranslation();
  const { database } = useStore();
  const { clock, files } = useServices();
  const runCommand = useCommand();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves to the reason why no file was written, or to null. */
  async function shareBackup(): Promise<string | null> {
    const now = clock.getNow();
    const result = writeBackup(loadBackup(database, now));
    if (result.kind === 'tooLarge') return t('backup.create.tooLarge', { megabytes: MAX_FILE_MEGABYTES });
    if (result.kind === 'invalidData') return describeProblem(t, result.problem);

    await files.shareFile({
      name: `timetable-backup-${toLocalDate(now)}.json`,
      text: result.text,
      mimeType: 'application/json',
      uniformTypeIdentifier: 'public.json',
    });
    runCommand(() => updatePreferences(database, { lastBackupAt: now }));
    return null;
  }

  async function createBackup(): Promise<void> {
    setIsPending(true);
    setErrorMessage(await shareBackup().catch(() => t('backup.create.shareFailed')));
    setIsPending(false);
  }

  return { createBackup, isPending, errorMessage };
}
