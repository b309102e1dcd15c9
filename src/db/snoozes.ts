import type { OccurrenceKey } from '../domain/occurrence';
import type { Instant } from '../domain/time';
import type { Database } from '../platform/database';
import { upsertRow } from './rows';

export interface SnoozeRow extends OccurrenceKey {
  remindAt: Instant;
}

export function selectSnoozes(database: Database): SnoozeRow[] {
  return database.getAllSync('SELECT * FROM snoozes', []);
}

export function upsertSnooze(database: Database, snooze: SnoozeRow): void {
  upsertRow(database, 'snoozes', snooze, ['scheduleId', 'localDate']);
}

export function deleteSnooze(database: Database, { scheduleId, localDate }: OccurrenceKey): void {
  database.runSync('DELETE FROM snoozes WHERE scheduleId = ? AND localDate = ?', [
    scheduleId,
    localDate,
  ]);
}

export function deleteSnoozesBefore(database: Database, instant: Instant): void {
  database.runSync('DELETE FROM snoozes WHERE remindAt < ?', [instant]);
}
