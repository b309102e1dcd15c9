import type { PaletteColor } from '../domain/item';

/** A foreground that is readable on its own tint and on every surface. */
interface ColorPair {
  foreground: string;
  tint: string;
}

type StatusTone = 'accent' | 'warning' | 'danger' | 'skipped' | 'info' | 'neutral';
export type Tone = StatusTone | PaletteColor;

export interface Colors {
  page: string;
  panel: string;
  card: string;
  text: string;
  secondaryText: string;
  divider: string;
  outline: string;
  accent: string;
  warning: string;
  danger: string;
  /** Text and icons on a fill of any tone's foreground. */
  onAccent: string;
  inverseSurface: string;
  inverseText: string;
  inverseAccent: string;
  scrim: string;
  transparent: string;
  tones: Record<Tone, ColorPair>;
}

type BaseColors = Omit<Colors, 'accent' | 'warning' | 'danger' | 'transparent' | 'tones'>;

function createColors(base: BaseColors, hues: Record<PaletteColor | 'red', ColorPair>): Colors {
  const { red, ...palette } = hues;
  return {
    ...base,
    accent: palette.green.foreground,
    warning: palette.amber.foreground,
    danger: red.foreground,
    transparent: 'transparent',
    tones: {
      ...palette,
      accent: palette.green,
      warning: palette.amber,
      danger: red,
      skipped: palette.slate,
      info: palette.blue,
      neutral: { foreground: base.secondaryText, tint: base.panel },
    },
  };
}

export const LIGHT_COLORS: Colors = createColors(
  {
    page: '#FAFBFA',
    panel: '#EEF2EC',
    card: '#FFFFFF',
    text: '#182019',
    secondaryText: '#515B52',
    divider: '#DCE2D9',
    outline: '#7C877D',
    onAccent: '#FFFFFF',
    inverseSurface: '#232C24',
    inverseText: '#F4F7F2',
    inverseAccent: '#9BD27F',
    scrim: 'rgba(15, 20, 16, 0.5)',
  },
  {
    violet: { foreground: '#6A3FA6', tint: '#F0E8FB' },
    blue: { foreground: '#17618F', tint: '#E1F0FA' },
    teal: { foreground: '#0F6A62', tint: '#DCF3EF' },
    rose: { foreground: '#9C2F63', tint: '#FBE6F0' },
    green: { foreground: '#356E2B', tint: '#E2F1DC' },
    amber: { foreground: '#9A4A00', tint: '#FFEFD9' },
    coral: { foreground: '#A8381F', tint: '#FFE8E0' },
    slate: { foreground: '#4F5B7A', tint: '#E7EAF3' },
    red: { foreground: '#B3261E', tint: '#FDE9E7' },
  },
);

export const DARK_COLORS: Colors = createColors(
  {
    page: '#0F1410',
    panel: '#182019',
    card: '#232C24',
    text: '#E6EBE3',
    secondaryText: '#AAB4A9',
    divider: '#323C33',
    outline: '#849084',
    onAccent: '#10240B',
    inverseSurface: '#E6EBE3',
    inverseText: '#182019',
    inverseAccent: '#2C5F23',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  {
    violet: { foreground: '#D0B6F7', tint: '#35284A' },
    blue: { foreground: '#9CD0F2', tint: '#1B3446' },
    teal: { foreground: '#8ADACF', tint: '#173A36' },
    rose: { foreground: '#F5AECF', tint: '#462335' },
    green: { foreground: '#9BD27F', tint: '#243B21' },
    amber: { foreground: '#FFB867', tint: '#3D2A12' },
    coral: { foreground: '#FFB199', tint: '#48271C' },
    slate: { foreground: '#B6C1E0', tint: '#2A3042' },
    red: { foreground: '#FFA39A', tint: '#44201D' },
  },
);

export type ForegroundColor = Tone | 'primary' | 'secondary' | 'onAccent';

export function getForegroundColor(colors: Colors, color: ForegroundColor): string {
  if (color === 'primary') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  return color === 'onAccent' ? colors.onAccent : colors.tones[color].foreground;
}
