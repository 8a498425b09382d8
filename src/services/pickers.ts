import type { ComponentType } from 'react';
import type { LocalDate } from '../domain/dates';
import type { TimeOfDay } from '../domain/times';

export type PickerProps<Value> = {
  title: string;
  /** The selection when the picker opens. */
  value: Value;
  onConfirm(value: Value): void;
  onCancel(): void;
};

/** Both limits are inclusive. */
export type DatePickerProps = PickerProps<LocalDate> & { minimumDate?: LocalDate; maximumDate?: LocalDate };

export type TimePickerProps = PickerProps<TimeOfDay>;

/**
 * A picker opens when it mounts and takes no space in the layout; unmount it in `onConfirm` and `onCancel`.
 * They are components because iOS presents a sheet from the screen that contains it, which may itself be a modal.
 * Each one reads the theme, the language and the hour cycle itself.
 */
export type Pickers = {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
