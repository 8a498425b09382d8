import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { ANIMATION_MILLISECONDS, MIN_ROW_HEIGHT, radius, spacing, TAB_BAR_HEIGHT } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type SnackbarProps = {
  message: string;
  actionLabel?: string;
  onAction: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
};

export function Snackbar({ message, actionLabel, onAction, onLayout }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_MILLISECONDS)}
      exiting={FadeOut.duration(ANIMATION_MILLISECONDS)}
      onLayout={onLayout}
      style={[styles.snackbar, { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.sm }]}
    >
      <Text variant="label" color={colors.onInverse} numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      {actionLabel !== undefined && (
        <PressableOpacity onPress={onAction} style={styles.action}>
          <Text weight="semibold" color={colors.accentOnInverse}>
            {actionLabel}
          </Text>
        </PressableOpacity>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.surfaceInverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
