import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { Screen } from '../../ui/Screen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.home')}>{null}</Screen>;
}
