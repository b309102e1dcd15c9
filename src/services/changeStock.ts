import { getItem } from '../db/items';
import { appendStockEvents } from '../db/stockEvents';
import { MAX_QUANTITY, type Hundredths } from '../domain/quantity';
import type { WriteContext } from './context';
import { rearmRefillAlert } from './rearmRefillAlert';

/** Brings the stock to `quantity` with one ledger event, and re-arms the refill alert unless still low. */
export function setStock(
  context: WriteContext,
  itemId: string,
  quantity: Hundredths,
  reason: 'initial' | 'refill' | 'adjust',
): void {
  const { database, clock, createId } = context;
  const item = getItem(database, itemId);
  const delta = quantity - item.quantity;
  if (delta > 0 && quantity > MAX_QUANTITY) {
    throw new RangeError(`quantity ${quantity} exceeds the maximum of ${MAX_QUANTITY} hundredths`);
  }
  if (delta !== 0 || reason === 'initial') {
    appendStockEvents(database, [
      { id: createId(), itemId, at: clock.now, delta, reason, doseRecordId: null },
    ]);
  }
  rearmRefillAlert(context, { ...item, quantity });
}

export function refillItem(context: WriteContext, itemId: string, amount: Hundredths): void {
  setStock(context, itemId, getItem(context.database, itemId).quantity + amount, 'refill');
}
