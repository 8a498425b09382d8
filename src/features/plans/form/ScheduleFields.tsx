import type { ReactElement } from 'react';

import {
  changeAllDay,
  changeEndTime,
  moveStartDate,
  moveStartTime,
  type PlanSchedule,
} from '../../../domain/plans/planSchedule';
import { useTranslation } from '../../../i18n/I18nProvider';
import { FieldRow } from '../../../ui/FieldRow';
import { DateField, TimeField } from '../../../ui/PickerFields';
import { SwitchRow } from '../../../ui/SwitchRow';

type ScheduleFieldsProps = { value: PlanSchedule; onChange: (schedule: PlanSchedule) => void };

export function ScheduleFields({ value, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const startLabel = t('plans.form.starts');
  const endLabel = t('plans.form.ends');
  return (
    <>
      <SwitchRow
        label={t('common.allDay')}
        value={value.isAllDay}
        onChange={(isAllDay) => onChange(changeAllDay(value, isAllDay))}
      />
      <FieldRow label={startLabel}>
        <DateField
          label={t('common.dateOf', { label: startLabel })}
          value={value.startDate}
          onChange={(startDate) => onChange(moveStartDate(value, startDate))}
        />
        {!value.isAllDay && (
          <TimeField
            label={t('common.timeOf', { label: startLabel })}
            value={value.startTime}
            onChange={(startTime) => onChange(moveStartTime(value, startTime))}
          />
        )}
      </FieldRow>
      <FieldRow label={endLabel}>
        <DateField
          label={t('common.dateOf', { label: endLabel })}
          value={value.endDate}
          onChange={(endDate) => onChange({ ...value, endDate })}
        />
        {!value.isAllDay && (
          <TimeField
            label={t('common.timeOf', { label: endLabel })}
            value={value.endTime}
            onChange={(endTime) => onChange(changeEndTime(value, endTime))}
          />
        )}
      </FieldRow>
    </>
  );
}
