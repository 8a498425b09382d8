import { assignments } from './assignments';
import { attendance } from './attendance';
import { backup } from './backup';
import { calendarImport } from './calendarImport';
import { common } from './common';
import { courseDetail } from './courseDetail';
import { courses } from './courses';
import { format } from './format';
import { grid } from './grid';
import { home } from './home';
import { navigation } from './navigation';
import { plans } from './plans';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { search } from './search';
import { series } from './series';
import { sessions } from './sessions';
import { settings } from './settings';
import { timetables } from './timetables';
import { validation } from './validation';

export const englishCatalog = {
  assignments,
  attendance,
  backup,
  calendarImport,
  common,
  courseDetail,
  courses,
  format,
  grid,
  home,
  navigation,
  plans,
  recovery,
  reminders,
  search,
  series,
  sessions,
  settings,
  timetables,
  validation,
} as const;
