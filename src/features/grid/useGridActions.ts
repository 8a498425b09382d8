import { useNavigation } from '@react-navigation/native';

import { getWeekday, type LocalDate } from '../../domain/dates';
import type { Timetable } from '../../domain/model';
import type { Session } from '../../domain/sessions';
import { doTimeRangesOverlap } from '../../domain/times';
import type { GridEntry } from '../../domain/timetables/gridWeek';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useActionMenu } from '../../ui/useActionMenu';
import { useSessionMenu } from '../sessions/useSessionMenu';
import { useDayMenu } from '../timetables/useDayMenu';

export type GridActions = {
  addCourse: (date: LocalDate, period: number | undefined) => void;
  openCourse: (courseId: string) => void;
  openEntry: (entry: GridEntry, date: LocalDate) => void;
  chooseEntry: (entries: readonly GridEntry[], date: LocalDate) => void;
  showSessionMenu: (session: Session) => void;
  showDayMenu: (date: LocalDate) => void;
};

export function useGridActions(timetable: Timetable): GridActions {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const showSessionMenu = useSessionMenu();
  const showDayMenu = useDayMenu();

  function addCourse(date: LocalDate, period: number | undefined): void {
    navigation.navigate('CourseEdit', { kind: 'create', weekday: getWeekday(date), period });
  }

  function openCourse(courseId: string): void {
    navigation.navigate('CourseDetail', { courseId });
  }

  /** A slot that skips this week leaves its time free for another course, so the student chooses. */
  function openEntry(entry: GridEntry, date: LocalDate): void {
    const { course, slot, session } = entry;
    const isOffWeek = session === null && slot.recurrence.kind === 'weekly' && slot.recurrence.weekNumbers !== null;
    if (!isOffWeek) {
      openCourse(course.id);
      return;
    }
    const periodIndex = timetable.periods.findIndex((range) => doTimeRangesOverlap(range, entry));
    const period = periodIndex === -1 ? undefined : periodIndex + 1;
    showActionMenu(t('grid.notThisWeek'), [
      { label: t('grid.openCourse', { name: course.name }), onSelect: () => openCourse(course.id) },
      { label: t('grid.addCourseHere'), onSelect: () => addCourse(date, period) },
    ]);
  }

  function chooseEntry(entries: readonly GridEntry[], date: LocalDate): void {
    showActionMenu(
      format.longDate(date),
      entries.map((entry) => ({
        label: joinDetails([format.time(entry.startTime), entry.course.name]),
        onSelect: () => openCourse(entry.course.id),
      })),
    );
  }

  return {
    addCourse,
    openCourse,
    openEntry,
    chooseEntry,
    showSessionMenu,
    showDayMenu: (date) => showDayMenu(date, timetable),
  };
}
