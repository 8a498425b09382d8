import { useMemo } from 'react';
import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

import type { WeekCount } from '../../../domain/agenda/months';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { typography } from '../../../ui/theme/metrics';
import { DAY_CIRCLE_SIZE, DAY_PADDING_TOP, MONTH_HEIGHT } from './monthGeometry';

export type DayTone = 'weekday' | 'weekend' | 'holiday' | 'today' | 'selected';

export type DayStyles = Record<WeekCount, Record<DayTone, StyleProp<TextStyle>>>;

/** The largest scale at which two bold digits fit in the circle. */
const MAX_DAY_FONT_SCALE = 1.25;

/** The font size follows the phone's setting while the line height stays fixed, so the number stays in its circle. */
export function useDayStyles(): DayStyles {
  const styles = useStyles();
  const fontSize = typography.body.fontSize * Math.min(useWindowDimensions().fontScale, MAX_DAY_FONT_SCALE);

  return useMemo(() => {
    function buildStyles(weekCount: WeekCount): DayStyles[WeekCount] {
      const size = { fontSize, paddingBottom: MONTH_HEIGHT / weekCount - DAY_PADDING_TOP - DAY_CIRCLE_SIZE };
      return {
        weekday: [styles.day, styles.weekday, size],
        weekend: [styles.day, styles.weekend, size],
        holiday: [styles.day, styles.holiday, size],
        today: [styles.day, styles.today, size],
        selected: [styles.day, styles.selected, size],
      };
    }
    return { 4: buildStyles(4), 5: buildStyles(5), 6: buildStyles(6) };
  }, [styles, fontSize]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    // One seventh, rounded down so that the sum cannot wrap the last column.
    width: '14.28%',
    paddingTop: DAY_PADDING_TOP,
    lineHeight: DAY_CIRCLE_SIZE,
    textAlign: 'center',
    fontWeight: '500',
  },
  weekday: { color: colors.text },
  weekend: { color: colors.textSecondary },
  holiday: { color: colors.warning },
  today: { color: colors.accent, fontWeight: '700' },
  selected: { color: colors.onAccent, fontWeight: '700' },
}));
