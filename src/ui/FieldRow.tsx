import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separator } from './Card';
import { Text } from './Text';
import { CARD_PADDING, MIN_ROW_HEIGHT, spacing } from './theme/metrics';

/** A label with controls at the trailing edge. The controls wrap to a second line when they do not fit. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Separator />
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.controls}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.xxs,
  },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
  controls: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
