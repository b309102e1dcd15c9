import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActions, useAppState } from './useAppStore';

const DURATION_MS = 8000;

/** Announces each snackbar once and hides it later, however often its view moves between screens. */
export function useSnackbarLifecycle(): void {
  const snackbar = useAppState((state) => state.snackbar);
  const { hideSnackbar } = useActions();
  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, hideSnackbar]);
}
