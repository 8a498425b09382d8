import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countDaysBetween } from '../../domain/dates';
import type { Session } from '../../domain/sessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
import { ColorBar } from '../../ui/ColorBar';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useSessionMenu } from '../sessions/useSessionMenu';

export function ExamRow({ exam }: { exam: Session }): ReactElement {
  const { t, format } = useLocalization();
  const { palette } = useTheme();
  const navigation = useNavigation();
  const showSessionMenu = useSessionMenu();
  const today = useToday();
  const { course, date, startTime, room } = exam;
  return (
    <ListRow
      leading={<ColorBar color={palette[course.color].marker} />}
      title={course.name}
      subtitle={joinDetails([format.weekdayDate(date, today), format.time(startTime), room])}
      trailing={<Badge label={t('home.inDays', { count: countDaysBetween(today, date) })} tint={course.color} />}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      onLongPress={() => showSessionMenu(exam)}
    />
  );
}
