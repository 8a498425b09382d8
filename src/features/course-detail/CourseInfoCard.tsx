import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Course, Timetable } from '../../domain/model';
import { listCurrentSlots } from '../../domain/courses/slots';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { describeSlot } from '../courses/describeSlot';

/** A longer name would take several lines at the largest size. */
const MAX_LARGE_NAME_LENGTH = 24;

export function CourseInfoCard({ timetable, course }: { timetable: Timetable; course: Course }): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const { fill, text } = useTheme().palette[course.color];
  const today = useToday();
  const details = joinDetails([
    course.instructor,
    course.credits > 0 && t('courseDetail.credits', { count: course.credits }),
    course.notifyEnabled && t('courseDetail.reminder', { offset: format.offsetBefore(course.notifyMinutesBefore) }),
  ]);
  // Make-up classes are listed among the sessions.
  const slots = listCurrentSlots(course).filter((slot) => slot.recurrence.kind === 'weekly' || slot.isExam);

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View>
        <Text role="heading" variant={course.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'largeTitle'} color={text}>
          {course.name}
        </Text>
        {details !== '' && (
          <Text variant="footnote" color={text}>
            {details}
          </Text>
        )}
      </View>
      {slots.map((slot) => (
        <View key={slot.id} accessible style={styles.slot}>
          <Text weight="medium" color={text} style={styles.slotText}>
            {describeSlot(localization, slot, timetable, today)}
          </Text>
          <Text color={text} style={styles.slotText}>
            {slot.room ?? course.room}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.hero },
  slot: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  slotText: { flexShrink: 1 },
});
