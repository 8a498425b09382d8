import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type ProgressBarProps = {
  label: string;
  /** Clamped to 0–1. */
  progress: number;
  color?: string;
};

export function ProgressBar({ label, progress, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.accent;
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={[styles.bar, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
  track: { position: 'absolute', left: 0, right: 0, opacity: 0.25 },
});
