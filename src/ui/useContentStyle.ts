import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_CLEARANCE, spacing } from './theme/metrics';

/** Returns 0 inside a tab, where the tab bar covers the bottom inset. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle({ hasFab = false } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: bottomInset + (hasFab ? FAB_CLEARANCE : spacing.xl),
  };
}
