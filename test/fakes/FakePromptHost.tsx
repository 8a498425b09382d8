import { Pressable, Text, View } from 'react-native';
import { usePrompt, type PromptStore } from '../../src/services/promptStore';

/** Draws the open dialog or menu as buttons. `aria-modal` hides the screen behind it from queries, as on a phone. */
export function FakePromptHost({ store }: { store: PromptStore }) {
  const prompt = usePrompt(store);
  if (prompt === null) {
    return null;
  }
  return (
    <View aria-modal>
      {prompt.title !== undefined && <Text role="heading">{prompt.title}</Text>}
      {prompt.message !== undefined && <Text>{prompt.message}</Text>}
      {prompt.items.map(({ label, isSelected, select }, index) => (
        <Pressable key={index} role="button" aria-selected={isSelected} onPress={select}>
          <Text>{label}</Text>
        </Pressable>
      ))}
      <Pressable role="button" onPress={prompt.cancel}>
        <Text>{prompt.cancelLabel}</Text>
      </Pressable>
    </View>
  );
}
