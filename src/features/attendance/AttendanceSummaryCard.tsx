import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAtRisk, summarizeAttendance } from '../../domain/attendance/attendance';
import type { Course, Timetable } from '../../domain/model';
import { listUnrecordedSessions } from '../../domain/attendance/sessionHistory';
import { selectCourse } from '../../domain/sessions';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Card, CardContent } from '../../ui/Card';
import { Statistic } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { AttendanceRing } from './AttendanceRing';
import { BackfillRow } from './BackfillRow';
import { describeAbsenceAllowance } from './describeAbsences';

export function AttendanceSummaryCard({ timetable, course }: { timetable: Timetable; course: Course }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const attendance = summarizeAttendance(timetable, course, today);
  const unrecordedCount = listUnrecordedSessions(selectCourse(timetable, course.id), today).length;
  return (
    <Card>
      <CardContent>
        <View style={styles.summary}>
          <AttendanceRing attendance={attendance} />
          <View style={styles.counts}>
            <Statistic label={t('attendance.status.attended')} value={attendance.attendedCount} tone="success" />
            <Statistic
              label={t('attendance.status.absent')}
              value={attendance.absentCount}
              tone={attendance.absentCount > 0 ? 'danger' : 'secondary'}
            />
            <Statistic label={t('attendance.status.cancelled')} value={attendance.cancelledCount} tone="secondary" />
          </View>
        </View>
        {attendance.remainingAbsenceCount !== null && (
          <AbsenceAllowance remainingCount={attendance.remainingAbsenceCount} />
        )}
      </CardContent>
      {unrecordedCount > 0 && <BackfillRow unrecordedCount={unrecordedCount} courseId={course.id} />}
    </Card>
  );
}

function AbsenceAllowance({ remainingCount }: { remainingCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWarning = isAtRisk(remainingCount);
  return (
    <View style={styles.allowance}>
      {isWarning ? (
        <TriangleAlert size={16} color={colors.warning} />
      ) : (
        <ShieldCheck size={16} color={colors.success} />
      )}
      <Text variant="label" tone={isWarning ? 'warning' : 'primary'} style={styles.allowanceText}>
        {describeAbsenceAllowance(t, remainingCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  allowance: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  allowanceText: { flex: 1 },
});
