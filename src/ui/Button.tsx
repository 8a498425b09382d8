import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from './icon';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'plain';
  icon?: IconComponent;
  isDisabled?: boolean;
};

export function Button({ label, onPress, variant = 'primary', icon: Icon, isDisabled }: ButtonProps): ReactElement {
  const { colors, tints } = useTheme();
  const tint = {
    primary: { fill: colors.accent, text: colors.onAccent },
    secondary: tints.accent,
    destructive: tints.danger,
    plain: { fill: 'transparent', text: colors.accent },
  }[variant];
  return (
    <PressableOpacity onPress={onPress} disabled={isDisabled} style={[styles.button, { backgroundColor: tint.fill }]}>
      {Icon && <Icon size={20} color={tint.text} />}
      <Text variant="headline" color={tint.text} isCentered style={styles.label}>
        {label}
      </Text>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
