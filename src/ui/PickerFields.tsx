import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { LocalDate } from '../domain/dates';
import type { TimeOfDay } from '../domain/times';
import { useFormat, useTranslation } from '../i18n/I18nProvider';
import { useToday } from '../services/NowProvider';
import { useServices } from '../services/ServicesProvider';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';

type PickerButtonProps = { label: string; valueLabel: string | null; onPress: () => void };

function PickerButton({ label, valueLabel, onPress }: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = valueLabel ?? t('common.notSet');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <PressableOpacity aria-label={label} aria-valuetext={text} onPress={handlePress} style={styles.target}>
      <View style={styles.button}>
        <Text tone={valueLabel === null ? 'secondary' : 'primary'} isTabular>
          {text}
        </Text>
      </View>
    </PressableOpacity>
  );
}

export type DateFieldProps = {
  /** The accessible name and the picker's title. */
  label: string;
  /** The picker opens at today when this is null. */
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  hasWeekday?: boolean;
};

export function DateField({ label, value, onChange, hasWeekday = true, ...limits }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices().pickers;
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatDate = hasWeekday ? format.weekdayDate : format.shortDate;

  function handleConfirm(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <PickerButton label={label} valueLabel={value && formatDate(value, today)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          {...limits}
          title={label}
          value={value ?? today}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

type TimeFieldProps = { label: string; value: TimeOfDay; onChange: (time: TimeOfDay) => void };

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { TimePicker } = useServices().pickers;
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(time: TimeOfDay): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <View>
      <PickerButton label={label} valueLabel={format.time(value)} onPress={() => setIsOpen(true)} />
      {isOpen && <TimePicker title={label} value={value} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { paddingVertical: spacing.xs },
  button: {
    minHeight: MIN_TOUCH_SIZE - spacing.xs * 2,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: radius.cell,
    backgroundColor: colors.surfaceMuted,
  },
}));
