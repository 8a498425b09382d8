import type { LocalDate } from '../dates';
import type { Course, CourseSlot, Timetable } from '../model';
import { listSlotConflicts, type SlotConflict } from './slotConflicts';
import { reviseSlots } from './slotRevision';
import { isSlotRetired, listCurrentSlots } from './slots';

export type CourseEditPreview = {
  /** The current slots with the effective dates that saving gives them. */
  slots: CourseSlot[];
  conflicts: SlotConflict[];
  retiresSlot: boolean;
  transfersOverrides: boolean;
};

/** Returns what saving `course` would do. Every slot keeps the id that it has in the form. */
export function previewCourseEdit(timetable: Timetable, course: Course, today: LocalDate): CourseEditPreview {
  const revision = reviseSlots({ timetable, course, today, createSlotId: ({ id }) => id });
  const storedSlots = timetable.courses.flatMap(({ slots }) => slots);
  const slots = listCurrentSlots(revision);
  return {
    slots,
    conflicts: listSlotConflicts(timetable, { ...course, slots }),
    retiresSlot: revision.slots.some((slot) => isSlotRetired(slot) && !storedSlots.includes(slot)),
    transfersOverrides: revision.overrides.some((override) => !timetable.overrides.includes(override)),
  };
}
