import type { Preferences } from '../model';

/** Returns the enabled default offsets of courses, assignments and plans, in minutes. */
export function listDefaultOffsets(preferences: Preferences): number[] {
  return [
    preferences.defaultCourseOffsetMinutes,
    ...preferences.defaultAssignmentOffsetsMinutes,
    preferences.defaultPlanOffsetMinutes,
  ].filter((offset) => offset !== null);
}
