/**
 * Every row draws a separator along its top edge, and a card clips the first one. Rows can therefore be conditional,
 * or nested in fragments and components.
 */
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles';
import { CARD_PADDING, radius, SEPARATOR_HEIGHT, spacing } from './theme/metrics';

type ContainerProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ style, children }: ContainerProps): ReactElement {
  return (
    <CardSegment isFirst isLast style={style}>
      {children}
    </CardSegment>
  );
}

/** One item of a virtualized list whose consecutive items look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  children,
}: ContainerProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.topCorners, isLast && styles.bottomCorners, style]}>
      <View style={isFirst && styles.clippedSeparator}>{children}</View>
    </View>
  );
}

/** A padded row of a card, for anything that is not a `Row`. */
export function CardContent({ style, children }: ContainerProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Separator />
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

export function Separator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  topCorners: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottomCorners: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  clippedSeparator: { marginTop: -SEPARATOR_HEIGHT },
  content: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  separator: { height: SEPARATOR_HEIGHT, marginLeft: CARD_PADDING, backgroundColor: colors.separator },
}));
