import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createId } from '../../database/createId';
import { buildAdditionalSlot, toSlotFormValues } from '../../domain/courses/slotForm';
import type { CourseSlot, Timetable } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { FormField, FormSwitchRow } from '../../ui/form/FormFields';
import { FormScreen, type DeletionNotice } from '../../ui/form/FormScreen';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { FormSection } from '../../ui/FormSection';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormTimetable } from '../timetables/useTimetables';
import { SlotConflictMessage } from './SlotConflictMessage';
import { SlotDateField, SlotTextFields, SlotTimeSection, SlotWeekdaySection } from './SlotFormSections';
import { SlotWeekSection } from './SlotWeekSection';
import { useSlotForm } from './useSlotForm';

export function SlotEditScreen(props: ScreenProps<'SlotEdit'>): ReactElement {
  const { t } = useTranslation();
  const { record: timetable, isDeleted } = useFormTimetable(props.route.params.course.timetableId);
  const notice = { title: t('courses.notFound'), message: t('courses.notFoundMessage') };

  if (timetable === null) return <MissingRecordScreen {...notice} />;
  return <SlotForm {...props} timetable={timetable} deletionNotice={isDeleted ? notice : undefined} />;
}

type SlotFormProps = ScreenProps<'SlotEdit'> & { timetable: Timetable; deletionNotice?: DeletionNotice };

/** It stores nothing: it returns the course's slots to CourseEdit, which saves them. */
function SlotForm({ route, navigation, timetable, deletionNotice }: SlotFormProps): ReactElement {
  const { formParams, course, slotId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const [baseSlot] = useState(
    () => course.slots.find(({ id }) => id === slotId) ?? buildAdditionalSlot(createId(), course),
  );
  const slotValues = toSlotFormValues(baseSlot, timetable, today);
  const defaultValues = slotId === null ? { ...slotValues, weekdays: [] } : slotValues;
  const { form, dates, conflict, otherSlots, buildSlots } = useSlotForm({ timetable, course, baseSlot, defaultValues });
  const { control } = form;
  const isWeekly = useWatch({ control, name: 'recurrenceKind' }) === 'weekly';
  const editedSlotsRef = useRef(course.slots);
  const recurrenceOptions = [
    { value: 'weekly', label: t('courses.slot.weekly') },
    { value: 'oneDate', label: t('courses.slot.oneDate') },
  ] as const;

  function replaceSlot(replacements: CourseSlot[]): boolean {
    editedSlotsRef.current = [...otherSlots, ...replacements];
    return true;
  }

  return (
    <FormScreen
      title={t('courses.slot.title')}
      form={form}
      deletionNotice={deletionNotice}
      submitLabel={t('common.done')}
      onSubmit={(values) => replaceSlot(buildSlots(values))}
      deleteAction={slotId === null ? undefined : { label: t('courses.slot.remove'), onDelete: () => replaceSlot([]) }}
      onClose={() => navigation.popTo('CourseEdit', { ...formParams, editedSlots: editedSlotsRef.current })}
    >
      <FormField
        control={control}
        name="recurrenceKind"
        render={(field) => (
          <SegmentedControl {...field} label={t('courses.slot.repeats')} options={recurrenceOptions} />
        )}
      />
      {isWeekly ? (
        <SlotWeekdaySection control={control} />
      ) : (
        <FormSection>
          <SlotDateField control={control} />
          <FormField
            control={control}
            name="isExam"
            render={(field) => <SwitchRow {...field} label={t('courses.slot.exam')} />}
          />
        </FormSection>
      )}
      <SlotTimeSection control={control} periods={timetable.periods} isNewSlot={slotId === null}>
        <SlotConflictMessage conflict={conflict} courseId={course.id} />
      </SlotTimeSection>
      {isWeekly && <SlotWeekSection form={form} term={timetable.term} dates={dates} />}
      <FormSection footnote={t('courses.slot.remindHint')}>
        <SlotTextFields control={control} courseRoom={course.room} />
        <FormSwitchRow control={control} name="notify" label={t('courses.slot.remind')} />
      </FormSection>
    </FormScreen>
  );
}
