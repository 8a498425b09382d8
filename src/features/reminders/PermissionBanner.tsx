import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';

import type { ReminderOwnerType } from '../../domain/model';
import { useLocalization } from '../../i18n/I18nProvider';
import { Banner } from '../../ui/Banner';
import { useReminderStatus } from './RemindersProvider';
import { usePermissionActions } from './usePermissionActions';

type PermissionBannerProps = {
  isReminderEnabled: boolean;
  /** Ignores the muted Android channels of other owner types. */
  ownerType?: ReminderOwnerType;
};

/** Names the most serious reason why a reminder would not arrive on time, and renders nothing when there is none. */
export function PermissionBanner({ isReminderEnabled, ownerType }: PermissionBannerProps): ReactElement | null {
  const { t, format } = useLocalization();
  const permission = useReminderStatus('permission');
  const { allowNotifications, allowExactAlarms, openSettings } = usePermissionActions();
  if (!isReminderEnabled || permission === null) return null;

  const settingsAction = { label: t('reminders.permission.openSettings'), onPress: openSettings };
  if (!permission.isGranted) {
    const promptAction = { label: t('reminders.permission.allow'), onPress: allowNotifications };
    return (
      <Banner
        icon={BellOff}
        title={t('reminders.permission.offTitle')}
        message={t('reminders.permission.offMessage')}
        action={permission.canAskAgain ? promptAction : settingsAction}
      />
    );
  }

  const mutedChannels = permission.mutedChannels.filter((channel) => ownerType === undefined || channel === ownerType);
  if (mutedChannels.length > 0) {
    const channels = format.list(mutedChannels.map((channel) => t(`reminders.ownerTypes.${channel}`)));
    return (
      <Banner
        icon={BellOff}
        title={t('reminders.permission.mutedTitle', { channels })}
        message={t('reminders.permission.offMessage')}
        action={settingsAction}
      />
    );
  }

  if (permission.exactAlarms === 'denied') {
    return (
      <Banner
        icon={ClockAlert}
        title={t('reminders.permission.lateTitle')}
        message={t('reminders.permission.lateMessage')}
        action={{ label: t('reminders.permission.allow'), onPress: allowExactAlarms }}
      />
    );
  }
  return null;
}
