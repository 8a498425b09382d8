import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { useReminderReconciler } from './RemindersProvider';

/** None of these rejects: a failure shows a toast. */
export type PermissionActions = {
  /** Shows the system prompt. After a grant, it offers exact alarms where Android has not granted them. */
  allowNotifications(): Promise<void>;
  allowExactAlarms(): Promise<void>;
  openSettings(): Promise<void>;
};

export function usePermissionActions(): PermissionActions {
  const { notificationPermissions, dialogs, system, toast } = useServices();
  const reconciler = useReminderReconciler();
  const { t } = useTranslation();

  function showFailure(): void {
    toast.showError(t('reminders.permission.requestFailed'));
  }

  async function allowExactAlarms(): Promise<void> {
    await notificationPermissions.requestExactAlarms().catch(showFailure);
    await reconciler.reconcileWithSystem();
  }

  async function offerExactAlarms(): Promise<void> {
    const isAccepted = await dialogs.confirm({
      title: t('reminders.permission.exactAlarmsTitle'),
      message: t('reminders.permission.exactAlarmsMessage'),
      confirmLabel: t('reminders.permission.exactAlarmsConfirm'),
      cancelLabel: t('reminders.permission.exactAlarmsCancel'),
    });
    if (isAccepted) await allowExactAlarms();
  }

  async function allowNotifications(): Promise<void> {
    await reconciler.promptForPermission().catch(showFailure);
    const { permission } = reconciler.getStatus();
    if (permission?.isGranted && permission.exactAlarms === 'denied') await offerExactAlarms();
  }

  return { allowNotifications, allowExactAlarms, openSettings: () => system.openSettings().catch(showFailure) };
}
