import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { EmptyState } from '../../ui/EmptyState';
import { useModalHeader } from '../../ui/form/useModalHeader';
import { Screen } from '../../ui/Screen';

export function DeletedAssignment(): ReactElement {
  const { t } = useTranslation();
  useModalHeader({ title: t('assignments.form.editTitle'), cancelLabel: t('common.close') });
  return (
    <Screen>
      <EmptyState
        icon={Trash}
        tint="neutral"
        title={t('assignments.form.deletedTitle')}
        message={t('assignments.form.deletedMessage')}
      />
    </Screen>
  );
}
