import { useTranslation } from '../i18n/I18nProvider';
import { useSnackbar } from '../ui/SnackbarProvider';
import type { Command } from './store';
import { useCommand } from './useCommand';

/** The returned function shows `message` in a snackbar whose Undo button runs `undoCommand`. */
export function useUndoOffer(): (message: string, undoCommand: Command<void>) => void {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const runCommand = useCommand();

  return function offerUndo(message, undoCommand) {
    snackbar.show({ message, actionLabel: t('common.undo'), onAction: () => runCommand(undoCommand) });
  };
}
