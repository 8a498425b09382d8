import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sumCredits, type GridWeek } from '../../domain/timetables/gridWeek';
import type { Timetable } from '../../domain/model';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/metrics';

type WeekSummaryProps = { timetable: Timetable; week: GridWeek; onWeekChange: (weekCount: number) => void };

/** "Week 6 · 12–16 May · 18 credits". For screen readers it is an adjustable control that replaces the swipe. */
export function WeekSummary({ timetable, week, onWeekChange }: WeekSummaryProps): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const credits = sumCredits(timetable.courses);
  const { weekNumber } = week;
  const weekLabel = weekNumber === null ? t('grid.outsideTerm') : t('grid.weekNumber', { weekNumber });
  const summary = joinDetails([
    timetable.term === null ? null : weekLabel,
    format.dateRange(week.range, today),
    credits === 0 ? null : t('grid.credits', { count: credits }),
  ]);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('grid.week')}
      aria-valuetext={summary}
      accessibilityActions={[
        { name: 'increment', label: t('grid.nextWeek') },
        { name: 'decrement', label: t('grid.previousWeek') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onWeekChange(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <Text variant="footnote" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {summary}
      </Text>
    </View>
  );
}
