import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useSnackbarLifecycle } from '../hooks/useSnackbarLifecycle';
import { spacing } from '../theme';
import { createOverlayStack, OverlayStackContext } from './overlayStack';
import { Snackbar } from './Snackbar';

/** Draws sheets and dialogs over `children` and hides all but the top layer from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [stack] = useState(createOverlayStack);
  const overlays = [...useStore(stack)];
  const insets = useSafeAreaInsets();
  useSnackbarLifecycle();
  return (
    <OverlayStackContext value={stack}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {overlays.length > 0 && (
        <View style={[styles.snackbar, { top: insets.top + spacing.sm }]}>
          <Snackbar />
        </View>
      )}
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  snackbar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
