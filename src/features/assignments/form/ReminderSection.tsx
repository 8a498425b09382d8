import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { hasEnabledReminder } from '../../../domain/assignments/assignmentForm';
import { getDefaultCustomReminder } from '../../../domain/assignments/deadlines';
import { ASSIGNMENT_OFFSET_OPTIONS_MINUTES } from '../../../domain/limits';
import { listAssignmentReminderTimes } from '../../../domain/reminders/triggers';
import { toLocalDate, type Instant } from '../../../domain/times';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useNow } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { Chip, MultiChipGroup } from '../../../ui/Chip';
import { FormSection } from '../../../ui/FormSection';
import { DateTimeRow } from '../../../ui/PickerRows';
import { PermissionBanner } from '../../reminders/PermissionBanner';
import { useRequestReminderPermission } from '../../reminders/useRequestReminderPermission';
import type { AssignmentFormControl } from './useAssignmentForm';

export function ReminderSection({ control }: { control: AssignmentFormControl }): ReactElement {
  const { t, format } = useLocalization();
  const now = useNow();
  const requestReminderPermission = useRequestReminderPermission();
  const [deadline, isDone] = useWatch({ control, name: ['deadline', 'isDone'] });
  const {
    field: { value: reminderOffsetsMinutes, onChange: setOffsets },
  } = useController({ control, name: 'reminderOffsetsMinutes' });
  const {
    field: { value: customReminderAt, onChange: setCustomReminder },
  } = useController({ control, name: 'customReminderAt' });

  function changeOffsets(offsetsMinutes: number[]): void {
    setOffsets(offsetsMinutes);
    if (offsetsMinutes.length > reminderOffsetsMinutes.length) void requestReminderPermission();
  }

  function toggleCustomReminder(): void {
    setCustomReminder(customReminderAt === null ? getDefaultCustomReminder(deadline, now) : null);
    if (customReminderAt === null) void requestReminderPermission();
  }

  function describeReminderTime(fireAt: Instant): string {
    const time = format.dateTime(fireAt, toLocalDate(now));
    return fireAt > now ? time : t('assignments.form.pastReminder', { time });
  }

  function describeReminders(): string | undefined {
    const times = listAssignmentReminderTimes({ deadline, reminderOffsetsMinutes, customReminderAt });
    if (times.length === 0) return undefined;
    return isDone ? t('assignments.form.noRemindersWhenDone') : format.list(times.map(describeReminderTime));
  }

  return (
    <FormSection
      label={t('assignments.form.reminders')}
      banner={
        <PermissionBanner
          ownerType="assignment"
          isReminderEnabled={hasEnabledReminder({ isDone, reminderOffsetsMinutes, customReminderAt })}
        />
      }
      footnote={describeReminders()}
    >
      <CardContent>
        <MultiChipGroup
          label={t('assignments.form.reminders')}
          options={ASSIGNMENT_OFFSET_OPTIONS_MINUTES.map((value) => ({
            value,
            label: format.offset(value),
            accessibilityLabel: format.offsetBefore(value),
          }))}
          values={reminderOffsetsMinutes}
          onChange={changeOffsets}
        >
          <Chip
            role="checkbox"
            label={t('assignments.form.customReminder')}
            isSelected={customReminderAt !== null}
            onPress={toggleCustomReminder}
          />
        </MultiChipGroup>
      </CardContent>
      {customReminderAt !== null && (
        <DateTimeRow
          label={t('assignments.form.customReminderTime')}
          value={customReminderAt}
          onChange={setCustomReminder}
        />
      )}
    </FormSection>
  );
}
