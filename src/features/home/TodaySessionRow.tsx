import type { ReactElement } from 'react';

import { isAtRisk, summarizeAttendance } from '../../domain/attendance/attendance';
import type { Timetable } from '../../domain/model';
import { getSessionStart, type Session } from '../../domain/sessions';
import { findCurrentOrNextSession } from '../../domain/upcomingSessions';
import { useTranslation } from '../../i18n/I18nProvider';
import { useNow } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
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
  return isNext ? <Badge label={t('home.next')} tint="accent" /> : null;
}
