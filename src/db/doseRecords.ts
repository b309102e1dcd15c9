import type { DoseCounts } from '../domain/daySummary';
import type { DoseRecord } from '../domain/doseRecord';
import type { OccurrenceKey } from '../domain/occurrence';
import type { DateRange, Instant, LocalDate } from '../domain/time';
import type { Database, SqlValue } from '../platform/database';
import { insertRows, upsertRow, type Row } from './rows';

/** The expression of the `dose_records_by_intake` index. */
const INTAKE_INSTANT = 'coalesce(takenAt, scheduledAt)';

function selectRecords(database: Database, clauses: string, params: SqlValue[]): DoseRecord[] {
  return database
    .getAllSync<Row<DoseRecord>>(`SELECT * FROM dose_records WHERE ${clauses}`, params)
    .map((row) => ({
      ...row,
      autoBlocked: row.autoBlocked === 1,
      autoLogged: row.autoLogged === 1,
    }));
}

export function selectRecordsInRange(database: Database, { from, to }: DateRange): DoseRecord[] {
  return selectRecords(database, 'localDate BETWEEN ? AND ?', [from, to]);
}

export function selectRecordsSince(database: Database, from: LocalDate): DoseRecord[] {
  return selectRecords(database, 'localDate >= ?', [from]);
}

export function selectOccurrenceKeys(database: Database, { from, to }: DateRange): OccurrenceKey[] {
  return database.getAllSync(
    `SELECT scheduleId, localDate FROM dose_records
     WHERE localDate BETWEEN ? AND ? AND scheduleId IS NOT NULL`,
    [from, to],
  );
}

export function selectRecordById(database: Database, id: string): DoseRecord | undefined {
  return selectRecords(database, 'id = ?', [id])[0];
}

export function selectRecordByOccurrence(
  database: Database,
  { localDate, scheduleId }: OccurrenceKey,
): DoseRecord | undefined {
  return selectRecords(database, 'localDate = ? AND scheduleId = ?', [localDate, scheduleId])[0];
}

/** Returns the item's taken doses with an intake from `from` to `to`, newest first. */
export function selectTakenRecords(
  database: Database,
  itemId: string,
  { from, to, limit = -1 }: { from: Instant; to: Instant; limit?: number },
): DoseRecord[] {
  return selectRecords(
    database,
    `itemId = ? AND status = 'taken' AND ${INTAKE_INSTANT} BETWEEN ? AND ?
     ORDER BY ${INTAKE_INSTANT} DESC LIMIT ?`,
    [itemId, from, to, limit],
  );
}

/** Counts each day's records that are due at `now`. Days without one are omitted. */
export function countDueRecordsByDate(
  database: Database,
  { from, to }: DateRange,
  now: Instant,
  categoryId: string | null,
): (DoseCounts & { date: LocalDate })[] {
  return database.getAllSync(
    `SELECT localDate AS date,
       sum(scheduleId IS NOT NULL AND status = 'taken') AS takenCount,
       sum(status = 'skipped') AS skippedCount,
       sum(status = 'unmarked') AS unmarkedCount,
       sum(scheduleId IS NULL) AS extraCount
     FROM dose_records
     WHERE localDate BETWEEN ? AND ? AND scheduledAt <= ?
       AND (? IS NULL OR itemId IN (SELECT itemId FROM item_categories WHERE categoryId = ?))
     GROUP BY localDate`,
    [from, to, now, categoryId, categoryId],
  );
}

/** Items without a record in the range are omitted. */
export function countRecordsByItem(
  database: Database,
  { from, to }: DateRange,
): { itemId: string; recordCount: number }[] {
  return database.getAllSync(
    `SELECT itemId, count(*) AS recordCount FROM dose_records
     WHERE localDate BETWEEN ? AND ? GROUP BY itemId`,
    [from, to],
  );
}

/** Returns the first day of each month that has a record in the range, in order. */
export function selectRecordMonths(database: Database, { from, to }: DateRange): LocalDate[] {
  return database
    .getAllSync<{ month: string }>(
      `SELECT DISTINCT substr(localDate, 1, 7) AS month FROM dose_records
       WHERE localDate BETWEEN ? AND ? ORDER BY month`,
      [from, to],
    )
    .map(({ month }) => `${month}-01`);
}

/** Ordered by date, time of day and the user's item order. */
export function selectItemRecordsInRange(
  database: Database,
  { from, to }: DateRange,
  itemIds: readonly string[],
): DoseRecord[] {
  return selectRecords(
    database,
    `localDate BETWEEN ? AND ? AND itemId IN (SELECT value FROM json_each(?))
     ORDER BY localDate, timeOfDay, (SELECT sortIndex FROM items WHERE items.id = itemId)`,
    [from, to, JSON.stringify(itemIds)],
  );
}

export function insertRecords(database: Database, records: readonly DoseRecord[]): void {
  insertRows(database, 'dose_records', records);
}

export function upsertRecord(database: Database, record: DoseRecord): void {
  upsertRow(database, 'dose_records', record);
}

export function deleteRecord(database: Database, id: string): void {
  database.runSync('DELETE FROM dose_records WHERE id = ?', [id]);
}
