import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import type { SingleSelectProps } from './options';
import { useOptionMenu } from './useOptionMenu';

type MenuRowProps<Value> = SingleSelectProps<Value> & Pick<ListRowProps, 'icon' | 'iconTint' | 'subtitle'>;

/** Shows the selected option, and opens a menu of all options. An option's `value` may be null. */
export function MenuRow<Value>({ label, options, value, onChange, ...rowProps }: MenuRowProps<Value>): ReactElement {
  const showOptionMenu = useOptionMenu();

  return (
    <ListRow
      {...rowProps}
      title={label}
      value={options.find((option) => option.value === value)?.label}
      hasChevron
      onPress={() => showOptionMenu({ label, options, value, onChange })}
    />
  );
}
