import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableOpacity } from './PressableOpacity';
import { MIN_TOUCH_SIZE, radius } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type CheckIndicatorProps = {
  isChecked: boolean;
  /** The outline while unchecked. */
  outlineColor?: 'control' | 'danger';
};

/** The circle alone, for a row that is itself the checkbox. */
export function CheckIndicator({ isChecked, outlineColor = 'control' }: CheckIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors[outlineColor] };
  return (
    <View style={[styles.circle, colorStyle]}>
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

type CheckCircleProps = CheckIndicatorProps & { label: string; onToggle: () => void };

export function CheckCircle({ label, onToggle, isChecked, outlineColor }: CheckCircleProps): ReactElement {
  return (
    <PressableOpacity
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={onToggle}
      style={styles.target}
    >
      <CheckIndicator isChecked={isChecked} outlineColor={outlineColor} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
