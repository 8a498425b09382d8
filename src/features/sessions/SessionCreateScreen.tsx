import { useState, type ReactElement } from 'react';

import { createId } from '../../database/createId';
import {
  buildAdditionalSlot,
  buildExamFormValues,
  buildMakeUpFormValues,
  type SlotInput,
} from '../../domain/courses/slotForm';
import { listCurrentSlots } from '../../domain/courses/slots';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { FormSection } from '../../ui/FormSection';
import { SlotConflictMessage } from '../courses/SlotConflictMessage';
import { SlotDateField, SlotTextFields, SlotTimeSection } from '../courses/SlotFormSections';
import { useCourseEditTarget, type CourseEditTarget } from '../courses/useCourseEditTarget';
import { useSaveCourse } from '../courses/useSaveCourse';
import { useSlotForm } from '../courses/useSlotForm';
import { CourseHeadingRow } from './CourseHeadingRow';

/** Adds a make-up class or an exam, which is a one-date slot of the course. */
export function SessionCreateScreen({ route }: ScreenProps<'SessionCreate'>): ReactElement {
  const { t } = useTranslation();
  const { record: target, isDeleted } = useCourseEditTarget({ kind: 'edit', courseId: route.params.courseId });
  const notice = { title: t('courses.notFound'), message: t('courses.notFoundMessage') };

  if (target === null) return <MissingRecordScreen {...notice} />;
  return (
    <OneDateSlotForm
      {...target}
      isExam={route.params.kind === 'exam'}
      deletionNotice={isDeleted ? notice : undefined}
    />
  );
}

type OneDateSlotFormProps = CourseEditTarget & { isExam: boolean; deletionNotice?: DeletionNotice };

function OneDateSlotForm({ timetable, course, isExam, deletionNotice }: OneDateSlotFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveCourse = useSaveCourse();
  const [baseSlot] = useState(() => buildAdditionalSlot(createId(), course));

  const { form, conflict, otherSlots, buildSlots } = useSlotForm({
    timetable,
    course: { ...course, slots: listCurrentSlots(course) },
    baseSlot,
    defaultValues: isExam
      ? buildExamFormValues(baseSlot, timetable, today)
      : buildMakeUpFormValues(baseSlot, timetable, today, t('sessions.makeUpLabel')),
  });
  const { control } = form;

  function submitSlot(values: SlotInput): boolean {
    return saveCourse({ ...course, slots: [...otherSlots, ...buildSlots(values)] }, 'update');
  }

  return (
    <FormScreen
      title={t(isExam ? 'sessions.examTitle' : 'sessions.makeUpTitle')}
      form={form}
      deletionNotice={deletionNotice}
      onSubmit={submitSlot}
    >
      <FormSection footnote={isExam ? t('sessions.examHint') : undefined}>
        <CourseHeadingRow course={course} />
        <SlotDateField control={control} />
      </FormSection>
      <SlotTimeSection control={control} periods={timetable.periods} isNewSlot>
        <SlotConflictMessage conflict={conflict} courseId={course.id} />
      </SlotTimeSection>
      <FormSection>
        <SlotTextFields control={control} courseRoom={course.room} />
      </FormSection>
    </FormScreen>
  );
}
