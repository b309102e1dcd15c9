import type { ViewStyle } from 'react-native';

import { sizes, spacing } from '../theme';
import { useBottomInset } from './useBottomInset';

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
