import type { ReactElement } from 'react';
import type { DateRange, LocalDate } from '../domain/dates';
import { toInstant, toLocalDate, toTimeOfDay, type Instant, type TimeOfDay, type TimeRange } from '../domain/times';
import { useTranslation } from '../i18n/I18nProvider';
import { FieldRow } from './FieldRow';
import { DateField, TimeField, type DateFieldProps } from './PickerFields';
import { Text } from './Text';

export function DateRow(fieldProps: DateFieldProps): ReactElement {
  return (
    <FieldRow label={fieldProps.label}>
      <DateField {...fieldProps} />
    </FieldRow>
  );
}

type DateTimeRowProps = { label: string; value: Instant; onChange: (instant: Instant) => void };

/** The fields are named "<label> date" and "<label> time". */
export function DateTimeRow({ label, value, onChange }: DateTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const date = toLocalDate(value);
  const time = toTimeOfDay(value);
  return (
    <FieldRow label={label}>
      <DateField
        label={t('common.dateOf', { label })}
        value={date}
        onChange={(newDate) => onChange(toInstant(newDate, time))}
      />
      <TimeField
        label={t('common.timeOf', { label })}
        value={time}
        onChange={(newTime) => onChange(toInstant(date, newTime))}
      />
    </FieldRow>
  );
}

/** The fields are named "<label> start" and "<label> end". The caller decides how one end affects the other. */
type RangeRowProps<Range, Value> = {
  label: string;
  value: Range;
  onStartChange: (start: Value) => void;
  onEndChange: (end: Value) => void;
};

export function DateRangeRow({
  label,
  value,
  onStartChange,
  onEndChange,
}: RangeRowProps<DateRange | null, LocalDate>): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow label={label}>
      <DateField
        label={t('common.startOf', { label })}
        value={value?.from ?? null}
        hasWeekday={false}
        onChange={onStartChange}
      />
      <Text aria-hidden>–</Text>
      <DateField
        label={t('common.endOf', { label })}
        value={value?.to ?? null}
        hasWeekday={false}
        onChange={onEndChange}
      />
    </FieldRow>
  );
}

export function TimeRangeRow({
  label,
  value,
  onStartChange,
  onEndChange,
}: RangeRowProps<TimeRange, TimeOfDay>): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow label={label}>
      <TimeField label={t('common.startOf', { label })} value={value.startTime} onChange={onStartChange} />
      <Text aria-hidden>–</Text>
      <TimeField label={t('common.endOf', { label })} value={value.endTime} onChange={onEndChange} />
    </FieldRow>
  );
}
