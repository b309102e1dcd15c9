import type { ItemSummary } from '../domain/forecast';
import { useAppState } from './useAppStore';

/** Returns `null` without an `itemId`, and for an item that was deleted. */
export function useItem(itemId: string | null): ItemSummary | null {
  return useAppState((state) => state.items.find(({ id }) => id === itemId) ?? null);
}
