import type { Category } from '../domain/item';
import type { Database } from '../platform/database';
import { upsertRow } from './rows';

export function selectCategories(database: Database): Category[] {
  return database.getAllSync<Category>('SELECT * FROM categories ORDER BY rowid', []);
}

export function upsertCategory(database: Database, category: Category): void {
  upsertRow(database, 'categories', category);
}

/** The category's links to items are deleted by cascade. */
export function deleteCategory(database: Database, categoryId: string): void {
  database.runSync('DELETE FROM categories WHERE id = ?', [categoryId]);
}
