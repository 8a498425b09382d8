import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDateParts, getWeekday } from '../../domain/dates';
import { useLocalization } from '../../i18n/I18nProvider';
import { PressableOpacity } from '../../ui/PressableOpacity';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { describeDay } from '../timetables/describeDay';
import { CellText } from './CellText';
import { fitText } from './fitText';
import { CELL_GAP, MIN_FONT_SIZE, SMALL_FONT_SIZE } from './gridMetrics';
import type { GridColumn } from './layOutGrid';
import { useGridFontScale } from './useGridFontScale';

const WEEKDAY_FONT_SIZE = 11;
const DAY_FONT_SIZE = 16;

type DayHeaderProps = { column: GridColumn; isToday: boolean; onPress: () => void };

export function DayHeader({ column: { day, width }, isToday, onPress }: DayHeaderProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const localization = useLocalization();
  const { t, format } = localization;
  const fontScale = useGridFontScale();
  const note = describeDay(localization, day);
  const noteTint = day.substituteDay ? tints.warning : tints.neutral;
  const noteWidth = width - CELL_GAP - 2 * spacing.xxs;
  const fittedNote = note === null ? null : fitText(note, noteWidth, MIN_FONT_SIZE, SMALL_FONT_SIZE * fontScale);
  const labelParts = [format.longDate(day.date), isToday ? t('common.today') : null, note];

  return (
    <PressableOpacity
      aria-label={format.compactList(labelParts.filter((part) => part !== null))}
      accessibilityHint={t('grid.dayHint')}
      onPress={onPress}
      style={[styles.header, { width }]}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <CellText fontSize={WEEKDAY_FONT_SIZE * fontScale} tone={isToday ? 'onAccent' : 'secondary'} numberOfLines={1}>
          {format.weekday(getWeekday(day.date), 'short')}
        </CellText>
        <CellText fontSize={DAY_FONT_SIZE * fontScale} tone={isToday ? 'onAccent' : 'primary'}>
          {getDateParts(day.date).day}
        </CellText>
      </View>
      {fittedNote && (
        <View style={[styles.note, { backgroundColor: noteTint.fill }]}>
          <CellText fontSize={fittedNote.fontSize} color={noteTint.text} numberOfLines={3} isCentered>
            {fittedNote.text}
          </CellText>
        </View>
      )}
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: CELL_GAP, paddingRight: CELL_GAP },
  date: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.accent },
  note: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: CELL_GAP,
    borderRadius: spacing.sm,
  },
}));
