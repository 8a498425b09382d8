import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { EmptyState } from '../../ui/EmptyState';
import { useModalHeader } from '../../ui/form/useModalHeader';
import { Screen } from '../../ui/Screen';

/** Replaces a form whose timetable no longer exists. */
export function TimetableNotFound(): ReactElement {
  const { t } = useTranslation();
  useModalHeader({ title: '', cancelLabel: t('common.close') });
  return (
    <Screen>
      <EmptyState icon={CalendarX} tint="neutral" title={t('timetables.notFound')} />
    </Screen>
  );
}
