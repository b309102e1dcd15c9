import type { CategoryDraft, ItemDraft } from '../domain/item';
import type { Hundredths } from '../domain/quantity';
import { refillItem, setStock } from '../services/changeStock';
import { deleteCategory, saveCategory } from '../services/manageCategories';
import { deleteItem, reorderItems, setItemPaused } from '../services/manageItems';
import { saveItem } from '../services/saveItem';
import type { StoreCore, WriteResult } from './storeCore';

export interface ItemActions {
  /** The result is the item's id. */
  saveItem(draft: ItemDraft): WriteResult<string>;
  deleteItem(itemId: string): WriteResult;
  setItemPaused(itemId: string, isPaused: boolean): WriteResult;
  /** `orderedIds` may be a filtered list. */
  reorderItems(orderedIds: readonly string[]): WriteResult;
  refillItem(itemId: string, amount: Hundredths): WriteResult;
  adjustItem(itemId: string, quantity: Hundredths): WriteResult;
  /** The result is the category's id. */
  saveCategory(draft: CategoryDraft): WriteResult<string>;
  deleteCategory(categoryId: string): WriteResult;
}

export function createItemActions({ commit }: StoreCore): ItemActions {
  return {
    saveItem: (draft) => commit((context) => saveItem(context, draft)),
    deleteItem: (itemId) => commit((context) => deleteItem(context, itemId)),
    setItemPaused: (itemId, isPaused) =>
      commit((context) => setItemPaused(context, itemId, isPaused)),
    reorderItems: (orderedIds) => commit((context) => reorderItems(context, orderedIds)),
    refillItem: (itemId, amount) => commit((context) => refillItem(context, itemId, amount)),
    adjustItem: (itemId, quantity) =>
      commit((context) => setStock(context, itemId, quantity, 'adjust')),
    saveCategory: (draft) => commit((context) => saveCategory(context, draft)),
    deleteCategory: (categoryId) => commit((context) => deleteCategory(context, categoryId)),
  };
}
