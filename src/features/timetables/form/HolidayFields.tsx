import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { LocalDate } from '../../../domain/dates';
import { setRangeStart } from '../../../domain/timetables/timetableDefaults';
import type { HolidayFormValues } from '../../../domain/timetables/timetableSchemas';
import { useTranslation } from '../../../i18n/I18nProvider';
import { FormFieldError } from '../../../ui/form/FormFields';
import { DateRangeRow } from '../../../ui/PickerRows';
import { TextField } from '../../../ui/TextField';

type HolidayFieldsProps = {
  /** The path of `value` in the enclosing form, under which its errors are. */
  name: string;
  label: string;
  nameLabel: string;
  value: HolidayFormValues;
  onChange: (holiday: HolidayFormValues) => void;
};

export function HolidayFields({ name, label, nameLabel, value, onChange }: HolidayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const range = { from: value.startDate, to: value.endDate };

  function changeStart(startDate: LocalDate): void {
    onChange({ ...value, startDate, endDate: setRangeStart(range, startDate).to });
  }

  return (
    <>
      <DateRangeRow
        label={label}
        value={range}
        onStartChange={changeStart}
        onEndChange={(endDate) => onChange({ ...value, endDate })}
      />
      <FormFieldError control={control} name={`${name}.endDate`} />
      <TextField
        label={t('timetables.holiday.name')}
        aria-label={nameLabel}
        placeholder={t('common.optional')}
        value={value.name}
        onChangeText={(text) => onChange({ ...value, name: text })}
      />
      <FormFieldError control={control} name={`${name}.name`} />
    </>
  );
}
