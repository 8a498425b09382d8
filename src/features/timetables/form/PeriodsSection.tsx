import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { replaceItem } from '../../../domain/collections';
import { MAX_PERIOD_COUNT } from '../../../domain/limits';
import { moveTimeRange } from '../../../domain/times';
import {
  findCommonPeriodLength,
  PERIOD_LENGTH_OPTIONS_MINUTES,
  setPeriodCount,
  setPeriodLength,
} from '../../../domain/timetables/periodEdits';
import { useTranslation } from '../../../i18n/I18nProvider';
import { FormFieldError } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { ListRow } from '../../../ui/ListRow';
import { TimeRangeRow } from '../../../ui/PickerRows';
import { StepperRow } from '../../../ui/StepperRow';
import { useActionMenu } from '../../../ui/useActionMenu';
import type { TimetableControlProps } from './timetableControl';

export function PeriodsSection({ control }: TimetableControlProps): ReactElement {
  const { t } = useTranslation();
  const { value: periods, onChange } = useController({ control, name: 'periods' }).field;
  const showActionMenu = useActionMenu();
  const commonLength = findCommonPeriodLength(periods);
  const formatLength = (minutes: number): string => t('timetables.periods.minutes', { minutes });

  function showLengthMenu(): void {
    showActionMenu(
      t('timetables.periods.length'),
      PERIOD_LENGTH_OPTIONS_MINUTES.map((minutes) => ({
        label: formatLength(minutes),
        isSelected: minutes === commonLength,
        onSelect: () => onChange(setPeriodLength(periods, minutes)),
      })),
    );
  }

  return (
    <FormSection label={t('timetables.periods.label')} footnote={t('timetables.periods.footnote')}>
      <StepperRow
        label={t('timetables.periods.count')}
        value={periods.length}
        minimum={1}
        maximum={MAX_PERIOD_COUNT}
        onChange={(periodCount) => onChange(setPeriodCount(periods, periodCount))}
      />
      <FormFieldError control={control} name="periods" />
      <ListRow
        title={t('timetables.periods.length')}
        value={commonLength === null ? t('timetables.periods.mixedLengths') : formatLength(commonLength)}
        hasChevron
        onPress={showLengthMenu}
      />
      {periods.map((range, index) => (
        <Fragment key={index}>
          <TimeRangeRow
            label={t('timetables.periods.period', { period: index + 1 })}
            value={range}
            onStartChange={(startTime) => onChange(replaceItem(periods, index, moveTimeRange(range, startTime)))}
            onEndChange={(endTime) => onChange(replaceItem(periods, index, { ...range, endTime }))}
          />
          <FormFieldError control={control} name={`periods.${index}`} />
        </Fragment>
      ))}
    </FormSection>
  );
}
