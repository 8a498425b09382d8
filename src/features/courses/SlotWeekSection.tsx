import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { DateRange, LocalDate } from '../../domain/dates';
import { getSelectedWeekNumbers, type SlotFormValues, type SlotInput } from '../../domain/courses/slotForm';
import { listTermWeekNumbers, WEEK_PATTERNS, type WeekPattern } from '../../domain/courses/slots';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { preventLineBreaks } from '../../i18n/preventLineBreaks';
import { CardContent } from '../../ui/Card';
import { FormFieldError } from '../../ui/form/FormFields';
import { FormSection } from '../../ui/FormSection';
import { toggleOption } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ToggleGrid } from '../../ui/ToggleGrid';

type SlotWeekSectionProps = {
  form: UseFormReturn<SlotFormValues, unknown, SlotInput>;
  term: DateRange | null;
  /** The dates that the current input produces, ascending. */
  dates: readonly LocalDate[];
};

const WEEK_COLUMN_COUNT = 6;

export function SlotWeekSection({ form, term, dates }: SlotWeekSectionProps): ReactElement {
  const { t, format } = useLocalization();
  const { control, setValue, clearErrors } = form;
  const [weekPattern, chosenWeekNumbers, weekdays] = useWatch({
    control,
    name: ['weekPattern', 'chosenWeekNumbers', 'weekdays'],
  });
  const patternOptions = WEEK_PATTERNS.map((value) => ({ value, label: t(`courses.slot.weekPatterns.${value}`) }));
  const dateLabels = dates.map((date) => preventLineBreaks(format.shortDate(date)));
  const [firstDateLabel] = dateLabels;
  const summary =
    firstDateLabel === undefined
      ? t('courses.slot.noSessions')
      : t('courses.slot.sessionSummary', { count: dates.length, date: firstDateLabel });

  function selectPattern(pattern: WeekPattern): void {
    setValue('weekPattern', pattern, { shouldDirty: true, shouldValidate: true });
    clearErrors('chosenWeekNumbers');
  }

  function chooseWeeks(weekNumbers: number[]): void {
    setValue('chosenWeekNumbers', weekNumbers, { shouldDirty: true });
    selectPattern('chosen');
  }

  return (
    <FormSection
      label={joinDetails([t('courses.slot.weeks'), term !== null && weekdays.length > 0 && summary])}
      footnote={format.compactList(dateLabels) || undefined}
    >
      <CardContent>
        <SegmentedControl
          label={t('courses.slot.weeks')}
          options={patternOptions}
          value={weekPattern}
          onChange={selectPattern}
        />
      </CardContent>
      <FormFieldError control={control} name="weekPattern" />
      {term !== null && (
        <WeekGrid
          term={term}
          weekNumbers={getSelectedWeekNumbers({ weekPattern, chosenWeekNumbers }, term)}
          onChange={chooseWeeks}
        />
      )}
      <FormFieldError control={control} name="chosenWeekNumbers" />
    </FormSection>
  );
}

type WeekGridProps = { term: DateRange; weekNumbers: number[]; onChange: (weekNumbers: number[]) => void };

function WeekGrid({ term, weekNumbers, onChange }: WeekGridProps): ReactElement {
  const { t } = useTranslation();
  const options = listTermWeekNumbers(term, 'every').map((week) => ({
    value: week,
    label: String(week),
    accessibilityLabel: t('courses.slot.week', { week }),
  }));
  return (
    <CardContent>
      <ToggleGrid
        label={t('courses.slot.weeks')}
        options={options}
        values={weekNumbers}
        columnCount={WEEK_COLUMN_COUNT}
        onToggle={(week) => onChange(toggleOption(options, weekNumbers, week))}
      />
    </CardContent>
  );
}
