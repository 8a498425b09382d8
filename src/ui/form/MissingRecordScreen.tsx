import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import type { DeletionNotice } from './FormScreen';
import { useModalHeader } from './useModalHeader';

/** Replaces a form whose record was deleted before the form opened. */
export function MissingRecordScreen({ title, message }: DeletionNotice): ReactElement {
  const { t } = useTranslation();
  useModalHeader({ title: '', cancelLabel: t('common.close') });
  return (
    <Screen>
      <EmptyState icon={CalendarOff} tint="neutral" title={title} message={message} />
    </Screen>
  );
}
