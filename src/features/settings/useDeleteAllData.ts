import { useCommand } from '../../commands/useCommand';
import { deleteAllData } from '../../database/deleteAllData';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const { dialogs, toast } = useServices();
  const runCommand = useCommand();
  const snackbar = useSnackbar();

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      confirmLabel: t('settings.deleteAll.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed || runCommand(deleteAllData).kind === 'failed') return;
    snackbar.hide();
    toast.showSuccess(t('settings.deleteAll.done'));
  };
}
