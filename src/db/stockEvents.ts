import type { Hundredths } from '../domain/quantity';
import type { StockEvent } from '../domain/stockEvent';
import type { Instant } from '../domain/time';
import type { Database } from '../platform/database';
import { insertRows } from './rows';

/** An event's position in its item's ledger. `rowid` orders events with the same `at`. */
export interface LedgerPosition {
  at: Instant;
  rowid: number;
}

/** The only way in which stock changes: it appends the events and updates the cached quantities. */
export function appendStockEvents(database: Database, events: readonly StockEvent[]): void {
  insertRows(database, 'stock_events', events);
  const deltasByItemId = new Map<string, Hundredths>();
  for (const { itemId, delta } of events) {
    deltasByItemId.set(itemId, (deltasByItemId.get(itemId) ?? 0) + delta);
  }
  for (const [itemId, delta] of deltasByItemId) {
    database.runSync('UPDATE items SET quantity = quantity + ? WHERE id = ?', [delta, itemId]);
  }
}

/** Returns up to `limit` events older than `before`, newest first. */
export function selectStockEventPage(
  database: Database,
  itemId: string,
  before: LedgerPosition | null,
  limit: number,
): (StockEvent & LedgerPosition & { isAutoDose: number })[] {
  return database.getAllSync(
    `SELECT stock_events.rowid, stock_events.*,
       reason = 'dose' AND source IS 'auto' AS isAutoDose
     FROM stock_events LEFT JOIN dose_records ON dose_records.id = doseRecordId
     WHERE stock_events.itemId = ? AND (at, stock_events.rowid) < (?, ?)
     ORDER BY at DESC, stock_events.rowid DESC LIMIT ?`,
    [itemId, before?.at ?? Number.MAX_SAFE_INTEGER, before?.rowid ?? 0, limit],
  );
}

/** Newest first. */
export function selectStockEventsSince(
  database: Database,
  itemId: string,
  from: Instant,
): StockEvent[] {
  return database.getAllSync(
    'SELECT * FROM stock_events WHERE itemId = ? AND at >= ? ORDER BY at DESC, rowid DESC',
    [itemId, from],
  );
}

export function selectLastRefillAmount(database: Database, itemId: string): Hundredths | null {
  const row = database.getFirstSync<{ delta: Hundredths }>(
    `SELECT delta FROM stock_events WHERE itemId = ? AND reason = 'refill'
     ORDER BY at DESC, rowid DESC LIMIT 1`,
    [itemId],
  );
  return row?.delta ?? null;
}
