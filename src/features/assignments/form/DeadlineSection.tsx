import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { findNextSessionStart, listDeadlinePresets } from '../../../domain/assignments/deadlines';
import type { Timetable } from '../../../domain/model';
import { toLocalDate, type Instant } from '../../../domain/times';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useNow } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { Chip, ChipList } from '../../../ui/Chip';
import { FieldError } from '../../../ui/form/FieldError';
import { FormSection } from '../../../ui/FormSection';
import { DateTimeRow } from '../../../ui/PickerRows';
import type { AssignmentFormControl } from './useAssignmentForm';

type DeadlineSectionProps = {
  control: AssignmentFormControl;
  timetable: Timetable | null;
  onChange: (deadline: Instant, isNextSession: boolean) => void;
};

export function DeadlineSection({ control, timetable, onChange }: DeadlineSectionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [deadline, courseId, isDone] = useWatch({ control, name: ['deadline', 'courseId', 'isDone'] });
  const presets = listDeadlinePresets(findNextSessionStart(timetable, courseId, now), toLocalDate(now));

  return (
    <FormSection label={t('assignments.form.deadline')}>
      <CardContent>
        <ChipList label={t('assignments.form.deadline')} role="radiogroup">
          {presets.map((preset) => (
            <Chip
              key={preset.kind}
              role="radio"
              label={t(`assignments.form.presets.${preset.kind}`)}
              isSelected={preset.deadline === deadline}
              onPress={() => onChange(preset.deadline, preset.kind === 'nextSession')}
            />
          ))}
        </ChipList>
      </CardContent>
      <DateTimeRow label={t('assignments.form.due')} value={deadline} onChange={(value) => onChange(value, false)} />
      <FieldError tone="warning" message={deadline < now && !isDone ? t('assignments.form.pastDeadline') : null} />
    </FormSection>
  );
}
