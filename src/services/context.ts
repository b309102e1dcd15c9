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
}
