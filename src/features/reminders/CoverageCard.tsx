import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { useServices } from '../../services/ServicesProvider';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useReminderReconciler, useReminderStatus } from './RemindersProvider';

/** Says until when reminders arrive without the app being opened. It renders nothing while the permission is off. */
export function CoverageCard({ hasReminders }: { hasReminders: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { toast } = useServices();
  const reconciler = useReminderReconciler();
  const permission = useReminderStatus('permission');
  const hasFailed = useReminderStatus('hasFailed');

  function sendTestNotification(): void {
    reconciler.sendTestNotification().catch(() => toast.showError(t('reminders.upcoming.testFailed')));
  }

  if (hasFailed) {
    return (
      <Banner
        icon={TriangleAlert}
        tint="danger"
        title={t('reminders.upcoming.failedTitle')}
        message={t('reminders.upcoming.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => void reconciler.reconcileWithSystem() }}
      />
    );
  }
  if (!permission?.isGranted) return null;
  return (
    <Card>
      {hasReminders && <CoverageRow />}
      <ListRow
        icon={BellRing}
        iconTint="accent"
        tone="accent"
        title={t('reminders.upcoming.sendTest')}
        onPress={sendTestNotification}
      />
    </Card>
  );
}

function CoverageRow(): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const notice = useReminderStatus('selection')?.coverageNotice;
  const texts = notice
    ? {
        title: t('reminders.upcoming.coveredUntil', { when: format.dateTime(notice.fireAt, today) }),
        subtitle: t('reminders.upcoming.coveredUntilMessage'),
      }
    : { title: t('reminders.upcoming.allCovered'), subtitle: t('reminders.upcoming.allCoveredMessage') };
  return <ListRow icon={CalendarCheck} iconTint="green" {...texts} />;
}
