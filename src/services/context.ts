import type { ItemWithRelations } from '../domain/item';
import type { ClockReading, LocalDate } from '../domain/time';
import type { Database } from '../platform/database';

/** One clock reading serves a whole read or write, so its steps agree on the time. */
export interface ReadContext {
  database: Database;
  clock: ClockReading;
  today: LocalDate;
}

/** Exists only inside `runWrite`'s transaction. */
export interface WriteContext extends ReadContext {
  createId: () => string;
  /** The items as the transaction found them. Use `getItem` for a current quantity or after an edit. */
  initialItems: readonly ItemWithRelations[];
}
