import type { ItemSummary } from './forecast';
import type { Category } from './item';
import type { Hundredths } from './quantity';

export interface RestockLine {
  item: ItemSummary;
  /** The shortfall, rounded up to whole units. */
  amountToBuy: Hundredths;
  /** False for a low item whose scheduled doses are all covered. */
  isNeeded: boolean;
}

export interface RestockGroup {
  /** `null` holds the items without a category. */
  category: Category | null;
  lines: RestockLine[];
}

/** Lists each item once, under the first of its categories, so that nothing is bought twice. */
export function groupRestockLines(
  entries: readonly { item: ItemSummary; shortfall: Hundredths }[],
  categories: readonly Category[],
): RestockGroup[] {
  const lines = entries.map(({ item, shortfall }) => ({
    item,
    amountToBuy: Math.ceil(shortfall / 100) * 100,
    isNeeded: shortfall > 0 || item.schedules.length === 0,
  }));
  return [...categories, null]
    .map((category) => ({
      category,
      lines: lines.filter(({ item }) => item.categories[0]?.id === category?.id),
    }))
    .filter((group) => group.lines.length > 0);
}
