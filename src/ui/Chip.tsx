import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleOption, type Option, type SingleSelectProps } from './options';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type ChipProps = Omit<Option<unknown>, 'value'> & {
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  accessibilityLabel,
  icon: Icon,
  onPress,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? colors.onAccent : colors.text;
  return (
    <PressableOpacity
      role={role}
      aria-label={accessibilityLabel}
      {...(role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted }]}>
        {Icon && <Icon size={15} color={textColor} />}
        <Text variant="label" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableOpacity>
  );
}

type ChipListProps = { label: string; role?: 'group' | 'radiogroup'; children: ReactNode };

/** Lays out chips in wrapping lines. */
export function ChipList({ label, role = 'group', children }: ChipListProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.list}>
      {children}
    </View>
  );
}

export function ChipGroup<Value>({ label, options, value, onChange }: SingleSelectProps<Value>): ReactElement {
  return (
    <ChipList label={label} role="radiogroup">
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ChipList>
  );
}

type MultiChipGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Further chips after the options, such as "Custom". */
  children?: ReactNode;
};

export function MultiChipGroup<Value>({
  label,
  options,
  values,
  onChange,
  children,
}: MultiChipGroupProps<Value>): ReactElement {
  return (
    <ChipList label={label}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={String(value)}
          {...chipProps}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleOption(options, values, value))}
        />
      ))}
      {children}
    </ChipList>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that extends each chip to the touch size.
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - spacing.xs * 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
