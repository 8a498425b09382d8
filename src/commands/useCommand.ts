import { useTranslation } from '../i18n/I18nProvider';
import { useServices } from '../services/ServicesProvider';
import type { Command, CommandResult } from './store';
import { useStore } from './StoreProvider';

export type RunCommand = <Value>(command: Command<Value>) => CommandResult<Value>;

/** The returned function runs a command in one transaction and shows "Couldn't save" when it throws. */
export function useCommand(): RunCommand {
  const store = useStore();
  const { toast } = useServices();
  const { t } = useTranslation();

  return function runCommand<Value>(command: Command<Value>): CommandResult<Value> {
    const result = store.executeCommand(command);
    if (result.kind === 'failed') toast.showError(t('common.saveFailed'));
    return result;
  };
}
