import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { SubstituteDay } from '../../../domain/model';
import { useTranslation } from '../../../i18n/I18nProvider';
import { FieldRow } from '../../../ui/FieldRow';
import { FormFieldError } from '../../../ui/form/FormFields';
import { DateField } from '../../../ui/PickerFields';
import { DateRow } from '../../../ui/PickerRows';

type SubstituteDayFieldsProps = {
  /** The path of `value` in the enclosing form, under which its errors are. */
  name: string;
  label: string;
  sourceDateLabel: string;
  value: SubstituteDay;
  onChange: (substituteDay: SubstituteDay) => void;
};

export function SubstituteDayFields({
  name,
  label,
  sourceDateLabel,
  value,
  onChange,
}: SubstituteDayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <>
      <DateRow label={label} value={value.date} onChange={(date) => onChange({ ...value, date })} />
      <FormFieldError control={control} name={`${name}.date`} />
      <FieldRow label={t('timetables.substituteDay.sourceDate')}>
        <DateField
          label={sourceDateLabel}
          value={value.sourceDate}
          onChange={(sourceDate) => onChange({ ...value, sourceDate })}
        />
      </FieldRow>
      <FormFieldError control={control} name={`${name}.sourceDate`} />
    </>
  );
}
