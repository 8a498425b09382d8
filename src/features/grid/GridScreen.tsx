import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, DAYS_PER_WEEK, getStartOfWeek, type LocalDate } from '../../domain/dates';
import { buildGridWeek, findInitialGridDate } from '../../domain/timetables/gridWeek';
import type { Timetable } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme/metrics';
import { usePreferences, useWeekStart } from '../preferences/usePreferences';
import { NoTimetableState } from '../timetables/NoTimetableState';
import { TimetableMenuButton } from '../timetables/TimetableMenuButton';
import { TimetableSwitcher } from '../timetables/TimetableSwitcher';
import { useActiveTimetable } from '../timetables/useTimetables';
import { UnlistedCourses } from './UnlistedCourses';
import { useGridActions } from './useGridActions';
import { WeekGrid } from './WeekGrid';
import { WeekSummary } from './WeekSummary';
import { WeekSwipeArea } from './WeekSwipeArea';

export function GridScreen(): ReactElement {
  const timetable = useActiveTimetable();
  if (timetable === null) return <EmptyGridScreen />;
  return <TimetableWeekScreen key={timetable.id} timetable={timetable} />;
}

function EmptyGridScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.timetable')}>
      <NoTimetableState />
    </Screen>
  );
}

function TimetableWeekScreen({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const weekStart = useWeekStart();
  const { showWeekend } = usePreferences();
  const actions = useGridActions(timetable);
  // Null follows today, so the grid advances at the start of a week.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const initialDate = findInitialGridDate(timetable, today);
  const shownDate = selectedDate ?? initialDate;
  const firstDate = getStartOfWeek(shownDate, weekStart);
  const week = buildGridWeek(timetable, firstDate, showWeekend);

  function changeWeek(weekCount: number): void {
    const date = addDays(shownDate, weekCount * DAYS_PER_WEEK);
    setSelectedDate(date === initialDate ? null : date);
  }

  return (
    <Screen
      isScrollable={false}
      title={
        <>
          <TimetableSwitcher title={timetable.title} />
          <WeekSummary timetable={timetable} week={week} onWeekChange={changeWeek} />
        </>
      }
      actions={
        <>
          {firstDate !== getStartOfWeek(today, weekStart) && (
            <Badge
              label={t('common.today')}
              tint="accent"
              onPress={() => setSelectedDate(today === initialDate ? null : today)}
            />
          )}
          <TimetableMenuButton timetable={timetable} />
        </>
      }
    >
      <WeekSwipeArea onWeekChange={changeWeek}>
        <WeekGrid week={week} periods={timetable.periods} actions={actions} />
      </WeekSwipeArea>
      {week.unlistedCourses.length > 0 && (
        <UnlistedCourses courses={week.unlistedCourses} onOpen={actions.openCourse} />
      )}
      {timetable.courses.length === 0 && (
        <View style={styles.hint}>
          <Banner title={t('grid.firstCourseHint')} icon={Pointer} tint="accent" />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm } });
