import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toOneDateSlot } from '../../domain/courses/sessionChanges';
import type { Course, CourseSlot, Timetable } from '../../domain/model';
import { listCurrentSlots } from '../../domain/courses/slots';
import { findSession } from '../../domain/sessions';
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
  const { t, format } = useLocalization();
  const { fill, text } = useTheme().palette[course.color];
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
        <SlotLine key={slot.id} timetable={timetable} course={course} slot={slot} />
      ))}
    </View>
  );
}

type SlotLineProps = { timetable: Timetable; course: Course; slot: CourseSlot };

/** A one-date slot is shown with the override of its only session. */
function SlotLine({ timetable, course, slot }: SlotLineProps): ReactElement {
  const localization = useLocalization();
  const { text } = useTheme().palette[course.color];
  const today = useToday();
  const { recurrence } = slot;
  const session =
    recurrence.kind === 'oneDate'
      ? findSession(timetable, { slotId: slot.id, scheduledDate: recurrence.date })
      : undefined;
  const shownSlot = session === undefined ? slot : toOneDateSlot(session);
  const isCancelled = session?.isCancelled === true;
  return (
    <View accessible style={styles.slot}>
      <Text weight="medium" color={text} isStruckThrough={isCancelled} style={styles.slotText}>
        {describeSlot(localization, shownSlot, timetable, today)}
      </Text>
      <Text color={text} style={styles.slotText}>
        {isCancelled ? localization.t('sessions.cancelled') : (shownSlot.room ?? course.room)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.hero },
  slot: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  slotText: { flexShrink: 1 },
});
