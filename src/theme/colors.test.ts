import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getLowestContrast(foreground: string, backgrounds: string[]): number {
  const ratios = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_, colors) => {
  const surfaces = [colors.page, colors.panel, colors.card];
  const tints = Object.values(colors.tones).map(({ tint }) => tint);

  it.each(['text', 'secondaryText'] as const)('%s is readable on surfaces and tints', (name) => {
    expect(getLowestContrast(colors[name], [...surfaces, ...tints])).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(colors.tones))(
    '%s is readable on its tint, on surfaces and as a fill',
    (_name, { foreground, tint }) => {
      expect(getLowestContrast(foreground, [tint, colors.onAccent, ...surfaces])).toBeGreaterThan(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each(['inverseText', 'inverseAccent'] as const)('%s is readable on the snackbar', (name) => {
    expect(getLowestContrast(colors[name], [colors.inverseSurface])).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });

  it('control outlines stand out from every surface', () => {
    expect(getLowestContrast(colors.outline, surfaces)).toBeGreaterThan(MIN_CONTROL_CONTRAST);
  });
});
