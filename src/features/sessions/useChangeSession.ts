import { useCommand } from '../../commands/useCommand';
import { changeSession, type ChangeSessionRequest, type ChangeSessionResult } from '../../database/sessionCommands';
import type { SessionChange } from '../../domain/courses/sessionChanges';
import type { SessionKey } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

/** The returned function asks before it deletes an attendance record, and resolves to true once `change` is stored. */
export function useChangeSession(): (key: SessionKey, change: SessionChange) => Promise<boolean> {
  const runCommand = useCommand();
  const { dialogs, toast } = useServices();
  const { t } = useTranslation();

  /** Returns null, after showing the reason, when the change failed. */
  function runChange(request: ChangeSessionRequest): ChangeSessionResult | null {
    const result = runCommand((database, now) => changeSession(database, request, now));
    if (result.kind === 'failed') return null;
    if (result.value.kind !== 'sessionNotFound') return result.value;
    toast.showError(t('sessions.notFound'));
    return null;
  }

  return async function applyChange(key, change) {
    const result = runChange({ key, change, canDeleteRecord: false });
    if (result?.kind !== 'attendanceConflict') return result !== null;

    const isConfirmed = await dialogs.confirm({
      title: t('sessions.deleteRecord.title'),
      message: t(`sessions.deleteRecord.${result.status}`),
      confirmLabel: t('sessions.deleteRecord.confirm'),
      cancelLabel: t('sessions.deleteRecord.cancel'),
      isDestructive: true,
    });
    return isConfirmed && runChange({ key, change, canDeleteRecord: true }) !== null;
  };
}
