import { useState } from 'react';

import { useCommand } from '../../commands/useCommand';
import { restoreBackup } from '../../database/backup';
import { hasEnabledReminder, type Backup } from '../../domain/backup/backup';
import { readBackup } from '../../domain/backup/readBackup';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { useRequestReminderPermission } from '../reminders/useRequestReminderPermission';
import type { RestoreFailure } from './backupMessages';

type RestoreState =
  | { kind: 'idle' }
  | { kind: 'reading' }
  | { kind: 'refused'; refusal: RestoreFailure }
  | { kind: 'read'; backup: Backup };

type Restoration = {
  state: RestoreState;
  chooseFile(): Promise<void>;
  confirmRestore(backup: Backup): Promise<void>;
  cancelRestore(): void;
};

export function useRestoreBackup(): Restoration {
  const { t } = useTranslation();
  const { dialogs, files, haptics, toast } = useServices();
  const runCommand = useCommand();
  const snackbar = useSnackbar();
  const requestReminderPermission = useRequestReminderPermission();
  const [state, setState] = useState<RestoreState>({ kind: 'idle' });

  async function readPickedFile(): Promise<RestoreState> {
    const file = await files.pickFile();
    if (file === null) return { kind: 'idle' };
    if (file.size > MAX_FILE_BYTES) return { kind: 'refused', refusal: { cause: 'fileTooLarge' } };
    return readBackup(await file.readBytes());
  }

  async function chooseFile(): Promise<void> {
    setState({ kind: 'reading' });
    setState(await readPickedFile().catch(() => ({ kind: 'refused', refusal: { cause: 'unreadableFile' } }) as const));
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('backup.confirm.title'),
      message: t('backup.confirm.message'),
      confirmLabel: t('backup.confirm.action'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed || runCommand((database) => restoreBackup(database, backup)).kind === 'failed') return;

    setState({ kind: 'idle' });
    snackbar.hide();
    haptics.playSuccess();
    toast.showSuccess(t('backup.restore.done'));
    if (hasEnabledReminder(backup)) await requestReminderPermission();
  }

  return { state, chooseFile, confirmRestore, cancelRestore: () => setState({ kind: 'idle' }) };
}
