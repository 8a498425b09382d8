import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { getDateParts, type LocalDate, type Weekday } from '../../../domain/dates';
import type { MarkersByMonth } from '../../../domain/agenda/dayMarkers';
import { listMonths, toMonthNumber, type MonthNumber } from '../../../domain/agenda/months';
import { useTranslation } from '../../../i18n/I18nProvider';
import { Month } from './Month';
import { MONTH_HEIGHT } from './monthGeometry';
import { useDayDescription } from './useDayDescription';
import { useDayStyles } from './useDayStyles';

export type MonthListHandle = { scrollToMonth(month: MonthNumber): void };

type MonthListProps = {
  ref?: Ref<MonthListHandle>;
  /** Both limits are inclusive and must not change. */
  firstMonth: MonthNumber;
  lastMonth: MonthNumber;
  /** The list opens at this month. Afterwards, pass the value that `onVisibleMonthChange` reports. */
  visibleMonth: MonthNumber;
  onVisibleMonthChange: (month: MonthNumber) => void;
  /** Needs the months within `OVERSCAN_MONTH_COUNT` of `visibleMonth`. */
  markers: MarkersByMonth;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  today: LocalDate;
  weekStart: Weekday;
};

/** The number of months mounted on each side of the visible one. */
export const OVERSCAN_MONTH_COUNT = 2;

const MOUNTED_MONTH_COUNT = OVERSCAN_MONTH_COUNT * 2 + 1;

function getViewKey(month: MonthNumber): number {
  return month % MOUNTED_MONTH_COUNT;
}

function findDayInMonth(date: LocalDate, month: MonthNumber): number | null {
  return toMonthNumber(date) === month ? getDateParts(date).day : null;
}

/**
 * Mounts five months and reuses their views as it scrolls. FlatList mounts new items in delayed batches, which shows
 * blank months during a fling, and FlashList cannot open at a far index without measuring.
 */
export function MonthList({
  ref,
  firstMonth,
  lastMonth,
  visibleMonth,
  onVisibleMonthChange,
  markers,
  selectedDate,
  onSelectDate,
  today,
  weekStart,
}: MonthListProps): ReactElement {
  const { t } = useTranslation();
  const dayStyles = useDayStyles();
  const describeDay = useDayDescription(today);
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const getOffset = (month: MonthNumber): number => (month - firstMonth) * MONTH_HEIGHT;
  const [initialOffset] = useState({ x: 0, y: getOffset(visibleMonth) });

  function reportMonth(month: MonthNumber): void {
    onVisibleMonthChange(Math.min(Math.max(month, firstMonth), lastMonth));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    reportMonth(firstMonth + Math.round(nativeEvent.contentOffset.y / MONTH_HEIGHT));
  }

  useImperativeHandle(ref, () => ({
    scrollToMonth(month) {
      reportMonth(month);
      scrollViewRef.current?.scrollTo({ y: getOffset(month), animated: false });
    },
  }));

  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ ...initialOffset, animated: false });
  }, [initialOffset]);

  // With the keys in a constant order, a scroll moves no view within its parent.
  const mountedMonths = listMonths(
    Math.max(visibleMonth - OVERSCAN_MONTH_COUNT, firstMonth),
    Math.min(visibleMonth + OVERSCAN_MONTH_COUNT, lastMonth),
  ).sort((first, second) => getViewKey(first) - getViewKey(second));

  return (
    <ScrollView
      ref={scrollViewRef}
      // ScrollView does not translate aria-label.
      accessibilityLabel={t('plans.calendar.months')}
      contentOffset={initialOffset}
      snapToInterval={MONTH_HEIGHT}
      decelerationRate="fast"
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.list}
      contentContainerStyle={{ height: getOffset(lastMonth + 1) }}
    >
      {mountedMonths.map((month) => (
        // Hiding the other months lets a screen reader move on from the last day to the day's list.
        <View
          key={getViewKey(month)}
          aria-hidden={month !== visibleMonth}
          collapsable={false}
          style={[styles.item, { top: getOffset(month) }]}
        >
          <Month
            month={month}
            weekStart={weekStart}
            width={width}
            masks={markers[month]}
            selectedDay={findDayInMonth(selectedDate, month)}
            currentDay={findDayInMonth(today, month)}
            dayStyles={dayStyles}
            describeDay={describeDay}
            onSelectDate={onSelectDate}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { height: MONTH_HEIGHT, flexGrow: 0, flexShrink: 0 },
  item: { position: 'absolute', left: 0, right: 0 },
});
