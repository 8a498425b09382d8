import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { COUNTED_TABLE_NAMES, type RecordCounts } from '../../domain/backup/backup';
import { useTranslation } from '../../i18n/I18nProvider';
import { ListRow } from '../../ui/ListRow';

const ROW_ICONS = {
  timetables: { icon: LayoutGrid, iconTint: 'indigo' },
  courses: { icon: BookOpen, iconTint: 'blue' },
  assignments: { icon: SquareCheckBig, iconTint: 'orange' },
  plans: { icon: CalendarDays, iconTint: 'pink' },
  attendanceRecords: { icon: UserCheck, iconTint: 'green' },
} as const;

/** `storedCounts` adds what the phone holds now to each row. */
type RecordCountRowsProps = { counts: RecordCounts; storedCounts?: RecordCounts };

export function RecordCountRows({ counts, storedCounts }: RecordCountRowsProps): ReactElement[] {
  const { t } = useTranslation();
  return COUNTED_TABLE_NAMES.map((tableName) => (
    <ListRow
      key={tableName}
      {...ROW_ICONS[tableName]}
      title={t(`backup.tables.${tableName}`)}
      subtitle={storedCounts && t('backup.summary.storedCount', { number: storedCounts[tableName] })}
      subtitleTone={storedCounts && storedCounts[tableName] > counts[tableName] ? 'danger' : undefined}
      value={String(counts[tableName])}
    />
  ));
}
