export { getForegroundColor, type ForegroundColor, type Tone } from './colors';
export { FLOATING_SHADOW, radii, sizes, spacing } from './metrics';
export { createThemedStyles, useIsLargeText, useTheme } from './theme';
export { getTextStyle, type FontWeight, type TextVariant } from './typography';
