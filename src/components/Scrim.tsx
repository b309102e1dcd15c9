import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { OVERLAY_TRANSITION_MS, useTheme } from '../theme';

/** Dims the screen behind an overlay. Screen readers use the overlay's own buttons instead. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Animated.View
        entering={FadeIn.duration(OVERLAY_TRANSITION_MS)}
        exiting={FadeOut.duration(OVERLAY_TRANSITION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
