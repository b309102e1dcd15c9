import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppState, useAppStore } from './useAppStore';

/**
 * Ends a snackbar when the user leaves the screen that displayed it. One that a screen sets while it
 * closes, such as "Zinc added", is first displayed by the next screen, and so survives.
 */
export function useHideSnackbarOnLeave(): void {
  const { state, actions } = useAppStore();
  const snackbar = useAppState((current) => current.snackbar);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!snackbar || !isFocused) return;
    return () => {
      if (state.getState().snackbar === snackbar) actions.hideSnackbar();
    };
  }, [snackbar, isFocused, state, actions]);
}
