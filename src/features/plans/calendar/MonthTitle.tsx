import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateRange, LocalDate } from '../../../domain/dates';
import { getDateInMonth, toMonthNumber, type MonthNumber } from '../../../domain/months';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useServices } from '../../../services/ServicesProvider';
import { PressableOpacity } from '../../../ui/PressableOpacity';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';

type MonthTitleProps = {
  month: MonthNumber;
  selectedDate: LocalDate;
  range: DateRange;
  onMonthChange: (month: MonthNumber) => void;
  onDateChange: (date: LocalDate) => void;
};

/** Opens a date picker. Its accessibility actions replace scrolling. */
export function MonthTitle({ month, selectedDate, range, onMonthChange, onDateChange }: MonthTitleProps): ReactElement {
  const { t, format } = useLocalization();
  const { DatePicker } = useServices().pickers;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstDate = getDateInMonth(month, 1);
  const title = format.monthYear(firstDate);
  const year = format.year(firstDate);
  const [textBeforeYear, textAfterYear] = title.split(year);

  function handleConfirm(date: LocalDate): void {
    setIsPickerOpen(false);
    onDateChange(date);
  }

  return (
    <>
      <PressableOpacity
        aria-label={title}
        accessibilityHint={t('plans.calendar.goToDate')}
        accessibilityActions={[
          { name: 'nextMonth', label: t('plans.calendar.nextMonth') },
          { name: 'previousMonth', label: t('plans.calendar.previousMonth') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMonthChange(nativeEvent.actionName === 'nextMonth' ? month + 1 : month - 1)
        }
        onPress={() => setIsPickerOpen(true)}
        style={styles.target}
      >
        <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
          {textBeforeYear}
          {textAfterYear !== undefined && (
            <Text variant="largeTitle" weight="regular" tone="secondary">
              {year}
            </Text>
          )}
          {textAfterYear}
        </Text>
      </PressableOpacity>
      {isPickerOpen && (
        <DatePicker
          title={t('plans.calendar.goToDate')}
          value={toMonthNumber(selectedDate) === month ? selectedDate : firstDate}
          minimumDate={range.from}
          maximumDate={range.to}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
