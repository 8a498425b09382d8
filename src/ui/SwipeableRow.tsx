import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { IconComponent } from './icon';
import { SwipeActionsContext, type RowAction } from './Row';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, spacing } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

type SwipeAction = RowAction & { icon: IconComponent; color: 'success' | 'danger' | 'accent' };

type SwipeableRowProps = {
  /** The id of the displayed record. A change closes the row, because FlashList recycles rows with their state. */
  itemKey: string;
  /** Runs after a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Runs after a swipe to the left. */
  trailingAction?: SwipeAction;
  /** A `Row`, which offers both actions to screen readers. */
  children: ReactNode;
};

const ACTION_WIDTH = 88;
const ACTION_THRESHOLD = 72;

type ActionPanelProps = { action: SwipeAction; progress: SharedValue<number> };

function ActionPanel({ action: { icon: Icon, label, color }, progress }: ActionPanelProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // Behind a closed row, the panel would tint the antialiased corners of the card.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.action, { backgroundColor: colors[color] }, visibilityStyle]}>
      <Icon size={20} color={colors.onAccent} />
      <Text variant="caption" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Animated.View>
  );
}

/** Releasing a swipe past the threshold runs its action at once, so a destructive action needs Undo. */
export function SwipeableRow({ itemKey, leadingAction, trailingAction, children }: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemKey]);

  function handleWillOpen(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    const action = direction === SwipeDirection.RIGHT ? leadingAction : trailingAction;
    action?.onAction();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={ACTION_THRESHOLD}
      rightThreshold={ACTION_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leadingAction && ((progress) => <ActionPanel action={leadingAction} progress={progress} />)}
      renderRightActions={trailingAction && ((progress) => <ActionPanel action={trailingAction} progress={progress} />)}
      onSwipeableWillOpen={handleWillOpen}
      childrenContainerStyle={styles.content}
    >
      <SwipeActionsContext value={[leadingAction, trailingAction].filter((action) => action !== undefined)}>
        {children}
      </SwipeActionsContext>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
