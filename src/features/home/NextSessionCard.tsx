import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assignment } from '../../domain/model';
import type { Session } from '../../domain/sessions';
import { toLocalDate } from '../../domain/times';
import { findCurrentOrNextSession } from '../../domain/upcomingSessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { useNow } from '../../services/NowProvider';
import { Badge } from '../../ui/Badge';
import { PressableOpacity } from '../../ui/PressableOpacity';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useSessionMenu } from '../sessions/useSessionMenu';
import { describeSessionTiming } from './describeSessionTiming';

/** A longer room name would wrap at the largest size. */
const MAX_LARGE_ROOM_LENGTH = 12;

type NextSessionCardProps = {
  todaySessions: Session[];
  nextDaySession: Session | undefined;
  assignments: Assignment[];
};

/** The current or next session of today, otherwise the first session of the next day with sessions. */
export function NextSessionCard({
  todaySessions,
  nextDaySession,
  assignments,
}: NextSessionCardProps): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const { colors, palette } = useTheme();
  const navigation = useNavigation();
  const showSessionMenu = useSessionMenu();
  const now = useNow();
  const session = findCurrentOrNextSession(todaySessions, now) ?? nextDaySession;
  if (session === undefined) return null;

  const { course, room } = session;
  const { heading, countdown, progress } = describeSessionTiming(localization, session, now);
  const today = toLocalDate(now);
  const dueTodayCount = assignments.filter(
    ({ courseId, deadline }) => courseId === course.id && toLocalDate(deadline) === today,
  ).length;
  const solidColor = palette[course.color].solid;

  return (
    <PressableOpacity
      accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
      onAccessibilityAction={() => showSessionMenu(session)}
      onLongPress={() => showSessionMenu(session)}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      style={[styles.card, { backgroundColor: solidColor }]}
    >
      <View style={styles.line}>
        <Text variant="footnote" weight="medium" color={colors.onSolid} style={styles.heading}>
          {heading}
        </Text>
        <Badge label={countdown} tint={{ fill: colors.onSolid, text: solidColor }} />
      </View>
      <Text variant="title" color={colors.onSolid} numberOfLines={3}>
        {course.name}
      </Text>
      {(room !== null || dueTodayCount > 0) && (
        <View style={styles.line}>
          {room !== null && (
            <View style={styles.room}>
              <View>
                <MapPin size={24} color={colors.onSolid} />
              </View>
              <Text
                variant={room.length > MAX_LARGE_ROOM_LENGTH ? 'headline' : 'largeTitle'}
                color={colors.onSolid}
                style={styles.roomName}
              >
                {room}
              </Text>
            </View>
          )}
          {dueTodayCount > 0 && (
            <Text variant="footnote" weight="medium" color={colors.onSolid}>
              {t('home.tasksDueToday', { count: dueTodayCount })}
            </Text>
          )}
        </View>
      )}
      {progress !== null && <ProgressBar label={t('home.classProgress')} progress={progress} color={colors.onSolid} />}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.hero },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  heading: { flexGrow: 1, flexBasis: 140 },
  room: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  roomName: { flexShrink: 1 },
});
