import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './theme/metrics';

type HeaderButtonProps = { label: string; onPress: () => void; isPrimary?: boolean };

/** A text button for a navigation header's `headerLeft` or `headerRight`. */
export function HeaderButton({ label, onPress, isPrimary }: HeaderButtonProps): ReactElement {
  return (
    <PressableOpacity onPress={onPress} style={styles.button}>
      <Text
        variant="headline"
        tone="accent"
        weight={isPrimary ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
