import { updateRefillAlertState } from '../db/refillAlertStates';
import type { ItemWithRelations } from '../domain/item';
import { isItemLow } from '../domain/supply';
import type { WriteContext } from './context';

/** Does nothing while `item` is low. A pause does not end a low period, so it is disregarded. */
export function rearmRefillAlert({ database, today }: WriteContext, item: ItemWithRelations): void {
  if (isItemLow({ ...item, pausedAt: null }, today)) return;
  updateRefillAlertState(database, { itemId: item.id, lastAlertedAt: null });
}
