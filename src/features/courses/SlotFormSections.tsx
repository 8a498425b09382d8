import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { resolveSlotTime } from '../../domain/periods';
import { togglePeriod } from '../../domain/courses/slots';
import type { TimeRange } from '../../domain/times';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { CardContent } from '../../ui/Card';
import { FormField, FormTextField } from '../../ui/form/FormFields';
import { FormSection } from '../../ui/FormSection';
import { DateRow } from '../../ui/PickerRows';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ToggleGrid } from '../../ui/ToggleGrid';
import { WeekdayToggles } from '../preferences/WeekdayToggles';
import { CustomTimeRow } from './CustomTimeRow';
import type { SlotFormControl } from './useSlotForm';

type FieldProps = { control: SlotFormControl };

const MAX_PERIODS_IN_ONE_LINE = 6;

export function SlotWeekdaySection({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection label={t('courses.slot.day')}>
      <FormField
        control={control}
        name="weekdays"
        render={(field) => <WeekdayToggles {...field} label={t('courses.slot.day')} />}
      />
    </FormSection>
  );
}

export function SlotDateField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="date"
      render={(field) => <DateRow {...field} label={t('courses.slot.date')} />}
    />
  );
}

type SlotTimeSectionProps = FieldProps & {
  periods: readonly TimeRange[];
  /** The periods of a new slot are only a default, so the first press replaces them instead of extending them. */
  isNewSlot: boolean;
  /** They are drawn below the controls. */
  children: ReactNode;
};

export function SlotTimeSection({ control, periods, isNewSlot, children }: SlotTimeSectionProps): ReactElement {
  const { t, format } = useLocalization();
  const [timeKind, periodRange] = useWatch({ control, name: ['timeKind', 'periodRange'] });
  const usesPeriods = timeKind === 'periods';
  const periodTime = resolveSlotTime({ kind: 'periods', ...periodRange }, periods);
  const kindOptions = [
    { value: 'periods', label: t('courses.slot.periods') },
    { value: 'customTime', label: t('courses.slot.customTime') },
  ] as const;
  return (
    <FormSection label={joinDetails([t('courses.slot.time'), usesPeriods && format.timeRange(periodTime)])}>
      <FormField
        control={control}
        name="timeKind"
        render={(field) => (
          <CardContent>
            <SegmentedControl {...field} label={t('courses.slot.time')} options={kindOptions} />
          </CardContent>
        )}
      />
      {usesPeriods && <PeriodField control={control} periodCount={periods.length} isNewSlot={isNewSlot} />}
      {!usesPeriods && (
        <FormField control={control} name="customTime" render={(field) => <CustomTimeRow {...field} />} />
      )}
      {children}
    </FormSection>
  );
}

type PeriodFieldProps = FieldProps & { periodCount: number; isNewSlot: boolean };

function PeriodField({ control, periodCount, isNewSlot }: PeriodFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isDefaultRange, setIsDefaultRange] = useState(isNewSlot);
  const periods = Array.from({ length: periodCount }, (_, index) => index + 1);
  const options = periods.map((period) => ({
    value: period,
    label: String(period),
    accessibilityLabel: t('courses.slot.period', { period }),
  }));
  return (
    <FormField
      control={control}
      name="periodRange"
      render={({ value, onChange }) => (
        <CardContent>
          <ToggleGrid
            label={t('courses.slot.periods')}
            options={options}
            values={periods.slice(value.periodFrom - 1, value.periodTo)}
            columnCount={periodCount > MAX_PERIODS_IN_ONE_LINE ? Math.ceil(periodCount / 2) : periodCount}
            onToggle={(period) => {
              onChange(isDefaultRange ? { periodFrom: period, periodTo: period } : togglePeriod(value, period));
              setIsDefaultRange(false);
            }}
          />
        </CardContent>
      )}
    />
  );
}

/** A slot without a room uses `courseRoom`. */
export function SlotTextFields({ control, courseRoom }: FieldProps & { courseRoom: string | null }): ReactElement {
  const { t } = useTranslation();
  const isExam = useWatch({ control, name: 'isExam' });
  return (
    <>
      <FormTextField
        control={control}
        name="room"
        nextName="label"
        label={t('courses.room')}
        placeholder={courseRoom ?? t('common.optional')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('courses.slot.label')}
        placeholder={t(isExam ? 'courses.slot.examLabelPlaceholder' : 'courses.slot.labelPlaceholder')}
      />
    </>
  );
}
