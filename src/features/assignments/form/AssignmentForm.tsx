import type { ReactElement } from 'react';

import { useCommand } from '../../../commands/useCommand';
import { saveAssignment } from '../../../database/assignmentCommands';
import { diffAssignment } from '../../../domain/assignments/assignmentEdits';
import { hasEnabledReminder, type AssignmentInput } from '../../../domain/assignments/assignmentForm';
import { ASSIGNMENT_KINDS, type Assignment } from '../../../domain/model';
import { useTranslation } from '../../../i18n/I18nProvider';
import { useServices } from '../../../services/ServicesProvider';
import { CardContent } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/Chip';
import { FormField, FormSwitchRow, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { MemoSection } from '../../../ui/form/MemoSection';
import { FormSection } from '../../../ui/FormSection';
import { useRequestReminderPermission } from '../../reminders/useRequestReminderPermission';
import { KIND_ICONS } from '../kindIcons';
import { useAssignmentActions } from '../useAssignmentActions';
import { CourseField } from './CourseField';
import { DeadlineSection } from './DeadlineSection';
import { ReminderSection } from './ReminderSection';
import { RepeatSection } from './RepeatSection';
import { useAssignmentForm } from './useAssignmentForm';

type AssignmentFormProps = { original: Assignment; isNew: boolean; isDeleted: boolean; hasDefaultDeadline: boolean };

export function AssignmentForm({ original, isNew, isDeleted, hasDefaultDeadline }: AssignmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runCommand = useCommand();
  const requestReminderPermission = useRequestReminderPermission();
  const { chooseScope, deleteWithUndo } = useAssignmentActions();
  const { form, courses, course, timetable, changeCourse, changeDeadline } = useAssignmentForm(
    original,
    hasDefaultDeadline,
  );
  const { control } = form;

  const kindOptions = ASSIGNMENT_KINDS.map((kind) => ({
    value: kind,
    label: t(`assignments.kinds.${kind}`),
    icon: KIND_ICONS[kind],
  }));

  async function submitAssignment(input: AssignmentInput): Promise<boolean> {
    const hasChanges = Object.keys(diffAssignment(original, input)).length > 0;
    const scope = hasChanges ? await chooseScope(original, 'save') : 'single';
    if (scope === null) return false;
    const result = runCommand((database, now) => saveAssignment(database, { original, input, scope }, now));
    if (result.kind === 'failed') return false;
    if (input.isDone && original.doneAt === null) haptics.playSuccess();
    if (hasEnabledReminder(input)) void requestReminderPermission();
    return true;
  }

  return (
    <FormScreen
      title={t(isNew ? 'assignments.form.createTitle' : 'assignments.form.editTitle')}
      form={form}
      onSubmit={submitAssignment}
      deleteAction={
        isNew ? undefined : { label: t('assignments.form.delete'), onDelete: () => deleteWithUndo(original) }
      }
      deletionNotice={
        isDeleted ? { title: t('assignments.form.notFoundTitle'), message: t('common.saveToRestore') } : undefined
      }
    >
      <FormSection>
        <FormTextField
          control={control}
          name="title"
          label={t('assignments.form.title')}
          placeholder={t('assignments.form.titlePlaceholder')}
          variant="title"
          autoFocus={isNew}
        />
        <CardContent>
          <FormField
            control={control}
            name="kind"
            render={(field) => <ChipGroup label={t('assignments.form.kind')} options={kindOptions} {...field} />}
          />
        </CardContent>
        {courses.length > 0 && <CourseField courses={courses} course={course} onChange={changeCourse} />}
      </FormSection>
      <DeadlineSection control={control} timetable={timetable} onChange={changeDeadline} />
      {original.seriesId === null && <RepeatSection control={control} timetable={timetable} />}
      <ReminderSection control={control} />
      <MemoSection placeholder={t('assignments.form.memoPlaceholder')} />
      <FormSection footnote={original.seriesId === null ? undefined : t('assignments.form.inSeries')}>
        <FormSwitchRow control={control} name="isDone" label={t('common.done')} />
      </FormSection>
    </FormScreen>
  );
}
