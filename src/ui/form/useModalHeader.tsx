import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from '../../i18n/I18nProvider';
import { HeaderButton } from '../HeaderButton';

type ModalHeaderOptions = {
  title: string;
  cancelLabel?: string;
  /** The primary button appears only with a label. */
  actionLabel?: string;
  onAction?: () => void;
};

/** Sets the native header: a title between Cancel and an optional primary action. */
export function useModalHeader({ title, cancelLabel, actionLabel, onAction }: ModalHeaderOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The ref keeps a new `onAction` from setting the options again on every keystroke.
  const onActionRef = useRef(onAction);

  useLayoutEffect(() => {
    onActionRef.current = onAction;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitleAlign: 'center',
      headerBackVisible: false,
      headerShadowVisible: false,
      headerLeft: () => <HeaderButton label={cancelLabel ?? t('common.cancel')} onPress={() => navigation.goBack()} />,
      // For any result but null or undefined, iOS gets a bar button item, and iOS 26 draws its background.
      headerRight: () =>
        actionLabel === undefined ? null : (
          <HeaderButton label={actionLabel} isPrimary onPress={() => onActionRef.current?.()} />
        ),
    } satisfies NativeStackNavigationOptions);
  }, [navigation, title, cancelLabel, actionLabel, t]);
}
