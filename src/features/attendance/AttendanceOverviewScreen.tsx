import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { isAtRisk, listCourseAttendance, type CourseAttendance } from '../../domain/attendance/attendance';
import { listUnrecordedSessions } from '../../domain/attendance/sessionHistory';
import { useTranslation } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColorBar } from '../../ui/ColorBar';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useActiveTimetable } from '../timetables/useTimetables';
import { AttendanceRing } from './AttendanceRing';
import { BackfillRow } from './BackfillRow';
import { describeRemainingAbsences } from './describeAbsences';

const RING_SIZE = 46;

export function AttendanceOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const timetable = useActiveTimetable();

  if (timetable === null || timetable.courses.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={UserCheck}
          title={t('attendance.overview.emptyTitle')}
          message={t('attendance.overview.emptyMessage')}
        >
          <Button
            label={t('attendance.overview.addClass')}
            onPress={() => navigation.navigate(timetable === null ? 'TimetableEdit' : 'CourseEdit', { kind: 'create' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const attendances = listCourseAttendance(timetable, today);
  const unrecordedCount = listUnrecordedSessions(timetable, today).length;
  return (
    <Screen>
      {unrecordedCount > 0 && (
        <Card>
          <BackfillRow unrecordedCount={unrecordedCount} />
        </Card>
      )}
      <CourseSection
        title={t('attendance.overview.atRisk')}
        attendances={attendances.filter(({ remainingAbsenceCount }) => isAtRisk(remainingAbsenceCount))}
      />
      <CourseSection
        title={t('attendance.overview.classes')}
        attendances={attendances.filter(({ remainingAbsenceCount }) => !isAtRisk(remainingAbsenceCount))}
      />
    </Screen>
  );
}

function CourseSection({
  title,
  attendances,
}: {
  title: string;
  attendances: CourseAttendance[];
}): ReactElement | null {
  if (attendances.length === 0) return null;
  return (
    <Section title={title} detail={attendances.length}>
      <Card>
        {attendances.map((attendance) => (
          <CourseAttendanceRow key={attendance.course.id} attendance={attendance} />
        ))}
      </Card>
    </Section>
  );
}

function CourseAttendanceRow({ attendance }: { attendance: CourseAttendance }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const navigation = useNavigation();
  const { course, attendedCount, remainingAbsenceCount } = attendance;

  return (
    <ListRow
      leading={<ColorBar color={palette[course.color].marker} />}
      title={course.name}
      subtitle={joinDetails([
        t('attendance.attendedCount', { count: attendedCount }),
        remainingAbsenceCount !== null && describeRemainingAbsences(t, remainingAbsenceCount),
      ])}
      subtitleTone={isAtRisk(remainingAbsenceCount) ? 'warning' : 'secondary'}
      trailing={<AttendanceRing attendance={attendance} size={RING_SIZE} />}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    />
  );
}
