import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CourseSearchResult } from '../../database/search';
import type { Plan } from '../../domain/model';
import { getPlanDateRange } from '../../domain/plans/plans';
import { useFormat } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { ColorBar } from '../../ui/ColorBar';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme/ThemeProvider';

export function CourseResultRow({ course }: { course: CourseSearchResult }): ReactElement {
  const navigation = useNavigation();
  const { palette } = useTheme();
  return (
    <ListRow
      title={course.name}
      subtitle={joinDetails([course.room, course.instructor, course.timetableTitle])}
      leading={<ColorBar color={palette[course.color].marker} />}
      hasChevron
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    />
  );
}

export function PlanResultRow({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const { timing } = plan;
  const dateText =
    timing.kind === 'timed' ? format.dateTime(timing.start, today) : format.dateRange(getPlanDateRange(timing), today);
  return (
    <ListRow
      title={plan.title}
      subtitle={joinDetails([dateText, plan.location])}
      leading={<ColorBar color={colors.planMarker} />}
      hasChevron
      onPress={() => navigation.navigate('PlanEdit', { kind: 'edit', planId: plan.id })}
    />
  );
}
