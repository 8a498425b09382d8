import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import List from 'lucide-react-native/icons/list';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { listDefaultOffsets } from '../../domain/reminders/defaultOffsets';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import type { NotificationPermissionState } from '../../services/notifications';
import { Badge } from '../../ui/Badge';
import { FormSection } from '../../ui/FormSection';
import { ListRow } from '../../ui/ListRow';
import { usePreferences } from '../preferences/usePreferences';
import { PermissionBanner } from './PermissionBanner';
import { useReminderStatus } from './RemindersProvider';
import { usePermissionActions } from './usePermissionActions';
import { useUpcomingReminders } from './useUpcomingReminders';

export function NotificationSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const permission = useReminderStatus('permission');
  const hasReminders = (useReminderStatus('selection')?.reminders.length ?? 0) > 0;
  return (
    <FormSection label={t('reminders.settings.title')} banner={<PermissionBanner isReminderEnabled={hasReminders} />}>
      {permission !== null && <PermissionRows permission={permission} />}
      <DefaultRemindersRow />
      <UpcomingRemindersRow />
    </FormSection>
  );
}

function StatusBadge({ status }: { status: 'allowed' | 'partlyOff' | 'off' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`reminders.settings.${status}`)} tint={status === 'allowed' ? 'success' : 'warning'} />;
}

function PermissionRows({ permission }: { permission: NotificationPermissionState }): ReactElement {
  const { t } = useTranslation();
  const { allowNotifications, allowExactAlarms, openSettings } = usePermissionActions();
  const grantedStatus = permission.mutedChannels.length === 0 ? 'allowed' : 'partlyOff';
  const hasExactAlarms = permission.exactAlarms === 'granted';
  return (
    <>
      <ListRow
        icon={Bell}
        iconTint="red"
        title={t('reminders.settings.permission')}
        trailing={<StatusBadge status={permission.isGranted ? grantedStatus : 'off'} />}
        onPress={permission.canAskAgain ? allowNotifications : openSettings}
      />
      {permission.exactAlarms !== 'notRequired' && (
        <ListRow
          icon={Timer}
          iconTint="pink"
          title={t('reminders.settings.exactAlarms')}
          trailing={<StatusBadge status={hasExactAlarms ? 'allowed' : 'off'} />}
          onPress={hasExactAlarms ? openSettings : allowExactAlarms}
        />
      )}
    </>
  );
}

/** Shows the offset when there is only one, because several do not fit in the row. */
function DefaultRemindersRow(): ReactElement {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const offsetLabels = listDefaultOffsets(usePreferences()).map(format.offset);
  const singleOffsetLabel = offsetLabels[0] ?? t('common.off');
  return (
    <ListRow
      icon={AlarmClock}
      iconTint="orange"
      title={t('reminders.defaults.title')}
      value={
        offsetLabels.length > 1
          ? t('reminders.settings.offsetCount', { count: offsetLabels.length })
          : singleOffsetLabel
      }
      hasChevron
      onPress={() => navigation.navigate('DefaultReminders')}
    />
  );
}

function UpcomingRemindersRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminderCount = useUpcomingReminders().length;
  const hasMoreReminders = Boolean(useReminderStatus('selection')?.coverageNotice);
  const hasFailed = useReminderStatus('hasFailed');
  const countLabel = hasMoreReminders ? `${reminderCount}+` : `${reminderCount}`;
  return (
    <ListRow
      icon={List}
      iconTint="yellow"
      title={t('reminders.upcoming.title')}
      value={hasFailed ? undefined : countLabel}
      trailing={hasFailed && <StatusBadge status="failed" />}
      hasChevron
      onPress={() => navigation.navigate('UpcomingReminders')}
    />
  );
}
