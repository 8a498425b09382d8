import { memo, type ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

import type { LocalDate } from '../../../domain/dates';

type DayCellProps = {
  date: LocalDate;
  day: number;
  label: string;
  isSelected: boolean;
  style: StyleProp<TextStyle>;
  onSelect: (date: LocalDate) => void;
  onPressedDayChange: (day: number | null) => void;
};

/** A day is a single view. Its month draws the markers and the selected and pressed circles behind it. */
export const DayCell = memo(function DayCell({
  date,
  day,
  label,
  isSelected,
  style,
  onSelect,
  onPressedDayChange,
}: DayCellProps): ReactElement {
  return (
    <Text
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      allowFontScaling={false}
      suppressHighlighting
      onPress={() => onSelect(date)}
      onPressIn={() => onPressedDayChange(day)}
      onPressOut={() => onPressedDayChange(null)}
      style={style}
    >
      {day}
    </Text>
  );
});
