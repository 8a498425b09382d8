import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE, spacing } from './theme/metrics';

export type ScreenHeaderProps = {
  /** A string is drawn as the large title. An element replaces it. */
  title: string | ReactElement;
  /** Drawn above the title. */
  subtitle?: string;
  actions?: ReactNode;
};

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {subtitle !== undefined && (
          <Text variant="footnote" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
        {typeof title === 'string' ? (
          <Text role="heading" variant="largeTitle" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
