import type { ReactElement } from 'react';

import { isAtRisk, type CourseAttendance } from '../../domain/attendance/attendance';
import { useTranslation } from '../../i18n/I18nProvider';
import { ProgressRing } from '../../ui/ProgressRing';
import { useTheme } from '../../ui/theme/ThemeProvider';

export function AttendanceRing({ attendance, size }: { attendance: CourseAttendance; size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ratePercent, remainingAbsenceCount } = attendance;
  return (
    <ProgressRing
      label={t('attendance.rate')}
      progress={ratePercent === null ? null : ratePercent / 100}
      valueLabel={ratePercent === null ? t('attendance.noRate') : t('attendance.ratePercent', { percent: ratePercent })}
      color={isAtRisk(remainingAbsenceCount) ? colors.warning : colors.success}
      size={size}
    />
  );
}
