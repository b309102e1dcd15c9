import type { DoseRecord } from './doseRecord';
import { createUnmarkedRecord } from './doseTransition';
import type { ItemWithRelations } from './item';
import { formatOccurrenceId, type Occurrence } from './occurrence';
import type { ClockReading, Instant } from './time';

/** A dose as screens and notifications show it, whether it is recorded or only generated. */
export interface Dose
  extends
    Pick<
      DoseRecord,
      | 'itemId'
      | 'unit'
      | 'localDate'
      | 'timeOfDay'
      | 'scheduledAt'
      | 'amount'
      | 'status'
      | 'source'
      | 'takenDate'
      | 'takenTime'
      | 'autoBlocked'
    >,
    Pick<ItemWithRelations, 'color' | 'categories' | 'instruction' | 'instructionText'> {
  /** The occurrence id, or the record id of an extra dose. */
  id: string;
  itemName: string;
  isItemDeleted: boolean;
  /** An as-needed or extra dose. It does not count in progress or adherence. */
  isExtra: boolean;
  /** Its time has come. */
  isDue: boolean;
  /** Due and unmarked. False for a time that passed before its schedule took effect. */
  isMissed: boolean;
  /** Set while a snooze is running. */
  snoozedUntil: Instant | null;
}

export type RecordsByDoseId = ReadonlyMap<string, DoseRecord>;

function getDoseId({ id, scheduleId, localDate }: DoseRecord): string {
  return scheduleId === null ? id : formatOccurrenceId({ scheduleId, localDate });
}

export function indexRecords(records: readonly DoseRecord[]): RecordsByDoseId {
  return new Map(records.map((record) => [getDoseId(record), record]));
}

export function describeRecord(record: DoseRecord, item: ItemWithRelations, now: Instant): Dose {
  const isDue = record.scheduledAt <= now;
  return {
    id: getDoseId(record),
    itemId: item.id,
    itemName: record.itemNameSnapshot,
    unit: record.unit,
    localDate: record.localDate,
    timeOfDay: record.timeOfDay,
    scheduledAt: record.scheduledAt,
    amount: record.amount,
    status: record.status,
    source: record.source,
    takenDate: record.takenDate,
    takenTime: record.takenTime,
    autoBlocked: record.autoBlocked,
    color: item.color,
    categories: item.categories,
    instruction: item.instruction,
    instructionText: item.instructionText,
    isItemDeleted: item.deletedAt !== null,
    isExtra: record.scheduleId === null,
    isDue,
    isMissed: isDue && record.status === 'unmarked',
    snoozedUntil: null,
  };
}

export function describeOccurrence(
  occurrence: Occurrence,
  item: ItemWithRelations,
  clock: ClockReading,
): Dose {
  const record = createUnmarkedRecord(occurrence.id, item, occurrence, clock.timeZone);
  return { ...describeRecord(record, item, clock.now), isMissed: false };
}
