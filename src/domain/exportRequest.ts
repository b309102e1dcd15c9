import type { ItemWithRelations } from './item';
import type { DateRange } from './time';

export const EXPORT_FORMATS = ['pdf', 'excel'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Bounds an export's memory. It is over two years of 60 doses a day, or 13 years of 10. */
export const MAX_EXPORT_RECORDS = 50_000;

export interface ExportRequest {
  format: ExportFormat;
  range: DateRange;
  itemIds: readonly string[];
}

export interface ExportableItem extends ItemWithRelations {
  /** The item's records in the chosen range. */
  recordCount: number;
}

export type ExportRefusal = 'empty' | 'tooLarge';

/** Returns why `recordCount` records cannot be exported, or `null` if they can. */
export function getExportRefusal(recordCount: number): ExportRefusal | null {
  if (recordCount === 0) return 'empty';
  return recordCount > MAX_EXPORT_RECORDS ? 'tooLarge' : null;
}

export function sumRecordCounts(items: readonly ExportableItem[]): number {
  return items.reduce((sum, { recordCount }) => sum + recordCount, 0);
}

export type ItemState = 'active' | 'paused' | 'deleted';

export function getItemState({ deletedAt, pausedAt }: ItemWithRelations): ItemState {
  if (deletedAt !== null) return 'deleted';
  return pausedAt === null ? 'active' : 'paused';
}
