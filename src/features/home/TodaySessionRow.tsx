import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAtRisk, summarizeAttendance } from '../../domain/attendance/attendance';
import type { Timetable } from '../../domain/model';
import { getSessionStart, type Session } from '../../domain/sessions';
import { findCurrentOrNextSession } from '../../domain/upcomingSessions';
import { useTranslation } from '../../i18n/I18nProvider';
import { useNow } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
import { MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { AttendanceButton } from '../attendance/AttendanceButton';
import { describeRemainingAbsences } from '../attendance/describeAbsences';
import { SessionRow } from '../sessions/SessionRow';

type SessionStateProps = { session: Session; todaySessions: Session[] };

export function TodaySessionRow({
  timetable,
  session,
  todaySessions,
}: SessionStateProps & { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const { remainingAbsenceCount } = summarizeAttendance(timetable, session.course, session.date);
  const showsWarning = !session.slot.isExam && isAtRisk(remainingAbsenceCount);
  return (
    <SessionRow
      session={session}
      warning={showsWarning ? describeRemainingAbsences(t, remainingAbsenceCount) : undefined}
      trailing={<SessionState session={session} todaySessions={todaySessions} />}
    />
  );
}

/** A separate component, so that the minute tick does not re-render the row. */
function SessionState({ session, todaySessions }: SessionStateProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const hasBegun = getSessionStart(session) <= now;
  if (!session.slot.isExam && (hasBegun || session.attendanceStatus !== null)) {
    return <AttendanceButton session={session} isPrompting />;
  }
  const isNext = !hasBegun && findCurrentOrNextSession(todaySessions, now) === session;
  if (!isNext) return null;
  return (
    <View style={styles.nextBadge}>
      <Badge label={t('home.next')} tint="accent" />
    </View>
  );
}

// It has the height of the attendance button that replaces it when the session begins.
const styles = StyleSheet.create({ nextBadge: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
