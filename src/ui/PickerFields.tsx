import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../domain/dates';
import type { TimeOfDay } from '../domain/times';
import { useFormat, useTranslation } from '../i18n/I18nProvider';
import { useToday } from '../services/NowProvider';
import { useServices } from '../services/ServicesProvider';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';
import { usePickerState } from './usePickerState';

type PickerButtonProps = { label: string; valueLabel: string | null; onPress: () => void };

function PickerButton({ label, valueLabel, onPress }: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = valueLabel ?? t('common.notSet');

  return (
    <PressableOpacity aria-label={label} aria-valuetext={text} onPress={onPress} style={styles.target}>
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
  const { isOpen, openPicker, pickerHandlers } = usePickerState(onChange);
  const formatDate = hasWeekday ? format.weekdayDate : format.shortDate;

  return (
    <View>
      <PickerButton label={label} valueLabel={value && formatDate(value, today)} onPress={openPicker} />
      {isOpen && <DatePicker {...limits} title={label} value={value ?? today} {...pickerHandlers} />}
    </View>
  );
}

type TimeFieldProps = { label: string; value: TimeOfDay; onChange: (time: TimeOfDay) => void };

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { TimePicker } = useServices().pickers;
  const format = useFormat();
  const { isOpen, openPicker, pickerHandlers } = usePickerState(onChange);

  return (
    <View>
      <PickerButton label={label} valueLabel={format.time(value)} onPress={openPicker} />
      {isOpen && <TimePicker title={label} value={value} {...pickerHandlers} />}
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
