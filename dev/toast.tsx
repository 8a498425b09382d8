/** Stands in for burnt, whose native module neither Expo Go nor a browser has. */
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Toast } from '../src/services/feedback';
import { Text } from '../src/ui/Text';
import { createThemedStyles } from '../src/ui/theme/createThemedStyles';
import { radius, spacing } from '../src/ui/theme/metrics';

const VISIBLE_MILLISECONDS = 2500;
const TOP_OFFSET = 56;

type ToastMessage = { text: string; tone: 'primary' | 'danger' };

const listeners = new Set<(message: ToastMessage) => void>();

export const standInToast: Toast = {
  showSuccess: (text) => listeners.forEach((listener) => listener({ text, tone: 'primary' })),
  showError: (text) => listeners.forEach((listener) => listener({ text, tone: 'danger' })),
};

/** Returns the message of `standInToast` that should be visible now. */
export function useToastMessage(): ToastMessage | null {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  useEffect(() => {
    listeners.add(setMessage);
    return () => void listeners.delete(setMessage);
  }, []);
  useEffect(() => {
    const timeoutId = setTimeout(() => setMessage(null), VISIBLE_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [message]);
  return message;
}

export function ToastView({ message }: { message: ToastMessage }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" weight="semibold" tone={message.tone} isCentered>
          {message.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', top: TOP_OFFSET, left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '86%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.22)',
  },
}));
