import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { addDays, toSingleDateRange } from '../../domain/dates';
import type { Assignment, Timetable } from '../../domain/model';
import { getSessionId, listSessions } from '../../domain/sessions';
import { findSubstituteDay } from '../../domain/terms';
import { listNextDaySessions, listUpcomingExams } from '../../domain/upcomingSessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { SessionRow } from '../sessions/SessionRow';
import { ExamRow } from './ExamRow';
import { FreeDayCard } from './FreeDayCard';
import { NextSessionCard } from './NextSessionCard';
import { SwitchTimetableBanner } from './SwitchTimetableBanner';
import { TodaySessionRow } from './TodaySessionRow';

/** The parts of Home that come from the active timetable. */
export function TimetableSections({
  timetable,
  assignments,
}: {
  timetable: Timetable;
  assignments: Assignment[];
}): ReactElement {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const todaySessions = listSessions(timetable, toSingleDateRange(today));
  const nextDaySessions = listNextDaySessions(timetable, addDays(today, 1));
  const exams = listUpcomingExams(timetable, today);
  const examIds = exams.map(getSessionId);
  const showsNextDay =
    todaySessions.length === 0 && nextDaySessions.some((session) => !examIds.includes(getSessionId(session)));
  const substituteDay = findSubstituteDay(timetable.substituteDays, today);
  const attendanceAction = { label: t('attendance.title'), onPress: () => navigation.navigate('AttendanceOverview') };

  return (
    <>
      <SwitchTimetableBanner />
      {todaySessions.length === 0 && (
        <FreeDayCard timetable={timetable} hasUpcomingSession={nextDaySessions.length > 0} />
      )}
      <NextSessionCard todaySessions={todaySessions} nextDaySession={nextDaySessions[0]} assignments={assignments} />
      {todaySessions.length > 0 && (
        <Section
          title={
            substituteDay
              ? t('home.substituteClasses', { date: format.weekdayDate(substituteDay.sourceDate) })
              : t('home.classes')
          }
          action={attendanceAction}
        >
          <Card>
            {todaySessions.map((session) => (
              <TodaySessionRow
                key={getSessionId(session)}
                timetable={timetable}
                session={session}
                todaySessions={todaySessions}
              />
            ))}
          </Card>
        </Section>
      )}
      {showsNextDay && nextDaySessions[0] !== undefined && (
        <Section title={format.relativeDay(nextDaySessions[0].date, today)} action={attendanceAction}>
          <Card>
            {nextDaySessions.map((session) => (
              <SessionRow key={getSessionId(session)} session={session} />
            ))}
          </Card>
        </Section>
      )}
      {exams.length > 0 && (
        <Section title={t('home.exams')}>
          <Card>
            {exams.map((exam) => (
              <ExamRow key={getSessionId(exam)} exam={exam} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
