import type { ReactElement } from 'react';

import { getDateParts } from '../../../domain/dates';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { FormField, FormTextField } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { WeekdayToggles } from '../../preferences/WeekdayToggles';
import type { TimetableControlProps } from './timetableControl';

type TitleSectionProps = TimetableControlProps & { hasDays: boolean; shouldFocus: boolean };

export function TitleSection({ control, hasDays, shouldFocus }: TitleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { year } = getDateParts(useToday());

  return (
    <FormSection>
      <FormTextField
        control={control}
        name="title"
        variant="title"
        label={t('timetables.title')}
        placeholder={t('timetables.titlePlaceholder', { year })}
        autoFocus={shouldFocus}
      />
      {hasDays && (
        <FormField
          control={control}
          name="days"
          render={(field) => <WeekdayToggles {...field} label={t('timetables.days')} />}
        />
      )}
    </FormSection>
  );
}
