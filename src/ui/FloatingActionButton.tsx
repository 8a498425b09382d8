import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { PressableOpacity } from './PressableOpacity';
import { useSnackbarHeight } from './SnackbarProvider';
import { createThemedStyles } from './theme/createThemedStyles';
import { ANIMATION_MILLISECONDS, FAB_SIZE, radius, spacing } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

/** Moves up while a snackbar is visible. */
export function FloatingActionButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const snackbarHeight = useSnackbarHeight();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-snackbarHeight, { duration: ANIMATION_MILLISECONDS }) }],
  }));
  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <PressableOpacity aria-label={label} onPress={onPress} style={styles.button}>
        <Plus size={26} color={colors.onAccent} />
      </PressableOpacity>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  button: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
