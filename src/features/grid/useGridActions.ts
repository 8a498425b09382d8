import { useNavigation } from '@react-navigation/native';

import { createId } from '../../database/createId';
import { buildAlternatingSlot, buildWeeklySlot } from '../../domain/courses/slotForm';
import { getWeekday, type LocalDate } from '../../domain/dates';
import type { Timetable } from '../../domain/model';
import type { Session } from '../../domain/sessions';
import type { GridEntry } from '../../domain/timetables/gridWeek';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useActionMenu } from '../../ui/useActionMenu';
import { useSessionMenu } from '../sessions/useSessionMenu';
import { useDayMenu } from '../timetables/useDayMenu';

export type GridActions = {
  addCourse: (date: LocalDate, period: number) => void;
  openCourse: (courseId: string) => void;
  openEntry: (entry: GridEntry) => void;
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

  function addCourse(date: LocalDate, period: number): void {
    const slot = buildWeeklySlot(createId(), getWeekday(date), {
      kind: 'periods',
      periodFrom: period,
      periodTo: period,
    });
    navigation.navigate('CourseEdit', { kind: 'create', slot });
  }

  function openCourse(courseId: string): void {
    navigation.navigate('CourseDetail', { courseId });
  }

  /** A slot that skips this week leaves its time free for another course, so the student chooses. */
  function openEntry({ course, slot, session }: GridEntry): void {
    const alternatingSlot = session === null ? buildAlternatingSlot(createId(), slot, timetable.term) : null;
    if (alternatingSlot === null) {
      openCourse(course.id);
      return;
    }
    showActionMenu(t('grid.notThisWeek'), [
      { label: t('grid.openCourse', { name: course.name }), onSelect: () => openCourse(course.id) },
      {
        label: t('grid.addCourseHere'),
        onSelect: () => navigation.navigate('CourseEdit', { kind: 'create', slot: alternatingSlot }),
      },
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
