import { useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Focuses `input` once its sheet has opened; `null` for `sheetIndex` turns this off. A plain
 * `autoFocus` fires while the sheet is still below the window, and scrolls it out of position.
 */
export function useSheetAutoFocus(
  input: RefObject<TextInput | null>,
  sheetIndex: SharedValue<number> | null,
): void {
  const hasFocused = useRef(false);
  function focusOnce(): void {
    if (!hasFocused.current) input.current?.focus();
    hasFocused.current = true;
  }
  useAnimatedReaction(
    () => sheetIndex !== null && sheetIndex.get() >= 0,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) scheduleOnRN(focusOnce);
    },
  );
}
