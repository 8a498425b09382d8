import type { FlashListRef } from '@shopify/flash-list';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { loadAgenda } from '../../database/agenda';
import { toSingleDateRange, type LocalDate } from '../../domain/dates';
import { listDayItems, type DayItem } from '../../domain/agenda/dayItems';
import { useTranslation } from '../../i18n/I18nProvider';
import { ListRow } from '../../ui/ListRow';
import { RecyclingList } from '../../ui/RecyclingList';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { FAB_CLEARANCE, radius, spacing } from '../../ui/theme/metrics';
import { SessionRow } from '../sessions/SessionRow';
import { DayHeader } from './DayHeader';
import { DeadlineRow } from './DeadlineRow';
import { PlanRow } from './PlanRow';

function DayItemRow({ item, date }: { item: DayItem; date: LocalDate }): ReactElement {
  if (item.kind === 'session') return <SessionRow session={item.session} />;
  if (item.kind === 'assignment') return <DeadlineRow assignment={item.assignment} />;
  return <PlanRow plan={item.plan} date={date} />;
}

/** The selected day's classes, deadlines and plans. The header scrolls with them, to leave room on a small phone. */
export function DayPanel({ date, onAddPlan }: { date: LocalDate; onAddPlan: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const agenda = useDatabaseQuery(['dayAgenda', date], (database) => loadAgenda(database, toSingleDateRange(date)));
  const listRef = useRef<FlashListRef<DayItem>>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [date]);

  return (
    <View style={styles.panel}>
      <RecyclingList
        ref={listRef}
        data={listDayItems(agenda, date)}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <DayItemRow item={item} date={date} />}
        ListHeaderComponent={<DayHeader date={date} agenda={agenda} />}
        ListEmptyComponent={
          <ListRow
            icon={CalendarPlus}
            iconTint="accent"
            title={t('plans.day.emptyTitle')}
            subtitle={t('plans.day.emptyAction')}
            onPress={onAddPlan}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.xs, paddingBottom: FAB_CLEARANCE },
}));
