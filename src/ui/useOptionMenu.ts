import type { SingleSelectProps } from './options';
import { useActionMenu } from './useActionMenu';

/** The returned function shows a menu of `options` titled `label`, with `value` selected. */
export function useOptionMenu(): <Value>(selection: SingleSelectProps<Value>) => void {
  const showActionMenu = useActionMenu();

  return function showOptionMenu({ label, options, value, onChange }) {
    showActionMenu(
      label,
      options.map((option) => ({
        label: option.label,
        isSelected: option.value === value,
        onSelect: () => onChange(option.value),
      })),
    );
  };
}
