import type { LocalDate } from '../domain/time';
import type { Database } from '../platform/database';
import { upsertRow } from './rows';

export function selectLastCatchUpDate(database: Database): LocalDate | null {
  return (
    database.getFirstSync<{ lastDate: LocalDate }>('SELECT lastDate FROM catch_up_state', [])
      ?.lastDate ?? null
  );
}

export function updateLastCatchUpDate(database: Database, lastDate: LocalDate): void {
  upsertRow(database, 'catch_up_state', { id: 1, lastDate });
}
