import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

type ProgressRingProps = {
  label: string;
  /** From 0 to 1. Null draws only the track. */
  progress: number | null;
  /** Drawn in the centre, such as "89%". */
  valueLabel: string;
  color?: string;
  size?: number;
};

const DEFAULT_SIZE = 72;

export function ProgressRing({
  label,
  progress,
  valueLabel,
  color,
  size = DEFAULT_SIZE,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = size / 9;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {progress !== null && progress > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.success}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant={size < DEFAULT_SIZE ? 'caption' : 'headline'} allowFontScaling={false}>
        {valueLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
