import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';

/** Returns true when it succeeded and the form should close. */
export type ClosingAction = () => boolean | Promise<boolean>;

type FormExitOptions = { isDirty: boolean; onClose?: () => void };

type FormExit = { runClosingAction: (action: ClosingAction) => Promise<void>; isClosing: boolean };

/**
 * Asks before a dirty form is left. `runClosingAction` runs an action and closes the form, without asking, when
 * the action succeeds. It ignores calls while an action is running and after one has succeeded.
 */
export function useFormExit({ isDirty, onClose }: FormExitOptions): FormExit {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isLockedRef = useRef(false);
  const [isClosing, setIsClosing] = useState(false);

  async function confirmExit(navigationAction: NavigationAction): Promise<void> {
    // While locked, the running action is the one that navigates.
    const canExit =
      isLockedRef.current ||
      (await dialogs.confirm({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discardChanges.confirm'),
        cancelLabel: t('common.discardChanges.cancel'),
        isDestructive: true,
      }));
    if (canExit) {
      navigation.dispatch(navigationAction);
    }
  }

  usePreventRemove(isDirty && !isClosing, ({ data }) => void confirmExit(data.action));

  const closeForm = useEffectEvent(() => (onClose ? onClose() : navigation.goBack()));
  useEffect(() => {
    if (isClosing) {
      closeForm();
    }
  }, [isClosing]);

  async function runClosingAction(action: ClosingAction): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    let hasSucceeded = false;
    try {
      hasSucceeded = await action();
    } finally {
      isLockedRef.current = hasSucceeded;
      setIsClosing(hasSucceeded);
    }
  }

  return { runClosingAction, isClosing };
}
