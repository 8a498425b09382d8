import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PLAN_OFFSET_OPTIONS_MINUTES } from '../../../domain/limits';
import { listOccurrences } from '../../../domain/plans/planForm';
import { toTiming } from '../../../domain/plans/planSchedule';
import { getPlanReminderTime } from '../../../domain/reminders/triggers';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useNow, useToday } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/Chip';
import { FormSection } from '../../../ui/FormSection';
import { PermissionBanner } from '../../reminders/PermissionBanner';
import { useRequestReminderPermission } from '../../reminders/useRequestReminderPermission';
import type { PlanFormHandle } from './planFormHandle';

export function ReminderSection({ form: { control } }: { form: PlanFormHandle }): ReactElement {
  const { t, format } = useLocalization();
  const now = useNow();
  const today = useToday();
  const requestReminderPermission = useRequestReminderPermission();
  const [schedule, repeat] = useWatch({ control, name: ['schedule', 'repeat'] });
  const { value: reminderOffsetMinutes, onChange } = useController({ control, name: 'reminderOffsetMinutes' }).field;
  const reminderTimes = listOccurrences(schedule, repeat).flatMap(
    (occurrence) => getPlanReminderTime({ timing: toTiming(occurrence), reminderOffsetMinutes }) ?? [],
  );

  function changeOffset(offsetMinutes: number | null): void {
    onChange(offsetMinutes);
    if (offsetMinutes !== null) void requestReminderPermission();
  }

  function describeNextReminder(): string | undefined {
    const reminderTime = reminderTimes.find((time) => time > now) ?? reminderTimes.at(-1);
    if (reminderTime === undefined) return undefined;
    const time = format.dateTime(reminderTime, today);
    return reminderTime > now ? time : t('plans.form.reminderInPast', { time });
  }

  return (
    <FormSection
      label={t('plans.form.reminder')}
      banner={<PermissionBanner ownerType="plan" isReminderEnabled={reminderOffsetMinutes !== null} />}
      footnote={describeNextReminder()}
    >
      <CardContent>
        <ChipGroup
          label={t('plans.form.reminder')}
          options={[null, ...PLAN_OFFSET_OPTIONS_MINUTES].map((value) => ({
            value,
            label: value === null ? t('common.off') : format.offset(value),
          }))}
          value={reminderOffsetMinutes}
          onChange={changeOffset}
        />
      </CardContent>
    </FormSection>
  );
}
