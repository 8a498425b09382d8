import type { ReactElement } from 'react';
import { useTranslation } from '../i18n/I18nProvider';
import { useServices } from '../services/ServicesProvider';
import { ListRow, type ListRowProps } from './ListRow';
import type { SingleSelectProps } from './options';

type MenuRowProps<Value> = SingleSelectProps<Value> & Pick<ListRowProps, 'icon' | 'iconTint' | 'subtitle'>;

/** Shows the selected option, and opens a menu of all options. An option's `value` may be null. */
export function MenuRow<Value>({ label, options, value, onChange, ...rowProps }: MenuRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  async function openMenu(): Promise<void> {
    const chosenOption = await dialogs.showMenu({
      title: label,
      items: options.map((option) => ({ value: option, label: option.label, isSelected: option.value === value })),
      cancelLabel: t('common.cancel'),
    });
    if (chosenOption !== null) {
      onChange(chosenOption.value);
    }
  }

  return (
    <ListRow
      {...rowProps}
      title={label}
      value={options.find((option) => option.value === value)?.label}
      hasChevron
      onPress={() => void openMenu()}
    />
  );
}
