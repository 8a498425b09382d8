import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { getFreeDayReason } from '../../domain/timetables/freeDays';
import type { Timetable } from '../../domain/model';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { useNextTermAction } from './useNextTermAction';

type FreeDayCardProps = { timetable: Timetable; hasUpcomingSession: boolean };

/** Explains why today has no session. */
export function FreeDayCard({ timetable, hasUpcomingSession }: FreeDayCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = getFreeDayReason(timetable, useToday());
  const noSessionsText = t('home.freeDay.noSessions');
  const nextTermAction = useNextTermAction(timetable);

  switch (reason.kind) {
    case 'termEnded':
      // An exam after the term matters more than the next term, so it keeps the top of the screen.
      if (hasUpcomingSession) {
        return (
          <NoticeCard
            icon={GraduationCap}
            iconTint="indigo"
            title={t('home.freeDay.termEnded')}
            subtitle={nextTermAction.label}
            hasChevron
            onPress={nextTermAction.onPress}
          />
        );
      }
      return (
        <Card>
          <EmptyState
            icon={GraduationCap}
            title={t('home.freeDay.termEnded')}
            message={t('home.freeDay.termEndedMessage')}
          >
            <Button label={nextTermAction.label} onPress={nextTermAction.onPress} />
            <Button
              label={t('attendance.title')}
              variant="plain"
              onPress={() => navigation.navigate('AttendanceOverview')}
            />
          </EmptyState>
        </Card>
      );
    case 'noCourses':
      return (
        <Card>
          <EmptyState
            icon={LayoutGrid}
            title={t('home.freeDay.noCourses')}
            message={t('home.freeDay.noCoursesMessage')}
          >
            <Button
              label={t('home.freeDay.openTimetable')}
              onPress={() => navigation.navigate('Tabs', { screen: 'TimetableTab' })}
            />
          </EmptyState>
        </Card>
      );
    case 'beforeTerm':
      return (
        <NoticeCard
          icon={CalendarClock}
          iconTint="blue"
          title={t('home.freeDay.beforeTerm', { count: reason.remainingDayCount })}
          subtitle={noSessionsText}
        />
      );
    case 'holiday':
      return (
        <NoticeCard
          icon={Sun}
          iconTint="yellow"
          title={reason.name ?? t('home.freeDay.holiday')}
          subtitle={noSessionsText}
        />
      );
    case 'noSessions':
      return <NoticeCard icon={Coffee} iconTint="teal" title={noSessionsText} />;
  }
}

function NoticeCard(rowProps: ListRowProps): ReactElement {
  return (
    <Card>
      <ListRow {...rowProps} />
    </Card>
  );
}
