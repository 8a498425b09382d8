import type { Preferences } from './model';
import { MINUTES_PER_DAY } from './times';

export const DEFAULT_PREFERENCES: Preferences = {
  weekStart: null,
  showWeekend: false,
  appearance: 'system',
  defaultCourseOffsetMinutes: null,
  defaultAssignmentOffsetsMinutes: [MINUTES_PER_DAY],
  defaultPlanOffsetMinutes: null,
  lastBackupAt: null,
};
