import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SingleSelectProps } from './options';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({ label, options, value, onChange }: SingleSelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableOpacity
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                isCentered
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
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
