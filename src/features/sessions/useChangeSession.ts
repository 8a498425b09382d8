import { useCommand } from '../../commands/useCommand';
import { changeSession } from '../../database/sessionCommands';
import type { SessionChange } from '../../domain/courses/sessionChanges';
import type { SessionKey } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

/** The returned function asks before it deletes an attendance record, and resolves to true once `change` is stored. */
export function useChangeSession(): (key: SessionKey, change: SessionChange) => Promise<boolean> {
  const runCommand = useCommand();
  const { dialogs, toast } = useServices();
  const { t } = useTranslation();

  async function applyChange(key: SessionKey, change: SessionChange, canDeleteRecord: boolean): Promise<boolean> {
    const result = runCommand((database, now) => changeSession(database, { key, change, canDeleteRecord }, now));
    if (result.kind === 'failed') return false;
    if (result.value.kind === 'changed') return true;
    if (result.value.kind === 'sessionNotFound') {
      toast.showError(t('sessions.notFound'));
      return false;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('sessions.deleteRecord.title'),
      message: t(`sessions.deleteRecord.${result.value.status}`),
      confirmLabel: t('sessions.deleteRecord.confirm'),
      cancelLabel: t('sessions.deleteRecord.cancel'),
      isDestructive: true,
    });
    return isConfirmed && applyChange(key, change, true);
  }

  return (key, change) => applyChange(key, change, false);
}
