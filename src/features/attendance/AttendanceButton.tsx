import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useCommand } from '../../commands/useCommand';
import { recordAttendance } from '../../database/attendanceCommands';
import { getEffectiveStatus, getNextStatus } from '../../domain/attendance/attendance';
import type { Session } from '../../domain/sessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { Badge } from '../../ui/Badge';

const STATUS_APPEARANCE = {
  attended: { tint: 'success', icon: Check },
  absent: { tint: 'danger', icon: X },
  cancelled: { tint: 'neutral', icon: Minus },
  unrecorded: { tint: 'neutral', icon: undefined },
} as const;

type AttendanceButtonProps = {
  session: Session;
  /** Draws the unrecorded state as an invitation to mark the session attended. */
  isPrompting?: boolean;
  /** Skips the unrecorded state, which would remove the row. */
  isRecordOnly?: boolean;
};

/** Cycles attended, absent, cancelled and unrecorded. */
export function AttendanceButton({
  session,
  isPrompting = false,
  isRecordOnly = false,
}: AttendanceButtonProps): ReactElement {
  const { t, format } = useLocalization();
  const { haptics } = useServices();
  const runCommand = useCommand();
  const status = getEffectiveStatus(session) ?? 'unrecorded';
  const nextStatus = getNextStatus(session) ?? (isRecordOnly ? 'attended' : null);
  const showsPrompt = isPrompting && status === 'unrecorded';
  const label = showsPrompt ? t('attendance.markAttended') : t(`attendance.status.${status}`);

  function cycleStatus(): void {
    const result = runCommand((database, now) => recordAttendance(database, session, nextStatus, now));
    if (result.kind === 'committed') haptics.playSelection();
  }

  return (
    <Badge
      label={label}
      tint={showsPrompt ? 'accent' : STATUS_APPEARANCE[status].tint}
      icon={showsPrompt ? CircleDashed : STATUS_APPEARANCE[status].icon}
      accessibilityLabel={t('attendance.statusButton', {
        session: format.compactList([
          session.course.name,
          format.weekdayDate(session.date),
          format.time(session.startTime),
        ]),
        status: label,
      })}
      accessibilityHint={t('attendance.statusHint', { status: t(`attendance.status.${nextStatus ?? 'unrecorded'}`) })}
      onPress={cycleStatus}
    />
  );
}
