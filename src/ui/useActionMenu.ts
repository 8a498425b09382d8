import { useTranslation } from '../i18n/I18nProvider';
import type { MenuItem } from '../services/dialogs';
import { useServices } from '../services/ServicesProvider';

export type MenuAction = Omit<MenuItem<unknown>, 'value'> & { onSelect: () => unknown };

/** The returned function shows a menu and runs the chosen action. */
export function useActionMenu(): (title: string | undefined, actions: readonly MenuAction[]) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return function showActionMenu(title, actions) {
    const items = actions.map(({ onSelect, ...item }) => ({ ...item, value: { onSelect } }));
    void dialogs.showMenu({ title, items, cancelLabel: t('common.cancel') }).then((action) => action?.onSelect());
  };
}
