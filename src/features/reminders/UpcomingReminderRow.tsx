import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { buildReminderContent } from '../../commands/notifications/notificationRequests';
import type { Reminder } from '../../domain/reminders/reminder';
import { toTimeOfDay } from '../../domain/times';
import { useLocalization } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
import type { Theme } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { TimelineRow } from '../../ui/TimelineRow';

function getBarColor(reminder: Reminder, { colors, palette }: Theme): string {
  if (reminder.ownerType === 'course') return palette[reminder.session.course.color].marker;
  if (reminder.ownerType === 'assignment' && reminder.assignment.course !== null) {
    return palette[reminder.assignment.course.color].marker;
  }
  return reminder.ownerType === 'plan' ? colors.planMarker : colors.textSecondary;
}

export function UpcomingReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const navigation = useNavigation();
  const theme = useTheme();
  const { title, body } = buildReminderContent(reminder, useToday(), localization);

  function openOwner(): void {
    const { ownerType, ownerId } = reminder;
    if (ownerType === 'course') navigation.navigate('CourseDetail', { courseId: ownerId });
    else if (ownerType === 'assignment') navigation.navigate('AssignmentEdit', { kind: 'edit', assignmentId: ownerId });
    else navigation.navigate('PlanEdit', { kind: 'edit', planId: ownerId });
  }

  return (
    <TimelineRow
      startLabel={format.time(toTimeOfDay(reminder.fireAt))}
      barColor={getBarColor(reminder, theme)}
      title={title}
      subtitle={body}
      trailing={reminder.trigger.kind === 'weekly' && <Badge label={t('reminders.upcoming.weekly')} />}
      onPress={openOwner}
    />
  );
}
