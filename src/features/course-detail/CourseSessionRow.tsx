import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import type { Session } from '../../domain/sessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { AttendanceButton } from '../attendance/AttendanceButton';
import { describeSession } from '../sessions/describeSession';
import { useSessionMenu } from '../sessions/useSessionMenu';

/** A session by its date. It opens the session menu, and has the attendance button once its date has arrived. */
export function CourseSessionRow({ session }: { session: Session }): ReactElement {
  const localization = useLocalization();
  const { format } = localization;
  const { colors } = useTheme();
  const today = useToday();
  const showSessionMenu = useSessionMenu();
  const takesAttendance = session.date <= today && !session.slot.isExam;
  // The attendance button already says "Cancelled".
  const describedSession = takesAttendance ? { ...session, isCancelled: false } : session;
  return (
    <ListRow
      title={format.weekdayDate(session.date, today)}
      subtitle={joinDetails([format.timeRange(session), describeSession(localization, describedSession)])}
      isStruckThrough={session.isCancelled}
      trailing={!takesAttendance && <Ellipsis size={20} color={colors.textSecondary} />}
      trailingControl={takesAttendance && <AttendanceButton session={session} />}
      onPress={() => showSessionMenu(session)}
    />
  );
}
