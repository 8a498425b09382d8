import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from './domain/dates';
import type { Course, CourseSlot, SessionKey } from './domain/model';

/** Every tab has its own stack, which registers the tab's first screen and all detail screens. */
export type TabStackParamList = {
  Home: undefined;
  Timetable: undefined;
  Tasks: undefined;
  Plans: undefined;
  Settings: undefined;
  CourseDetail: { courseId: string };
  AttendanceOverview: undefined;
  AttendanceBackfill: { courseId?: string } | undefined;
  Search: undefined;
  DefaultReminders: undefined;
  UpcomingReminders: undefined;
  Backup: undefined;
};

export type TabParamList = {
  HomeTab: NavigatorScreenParams<TabStackParamList> | undefined;
  TimetableTab: NavigatorScreenParams<TabStackParamList> | undefined;
  TasksTab: NavigatorScreenParams<TabStackParamList> | undefined;
  PlansTab: NavigatorScreenParams<TabStackParamList> | undefined;
  SettingsTab: NavigatorScreenParams<TabStackParamList> | undefined;
};

/** `editedSlots` is the result that SlotEdit returns. */
export type CourseEditParams = ({ kind: 'create'; slot?: CourseSlot } | { kind: 'edit'; courseId: string }) & {
  editedSlots?: CourseSlot[];
};

/** Forms are modals above the tabs, because pressing the focused tab would pop a form in its stack. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CalendarImport: undefined;
  CourseEdit: CourseEditParams;
  /** `course` is the unsaved course of the CourseEdit route with `formParams`. A null `slotId` adds slots. */
  SlotEdit: { formParams: CourseEditParams; course: Course; slotId: string | null };
  TimetableEdit:
    | { kind: 'create' }
    | { kind: 'edit'; timetableId: string; section?: 'title' | 'periods' | 'holidays' }
    | { kind: 'nextTerm'; timetableId: string };
  /** Each edits the record that covers `date`, or creates one. */
  HolidayEdit: { timetableId: string; date: LocalDate };
  SubstituteDayEdit: { timetableId: string; date: LocalDate };
  SessionEdit: SessionKey & { isRoomFocused?: boolean };
  SessionCreate: { courseId: string; kind: 'makeUp' | 'exam' };
  AssignmentEdit: { kind: 'create'; courseId?: string; date?: LocalDate } | { kind: 'edit'; assignmentId: string };
  PlanEdit: { kind: 'create'; date?: LocalDate } | { kind: 'edit'; planId: string };
};

type AppParamList = RootStackParamList & TabStackParamList;

export type ScreenProps<RouteName extends keyof AppParamList> = NativeStackScreenProps<AppParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface.
    interface RootParamList extends AppParamList {}
  }
}
