import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './theme/metrics';

type SectionHeaderProps = {
  title: string;
  /** A count or a short summary, at the trailing edge. */
  detail?: string | number;
  action?: { label: string; onPress: () => void };
  tone?: 'primary' | 'danger';
};

/** Includes the space above and below it, so it can be an item of a virtualized list. */
export function SectionHeader({
  title,
  detail,
  action,
  tone = 'primary',
  style,
}: SectionHeaderProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="headline" tone={tone} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="footnote"
          weight="medium"
          tone={tone === 'danger' ? 'danger' : 'secondary'}
          style={styles.detail}
        >
          {detail}
        </Text>
      )}
      {action && (
        <PressableOpacity onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </PressableOpacity>
      )}
    </View>
  );
}

/** A heading above its content, as a child of a scrollable `Screen`. */
export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} style={styles.nestedHeader} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const HEADER_HEIGHT = 36;

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  detail: { flexShrink: 1, textAlign: 'right' },
  action: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    // The touch target overhangs the header, so headers with and without an action have one height.
    marginVertical: (HEADER_HEIGHT - MIN_TOUCH_SIZE) / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // With the screen's gap, this equals the top margin of a header in a list.
  section: { marginTop: -spacing.xs },
  nestedHeader: { marginTop: 0 },
  content: { gap: spacing.sm },
});
