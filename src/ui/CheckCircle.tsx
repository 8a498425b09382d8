import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableOpacity } from './PressableOpacity';
import { MIN_TOUCH_SIZE, radius } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type CheckCircleProps = {
  label: string;
  onToggle: () => void;
  isChecked: boolean;
  /** The outline while unchecked. */
  outlineColor?: 'control' | 'danger';
};

export function CheckCircle({ label, onToggle, isChecked, outlineColor = 'control' }: CheckCircleProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors[outlineColor] };
  return (
    <PressableOpacity
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.circle, colorStyle]}>
        {isChecked && <Check size={15} strokeWidth={3} color={colors.onAccent} />}
      </View>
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
