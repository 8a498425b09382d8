/** The Android menu: a Material bottom sheet. It has its own window, so it appears above every screen. */
import { Column, Host, ListItem, ModalBottomSheet, RadioButton, Text } from '@expo/ui/jetpack-compose';
import { clickable, padding, selectable, verticalScroll } from '@expo/ui/jetpack-compose/modifiers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createPromptStore, usePrompt, type PromptItem } from '../services/promptStore';
import { useTheme } from '../ui/theme/ThemeProvider';

const menuStore = createPromptStore();

export const showMenu = menuStore.showPrompt;

function MenuRow({ item }: { item: PromptItem }): ReactElement {
  const { colors } = useTheme();
  const { label, isDestructive, isSelected, select } = item;
  return (
    <ListItem
      colors={{ containerColor: colors.surface, contentColor: isDestructive ? colors.danger : colors.text }}
      modifiers={[isSelected ? selectable(true, select, 'radioButton') : clickable(select)]}
    >
      <ListItem.HeadlineContent>
        <Text>{label}</Text>
      </ListItem.HeadlineContent>
      {isSelected && (
        <ListItem.TrailingContent>
          <RadioButton selected colors={{ selectedColor: colors.accent }} />
        </ListItem.TrailingContent>
      )}
    </ListItem>
  );
}

/** Draws the menu that `showMenu` opened. Render it once, beside `<App>`. */
export function MenuHost(): ReactElement | null {
  const { colors } = useTheme();
  const menu = usePrompt(menuStore);
  if (menu === null) {
    return null;
  }
  return (
    <Host style={StyleSheet.absoluteFill} pointerEvents="none">
      <ModalBottomSheet skipPartiallyExpanded containerColor={colors.surface} onDismissRequest={menu.cancel}>
        <Column modifiers={[verticalScroll()]}>
          {menu.title !== undefined && (
            <Text color={colors.textSecondary} style={{ typography: 'titleSmall' }} modifiers={[padding(16, 0, 16, 8)]}>
              {menu.title}
            </Text>
          )}
          {menu.items.map((item, index) => (
            <MenuRow key={index} item={item} />
          ))}
        </Column>
      </ModalBottomSheet>
    </Host>
  );
}
