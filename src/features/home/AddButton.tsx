import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { IconButton } from '../../ui/IconButton';

export function AddButton({ hasTimetable }: { hasTimetable: boolean }): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();

  async function openMenu(): Promise<void> {
    const routeName = await dialogs.showMenu({
      title: t('common.add'),
      items: [
        { value: 'AssignmentEdit', label: t('home.add.assignment') },
        { value: 'PlanEdit', label: t('home.add.plan') },
        hasTimetable
          ? { value: 'CourseEdit', label: t('home.add.course') }
          : { value: 'TimetableEdit', label: t('navigation.timetable') },
      ],
      cancelLabel: t('common.cancel'),
    });
    if (routeName !== null) navigation.navigate(routeName, { kind: 'create' });
  }

  return <IconButton icon={Plus} label={t('common.add')} color="accent" onPress={() => void openMenu()} />;
}
