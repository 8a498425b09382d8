import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { ListRow } from '../../ui/ListRow';

/** Opens the unrecorded sessions of `courseId`, or of the active timetable. */
export function BackfillRow({
  unrecordedCount,
  courseId,
}: {
  unrecordedCount: number;
  courseId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ListChecks}
      title={t('attendance.backfill.title')}
      subtitle={t('attendance.unrecordedCount', { count: unrecordedCount })}
      tone="accent"
      hasChevron
      onPress={() => navigation.navigate('AttendanceBackfill', { courseId })}
    />
  );
}
