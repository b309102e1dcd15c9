import { selectCategories } from '../../db/categories';
import { selectRecordsSince } from '../../db/doseRecords';
import { selectItems } from '../../db/items';
import { selectSettings } from '../../db/settings';
import { indexRecords } from '../../domain/dose';
import { summarizeItem, type ForecastBasis, type ItemSummary } from '../../domain/forecast';
import type { Category, ItemWithRelations } from '../../domain/item';
import type { Settings } from '../../domain/settings';
import type { ClockReading } from '../../domain/time';
import { getToday } from '../../domain/timeZone';
import type { Database } from '../../platform/database';
import type { ReadContext } from '../context';

/** Everything but history, read at one moment. `records` holds those from today on. */
export interface Overview extends ReadContext, ForecastBasis {
  /** Includes deleted items. */
  allItems: ItemWithRelations[];
  items: ItemSummary[];
  categories: Category[];
  settings: Settings;
}

export function readOverview(database: Database, clock: ClockReading): Overview {
  const today = getToday(clock);
  const records = indexRecords(selectRecordsSince(database, today));
  const basis = { clock, today, records };
  const allItems = selectItems(database);
  return {
    ...basis,
    database,
    allItems,
    items: allItems
      .filter(({ deletedAt }) => deletedAt === null)
      .map((item) => summarizeItem(item, basis)),
    categories: selectCategories(database),
    settings: selectSettings(database),
  };
}
