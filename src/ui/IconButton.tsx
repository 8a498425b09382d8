import type { ReactElement } from 'react';
import type { IconComponent } from './icon';
import { PressableOpacity } from './PressableOpacity';
import { createThemedStyles } from './theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: 'text' | 'textSecondary' | 'accent' | 'danger';
  /** `plain` has no circle, for use inside a card. */
  variant?: 'filled' | 'plain';
  isDisabled?: boolean;
  /** The value that the button changes. A screen reader reads it after each press. */
  valueText?: string;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  variant = 'filled',
  isDisabled,
  valueText,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableOpacity
      aria-label={label}
      aria-valuetext={valueText}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon size={21} color={colors[color]} />
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  filled: { borderRadius: radius.pill, backgroundColor: colors.surface },
}));
