import type { TextStyle } from 'react-native';

import type { Settings } from '../domain/settings';

/** One family a weight: Android ignores a custom family that is combined with `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

const MAX_TEXT_SCALE = 2;
const FIXED_TEXT_SCALES = { standard: 1, large: 1.25, larger: 1.5, largest: MAX_TEXT_SCALE };

/** Headings grow less than body text, as in both platforms' own type scales. */
const TYPE_SCALE = {
  figure: { size: 34, lineHeight: 40, weight: 'bold', maxScale: 1.4 },
  title: { size: 28, lineHeight: 34, weight: 'bold', maxScale: 1.3 },
  sheetTitle: { size: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5 },
  section: { size: 18, lineHeight: 24, weight: 'semiBold', maxScale: 1.75 },
  name: { size: 17, lineHeight: 22, weight: 'semiBold', maxScale: 1.8 },
  body: { size: 15, lineHeight: 21, weight: 'regular', maxScale: MAX_TEXT_SCALE },
  detail: { size: 14, lineHeight: 19, weight: 'regular', maxScale: MAX_TEXT_SCALE },
  caption: { size: 13, lineHeight: 18, weight: 'regular', maxScale: MAX_TEXT_SCALE },
  chip: { size: 12, lineHeight: 16, weight: 'semiBold', maxScale: MAX_TEXT_SCALE },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export function resolveTextScale(textSize: Settings['textSize'], deviceFontScale: number): number {
  return textSize === 'system'
    ? Math.min(deviceFontScale, MAX_TEXT_SCALE)
    : FIXED_TEXT_SCALES[textSize];
}

/** The result already includes `textScale`, so render it with `allowFontScaling={false}`. */
export function getTextStyle(
  variant: TextVariant,
  textScale: number,
  weight: FontWeight = TYPE_SCALE[variant].weight,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { size, lineHeight, maxScale } = TYPE_SCALE[variant];
  const scale = Math.min(textScale, maxScale);
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}
