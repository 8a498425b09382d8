import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSessionId, type Session } from '../../domain/sessions';
import { useFormat, useTranslation } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../routes';
import { useToday } from '../../services/NowProvider';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/Card';
import { ColorBar } from '../../ui/ColorBar';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { RecyclingList } from '../../ui/RecyclingList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useContentStyle } from '../../ui/useContentStyle';
import { AttendanceButton } from './AttendanceButton';
import { useAttendanceBackfill } from './useAttendanceBackfill';

export function AttendanceBackfillScreen({ route, navigation }: ScreenProps<'AttendanceBackfill'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { sessions, unrecordedCount, markAllAttended } = useAttendanceBackfill(route.params?.courseId);

  if (sessions.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={CheckCheck}
          tint="success"
          title={t('attendance.backfill.emptyTitle')}
          message={t('attendance.backfill.emptyMessage')}
        >
          <Button label={t('common.done')} variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={unrecordedCount > 0 && <Button label={t('attendance.backfill.markAll')} onPress={markAllAttended} />}
    >
      <RecyclingList
        data={sessions}
        keyExtractor={getSessionId}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Text variant="footnote" tone="secondary" style={styles.hint}>
            {t('attendance.backfill.hint')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === sessions.length - 1}>
            <BackfillSessionRow session={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

function BackfillSessionRow({ session }: { session: Session }): ReactElement {
  const format = useFormat();
  const { palette } = useTheme();
  const today = useToday();
  return (
    <ListRow
      leading={<ColorBar color={palette[session.course.color].marker} />}
      title={session.course.name}
      subtitle={joinDetails([format.weekdayDate(session.date, today), format.time(session.startTime)])}
      trailingControl={<AttendanceButton session={session} />}
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md } });
