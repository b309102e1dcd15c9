import type { Item, ItemWithRelations } from '../domain/item';
import type { Database } from '../platform/database';
import { selectItemCategories } from './itemCategories';
import { upsertRow, type Row } from './rows';
import { selectSchedules } from './schedules';

/** Returns every item, deleted ones included, in the user's order. */
export function selectItems(database: Database): ItemWithRelations[] {
  const schedules = selectSchedules(database);
  const links = selectItemCategories(database);
  return database
    .getAllSync<Row<Item>>('SELECT * FROM items ORDER BY sortIndex', [])
    .map((row) => ({
      ...row,
      autoDose: row.autoDose === 1,
      remindersEnabled: row.remindersEnabled === 1,
      schedules: schedules.filter(({ itemId }) => itemId === row.id),
      categories: links.filter(({ itemId }) => itemId === row.id).map(({ category }) => category),
    }));
}

/** Throws if the item does not exist or is deleted. */
export function getItem(database: Database, itemId: string): ItemWithRelations {
  const item = selectItems(database).find(({ id }) => id === itemId);
  if (!item || item.deletedAt !== null) throw new Error(`No item with itemId ${itemId}`);
  return item;
}

export function upsertItem(database: Database, item: Item & Partial<ItemWithRelations>): void {
  const { schedules: _schedules, categories: _categories, ...columns } = item;
  upsertRow(database, 'items', columns);
}

export function selectNextSortIndex(database: Database): number {
  const row = database.getFirstSync<{ sortIndex: number | null }>(
    'SELECT max(sortIndex) AS sortIndex FROM items',
    [],
  );
  return (row?.sortIndex ?? -1) + 1;
}

export function updateSortIndexes(database: Database, orderedItemIds: readonly string[]): void {
  orderedItemIds.forEach((id, sortIndex) => {
    database.runSync('UPDATE items SET sortIndex = ? WHERE id = ?', [sortIndex, id]);
  });
}
