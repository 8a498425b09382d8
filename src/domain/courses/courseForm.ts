import * as v from 'valibot';

import { getDefaultCourseReminder, selectCourseColor } from './courses';
import { COURSE_OFFSET_OPTIONS_MINUTES, CREDIT_STEP, MAX_CREDITS, MAX_TEXT_LENGTH } from '../limits';
import { COURSE_COLORS, type Course, type CourseSlot, type Preferences, type Timetable } from '../model';
import { hasSameContent, listCurrentSlots } from './slots';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '../validation';

export const MAX_ABSENCE_LIMIT = 99;

const DEFAULT_CREDITS = 2;

const courseFieldsSchema = v.object({
  name: buildRequiredTextSchema(MAX_TEXT_LENGTH.courseName),
  room: buildOptionalTextSchema(MAX_TEXT_LENGTH.room),
  instructor: buildOptionalTextSchema(MAX_TEXT_LENGTH.instructor),
  credits: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_CREDITS), v.multipleOf(CREDIT_STEP)),
  color: v.picklist(COURSE_COLORS),
  absenceLimit: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ABSENCE_LIMIT))),
  notifyEnabled: v.boolean(),
  notifyMinutesBefore: v.picklist(COURSE_OFFSET_OPTIONS_MINUTES),
  notifyIncludeRoom: v.boolean(),
  memo: buildOptionalTextSchema(MAX_TEXT_LENGTH.memo),
  // The slot editor validates each slot.
  slots: v.custom<CourseSlot[]>(Array.isArray),
});

export type CourseFormValues = v.InferInput<typeof courseFieldsSchema>;
export type CourseInput = v.InferOutput<typeof courseFieldsSchema>;

/** A course needs a slot, unless an import stored it without one, as it does for a feed of deadlines. */
export function buildCourseFormSchema(course: Course): v.GenericSchema<CourseFormValues, CourseInput> {
  const isSlotOptional = course.importKey !== null && course.slots.length === 0;
  return v.object({
    ...courseFieldsSchema.entries,
    slots: v.pipe(
      courseFieldsSchema.entries.slots,
      v.check((slots) => isSlotOptional || slots.length > 0, 'slotRequired'),
    ),
  });
}

export function buildNewCourse(
  id: string,
  slots: CourseSlot[],
  timetable: Timetable,
  preferences: Preferences,
): Course {
  return {
    id,
    timetableId: timetable.id,
    name: '',
    room: null,
    instructor: null,
    credits: DEFAULT_CREDITS,
    memo: null,
    color: selectCourseColor(timetable.courses.map(({ color }) => color)),
    absenceLimit: null,
    ...getDefaultCourseReminder(preferences),
    importKey: null,
    isUserEdited: false,
    slots,
  };
}

export function toCourseFormValues(course: Course): CourseFormValues {
  const { name, credits, color, absenceLimit, notifyEnabled, notifyMinutesBefore, notifyIncludeRoom } = course;
  return {
    name,
    room: course.room ?? '',
    instructor: course.instructor ?? '',
    credits,
    color,
    absenceLimit,
    notifyEnabled,
    notifyMinutesBefore,
    notifyIncludeRoom,
    memo: course.memo ?? '',
    slots: listCurrentSlots(course),
  };
}

/** True when `edited` differs from `stored` in a value that importing the calendar again would overwrite. */
export function hasImportedValueChanged(stored: Course, edited: Course): boolean {
  const storedSlots = listCurrentSlots(stored);
  const editedSlots = listCurrentSlots(edited);
  return (
    stored.name !== edited.name ||
    stored.room !== edited.room ||
    stored.memo !== edited.memo ||
    storedSlots.length !== editedSlots.length ||
    editedSlots.some((slot) => !storedSlots.some((storedSlot) => hasSameContent(storedSlot, slot)))
  );
}
