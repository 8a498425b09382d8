import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { groupBy } from '../../domain/collections';
import { toLocalDate } from '../../domain/times';
import { useLocalization } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CoverageCard } from './CoverageCard';
import { PermissionBanner } from './PermissionBanner';
import { UpcomingReminderRow } from './UpcomingReminderRow';
import { useUpcomingReminders } from './useUpcomingReminders';

/** The list is not virtualized, because the cap bounds it at 60 rows. */
export function UpcomingRemindersScreen({ navigation }: ScreenProps<'UpcomingReminders'>): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const reminders = useUpcomingReminders();
  const remindersByDate = groupBy(reminders, ({ fireAt }) => toLocalDate(fireAt));

  return (
    <Screen>
      <PermissionBanner isReminderEnabled />
      <CoverageCard hasReminders={reminders.length > 0} />
      {reminders.length === 0 && (
        <EmptyState
          icon={Bell}
          tint="yellow"
          title={t('reminders.upcoming.emptyTitle')}
          message={t('reminders.upcoming.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('reminders.upcoming.emptyAction')}
            onPress={() => navigation.navigate('DefaultReminders')}
          />
        </EmptyState>
      )}
      {[...remindersByDate].map(([date, dateReminders]) => (
        <Section key={date} title={format.relativeDay(date, today)}>
          <Card>
            {dateReminders.map((reminder) => (
              <UpcomingReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
