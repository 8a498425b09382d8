import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { SingleSelectProps } from './options';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { ANIMATION_MILLISECONDS, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';

const TRACK_PADDING = 3;

/** The raised background of the selected segment, which slides to a new selection. */
function Thumb({ index, segmentCount }: { index: number; segmentCount: number }): ReactElement {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(`${index * 100}%` as const, { duration: ANIMATION_MILLISECONDS }) }],
  }));
  return (
    <Animated.View style={[styles.thumbFrame, { width: `${100 / segmentCount}%` }, offsetStyle]}>
      <View style={styles.thumb} />
    </Animated.View>
  );
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SingleSelectProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex !== -1 && <Thumb index={selectedIndex} segmentCount={options.length} />}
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
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              isCentered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: TRACK_PADDING + spacing.xxs },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: TRACK_PADDING },
  thumb: {
    flex: 1,
    borderRadius: radius.control - TRACK_PADDING,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
