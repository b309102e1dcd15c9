import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

/** The padding on each side of seven day cells. A narrow window gives it up to the touch targets. */
export function useWeekPadding(): number {
  const spareWidth = useWindowDimensions().width - 7 * sizes.touchTarget;
  return spareWidth >= 2 * spacing.sm ? spacing.sm : 0;
}
