import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHideSnackbarOnLeave } from '../hooks/useHideSnackbarOnLeave';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../theme';
import { useHasOverlay } from './overlayStack';
import { Panel } from './Panel';
import { Snackbar } from './Snackbar';

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header: ReactNode;
  /** A `PanelScrollView`, or a list styled with `usePanelContentStyle`. */
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Turn off when `children` scroll a `Panel` of their own. */
  hasPanel?: boolean;
}

/** The frame of every screen. It also places the snackbar, above the footer, the FAB and the tab bar. */
export function Screen({
  header,
  children,
  footer,
  fab,
  hasPanel = true,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  useHideSnackbarOnLeave();
  const Body = hasPanel ? Panel : View;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      <View style={styles.body}>
        <Body style={styles.body}>{children}</Body>
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.floating, { bottom: spacing.lg + (footer ? 0 : bottomInset) }]}
        >
          {isFocused && !hasOverlay && <Snackbar />}
          {fab}
        </KeyboardStickyView>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  floating: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.page,
  },
}));
