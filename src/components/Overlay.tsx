import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { useActions, useAppState } from '../hooks/useAppStore';
import { useBackButton } from '../hooks/useBackButton';
import { OverlayStackContext } from './overlayStack';

interface OverlayProps {
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Renders `children` in `OverlayHost`, above the navigator. They see the app-wide contexts, but not
 * a context that a screen provides, such as a `FormProvider` or the route.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): null {
  const stack = useContext(OverlayStackContext);
  const id = useId();
  useBackButton(onRequestClose);

  // A tapped notification opens another screen, which this overlay must not cover.
  const hasNavigationRequest = useAppState((state) => state.navigationRequest !== null);
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    if (hasNavigationRequest) requestClose();
  }, [hasNavigationRequest]);

  // An earlier snackbar would cover this overlay, and its Undo would be mistaken for one of its actions.
  const { hideSnackbar } = useActions();
  useLayoutEffect(() => hideSnackbar(), [hideSnackbar]);

  // A layout effect hands new props over in the same frame, which a controlled input requires.
  useLayoutEffect(() => {
    stack.setState((overlays) => new Map(overlays).set(id, children), true);
  }, [stack, id, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      stack.setState((overlays) => new Map([...overlays].filter(([key]) => key !== id)), true);
  }, [stack, id]);

  return null;
}
