import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { getWeekday } from '../../../domain/dates';
import { getDefaultRepeatDate, getMaxRepeatDate, listRepeatDates, type WeeklyRepeat } from '../../../domain/series';
import { findCoveringTimetable } from '../../../domain/terms';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/Chip';
import { FormFieldError } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { DateRow } from '../../../ui/PickerRows';
import { WeekdayToggles } from '../../preferences/WeekdayToggles';
import { useTimetableSummaries } from '../../timetables/useTimetables';
import type { PlanFormHandle } from './planFormHandle';

export function RepeatSection({ form: { control } }: { form: PlanFormHandle }): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const timetables = useTimetableSummaries();
  const { startDate } = useWatch({ control, name: 'schedule' });
  const { value: repeat, onChange } = useController({ control, name: 'repeat' }).field;

  function changeInterval(intervalWeeks: WeeklyRepeat['intervalWeeks'] | null): void {
    const timetable = findCoveringTimetable(timetables, startDate) ?? timetables.find(({ isActive }) => isActive);
    const defaultRepeat = {
      weekdays: [getWeekday(startDate)],
      until: getDefaultRepeatDate(startDate, timetable?.term ?? null),
    };
    onChange(intervalWeeks === null ? null : { ...(repeat ?? defaultRepeat), intervalWeeks });
  }

  function describeOccurrences(): string | undefined {
    const dates = repeat === null ? [] : listRepeatDates(startDate, repeat);
    const from = dates[0];
    const to = dates.at(-1);
    if (from === undefined || to === undefined) return undefined;
    return t('plans.form.occurrenceCount', { count: dates.length, dates: format.dateRange({ from, to }, today) });
  }

  return (
    <FormSection label={t('series.repeat')} footnote={describeOccurrences()}>
      <CardContent>
        <ChipGroup<WeeklyRepeat['intervalWeeks'] | null>
          label={t('series.repeat')}
          options={[
            { value: null, label: t('series.never') },
            { value: 1, label: t('series.weekly') },
            { value: 2, label: t('plans.form.everyTwoWeeks') },
          ]}
          value={repeat?.intervalWeeks ?? null}
          onChange={changeInterval}
        />
      </CardContent>
      {repeat !== null && (
        <>
          <WeekdayToggles
            label={t('plans.form.weekdays')}
            value={repeat.weekdays}
            onChange={(weekdays) => onChange({ ...repeat, weekdays })}
          />
          <DateRow
            label={t('series.until')}
            value={repeat.until}
            minimumDate={startDate}
            maximumDate={getMaxRepeatDate(startDate)}
            onChange={(until) => onChange({ ...repeat, until })}
          />
        </>
      )}
      <FormFieldError control={control} name="repeat" />
    </FormSection>
  );
}
