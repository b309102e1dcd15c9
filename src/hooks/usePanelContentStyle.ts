import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** The bottom safe-area inset, or 0 on a screen whose tab bar already covers it. */
export function useBottomInset(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? 0 : bottom;
}

/** The `contentContainerStyle` of a list in a `Screen`. Its end clears the home bar and the FAB. */
export function usePanelContentStyle({ hasFab = false }: { hasFab?: boolean } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.lg + bottomInset + (hasFab ? sizes.fab + spacing.lg : 0),
  };
}
