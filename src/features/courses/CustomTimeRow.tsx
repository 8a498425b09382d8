import type { ReactElement } from 'react';

import { moveTimeRange, type TimeOfDay, type TimeRange } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import { TimeRangeRow } from '../../ui/PickerRows';

type CustomTimeRowProps = { value: TimeRange; onChange: (range: TimeRange) => void };

/** Moving the start keeps the duration, unless the range is invalid and the new start may be its correction. */
export function CustomTimeRow({ value, onChange }: CustomTimeRowProps): ReactElement {
  const { t } = useTranslation();

  function changeStart(startTime: TimeOfDay): void {
    onChange(value.endTime > value.startTime ? moveTimeRange(value, startTime) : { ...value, startTime });
  }

  return (
    <TimeRangeRow
      label={t('courses.slot.time')}
      value={value}
      onStartChange={changeStart}
      onEndChange={(endTime) => onChange({ ...value, endTime })}
    />
  );
}
