import { countRecordsByItem } from '../../db/doseRecords';
import type { ExportableItem } from '../../domain/exportRequest';
import type { DateRange } from '../../domain/time';
import type { Overview } from './overview';

/** Lists the current items and then the deleted ones that have records in `range`. */
export function listExportableItems(
  { database, allItems }: Overview,
  range: DateRange,
): ExportableItem[] {
  const countsByItemId = new Map(
    countRecordsByItem(database, range).map(({ itemId, recordCount }) => [itemId, recordCount]),
  );
  return [
    ...allItems.filter(({ deletedAt }) => deletedAt === null),
    ...allItems.filter(({ id, deletedAt }) => deletedAt !== null && countsByItemId.has(id)),
  ].map((item) => ({ ...item, recordCount: countsByItemId.get(item.id) ?? 0 }));
}
