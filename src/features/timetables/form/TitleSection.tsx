import type { ReactElement } from 'react';

import { getDateParts, listWeekdays } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { FormField, FormTextField } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { toggleOption } from '../../../ui/options';
import { ToggleGrid } from '../../../ui/ToggleGrid';
import { useWeekStart } from '../../preferences/usePreferences';
import type { TimetableControlProps } from './timetableControl';

type TitleSectionProps = TimetableControlProps & { hasDays: boolean; shouldFocus: boolean };

export function TitleSection({ control, hasDays, shouldFocus }: TitleSectionProps): ReactElement {
  const { t, format } = useLocalization();
  const { year } = getDateParts(useToday());
  const dayOptions = listWeekdays(useWeekStart()).map((weekday) => ({
    value: weekday,
    label: format.weekday(weekday, 'short'),
    accessibilityLabel: format.weekday(weekday, 'long'),
  }));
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
          render={({ value, onChange }) => (
            <CardContent>
              <ToggleGrid
                label={t('timetables.days')}
                options={dayOptions}
                values={value}
                onToggle={(weekday) => onChange(toggleOption(dayOptions, value, weekday))}
              />
            </CardContent>
          )}
        />
      )}
    </FormSection>
  );
}
