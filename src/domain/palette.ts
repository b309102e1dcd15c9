import { PALETTE_COLORS, type PaletteColor } from './item';

/** Returns the first of the colors that `owners` use least, as the default for a new one. */
export function getLeastUsedColor(owners: readonly { color: PaletteColor }[]): PaletteColor {
  const countUses = (color: PaletteColor): number =>
    owners.filter((owner) => owner.color === color).length;
  return PALETTE_COLORS.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
