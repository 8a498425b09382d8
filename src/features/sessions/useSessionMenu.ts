import { useNavigation } from '@react-navigation/native';

import type { Session } from '../../domain/sessions';
import type { Translate } from '../../i18n/catalog';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import type { MenuItem } from '../../services/dialogs';
import { useServices } from '../../services/ServicesProvider';
import { useChangeSession } from './useChangeSession';

type SessionAction = 'change' | 'move' | 'restore' | 'cancel';

function listMenuItems(t: Translate, { isCancelled, override, slot }: Session): MenuItem<SessionAction>[] {
  const change = { value: 'change', label: t('sessions.menu.change') } as const;
  const move = { value: 'move', label: t('sessions.menu.move') } as const;
  const restore = { value: 'restore', label: t('sessions.menu.restore') } as const;
  const cancelLabel = t(slot.isExam ? 'sessions.menu.cancelExam' : 'sessions.menu.cancel');
  const cancel = { value: 'cancel', label: cancelLabel, isDestructive: true } as const;
  if (isCancelled) return [restore, move];
  return override === null ? [change, move, cancel] : [change, move, restore, cancel];
}

/** The returned function opens the menu that cancels, changes, moves or restores one session. */
export function useSessionMenu(): (session: Session) => void {
  const navigation = useNavigation();
  const { dialogs, toast } = useServices();
  const { t, format } = useLocalization();
  const changeSession = useChangeSession();

  async function showMenu(session: Session): Promise<void> {
    const key = { slotId: session.slotId, scheduledDate: session.scheduledDate };
    const action = await dialogs.showMenu({
      title: joinDetails([session.course.name, format.weekdayDate(session.date)]),
      items: listMenuItems(t, session),
      cancelLabel: t('common.close'),
    });
    if (action === 'change' || action === 'move') {
      navigation.navigate('SessionEdit', { ...key, isRoomFocused: action === 'change' });
    } else if (action !== null && (await changeSession(key, { kind: action }))) {
      const cancelMessage = t(session.slot.isExam ? 'sessions.cancelExamDone' : 'sessions.cancelDone');
      toast.showSuccess(action === 'cancel' ? cancelMessage : t('sessions.restoreDone'));
    }
  }

  return (session) => void showMenu(session);
}
