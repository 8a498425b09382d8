import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { previewCourseEdit } from '../../domain/courses/courseEditPreview';
import { buildCourseFormSchema, toCourseFormValues, type CourseInput } from '../../domain/courses/courseForm';
import { useTranslation } from '../../i18n/I18nProvider';
import type { CourseEditParams, ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { FormFieldError } from '../../ui/form/FormFields';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { MemoSection } from '../../ui/form/MemoSection';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { AbsenceLimitSection, CourseDetailsSection, CourseReminderSection } from './CourseFormSections';
import { SlotListSection } from './SlotListSection';
import { useCourseEditTarget, type CourseEditTarget } from './useCourseEditTarget';
import { useDeleteCourse } from './useDeleteCourse';
import { useSaveCourse } from './useSaveCourse';

export function CourseEditScreen({ route }: ScreenProps<'CourseEdit'>): ReactElement {
  const { t } = useTranslation();
  const { record: target, isDeleted } = useCourseEditTarget(route.params);
  const notice = { title: t('courses.notFound'), message: t('courses.notFoundMessage') };

  if (target === null) return <MissingRecordScreen {...notice} />;
  return <CourseForm {...target} params={route.params} deletionNotice={isDeleted ? notice : undefined} />;
}

type CourseFormProps = CourseEditTarget & { params: CourseEditParams; deletionNotice?: DeletionNotice };

function CourseForm({ timetable, course, params, deletionNotice }: CourseFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const saveCourse = useSaveCourse();
  const deleteCourse = useDeleteCourse();
  const form = useForm({
    resolver: valibotResolver(buildCourseFormSchema(course)),
    defaultValues: toCourseFormValues(course),
  });
  const { control, setValue, getValues } = form;
  const slots = useWatch({ control, name: 'slots' });
  const preview = previewCourseEdit(timetable, { ...course, slots }, today);
  const isNew = params.kind === 'create';
  const { editedSlots } = params;

  useEffect(() => {
    if (editedSlots !== undefined) setValue('slots', editedSlots, { shouldDirty: true, shouldValidate: true });
  }, [editedSlots, setValue]);

  function openSlotEditor(slotId: string | null): void {
    const room = getValues('room').trim() || null;
    navigation.navigate('SlotEdit', { formParams: params, course: { ...course, room, slots }, slotId });
  }

  function submitCourse(values: CourseInput): boolean {
    if (preview.conflicts.some(({ isBlocking }) => isBlocking)) return false;
    return saveCourse({ ...course, ...values }, isNew ? 'create' : 'update');
  }

  return (
    <FormScreen
      title={t(isNew ? 'courses.newTitle' : 'courses.editTitle')}
      form={form}
      deletionNotice={deletionNotice}
      onSubmit={submitCourse}
      deleteAction={isNew ? undefined : { label: t('courses.delete'), onDelete: () => deleteCourse(course) }}
    >
      <CourseDetailsSection control={control} isNameFocused={isNew} />
      <SlotListSection timetable={timetable} courseId={course.id} preview={preview} onEditSlot={openSlotEditor}>
        <FormFieldError control={control} name="slots" />
      </SlotListSection>
      <CourseReminderSection control={control} />
      <AbsenceLimitSection control={control} />
      <MemoSection placeholder={t('courses.memoPlaceholder')} />
    </FormScreen>
  );
}
