import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DateRange, LocalDate } from '../../../domain/dates';
import { getDateInMonth, toMonthNumber, type MonthNumber } from '../../../domain/agenda/months';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useServices } from '../../../services/ServicesProvider';
import { PressableOpacity } from '../../../ui/PressableOpacity';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { usePickerState } from '../../../ui/usePickerState';

type MonthTitleProps = {
  month: MonthNumber;
  selectedDate: LocalDate;
  range: DateRange;
  onMonthChange: (month: MonthNumber) => void;
  onDateChange: (date: LocalDate) => void;
};

/** Below this window width at the normal text size, "September 2025" does not fit beside the Today button. */
const MIN_LARGE_TITLE_WINDOW_WIDTH = 375;

/** Opens a date picker. Its accessibility actions replace scrolling. */
export function MonthTitle({ month, selectedDate, range, onMonthChange, onDateChange }: MonthTitleProps): ReactElement {
  const { t, format } = useLocalization();
  const { DatePicker } = useServices().pickers;
  const { isOpen, openPicker, pickerHandlers } = usePickerState(onDateChange);
  const { width, fontScale } = useWindowDimensions();
  const textProps = {
    variant: width / fontScale < MIN_LARGE_TITLE_WINDOW_WIDTH ? 'title' : 'largeTitle',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  const firstDate = getDateInMonth(month, 1);
  const title = format.monthYear(firstDate);
  const year = format.year(firstDate);
  const [textBeforeYear, textAfterYear] = title.split(year);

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
        onPress={openPicker}
        style={styles.target}
      >
        <Text {...textProps} numberOfLines={1} adjustsFontSizeToFit>
          {textBeforeYear}
          {textAfterYear !== undefined && (
            <Text {...textProps} weight="regular" tone="secondary">
              {year}
            </Text>
          )}
          {textAfterYear}
        </Text>
      </PressableOpacity>
      {isOpen && (
        <DatePicker
          title={t('plans.calendar.goToDate')}
          value={toMonthNumber(selectedDate) === month ? selectedDate : firstDate}
          minimumDate={range.from}
          maximumDate={range.to}
          {...pickerHandlers}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
