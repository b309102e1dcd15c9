import { getItem, updateSortIndexes, upsertItem } from '../db/items';
import { deleteSchedule, upsertSchedule } from '../db/schedules';
import type { WriteContext } from './context';

/** The item's row, records, ledger and category links stay, so that its history still reads. */
export function deleteItem({ database, clock }: WriteContext, itemId: string): void {
  const item = getItem(database, itemId);
  upsertItem(database, { ...item, deletedAt: clock.now, updatedAt: clock.now });
  for (const { id } of item.schedules) deleteSchedule(database, id);
}

export function setItemPaused(
  { database, clock }: WriteContext,
  itemId: string,
  isPaused: boolean,
): void {
  const item = getItem(database, itemId);
  if (isPaused === (item.pausedAt !== null)) return;
  upsertItem(database, { ...item, pausedAt: isPaused ? clock.now : null, updatedAt: clock.now });
  if (isPaused) return;
  for (const schedule of item.schedules) {
    upsertSchedule(database, { ...schedule, effectiveFrom: clock.now });
  }
}

/** `orderedIds` may be a filtered list: its items swap among their own positions and the rest stay. */
export function reorderItems(
  { database, initialItems }: WriteContext,
  orderedIds: readonly string[],
): void {
  const movedIds = [...orderedIds];
  updateSortIndexes(
    database,
    initialItems.map(({ id }) => (orderedIds.includes(id) ? (movedIds.shift() ?? id) : id)),
  );
}
