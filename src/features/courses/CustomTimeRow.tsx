import type { ReactElement } from 'react';

import { moveTimeRange, type TimeRange } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import { TimeRangeRow } from '../../ui/PickerRows';

type CustomTimeRowProps = { value: TimeRange; onChange: (range: TimeRange) => void };

export function CustomTimeRow({ value, onChange }: CustomTimeRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TimeRangeRow
      label={t('courses.slot.time')}
      value={value}
      onStartChange={(startTime) => onChange(moveTimeRange(value, startTime))}
      onEndChange={(endTime) => onChange({ ...value, endTime })}
    />
  );
}
