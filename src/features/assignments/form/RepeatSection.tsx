import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  ASSIGNMENT_REPEATS,
  type AssignmentFormValues,
  type AssignmentRepeat,
} from '../../../domain/assignments/assignmentForm';
import { listRepeatDeadlines } from '../../../domain/assignments/assignmentRepeats';
import type { Timetable } from '../../../domain/model';
import { getDefaultRepeatDate } from '../../../domain/series';
import { toLocalDate } from '../../../domain/times';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/Chip';
import { FormField } from '../../../ui/form/FormFields';
import { FormSection } from '../../../ui/FormSection';
import { DateRow } from '../../../ui/PickerRows';
import type { AssignmentFormControl } from './useAssignmentForm';

const REPEAT_LABEL_KEYS = {
  never: 'series.never',
  weekly: 'series.weekly',
  eachSession: 'assignments.form.eachSession',
} as const;

type RepeatSectionProps = { control: AssignmentFormControl; timetable: Timetable | null };

export function RepeatSection({ control, timetable }: RepeatSectionProps): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const { setValue } = useFormContext<AssignmentFormValues>();
  const [repeat, repeatUntil, deadline, courseId] = useWatch({
    control,
    name: ['repeat', 'repeatUntil', 'deadline', 'courseId'],
  });
  const options = ASSIGNMENT_REPEATS.filter((value) => value !== 'eachSession' || courseId !== null).map((value) => ({
    value,
    label: t(REPEAT_LABEL_KEYS[value]),
  }));

  function changeRepeat(newRepeat: AssignmentRepeat): void {
    if (repeat === 'never') {
      setValue('repeatUntil', getDefaultRepeatDate(toLocalDate(deadline), timetable?.term ?? null));
    }
    setValue('repeat', newRepeat, { shouldDirty: true });
  }

  function describeRepeats(): string | undefined {
    if (repeat === 'never') return undefined;
    const deadlines = listRepeatDeadlines({ repeat, repeatUntil, deadline, courseId }, timetable);
    const lastDeadline = deadlines.at(-1);
    if (lastDeadline === undefined) return t('assignments.form.noRepeats');
    return t('assignments.form.repeatSummary', {
      count: deadlines.length,
      lastDeadline: format.dateTime(lastDeadline, today),
    });
  }

  return (
    <FormSection label={t('series.repeat')} footnote={describeRepeats()}>
      <CardContent>
        <ChipGroup label={t('series.repeat')} options={options} value={repeat} onChange={changeRepeat} />
      </CardContent>
      {repeat !== 'never' && (
        <FormField
          control={control}
          name="repeatUntil"
          render={(field) => <DateRow label={t('series.until')} {...field} />}
        />
      )}
    </FormSection>
  );
}
