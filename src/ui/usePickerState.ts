import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { PickerProps } from '../services/pickers';

type PickerState<Value> = {
  /** Mount the picker while this is true. */
  isOpen: boolean;
  openPicker: () => void;
  /** Both close the picker. */
  pickerHandlers: Pick<PickerProps<Value>, 'onConfirm' | 'onCancel'>;
};

export function usePickerState<Value>(onConfirm: (value: Value) => void): PickerState<Value> {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(value: Value): void {
    setIsOpen(false);
    onConfirm(value);
  }

  return { isOpen, openPicker, pickerHandlers: { onConfirm: handleConfirm, onCancel: () => setIsOpen(false) } };
}
