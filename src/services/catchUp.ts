import { selectLastCatchUpDate, updateLastCatchUpDate } from '../db/catchUpState';
import { insertRecords, selectOccurrenceKeys } from '../db/doseRecords';
import { selectItems } from '../db/items';
import { markElapsedAlertsSent } from '../db/refillAlertStates';
import { deleteReceiptsBefore } from '../db/responseReceipts';
import { deleteSnoozesBefore } from '../db/snoozes';
import { appendStockEvents } from '../db/stockEvents';
import type { DoseRecord } from '../domain/doseRecord';
import { applyAutoDose, createUnmarkedRecord } from '../domain/doseTransition';
import { getEarlierDate } from '../domain/localDate';
import {
  formatOccurrenceId,
  generateOccurrences,
  getOccurrenceInstant,
  getRunningSchedules,
} from '../domain/occurrence';
import { isScheduleActive } from '../domain/schedule';
import type { StockEvent } from '../domain/stockEvent';
import { DAY_MS, type LocalDate } from '../domain/time';
import type { WriteContext } from './context';
import { rearmRefillAlert } from './rearmRefillAlert';

const RECEIPT_RETENTION_MS = 90 * DAY_MS;

function recordElapsedOccurrences(context: WriteContext, from: LocalDate): void {
  const { database, clock, today, createId } = context;
  const recordedIds = new Set(
    selectOccurrenceKeys(database, { from, to: today }).map(formatOccurrenceId),
  );
  const records: DoseRecord[] = [];
  const events: StockEvent[] = [];

  for (const item of context.initialItems) {
    let stock = item.quantity;
    for (const occurrence of generateOccurrences(getRunningSchedules(item), from, today)) {
      if (recordedIds.has(occurrence.id)) continue;
      const at = getOccurrenceInstant(occurrence, clock.timeZone);
      if (at > clock.now || at <= occurrence.schedule.effectiveFrom) continue;

      const unmarked = createUnmarkedRecord(createId(), item, occurrence, clock.timeZone);
      const { record, stockChanges } = item.autoDose
        ? applyAutoDose(unmarked, stock, clock.timeZone)
        : { record: unmarked, stockChanges: [] };
      records.push(record);
      for (const change of stockChanges) {
        stock += change.delta;
        events.push({ ...change, id: createId(), itemId: item.id, at, doseRecordId: record.id });
      }
    }
  }
  insertRecords(database, records);
  appendStockEvents(database, events);
}

/** A schedule that starts or ends, as in a taper, can end a low period without a refill. */
function rearmAfterScheduleBoundaries(context: WriteContext, lastDate: LocalDate): void {
  const { database, today } = context;
  for (const item of selectItems(database)) {
    const hasBoundary = item.schedules.some(
      (schedule) => isScheduleActive(schedule, lastDate) !== isScheduleActive(schedule, today),
    );
    if (hasBoundary) rearmRefillAlert(context, item);
  }
}

/** Writes a record for each elapsed occurrence that has none. */
export function catchUp(context: WriteContext): void {
  const { database, clock, today } = context;
  // The cursor is a date, not an instant: flying east can move an occurrence to before the last run.
  const lastDate = selectLastCatchUpDate(database);
  recordElapsedOccurrences(context, getEarlierDate(lastDate ?? today, today));
  markElapsedAlertsSent(database, clock.now);
  if (lastDate !== today) {
    updateLastCatchUpDate(database, today);
    if (lastDate !== null) rearmAfterScheduleBoundaries(context, lastDate);
    deleteReceiptsBefore(database, clock.now - RECEIPT_RETENTION_MS);
    deleteSnoozesBefore(database, clock.now - DAY_MS);
  }
}
