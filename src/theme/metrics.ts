export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { panel: 24, card: 16, input: 14, tile: 13, chip: 8, full: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, tile: 46, fab: 56, icon: 22 } as const;

/** Only floating elements have a shadow. */
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

export const OVERLAY_TRANSITION_MS = 180;
