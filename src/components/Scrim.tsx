import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../theme';

/** Dims the screen behind an overlay. Screen readers use the overlay's own buttons instead. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
