export { getForegroundColor, type ForegroundColor, type Tone } from './colors';
export { FLOATING_SHADOW, OVERLAY_TRANSITION_MS, radii, sizes, spacing } from './metrics';
export { createThemedStyles, useIsLargeText, useTheme } from './theme';
export { getTextStyle, type FontWeight, type TextVariant } from './typography';
