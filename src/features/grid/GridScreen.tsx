import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { Screen } from '../../ui/Screen';

export function GridScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.timetable')}>{null}</Screen>;
}
