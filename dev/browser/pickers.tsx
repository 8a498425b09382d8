import { useState, type ReactElement } from 'react';
import { PickerSheet } from '../../src/device/PickerSheet';
import { isDateInRange, isLocalDate, type LocalDate } from '../../src/domain/dates';
import { isTimeOfDay } from '../../src/domain/times';
import type { DatePickerProps, PickerProps, Pickers, TimePickerProps } from '../../src/services/pickers';
import { radius, spacing, typography } from '../../src/ui/theme/metrics';
import { useTheme } from '../../src/ui/theme/ThemeProvider';

type InputPickerProps<Value extends string> = PickerProps<Value> & {
  type: 'date' | 'time';
  min?: string;
  max?: string;
  isSelectable(text: string): text is Value;
};

function InputPicker<Value extends string>({
  title,
  value,
  onConfirm,
  onCancel,
  isSelectable,
  ...inputProps
}: InputPickerProps<Value>): ReactElement {
  const { scheme, colors } = useTheme();
  const [text, setText] = useState<string>(value);

  function confirmText(): void {
    if (isSelectable(text)) {
      onConfirm(text);
    }
  }

  return (
    <PickerSheet title={title} onDone={confirmText} onCancel={onCancel}>
      <input
        {...inputProps}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        onKeyUp={(event) => event.key === 'Enter' && confirmText()}
        style={{
          margin: spacing.lg,
          padding: spacing.lg,
          border: 0,
          borderRadius: radius.control,
          fontSize: typography.title.fontSize,
          colorScheme: scheme,
          color: isSelectable(text) ? colors.text : colors.danger,
          backgroundColor: colors.surfaceMuted,
        }}
      />
    </PickerSheet>
  );
}

function DatePicker({ minimumDate, maximumDate, ...props }: DatePickerProps): ReactElement {
  function isSelectable(text: string): text is LocalDate {
    return isLocalDate(text) && isDateInRange(text, { from: minimumDate ?? text, to: maximumDate ?? text });
  }
  return <InputPicker {...props} type="date" min={minimumDate} max={maximumDate} isSelectable={isSelectable} />;
}

function TimePicker(props: TimePickerProps): ReactElement {
  return <InputPicker {...props} type="time" isSelectable={isTimeOfDay} />;
}

export const browserPickers: Pickers = { DatePicker, TimePicker };
