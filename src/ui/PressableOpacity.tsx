import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type PressableOpacityProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that dims while it is pressed or disabled. */
export function PressableOpacity({ style, disabled, ...pressableProps }: PressableOpacityProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
