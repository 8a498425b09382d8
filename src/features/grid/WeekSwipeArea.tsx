import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_MILLISECONDS } from '../../ui/theme/metrics';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 64;
/** A fling counts as the distance that it would cover in this time. */
const FLING_PROJECTION_SECONDS = 0.1;
const ENTRY_DISTANCE = 96;
const FADE_DISTANCE = 320;

type WeekSwipeAreaProps = { onWeekChange: (weekCount: number) => void; children: ReactNode };

/** Follows a horizontal drag. Releasing it far enough to the left calls `onWeekChange(1)`, and to the right -1. */
export function WeekSwipeArea({ onWeekChange, children }: WeekSwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * FLING_PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) >= COMMIT_DISTANCE) {
        const weekCount = distance < 0 ? 1 : -1;
        scheduleOnRN(onWeekChange, weekCount);
        offset.set(weekCount * ENTRY_DISTANCE);
      }
      offset.set(withTiming(0, { duration: ANIMATION_MILLISECONDS }));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.content, dragStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
