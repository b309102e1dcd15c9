import { useState } from 'react';

import type { ExportableItem } from '../../domain/exportRequest';
import { isInCategory } from '../../domain/item';

/** A category choice also covers the deleted items that a wider date range brings in. */
type Choice = { categoryId: string | null } | { itemIds: readonly string[] };

export interface ItemSelection {
  selectedItems: ExportableItem[];
  /** `null` is all items. `undefined` means that the items were picked one by one. */
  categoryId: string | null | undefined;
  selectCategory(categoryId: string | null): void;
  toggleItem(itemId: string): void;
  clear(): void;
}

export function useItemSelection(items: readonly ExportableItem[]): ItemSelection {
  const [choice, setChoice] = useState<Choice>({ categoryId: null });
  const selectedItems = items.filter((item) =>
    'itemIds' in choice ? choice.itemIds.includes(item.id) : isInCategory(item, choice.categoryId),
  );
  const selectedIds = selectedItems.map(({ id }) => id);
  return {
    selectedItems,
    categoryId: 'categoryId' in choice ? choice.categoryId : undefined,
    selectCategory: (categoryId) => setChoice({ categoryId }),
    toggleItem: (itemId) =>
      setChoice({
        itemIds: selectedIds.includes(itemId)
          ? selectedIds.filter((id) => id !== itemId)
          : [...selectedIds, itemId],
      }),
    clear: () => setChoice({ itemIds: [] }),
  };
}
