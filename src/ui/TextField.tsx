import type { ComponentProps, ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Separator } from './Card';
import { FieldError } from './form/FieldError';
import { LinkRows } from './LinkedText';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import {
  CARD_PADDING,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_ROW_HEIGHT,
  spacing,
  typography,
} from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { useHasLargeText } from './useHasLargeText';

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style' | 'multiline'> & {
  /** Visible in the `inline` variant, and the default placeholder in the others. */
  label: string;
  /** The `multiline` variant lists the links in `value` below the input. */
  variant?: 'title' | 'inline' | 'multiline';
  error?: string;
};

const LINE_BREAK_PATTERN = /[\r\n]+/g;

/** A row of a card. A `title` wraps, but only a `multiline` field accepts line breaks. */
export function TextField({
  label,
  variant = 'inline',
  error,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isMultiline = variant === 'multiline';
  const isBelowLabel = useHasLargeText() && variant === 'inline';
  return (
    <View>
      <Separator />
      <View style={!isBelowLabel && styles.row}>
        {variant === 'inline' && <Text style={isBelowLabel ? styles.labelAbove : styles.label}>{label}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholder={variant === 'inline' ? undefined : label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={variant === 'title' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          multiline={variant !== 'inline'}
          submitBehavior={isMultiline ? 'newline' : 'blurAndSubmit'}
          onChangeText={(text) => onChangeText?.(isMultiline ? text : text.replace(LINE_BREAK_PATTERN, ' '))}
          enterKeyHint={isMultiline ? undefined : 'done'}
          {...inputProps}
          style={[styles.input, styles[variant], isBelowLabel && styles.belowLabel]}
        />
      </View>
      <FieldError message={error} />
      {isMultiline && <LinkRows text={inputProps.value ?? ''} />}
    </View>
  );
}

// The inputs have no lineHeight, which shifts the text of a single-line input on iOS.
const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { maxWidth: '55%', paddingLeft: CARD_PADDING, paddingVertical: spacing.sm },
  labelAbove: { paddingHorizontal: CARD_PADDING, paddingTop: spacing.sm },
  input: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: {
    minHeight: 58,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
  },
  inline: { minHeight: MIN_ROW_HEIGHT, textAlign: 'right' },
  belowLabel: { flexGrow: 0, flexBasis: 'auto', paddingVertical: spacing.sm },
  multiline: { minHeight: 96, paddingTop: CARD_PADDING, textAlignVertical: 'top' },
}));
