import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { getMonthsDateRange, MONTHS_PER_YEAR, toMonthNumber } from '../../domain/agenda/months';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme/metrics';
import { useWeekStart } from '../preferences/usePreferences';
import { MonthList, type MonthListHandle } from './calendar/MonthList';
import { MonthTitle } from './calendar/MonthTitle';
import { useMonthMarkers } from './calendar/useMonthMarkers';
import { WeekdayHeader } from './calendar/WeekdayHeader';
import { DayPanel } from './DayPanel';

const SCROLLABLE_MONTH_COUNT_EACH_WAY = 10 * MONTHS_PER_YEAR;

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const weekStart = useWeekStart();
  const monthListRef = useRef<MonthListHandle>(null);
  const [initialMonth] = useState(toMonthNumber(today));
  const [visibleMonth, setVisibleMonth] = useState(initialMonth);
  // While this is null, the selection follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const markers = useMonthMarkers(visibleMonth);

  const selectedDate = chosenDate ?? today;
  const firstMonth = initialMonth - SCROLLABLE_MONTH_COUNT_EACH_WAY;
  const lastMonth = initialMonth + SCROLLABLE_MONTH_COUNT_EACH_WAY;

  function goToDate(date: LocalDate): void {
    setChosenDate(date === today ? null : date);
    monthListRef.current?.scrollToMonth(toMonthNumber(date));
  }

  function addPlan(): void {
    navigation.navigate('PlanEdit', { kind: 'create', date: selectedDate });
  }

  return (
    <Screen
      title={
        <MonthTitle
          month={visibleMonth}
          selectedDate={selectedDate}
          range={getMonthsDateRange(firstMonth, lastMonth)}
          onMonthChange={(month) => monthListRef.current?.scrollToMonth(month)}
          onDateChange={goToDate}
        />
      }
      actions={<Badge label={t('common.today')} tint="accent" onPress={() => goToDate(today)} />}
      fab={{ label: t('plans.add'), onPress: addPlan }}
      isScrollable={false}
    >
      <View style={styles.calendar}>
        <WeekdayHeader weekStart={weekStart} />
        <MonthList
          ref={monthListRef}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          visibleMonth={visibleMonth}
          onVisibleMonthChange={setVisibleMonth}
          markers={markers}
          selectedDate={selectedDate}
          onSelectDate={setChosenDate}
          today={today}
          weekStart={weekStart}
        />
      </View>
      <DayPanel date={selectedDate} onAddPlan={addPlan} />
    </Screen>
  );
}

const styles = StyleSheet.create({ calendar: { paddingBottom: spacing.xs } });
