import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Course, Timetable } from '../../domain/model';
import { listSessionHistory } from '../../domain/attendance/sessionHistory';
import { getSessionId } from '../../domain/sessions';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { CardSegment } from '../../ui/Card';
import { HeaderButton } from '../../ui/HeaderButton';
import { RecyclingList } from '../../ui/RecyclingList';
import { Screen } from '../../ui/Screen';
import { Section, SectionHeader } from '../../ui/Section';
import { spacing } from '../../ui/theme/metrics';
import { useContentStyle } from '../../ui/useContentStyle';
import { AttendanceSummaryCard } from '../attendance/AttendanceSummaryCard';
import { useCourseTimetable } from '../timetables/useTimetables';
import { CourseAssignmentsSection } from './CourseAssignmentsSection';
import { CourseInfoCard } from './CourseInfoCard';
import { CourseSessionRow } from './CourseSessionRow';
import { MemoCard } from './MemoCard';
import { NoteRow } from './NoteRow';
import { RecordOnlyRow } from './RecordOnlyRow';
import { UpcomingSessionsSection } from './UpcomingSessionsSection';

export function CourseDetailScreen({ route, navigation }: ScreenProps<'CourseDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const timetable = useCourseTimetable(courseId);
  const course = timetable?.courses[0];
  const isDeleted = course === undefined;
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    const openEditor = (): void => navigation.navigate('CourseEdit', { kind: 'edit', courseId });
    navigation.setOptions({
      headerRight: () => <HeaderButton label={t('common.edit')} isPrimary onPress={openEditor} />,
    });
  }, [navigation, courseId, t]);

  // The course can be deleted from a form above this screen or from another tab.
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [navigation, isDeleted, isFocused]);

  if (timetable === null || course === undefined) return null;
  return <CourseDetailList timetable={timetable} course={course} />;
}

/** `timetable` contains only `course`. */
function CourseDetailList({ timetable, course }: { timetable: Timetable; course: Course }): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const today = useToday();
  const [pageCount, setPageCount] = useState(1);
  const history = listSessionHistory(timetable, today, pageCount);

  return (
    <Screen isScrollable={false}>
      <RecyclingList
        data={history}
        keyExtractor={getSessionId}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={timetable.term === null ? () => setPageCount(pageCount + 1) : undefined}
        ListHeaderComponent={
          <>
            <View style={styles.sections}>
              <CourseInfoCard timetable={timetable} course={course} />
              {course.memo !== null && <MemoCard memo={course.memo} />}
              <Section title={t('attendance.title')}>
                <AttendanceSummaryCard timetable={timetable} course={course} />
              </Section>
              <CourseAssignmentsSection courseId={course.id} />
              <UpcomingSessionsSection timetable={timetable} courseId={course.id} />
            </View>
            <SectionHeader title={t('courseDetail.sessions')} />
          </>
        }
        ListEmptyComponent={
          <CardSegment isFirst isLast>
            <NoteRow text={t('courseDetail.noSessions')} />
          </CardSegment>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === history.length - 1}>
            {item.isRecordOnly ? <RecordOnlyRow session={item} /> : <CourseSessionRow session={item} />}
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });
