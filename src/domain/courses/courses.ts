import { COURSE_COLORS, type Course, type CourseColor, type Preferences } from '../model';

const FALLBACK_OFFSET_MINUTES = 10;

type CourseReminderSettings = Pick<Course, 'notifyEnabled' | 'notifyMinutesBefore' | 'notifyIncludeRoom'>;

/** Returns the first colour that occurs least often in `usedColors`: an unused one while any remains. */
export function selectCourseColor(usedColors: readonly CourseColor[]): CourseColor {
  const countUses = (color: CourseColor): number => usedColors.filter((usedColor) => usedColor === color).length;
  return COURSE_COLORS.reduce((leastUsed, color) => (countUses(color) < countUses(leastUsed) ? color : leastUsed));
}

export function getDefaultCourseReminder({ defaultCourseOffsetMinutes }: Preferences): CourseReminderSettings {
  return {
    notifyEnabled: defaultCourseOffsetMinutes !== null,
    notifyMinutesBefore: defaultCourseOffsetMinutes ?? FALLBACK_OFFSET_MINUTES,
    notifyIncludeRoom: true,
  };
}
