import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { useDatabaseQuery } from '../../../commands/useDatabaseQuery';
import { findTimetableByCourseId } from '../../../database/timetables';
import {
  assignmentFormSchema,
  toAssignmentFormValues,
  type AssignmentFormValues,
  type AssignmentInput,
} from '../../../domain/assignments/assignmentForm';
import { getDefaultDeadline } from '../../../domain/assignments/deadlines';
import type { Assignment, Course, Timetable } from '../../../domain/model';
import type { Instant } from '../../../domain/times';
import { useServices } from '../../../services/ServicesProvider';
import { useActiveTimetable } from '../../timetables/useTimetables';

export type AssignmentFormControl = Control<AssignmentFormValues, unknown, AssignmentInput>;

type AssignmentFormState = {
  form: UseFormReturn<AssignmentFormValues, unknown, AssignmentInput>;
  /** The courses of the active timetable, and the original course when another timetable contains it. */
  courses: Course[];
  course: Course | undefined;
  /** The timetable that contains `course`, otherwise the active one. */
  timetable: Timetable | null;
  changeCourse(courseId: string | null): void;
  changeDeadline(deadline: Instant, isNextSession: boolean): void;
};

/** While the deadline is the default or the next session, it follows the selected course. */
export function useAssignmentForm(original: Assignment, hasDefaultDeadline: boolean): AssignmentFormState {
  const { clock } = useServices();
  const form = useForm({
    resolver: valibotResolver(assignmentFormSchema),
    defaultValues: toAssignmentFormValues(original),
  });
  const [doesDeadlineFollowCourse, setDoesDeadlineFollowCourse] = useState(hasDefaultDeadline);
  const selectedCourseId = useWatch({ control: form.control, name: 'courseId' });
  const activeTimetable = useActiveTimetable();
  const originalTimetable = useDatabaseQuery(['assignmentTimetable', original.courseId], (database) =>
    original.courseId === null ? null : findTimetableByCourseId(database, original.courseId),
  );
  const inactiveCourses =
    originalTimetable?.isActive === false ? originalTimetable.courses.filter(({ id }) => id === original.courseId) : [];
  const courses = [...inactiveCourses, ...(activeTimetable?.courses ?? [])];

  function getTimetable(courseId: string | null): Timetable | null {
    return courseId !== null && courseId === original.courseId ? originalTimetable : activeTimetable;
  }

  function changeCourse(courseId: string | null): void {
    form.setValue('courseId', courseId, { shouldDirty: true });
    if (doesDeadlineFollowCourse) {
      const deadline = getDefaultDeadline(getTimetable(courseId), courseId, clock.getNow());
      form.setValue('deadline', deadline, { shouldDirty: true });
    }
    if (courseId === null && form.getValues('repeat') === 'eachSession') {
      form.setValue('repeat', 'weekly', { shouldDirty: true });
    }
  }

  function changeDeadline(deadline: Instant, isNextSession: boolean): void {
    form.setValue('deadline', deadline, { shouldDirty: true });
    setDoesDeadlineFollowCourse(isNextSession);
  }

  return {
    form,
    courses,
    course: courses.find(({ id }) => id === selectedCourseId),
    timetable: getTimetable(selectedCourseId),
    changeCourse,
    changeDeadline,
  };
}
