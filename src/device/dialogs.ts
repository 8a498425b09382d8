import { Alert, type AlertButton } from 'react-native';
import { createDialogs } from '../services/createDialogs';
import type { ChooseOptions, Dialogs } from '../services/dialogs';
import { showMenu } from './menu';

function choose<Value>({ title, message, choices, cancelLabel }: ChooseOptions<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) };
    const choiceButtons = choices.map(({ value, label, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    // Android assigns positions by order, so Cancel goes first. iOS positions it by its style.
    Alert.alert(title, message, [cancelButton, ...choiceButtons], { cancelable: true, onDismiss: () => resolve(null) });
  });
}

export const deviceDialogs: Dialogs = createDialogs({ choose, showMenu });
