import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ASSIGNMENT_STATUS_FILTERS, type AssignmentStatusFilter } from '../../domain/assignments/assignmentGroups';
import { useTranslation } from '../../i18n/I18nProvider';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme/metrics';
import { useOptionMenu } from '../../ui/useOptionMenu';
import { useActiveTimetable } from '../timetables/useTimetables';
import { AssignmentEmptyState } from './AssignmentEmptyState';
import { AssignmentList } from './AssignmentList';
import { buildCourseOptions } from './courseOptions';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOptionMenu = useOptionMenu();
  const courses = useActiveTimetable()?.courses ?? [];
  const [status, setStatus] = useState<AssignmentStatusFilter>('incomplete');
  const [selectedCourseId, setSelectedCourseId] = useState<string | null>(null);
  // The filter has no effect once its course is deleted or another timetable is active.
  const course = courses.find(({ id }) => id === selectedCourseId);
  const courseId = course?.id ?? null;

  function showCourseFilter(): void {
    showOptionMenu({
      label: t('assignments.filters.course'),
      options: buildCourseOptions(courses, t('assignments.filters.allCourses')),
      value: courseId,
      onChange: setSelectedCourseId,
    });
  }

  function clearCourseFilter(): void {
    setSelectedCourseId(null);
  }

  return (
    <Screen
      title={t('navigation.tasks')}
      isScrollable={false}
      actions={
        <>
          {courses.length > 0 && (
            <IconButton
              icon={ListFilter}
              label={t('assignments.filters.course')}
              color={course ? 'accent' : 'text'}
              onPress={showCourseFilter}
            />
          )}
          <IconButton icon={Search} label={t('common.search')} onPress={() => navigation.navigate('Search')} />
        </>
      }
      fab={{
        label: t('assignments.add'),
        onPress: () => navigation.navigate('AssignmentEdit', { kind: 'create', courseId: course?.id }),
      }}
    >
      <View style={styles.filters}>
        <SegmentedControl
          label={t('assignments.filters.status')}
          options={ASSIGNMENT_STATUS_FILTERS.map((value) => ({ value, label: t(`assignments.filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        {course && (
          <View style={styles.courseFilter}>
            <Badge
              label={course.name}
              tint={course.color}
              icon={CloseIcon}
              accessibilityLabel={t('assignments.filters.clearCourse', { name: course.name })}
              onPress={clearCourseFilter}
            />
          </View>
        )}
      </View>
      <AssignmentList
        // A new filter starts at the top, with its first page.
        key={`${status}/${courseId}`}
        status={status}
        courseId={courseId}
        emptyState={
          <AssignmentEmptyState status={status} courseName={course?.name} onClearCourse={clearCourseFilter} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  courseFilter: { flexDirection: 'row', marginTop: spacing.xs, marginBottom: -spacing.xs },
});
