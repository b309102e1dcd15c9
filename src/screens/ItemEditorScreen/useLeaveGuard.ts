import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveGuard {
  /** A navigation away from unsaved changes is waiting for `confirm` or `cancel`. */
  isAsking: boolean;
  confirm(): void;
  cancel(): void;
  /** Lets every later navigation pass, once the changes are saved. */
  disable(): void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Dispatching a blocked action again does not trigger this callback a second time.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    confirm() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(null),
    disable() {
      isDisabled.current = true;
    },
  };
}
