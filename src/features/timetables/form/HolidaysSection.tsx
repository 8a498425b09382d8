import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { createId } from '../../../database/createId';
import { replaceItem } from '../../../domain/collections';
import { suggestHolidayDate } from '../../../domain/timetables/timetableDefaults';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { FormSection } from '../../../ui/FormSection';
import { AddDateRow } from './AddDateRow';
import { HolidayFields } from './HolidayFields';
import { RemovableItem } from './RemovableItem';
import type { TimetableControlProps } from './timetableControl';

export function HolidaysSection({ control }: TimetableControlProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value: holidays, onChange } = useController({ control, name: 'holidays' }).field;
  const term = useWatch({ control, name: 'term' });

  return (
    <FormSection label={t('timetables.holiday.section')} footnote={t('timetables.holiday.footnote')}>
      {holidays.map((holiday, index) => {
        const label = t('timetables.holiday.numbered', { number: index + 1 });
        return (
          <RemovableItem
            key={holiday.id}
            label={label}
            onRemove={() => onChange(holidays.filter(({ id }) => id !== holiday.id))}
          >
            <HolidayFields
              name={`holidays.${index}`}
              label={label}
              nameLabel={t('timetables.holiday.nameOf', { label })}
              value={holiday}
              onChange={(editedHoliday) => onChange(replaceItem(holidays, index, editedHoliday))}
            />
          </RemovableItem>
        );
      })}
      <AddDateRow
        label={t('timetables.holiday.add')}
        initialDate={suggestHolidayDate({ term, holidays }, today)}
        onAdd={(date) => onChange([...holidays, { id: createId(), name: '', startDate: date, endDate: date }])}
      />
    </FormSection>
  );
}
