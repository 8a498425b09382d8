import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import { isLocalDate } from '../../src/domain/dates';
import { isTimeOfDay } from '../../src/domain/times';
import type { DatePickerProps, PickerProps, Pickers, TimePickerProps } from '../../src/services/pickers';

export const PICKER_LABELS = { value: 'Picker value', confirm: 'Confirm picker', cancel: 'Cancel picker' };

type FakePickerProps<Value> = PickerProps<Value> & { isSelectable(text: string): boolean };

function FakePicker<Value extends string>({ title, value, isSelectable, onConfirm, onCancel }: FakePickerProps<Value>) {
  const [text, setText] = useState<string>(value);

  function confirmValue() {
    if (!isSelectable(text)) {
      throw new RangeError(`The picker "${title}" does not offer the value "${text}"`);
    }
    onConfirm(text as Value);
  }

  return (
    <View>
      <TextInput aria-label={PICKER_LABELS.value} value={text} onChangeText={setText} />
      <Pressable role="button" onPress={confirmValue}>
        <Text>{PICKER_LABELS.confirm}</Text>
      </Pressable>
      <Pressable role="button" onPress={onCancel}>
        <Text>{PICKER_LABELS.cancel}</Text>
      </Pressable>
    </View>
  );
}

function DatePicker({ minimumDate, maximumDate, ...props }: DatePickerProps) {
  function isSelectable(text: string) {
    return isLocalDate(text) && text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  }
  return <FakePicker {...props} isSelectable={isSelectable} />;
}

function TimePicker(props: TimePickerProps) {
  return <FakePicker {...props} isSelectable={isTimeOfDay} />;
}

export const fakePickers: Pickers = { DatePicker, TimePicker };
