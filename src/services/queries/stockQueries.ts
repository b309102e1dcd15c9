import {
  selectLastRefillAmount,
  selectStockEventPage,
  selectStockEventsSince,
  type LedgerPosition,
} from '../../db/stockEvents';
import { getShortfall, type ItemSummary } from '../../domain/forecast';
import type { Item } from '../../domain/item';
import type { Hundredths } from '../../domain/quantity';
import type { LedgerEntry } from '../../domain/stockEvent';
import { DAY_MS, type Instant, type LocalDate } from '../../domain/time';
import type { Overview } from './overview';

const LEDGER_PAGE_SIZE = 30;

export interface LedgerCursor extends LedgerPosition {
  /** The balance after the first entry of the next page. */
  balance: Hundredths;
}

export interface LedgerPage {
  entries: LedgerEntry[];
  /** `null` on the last page. */
  nextCursor: LedgerCursor | null;
}

export interface StockLevel {
  at: Instant;
  quantity: Hundredths;
}

export interface RestockEntry {
  item: ItemSummary;
  /** 0 for a low item that has enough until the date, or that has no schedule. */
  shortfall: Hundredths;
}

/** Newest first. Balances are derived backwards from the current quantity, so no page sums the ledger. */
export function getLedgerPage(
  { database }: Overview,
  item: Item,
  cursor: LedgerCursor | null,
): LedgerPage {
  const rows = selectStockEventPage(database, item.id, cursor, LEDGER_PAGE_SIZE + 1);
  let balance = cursor?.balance ?? item.quantity;
  const entries = rows.slice(0, LEDGER_PAGE_SIZE).map(({ rowid: _rowid, isAutoDose, ...event }) => {
    const entry = { ...event, balance, isAutoDose: isAutoDose === 1 };
    balance -= event.delta;
    return entry;
  });
  const lastRow = rows.length > LEDGER_PAGE_SIZE ? rows[LEDGER_PAGE_SIZE - 1] : undefined;
  return {
    entries,
    nextCursor: lastRow ? { at: lastRow.at, rowid: lastRow.rowid, balance } : null,
  };
}

/**
 * Returns the level after each event of the last `dayCount` days, oldest first and ending now. It starts
 * with the level at the beginning of that period if the item already existed.
 */
export function listStockLevels(
  { database, clock }: Overview,
  item: Item,
  dayCount: number,
): StockLevel[] {
  const from = clock.now - dayCount * DAY_MS;
  let { quantity } = item;
  const levels = [{ at: clock.now, quantity }];
  for (const { at, delta } of selectStockEventsSince(database, item.id, from)) {
    levels.push({ at: Math.min(at, clock.now), quantity });
    quantity -= delta;
  }
  if (item.createdAt < from) levels.push({ at: from, quantity });
  return levels.reverse();
}

export function getLastRefillAmount({ database }: Overview, itemId: string): Hundredths | null {
  return selectLastRefillAmount(database, itemId);
}

/** Lists the items that are low or would run out by `untilDate`. */
export function listRestockEntries(overview: Overview, untilDate: LocalDate): RestockEntry[] {
  return overview.items
    .map((item) => ({ item, shortfall: getShortfall(item, untilDate, overview) }))
    .filter(({ item, shortfall }) => shortfall > 0 || item.isLow);
}
