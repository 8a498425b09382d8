import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

const COLOR_NAME_BY_TONE = {
  primary: 'text',
  secondary: 'textSecondary',
  accent: 'accent',
  onAccent: 'onAccent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} as const;

/** At these limits a large title is still larger than a title, and a title larger than a headline. */
const FONT_SCALE_LIMITS: Partial<Record<keyof typeof typography, number>> = {
  largeTitle: MAX_COMPACT_FONT_SCALE,
  title: 1.6,
};

export type TextTone = keyof typeof COLOR_NAME_BY_TONE;

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  tone?: TextTone;
  /** Overrides `tone`, for a palette colour. */
  color?: string;
  weight?: keyof typeof weightStyles;
  isCentered?: boolean;
  isStruckThrough?: boolean;
  /** Gives all digits one width, so that times align in a column. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  weight,
  isCentered,
  isStruckThrough,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: color ?? colors[COLOR_NAME_BY_TONE[tone]] },
        weight && weightStyles[weight],
        isCentered && styles.centered,
        isStruckThrough && styles.struckThrough,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({ ...typography });

const weightStyles = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
  tabular: { fontVariant: ['tabular-nums'] },
});
