import type { Category, ItemFields } from '../../src/domain/item';
import type { Pattern } from '../../src/domain/schedule';
import type { TimeOfDay } from '../../src/domain/time';

/** Amounts are in whole units. Day offsets count from the first day of the history. */
export interface SampleItem extends Partial<ItemFields> {
  name: string;
  categoryName: string;
  initialStock: number;
  /** Added whenever the item is nearly out. Without it the item runs low. */
  packSize?: number;
  /** Empty for an item that is taken as needed. */
  times: TimeOfDay[];
  doseAmount?: number;
  pattern?: Pattern;
  startDayOffset?: number;
  endDayOffset?: number;
}

export interface Sample {
  historyDayCount: number;
  categories: Omit<Category, 'id'>[];
  items: SampleItem[];
}
