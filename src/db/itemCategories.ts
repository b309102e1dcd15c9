import type { Category } from '../domain/item';
import type { Database } from '../platform/database';
import { insertRows } from './rows';

export function selectItemCategories(database: Database): { itemId: string; category: Category }[] {
  return database
    .getAllSync<Category & { itemId: string }>(
      `SELECT itemId, categories.* FROM item_categories
       JOIN categories ON categories.id = categoryId ORDER BY categories.rowid`,
      [],
    )
    .map(({ itemId, ...category }) => ({ itemId, category }));
}

export function replaceItemCategories(
  database: Database,
  itemId: string,
  categoryIds: readonly string[],
): void {
  database.runSync('DELETE FROM item_categories WHERE itemId = ?', [itemId]);
  insertRows(
    database,
    'item_categories',
    categoryIds.map((categoryId) => ({ itemId, categoryId })),
  );
}
