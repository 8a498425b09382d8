import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from './options';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';

type ToggleGridProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** `toggleOption` computes the next `values` when any combination is valid. */
  onToggle: (value: Value) => void;
  /** Defaults to one line. */
  columnCount?: number;
};

/** Equal squares for weekdays, periods and week numbers. */
export function ToggleGrid<Value>({
  label,
  options,
  values,
  onToggle,
  columnCount,
}: ToggleGridProps<Value>): ReactElement {
  const styles = useStyles();
  // Rounded down, so that a floating-point sum above 100% cannot wrap the last column.
  const width = `${Math.floor(10_000 / (columnCount ?? options.length)) / 100}%` as const;
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = values.includes(option.value);
        return (
          <PressableOpacity
            key={String(option.value)}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onToggle(option.value)}
            style={[styles.target, { width }]}
          >
            <View style={[styles.square, isSelected && styles.selectedSquare]}>
              <Text
                variant="label"
                tone={isSelected ? 'onAccent' : 'primary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  target: { padding: spacing.xxs },
  square: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
    backgroundColor: colors.surfaceMuted,
  },
  selectedSquare: { backgroundColor: colors.accent },
}));
