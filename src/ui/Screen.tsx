import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingActionButton } from './FloatingActionButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createThemedStyles } from './theme/createThemedStyles';
import { spacing } from './theme/metrics';
import { useBottomInset, useContentStyle } from './useContentStyle';

type ScreenProps = Partial<ScreenHeaderProps> & {
  /** When false, `children` fill the screen without padding; give a list `useContentStyle()`. */
  isScrollable?: boolean;
  fab?: { label: string; onPress: () => void };
  /** Stays below the content while it scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Without `title`, the screen expects a navigation header, which covers the top inset. */
export function Screen({
  title,
  subtitle,
  actions,
  isScrollable = true,
  fab,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useContentStyle({ hasFab: fab !== undefined });
  const hasHeader = title !== undefined;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: hasHeader ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hasHeader && <ScreenHeader title={title} subtitle={subtitle} actions={actions} />}
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View> : null}
      {fab && <FloatingActionButton label={fab.label} onPress={fab.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
