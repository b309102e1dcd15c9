import type { Hundredths } from './quantity';
import type { Schedule, ScheduleDraft } from './schedule';
import type { Instant } from './time';

export const ITEM_KINDS = ['medicine', 'supplement'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const UNITS = ['tablet', 'capsule', 'ml', 'drop', 'sachet', 'other'] as const;
export type Unit = (typeof UNITS)[number];

export const PALETTE_COLORS = [
  'violet',
  'blue',
  'teal',
  'rose',
  'green',
  'amber',
  'coral',
  'slate',
] as const;
export type PaletteColor = (typeof PALETTE_COLORS)[number];

export const INSTRUCTIONS = [
  'beforeFood',
  'withFood',
  'afterFood',
  'emptyStomach',
  'custom',
] as const;
export type Instruction = (typeof INSTRUCTIONS)[number];

/** The fields that the item editor sets directly. */
export interface ItemFields {
  name: string;
  kind: ItemKind;
  unit: Unit;
  color: PaletteColor;
  refillThresholdDays: number;
  /** The low-stock level of an item without a schedule. */
  lowStockQuantity: Hundredths | null;
  autoDose: boolean;
  remindersEnabled: boolean;
  instruction: Instruction | null;
  /** Set only when `instruction` is `custom`. */
  instructionText: string | null;
  notes: string | null;
}

export interface Item extends ItemFields {
  id: string;
  /** Cached sum of the item's stock events. Negative after a dose taken without stock. */
  quantity: Hundredths;
  sortIndex: number;
  pausedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface Category {
  id: string;
  name: string;
  color: PaletteColor;
}

export interface ItemWithRelations extends Item {
  /** Ordered by time of day. */
  schedules: Schedule[];
  categories: Category[];
}

export interface ItemDraft extends ItemFields {
  /** `null` creates an item. */
  id: string | null;
  /** `null` keeps the stored quantity, so a dose recorded while the editor is open is not reverted. */
  quantity: Hundredths | null;
  categoryIds: string[];
  schedules: ScheduleDraft[];
}

export interface CategoryDraft extends Omit<Category, 'id'> {
  /** `null` creates a category. */
  id: string | null;
}

/** A `categoryId` of `null` matches every item. */
export function isInCategory(
  item: Pick<ItemWithRelations, 'categories'>,
  categoryId: string | null,
): boolean {
  return categoryId === null || item.categories.some(({ id }) => id === categoryId);
}
