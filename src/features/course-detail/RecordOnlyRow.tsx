import type { ReactElement } from 'react';

import { useCommand } from '../../commands/useCommand';
import { recordAttendance } from '../../database/attendanceCommands';
import type { Session } from '../../domain/sessions';
import { useLocalization } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { ListRow } from '../../ui/ListRow';
import { useActionMenu } from '../../ui/useActionMenu';
import { AttendanceButton } from '../attendance/AttendanceButton';

/** An attendance record whose session an edit has removed. Deleting the record removes the row. */
export function RecordOnlyRow({ session }: { session: Session }): ReactElement {
  const { t, format } = useLocalization();
  const runCommand = useCommand();
  const showActionMenu = useActionMenu();
  const title = format.weekdayDate(session.date, useToday());

  function showMenu(): void {
    showActionMenu(title, [
      {
        label: t('sessions.deleteRecord.confirm'),
        isDestructive: true,
        onSelect: () => runCommand((database, now) => recordAttendance(database, session, null, now)),
      },
    ]);
  }

  return (
    <ListRow
      title={title}
      subtitle={t('courseDetail.notScheduled')}
      trailingControl={<AttendanceButton session={session} isRecordOnly />}
      onPress={showMenu}
    />
  );
}
