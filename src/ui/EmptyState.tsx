import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridIllustration } from './GridIllustration';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import type { TintName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the timetable illustration. */
  icon?: IconComponent;
  tint?: TintName;
  /** The buttons for the next step. */
  children?: ReactNode;
};

/** Centres itself in the free space of its parent. */
export function EmptyState({ title, message, icon: Icon, tint = 'accent', children }: EmptyStateProps): ReactElement {
  const { fill, text } = useTheme().tints[tint];
  return (
    <View style={styles.container}>
      {Icon ? (
        <View style={[styles.tile, { backgroundColor: fill }]}>
          <View style={styles.icon}>
            <Icon size={34} strokeWidth={1.75} color={text} />
          </View>
        </View>
      ) : (
        <GridIllustration />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  tile: { padding: 21, borderRadius: radius.hero, transform: [{ rotate: '-4deg' }] },
  icon: { transform: [{ rotate: '4deg' }] },
  texts: { maxWidth: 320, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 320, gap: 10, marginTop: spacing.sm },
});
