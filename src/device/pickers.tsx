import { DateTimePicker, type DateTimePickerProps } from '@expo/ui/community/datetime-picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getEarlierDate, getLaterDate, type LocalDate } from '../domain/dates';
import {
  FIRST_MINUTE_OF_DAY,
  LAST_MINUTE_OF_DAY,
  toInstant,
  toLocalDate,
  toTimeOfDay,
  type TimeOfDay,
} from '../domain/times';
import { useLocalization } from '../i18n/I18nProvider';
import { useToday } from '../services/NowProvider';
import type { DatePickerProps, PickerProps, Pickers, TimePickerProps } from '../services/pickers';
import { useTheme } from '../ui/theme/ThemeProvider';
import { PickerSheet } from './PickerSheet';

/** The native date picker keeps the time of day of its value, and noon exists on every DST change. */
const NOON: TimeOfDay = '12:00';

type NativePickerProps = PickerProps<Date> & Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** The picker is always inline on iOS, where it takes the language and the hour cycle from the system. */
function IosPicker({ title, value, onConfirm, onCancel, ...pickerProps }: NativePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [selection, setSelection] = useState(value);
  return (
    <PickerSheet title={title} onDone={() => onConfirm(selection)} onCancel={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        themeVariant={scheme}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerSheet>
  );
}

function AndroidPicker({
  value,
  mode,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: NativePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { t, settings } = useLocalization();
  return (
    <DateTimePicker
      presentation="dialog"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      is24Hour={settings.uses24HourClock}
      themeVariant={scheme}
      accentColor={colors.accent}
      positiveButton={{ label: t('common.ok') }}
      negativeButton={{ label: t('common.cancel') }}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
      style={styles.dialogHost}
    />
  );
}

const NativePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

function toDate(date: LocalDate, time: TimeOfDay): Date {
  return new Date(toInstant(date, time));
}

/** A value outside the limits opens at the nearest limit, so that confirming never returns a disallowed date. */
function DatePicker({ value, minimumDate, maximumDate, onConfirm, ...props }: DatePickerProps): ReactElement {
  const notBeforeMinimum = getLaterDate(value, minimumDate ?? value);
  const initialDate = getEarlierDate(notBeforeMinimum, maximumDate ?? notBeforeMinimum);
  return (
    <NativePicker
      {...props}
      mode="date"
      value={toDate(initialDate, NOON)}
      minimumDate={minimumDate && toDate(minimumDate, FIRST_MINUTE_OF_DAY)}
      maximumDate={maximumDate && toDate(maximumDate, LAST_MINUTE_OF_DAY)}
      onConfirm={(date) => onConfirm(toLocalDate(date.getTime()))}
    />
  );
}

function TimePicker({ value, onConfirm, ...props }: TimePickerProps): ReactElement {
  const today = useToday();
  return (
    <NativePicker
      {...props}
      mode="time"
      value={toDate(today, value)}
      onConfirm={(date) => onConfirm(toTimeOfDay(date.getTime()))}
    />
  );
}

export const devicePickers: Pickers = { DatePicker, TimePicker };

const styles = StyleSheet.create({ dialogHost: { position: 'absolute' } });
