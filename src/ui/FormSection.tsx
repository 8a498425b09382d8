import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { CARD_PADDING, spacing } from './theme/metrics';

type FormSectionProps = {
  label?: string;
  /** Drawn between the label and the card. */
  banner?: ReactNode;
  footnote?: string;
  children: ReactNode;
};

/** A card of rows with a label above and a footnote below, for forms and settings. */
export function FormSection({ label, banner, footnote, children }: FormSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {label !== undefined && (
        <Text role="heading" variant="footnote" weight="medium" tone="secondary" style={styles.text}>
          {label}
        </Text>
      )}
      {banner}
      <Card>{children}</Card>
      {footnote !== undefined && (
        <Text variant="footnote" tone="secondary" style={[styles.text, styles.footnote]}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: CARD_PADDING },
  // Separates the footnote from the label of the next section, which has the same size and colour.
  footnote: { marginBottom: spacing.sm },
});
