import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Timetable } from '../../domain/model';
import { HISTORY_PAGE_WEEK_COUNT } from '../../domain/attendance/sessionHistory';
import { getSessionId } from '../../domain/sessions';
import { listFutureSessions } from '../../domain/upcomingSessions';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useActionMenu } from '../../ui/useActionMenu';
import { CollapsibleRows } from './CollapsibleRows';
import { CourseSessionRow } from './CourseSessionRow';

const COLLAPSED_SESSION_COUNT = 2;

/** `timetable` contains only the course `courseId`. */
export function UpcomingSessionsSection({
  timetable,
  courseId,
}: {
  timetable: Timetable;
  courseId: string;
}): ReactElement {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const navigation = useNavigation();
  const sessions = listFutureSessions(timetable, useToday(), HISTORY_PAGE_WEEK_COUNT);

  function showAddMenu(): void {
    showActionMenu(undefined, [
      {
        label: t('sessions.addExam'),
        onSelect: () => navigation.navigate('SessionCreate', { courseId, kind: 'exam' }),
      },
      {
        label: t('sessions.addMakeUp'),
        onSelect: () => navigation.navigate('SessionCreate', { courseId, kind: 'makeUp' }),
      },
    ]);
  }

  return (
    <Section title={t('courseDetail.upcoming')} action={{ label: t('courseDetail.addSession'), onPress: showAddMenu }}>
      <Card>
        <CollapsibleRows
          items={sessions}
          collapsedCount={COLLAPSED_SESSION_COUNT}
          emptyText={t('courseDetail.noUpcoming')}
          renderRow={(session) => <CourseSessionRow key={getSessionId(session)} session={session} />}
        />
      </Card>
    </Section>
  );
}
