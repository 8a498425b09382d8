import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { MAX_ABSENCE_LIMIT, type CourseFormValues, type CourseInput } from '../../domain/courses/courseForm';
import { COURSE_OFFSET_OPTIONS_MINUTES, CREDIT_STEP, MAX_CREDITS } from '../../domain/limits';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { CardContent } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { ColorPicker } from '../../ui/ColorPicker';
import { FormField, FormSwitchRow, FormTextField } from '../../ui/form/FormFields';
import { FormSection } from '../../ui/FormSection';
import { StepperRow } from '../../ui/StepperRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { useRequestReminderPermission } from '../reminders/useRequestReminderPermission';

type SectionProps = { control: Control<CourseFormValues, unknown, CourseInput> };

/** The stepper position below 0, which stands for a null `absenceLimit`. */
const NO_ABSENCE_LIMIT = -1;

export function CourseDetailsSection({
  control,
  isNameFocused,
}: SectionProps & { isNameFocused: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection>
      <FormTextField
        control={control}
        name="name"
        nextName="room"
        variant="title"
        label={t('courses.name')}
        autoFocus={isNameFocused}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="room"
        nextName="instructor"
        label={t('courses.room')}
        placeholder={t('common.optional')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="instructor"
        label={t('courses.instructor')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="credits"
        render={(field) => (
          <StepperRow {...field} label={t('courses.credits')} minimum={0} maximum={MAX_CREDITS} step={CREDIT_STEP} />
        )}
      />
      <FormField control={control} name="color" render={(field) => <ColorPicker {...field} />} />
    </FormSection>
  );
}

export function CourseReminderSection({ control }: SectionProps): ReactElement {
  const { t, format } = useLocalization();
  const requestReminderPermission = useRequestReminderPermission();
  const isEnabled = useWatch({ control, name: 'notifyEnabled' });
  const offsetOptions = COURSE_OFFSET_OPTIONS_MINUTES.map((minutes) => ({
    value: minutes,
    label: format.offset(minutes),
    accessibilityLabel: format.offsetBefore(minutes),
  }));
  return (
    <FormSection
      label={t('courses.notifications')}
      banner={<PermissionBanner ownerType="course" isReminderEnabled={isEnabled} />}
    >
      <FormField
        control={control}
        name="notifyEnabled"
        render={({ value, onChange }) => (
          <SwitchRow
            label={t('courses.remind')}
            value={value}
            onChange={(isOn) => {
              onChange(isOn);
              if (isOn) void requestReminderPermission();
            }}
          />
        )}
      />
      {isEnabled && (
        <>
          <FormField
            control={control}
            name="notifyMinutesBefore"
            render={(field) => (
              <CardContent>
                <ChipGroup {...field} label={t('courses.reminderOffset')} options={offsetOptions} />
              </CardContent>
            )}
          />
          <FormSwitchRow control={control} name="notifyIncludeRoom" label={t('courses.includeRoom')} />
        </>
      )}
    </FormSection>
  );
}

export function AbsenceLimitSection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection label={t('attendance.title')} footnote={t('courses.absenceLimitHint')}>
      <FormField
        control={control}
        name="absenceLimit"
        render={({ value, onChange }) => (
          <StepperRow
            label={t('courses.absenceLimit')}
            value={value ?? NO_ABSENCE_LIMIT}
            valueLabel={value === null ? t('courses.noAbsenceLimit') : undefined}
            minimum={NO_ABSENCE_LIMIT}
            maximum={MAX_ABSENCE_LIMIT}
            onChange={(limit) => onChange(limit === NO_ABSENCE_LIMIT ? null : limit)}
          />
        )}
      />
    </FormSection>
  );
}
