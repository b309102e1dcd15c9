import { deleteCategory as deleteCategoryRow, upsertCategory } from '../db/categories';
import type { CategoryDraft } from '../domain/item';
import type { WriteContext } from './context';

/** Creates or updates a category, and returns its id. */
export function saveCategory({ database, createId }: WriteContext, draft: CategoryDraft): string {
  const id = draft.id ?? createId();
  upsertCategory(database, { id, name: draft.name, color: draft.color });
  return id;
}

export function deleteCategory({ database }: WriteContext, categoryId: string): void {
  deleteCategoryRow(database, categoryId);
}
