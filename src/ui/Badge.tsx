import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';
import type { Tint, TintName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';

type BadgeProps = {
  label: string;
  tint?: TintName | Tint;
  icon?: IconComponent;
  /** Makes the badge a button, named by `accessibilityLabel` or else `label`. */
  onPress?: () => void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
};

export function Badge({
  label,
  tint = 'neutral',
  icon: Icon,
  onPress,
  ...accessibilityProps
}: BadgeProps): ReactElement {
  const { tints } = useTheme();
  const { fill, text } = typeof tint === 'string' ? tints[tint] : tint;
  const badge = (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon size={14} strokeWidth={2.5} color={text} />}
      <Text
        variant="footnote"
        weight="semibold"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (onPress === undefined) {
    return badge;
  }
  return (
    <PressableOpacity
      aria-label={accessibilityProps.accessibilityLabel}
      accessibilityHint={accessibilityProps.accessibilityHint}
      onPress={onPress}
      style={styles.target}
    >
      {badge}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: {
    flexShrink: 1,
    maxWidth: 180,
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
