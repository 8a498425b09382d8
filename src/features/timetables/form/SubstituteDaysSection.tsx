import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { replaceItem } from '../../../domain/collections';
import { suggestSourceDate, suggestSubstituteDate } from '../../../domain/timetables/timetableDefaults';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { FormFieldError } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { AddDateRow } from './AddDateRow';
import { RemovableItem } from './RemovableItem';
import { SubstituteDayFields } from './SubstituteDayFields';
import type { TimetableControlProps } from './timetableControl';

export function SubstituteDaysSection({ control }: TimetableControlProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value: substituteDays, onChange } = useController({ control, name: 'substituteDays' }).field;
  const [days, term, holidays] = useWatch({ control, name: ['days', 'term', 'holidays'] });
  const calendar = { days, term, holidays, substituteDays };

  return (
    <FormSection label={t('timetables.substituteDay.section')} footnote={t('timetables.substituteDay.footnote')}>
      {substituteDays.map((substituteDay, index) => {
        const label = t('timetables.substituteDay.numbered', { number: index + 1 });
        return (
          <RemovableItem
            key={index}
            label={label}
            onRemove={() => onChange(substituteDays.filter((other) => other !== substituteDay))}
          >
            <SubstituteDayFields
              name={`substituteDays.${index}`}
              label={label}
              sourceDateLabel={t('timetables.substituteDay.sourceDateOf', { label })}
              value={substituteDay}
              onChange={(editedDay) => onChange(replaceItem(substituteDays, index, editedDay))}
            />
            <FormFieldError control={control} name={`substituteDays.${index}`} />
          </RemovableItem>
        );
      })}
      <AddDateRow
        label={t('timetables.substituteDay.add')}
        initialDate={suggestSubstituteDate(calendar, today)}
        onAdd={(date) => onChange([...substituteDays, { date, sourceDate: suggestSourceDate(calendar, date) }])}
      />
    </FormSection>
  );
}
