import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import { useCommand } from '../../commands/useCommand';
import { activateTimetable } from '../../database/timetables';
import { findCoveringTimetable } from '../../domain/terms';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Banner } from '../../ui/Banner';
import { useTimetableSummaries } from '../timetables/useTimetables';

/** Appears when today is outside the active term and inside another timetable's. */
export function SwitchTimetableBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const timetable = findCoveringTimetable(useTimetableSummaries(), useToday());
  if (timetable === undefined || timetable.isActive) return null;
  return (
    <Banner
      icon={CalendarSync}
      tint="accent"
      title={t('home.switchTimetable.title', { title: timetable.title })}
      action={{
        label: t('home.switchTimetable.action'),
        onPress: () => runCommand((database) => activateTimetable(database, timetable.id)),
      }}
    />
  );
}
