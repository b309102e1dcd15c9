import { selectRecordById, selectRecordByOccurrence } from '../db/doseRecords';
import type { DoseRecord } from '../domain/doseRecord';
import { createUnmarkedRecord } from '../domain/doseTransition';
import type { ItemWithRelations } from '../domain/item';
import { findOccurrence, getRunningSchedules, parseOccurrenceId } from '../domain/occurrence';
import type { ReadContext } from './context';

export interface FoundDose {
  item: ItemWithRelations;
  /** If `isStored` is false, this is the unmarked form of a generated occurrence, without a real id. */
  record: DoseRecord;
  isStored: boolean;
  /** False for an extra dose, and after the schedule or its item was deleted. */
  hasSchedule: boolean;
}

/** Resolves a `Dose` id against the stored records and then the schedules of `items`. */
export function findDose(
  { database, clock }: ReadContext,
  items: readonly ItemWithRelations[],
  doseId: string,
): FoundDose | null {
  const key = parseOccurrenceId(doseId);
  const record = key ? selectRecordByOccurrence(database, key) : selectRecordById(database, doseId);
  const owner = items.find(({ schedules }) => schedules.some(({ id }) => id === key?.scheduleId));
  if (record) {
    const item = items.find(({ id }) => id === record.itemId);
    return item ? { item, record, isStored: true, hasSchedule: owner !== undefined } : null;
  }
  if (!key || !owner) return null;
  const schedule = getRunningSchedules(owner).find(({ id }) => id === key.scheduleId);
  const occurrence = schedule && findOccurrence(schedule, key.localDate);
  if (!occurrence) return null;
  return {
    item: owner,
    record: createUnmarkedRecord(doseId, owner, occurrence, clock.timeZone),
    isStored: false,
    hasSchedule: true,
  };
}
