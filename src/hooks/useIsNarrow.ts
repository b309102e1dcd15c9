import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme';

const MIN_WINDOW_WIDTH = 350;

/** True when the window, measured in the user's text size, is too narrow for two controls in a row. */
export function useIsNarrow(): boolean {
  const { textScale } = useTheme();
  return useWindowDimensions().width < MIN_WINDOW_WIDTH * textScale;
}
