import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/I18nProvider';
import { IconButton } from '../../ui/IconButton';
import { useActionMenu, type MenuAction } from '../../ui/useActionMenu';

type FormRouteName = 'AssignmentEdit' | 'PlanEdit' | 'CourseEdit' | 'TimetableEdit';

export function AddButton({ hasTimetable }: { hasTimetable: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();

  function buildAction(label: string, routeName: FormRouteName): MenuAction {
    return { label, onSelect: () => navigation.navigate(routeName, { kind: 'create' }) };
  }

  function showMenu(): void {
    showActionMenu(t('common.add'), [
      buildAction(t('home.add.assignment'), 'AssignmentEdit'),
      buildAction(t('home.add.plan'), 'PlanEdit'),
      hasTimetable
        ? buildAction(t('home.add.course'), 'CourseEdit')
        : buildAction(t('navigation.timetable'), 'TimetableEdit'),
    ]);
  }

  return <IconButton icon={Plus} label={t('common.add')} color="accent" onPress={showMenu} />;
}
