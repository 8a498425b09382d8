import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import { useCommand } from '../../commands/useCommand';
import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import type { Database } from '../../database/database';
import { activateTimetable, findTimetable, listTimetableSummaries } from '../../database/timetables';
import { findCalendarTimetable } from '../../domain/agenda/agenda';
import type { LocalDate } from '../../domain/dates';
import type { Timetable } from '../../domain/model';
import { isDateInTerm } from '../../domain/terms';
import { listNextDaySessions } from '../../domain/upcomingSessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { Banner } from '../../ui/Banner';

function findInactiveCalendarTimetable(database: Database, today: LocalDate): Timetable | null {
  const summary = findCalendarTimetable(listTimetableSummaries(database), today);
  return summary === undefined || summary.isActive ? null : findTimetable(database, summary.id);
}

/** Appears outside the active term, when another timetable covers today or has ended with a session still to come. */
export function SwitchTimetableBanner(): ReactElement | null {
  const { t, format } = useLocalization();
  const runCommand = useCommand();
  const today = useToday();
  const timetable = useDatabaseQuery(['inactiveCalendarTimetable', today], (database) =>
    findInactiveCalendarTimetable(database, today),
  );
  if (timetable === null) return null;

  const { id, title, term } = timetable;
  const bannerProps = {
    icon: CalendarSync,
    tint: 'accent',
    action: {
      label: t('home.switchTimetable.action'),
      onPress: () => runCommand((database) => activateTimetable(database, id)),
    },
  } as const;
  if (isDateInTerm(today, term)) return <Banner {...bannerProps} title={t('home.switchTimetable.title', { title })} />;

  const [session] = listNextDaySessions(timetable, today);
  if (session === undefined) return null;
  return (
    <Banner
      {...bannerProps}
      title={joinDetails([session.course.name, format.weekdayDate(session.date, today)])}
      message={t('home.switchTimetable.remainingSession', { title })}
    />
  );
}
