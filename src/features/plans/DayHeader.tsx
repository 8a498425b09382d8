import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Agenda } from '../../domain/agenda/agenda';
import type { LocalDate } from '../../domain/dates';
import type { Translate } from '../../i18n/catalog';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { CARD_PADDING, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../ui/theme/metrics';
import { describeDay } from '../timetables/describeDay';
import { useDayMenu } from '../timetables/useDayMenu';
import { useTimetableSummaries } from '../timetables/useTimetables';

function describeCounts(t: Translate, { sessions, assignments, plans }: Agenda): string {
  const counts = [
    ['sessionCount', sessions.filter((session) => !session.isCancelled).length],
    ['deadlineCount', assignments.length],
    ['planCount', plans.length],
  ] as const;
  return joinDetails(counts.map(([key, count]) => count > 0 && t(`plans.day.${key}`, { count })));
}

export function DayHeader({ date, agenda }: { date: LocalDate; agenda: Agenda }): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const today = useToday();
  const showDayMenu = useDayMenu();
  const hasTimetable = useTimetableSummaries().length > 0;
  const dayLabel = describeDay(localization, { holiday: agenda.holidays[0], substituteDay: agenda.substituteDays[0] });

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
          {format.longDate(date, today)}
        </Text>
        <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
          {describeCounts(t, agenda)}
        </Text>
        {dayLabel !== null && (
          <Text variant="label" tone="warning" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.dayLabel}>
            {dayLabel}
          </Text>
        )}
      </View>
      {hasTimetable && (
        <IconButton
          icon={Ellipsis}
          label={t('plans.day.menu')}
          variant="plain"
          color="textSecondary"
          onPress={() => showDayMenu(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: 11,
    paddingBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: { flexShrink: 1 },
  dayLabel: { width: '100%' },
});
