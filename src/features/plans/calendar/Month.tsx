import { memo, useMemo, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { DAYS_PER_WEEK, toWeekday, WEEKEND_DAYS, type LocalDate, type Weekday } from '../../../domain/dates';
import { hasMarker, type MarkerMask } from '../../../domain/agenda/dayMarkers';
import { getDateInMonth, getMonthLayout, type MonthNumber } from '../../../domain/agenda/months';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { DayCell } from './DayCell';
import { DAY_CIRCLE_SIZE, getDayCenter, MONTH_HEIGHT } from './monthGeometry';
import { MonthMarkers } from './MonthMarkers';
import type { DescribeCalendarDay } from './useDayDescription';
import type { DayStyles, DayTone } from './useDayStyles';

type MonthProps = {
  month: MonthNumber;
  weekStart: Weekday;
  width: number;
  masks: readonly MarkerMask[] | undefined;
  /** Each is null unless it lies in `month`, so a change renders only the months that it affects. */
  selectedDay: number | null;
  currentDay: number | null;
  dayStyles: DayStyles;
  describeDay: DescribeCalendarDay;
  onSelectDate: (date: LocalDate) => void;
};

export const Month = memo(function Month({
  month,
  weekStart,
  width,
  masks,
  selectedDay,
  currentDay,
  dayStyles,
  describeDay,
  onSelectDate,
}: MonthProps): ReactElement {
  const styles = useStyles();
  const [pressedDay, setPressedDay] = useState<number | null>(null);
  const layout = useMemo(() => getMonthLayout(month, weekStart), [month, weekStart]);

  function getTone(day: number, mask: MarkerMask): DayTone {
    if (day === selectedDay) return 'selected';
    if (day === currentDay) return 'today';
    if (hasMarker(mask, 'holiday')) return 'holiday';
    return WEEKEND_DAYS.includes(toWeekday(weekStart + layout.firstColumn + day - 1)) ? 'weekend' : 'weekday';
  }

  function renderCircle(day: number | null, style: ViewStyle): ReactElement | null {
    return day === null ? null : <View style={[styles.circle, style, getDayCenter(layout, day, width)]} />;
  }

  function renderDay(day: number): ReactElement {
    const date = getDateInMonth(month, day);
    const mask = masks?.[day - 1] ?? 0;
    return (
      <DayCell
        key={day}
        date={date}
        day={day}
        label={describeDay(date, mask)}
        isSelected={day === selectedDay}
        style={dayStyles[layout.weekCount][getTone(day, mask)]}
        onSelect={onSelectDate}
        onPressedDayChange={setPressedDay}
      />
    );
  }

  return (
    <View style={styles.month}>
      {masks && <MonthMarkers masks={masks} layout={layout} width={width} />}
      {renderCircle(currentDay, styles.currentCircle)}
      {renderCircle(pressedDay, styles.pressedCircle)}
      {renderCircle(selectedDay, styles.selectedCircle)}
      <View style={{ width: `${(layout.firstColumn * 100) / DAYS_PER_WEEK}%` }} />
      {Array.from({ length: layout.dayCount }, (_value, index) => renderDay(index + 1))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  month: { height: MONTH_HEIGHT, flexDirection: 'row', flexWrap: 'wrap' },
  circle: {
    position: 'absolute',
    width: DAY_CIRCLE_SIZE,
    height: DAY_CIRCLE_SIZE,
    marginLeft: -DAY_CIRCLE_SIZE / 2,
    marginTop: -DAY_CIRCLE_SIZE / 2,
    borderRadius: DAY_CIRCLE_SIZE / 2,
  },
  currentCircle: { backgroundColor: colors.accentMuted },
  pressedCircle: { backgroundColor: colors.separator },
  selectedCircle: { backgroundColor: colors.accent },
}));
