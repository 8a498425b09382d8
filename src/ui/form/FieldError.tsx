import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { CARD_PADDING, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { RegisterErrorViewContext, type ViewInstance } from './useScrollToError';

type FieldErrorProps = {
  /** Translated text. Nothing is drawn without it. */
  message: string | null | undefined;
  /** A `warning` does not block saving, so the form does not scroll to it. */
  tone?: 'danger' | 'warning';
};

/** A band across a card, below the field that it describes. */
export function FieldError({ message, tone = 'danger' }: FieldErrorProps): ReactElement | null {
  const { fill, text } = useTheme().tints[tone];
  const registerErrorView = useContext(RegisterErrorViewContext);
  const viewRef = useRef<ViewInstance>(null);
  const isBlocking = Boolean(message) && tone === 'danger';

  useEffect(
    () => (isBlocking && viewRef.current ? registerErrorView?.(viewRef.current) : undefined),
    [isBlocking, registerErrorView],
  );

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  const Icon = tone === 'danger' ? CircleAlert : TriangleAlert;
  return (
    <View ref={viewRef} accessible role="alert" style={[styles.band, { backgroundColor: fill }]}>
      <Icon size={16} color={text} />
      <Text variant="footnote" weight="medium" color={text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
