import type { SeriesScope } from '../../domain/series';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

type ChooseSeriesScope = (action: 'save' | 'delete') => Promise<SeriesScope | null>;

/** The returned function asks which records of a series `action` applies to, and resolves to null on Cancel. */
export function useSeriesScopeChoice(): ChooseSeriesScope {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return function chooseSeriesScope(action) {
    const isDestructive = action === 'delete';
    return dialogs.choose<SeriesScope>({
      title: t(`series.${action}Title`),
      cancelLabel: t('common.cancel'),
      choices: [
        { value: 'single', label: t('series.single'), isDestructive },
        { value: 'following', label: t('series.following'), isDestructive },
      ],
    });
  };
}
