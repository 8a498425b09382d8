/** The iOS menu. menu.android.tsx has the same exports. */
import { ActionSheetIOS } from 'react-native';
import type { MenuOptions } from '../services/dialogs';

export function showMenu<Value>({ title, items, cancelLabel }: MenuOptions<Value>): Promise<Value | null> {
  // An action sheet has no selected state.
  const labels = items.map(({ label, isSelected }) => (isSelected ? `✓ ${label}` : label));
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...labels, cancelLabel],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.flatMap(({ isDestructive }, index) => (isDestructive ? [index] : [])),
      },
      (buttonIndex) => {
        const item = items[buttonIndex];
        resolve(item === undefined ? null : item.value);
      },
    );
  });
}

/** iOS presents the action sheet itself, so there is nothing to draw. */
export function MenuHost(): null {
  return null;
}
