import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { createId } from '../../database/createId';
import { previewCourseEdit } from '../../domain/courses/courseEditPreview';
import type { LocalDate } from '../../domain/dates';
import type { Course, CourseSlot, Timetable } from '../../domain/model';
import type { SlotConflict } from '../../domain/courses/slotConflicts';
import {
  buildSlotFormSchema,
  buildSlotsFromForm,
  type SlotFormValues,
  type SlotInput,
} from '../../domain/courses/slotForm';
import { listSlotDates } from '../../domain/courses/slots';
import { compareStrings } from '../../domain/text';
import { useToday } from '../../services/NowProvider';

export type SlotFormControl = Control<SlotFormValues, unknown, SlotInput>;

/** `baseSlot` is the member of `course.slots` that is edited, or the starting point of a new one. */
type SlotFormOptions = { timetable: Timetable; course: Course; baseSlot: CourseSlot; defaultValues: SlotFormValues };

type SlotForm = {
  form: UseFormReturn<SlotFormValues, unknown, SlotInput>;
  /** The dates in the term that the current input produces, ascending. */
  dates: LocalDate[];
  conflict: SlotConflict | undefined;
  /** The current slots of the course except `baseSlot`. */
  otherSlots: CourseSlot[];
  buildSlots: (values: SlotInput) => CourseSlot[];
};

export function useSlotForm({ timetable, course, baseSlot, defaultValues }: SlotFormOptions): SlotForm {
  const today = useToday();
  const { term } = timetable;
  const hasAttendance = timetable.attendanceRecords.some(({ slotId }) => slotId === baseSlot.id);
  const form = useForm({
    resolver: valibotResolver(buildSlotFormSchema(term, hasAttendance)),
    // Without it, the resolver stops at the first failed check.
    criteriaMode: 'all',
    defaultValues,
  });
  // Text does not affect the preview, so typing does not recompute it.
  const schedule = useWatch({
    control: form.control,
    compute: (values) => ({ ...values, room: null, label: null }),
  });

  const otherSlots = course.slots.filter(({ id }) => id !== baseSlot.id);
  const draftSlots = buildSlotsFromForm(schedule, baseSlot, term, (index) => `${baseSlot.id}/${index}`);
  const isDraftSlot = (slotId: string): boolean => draftSlots.some(({ id }) => id === slotId);
  const preview = previewCourseEdit(timetable, { ...course, slots: [...otherSlots, ...draftSlots] }, today);
  const conflicts = preview.conflicts.filter(({ slotId }) => isDraftSlot(slotId));

  return {
    form,
    dates: preview.slots
      .filter(({ id }) => isDraftSlot(id))
      .flatMap((slot) => (term === null ? [] : listSlotDates(timetable, course, slot, term)))
      .sort(compareStrings),
    conflict: conflicts.find(({ isBlocking }) => isBlocking) ?? conflicts[0],
    otherSlots,
    buildSlots: (values) => buildSlotsFromForm(values, baseSlot, term, () => createId()),
  };
}
