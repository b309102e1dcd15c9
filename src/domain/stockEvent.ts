import type { Hundredths } from './quantity';
import type { Instant } from './time';

export const STOCK_REASONS = ['dose', 'undo', 'refill', 'adjust', 'initial'] as const;
export type StockReason = (typeof STOCK_REASONS)[number];

export interface StockChange {
  delta: Hundredths;
  reason: StockReason;
}

export interface StockEvent extends StockChange {
  id: string;
  itemId: string;
  at: Instant;
  doseRecordId: string | null;
}

export interface LedgerEntry extends StockEvent {
  /** The item's quantity after this event. */
  balance: Hundredths;
  isAutoDose: boolean;
}
