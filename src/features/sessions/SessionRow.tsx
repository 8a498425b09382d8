import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Session } from '../../domain/sessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { TimelineRow } from '../../ui/TimelineRow';
import { describeSession } from './describeSession';
import { useSessionMenu } from './useSessionMenu';

type SessionRowProps = {
  session: Session;
  /** It is outside the row's pressable area, so it may be a control. */
  trailing?: ReactNode;
  /** A further line in the danger colour, such as the remaining absences. */
  warning?: string | null;
};

export function SessionRow({ session, trailing, warning }: SessionRowProps): ReactElement {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, format } = localization;
  const { palette, tints } = useTheme();
  const showSessionMenu = useSessionMenu();
  const { course, isCancelled } = session;
  const details = describeSession(localization, session);
  const isChanged = session.override !== null && !isCancelled;

  return (
    <TimelineRow
      startLabel={format.time(session.startTime)}
      endLabel={format.time(session.endTime)}
      barColor={palette[course.color].marker}
      title={course.name}
      subtitle={
        <>
          {details !== '' && (
            <Text variant="footnote" tone="secondary" color={isChanged ? tints.warning.text : undefined}>
              {details}
            </Text>
          )}
          {warning ? (
            <Text variant="footnote" weight="medium" tone="danger">
              {warning}
            </Text>
          ) : null}
        </>
      }
      isStruckThrough={isCancelled}
      accessibilityLabel={[course.name, format.timeRange(session), details, warning].filter(Boolean).join(', ')}
      trailingControl={trailing}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      onLongPress={() => showSessionMenu(session)}
      longPressLabel={t('sessions.openMenu')}
    />
  );
}
