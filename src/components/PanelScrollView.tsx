import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { usePanelContentStyle } from '../hooks/usePanelContentStyle';
import { useTheme } from '../theme';

/** Room between the caret and the keyboard for the field's error and the screen's footer. */
const KEYBOARD_CLEARANCE = 150;

type PanelScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView> & { hasFab?: boolean };

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard. */
export function PanelScrollView({
  hasFab,
  contentContainerStyle,
  ...props
}: PanelScrollViewProps): ReactElement {
  const contentStyle = usePanelContentStyle({ hasFab });
  const { isLargeText } = useTheme();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE * (isLargeText ? 1.3 : 1)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...props}
    />
  );
}
