import { deleteRecord, upsertRecord } from '../db/doseRecords';
import { getItem } from '../db/items';
import { deleteSnooze, upsertSnooze } from '../db/snoozes';
import { appendStockEvents } from '../db/stockEvents';
import type { DoseRecord, DoseSource } from '../domain/doseRecord';
import {
  applyDoseCommand,
  createExtraRecord,
  isAnsweredByPerson,
  isIntakeInFuture,
  type DoseCommand,
  type Intake,
} from '../domain/doseTransition';
import type { SnoozeMinutes } from '../domain/reminderCandidates';
import { MINUTE_MS, type Instant } from '../domain/time';
import type { WriteContext } from './context';
import { findDose, type FoundDose } from './findDose';

/** Who answered, and when. A notification response can be handled long after the button press. */
export interface Responder {
  source: Exclude<DoseSource, 'auto'>;
  respondedAt: Instant;
}

function createUserResponder({ clock }: WriteContext): Responder {
  return { source: 'user', respondedAt: clock.now };
}

export function applyCommand(
  context: WriteContext,
  { record: found, isStored }: Pick<FoundDose, 'record' | 'isStored'>,
  command: DoseCommand,
  { source, respondedAt }: Responder,
): DoseRecord {
  const { database, clock, createId } = context;
  if (typeof command === 'object' && isIntakeInFuture(command.at, clock)) {
    throw new RangeError(`Intake time ${command.at.date} ${command.at.time} is in the future`);
  }
  const current = isStored ? found : { ...found, id: createId() };
  const { record, stockChanges } = applyDoseCommand(current, command, source, {
    ...clock,
    now: respondedAt,
  });
  if (record === current) return record;

  const { id, itemId, scheduleId, localDate } = record;
  // An undone early dose becomes a generated occurrence again; an undone extra dose never happened.
  const isDiscarded =
    scheduleId === null
      ? record.status !== 'taken'
      : record.status === 'unmarked' && record.scheduledAt > clock.now;
  if (isDiscarded) deleteRecord(database, id);
  else upsertRecord(database, record);
  appendStockEvents(
    database,
    stockChanges.map((change) => ({
      ...change,
      id: createId(),
      itemId,
      at: clock.now,
      doseRecordId: id,
    })),
  );
  if (scheduleId !== null) deleteSnooze(database, { scheduleId, localDate });
  return record;
}

/** Applies the user's `command` to each dose. A dose that no longer exists is left out. */
export function recordDoses(
  context: WriteContext,
  doseIds: readonly string[],
  command: DoseCommand,
): void {
  for (const doseId of doseIds) {
    const dose = findDose(context, context.initialItems, doseId);
    if (dose) applyCommand(context, dose, command, createUserResponder(context));
  }
}

/** Returns the new dose's id. */
export function logExtraDose(context: WriteContext, itemId: string, intake: Intake): string {
  const record = createExtraRecord(
    itemId,
    getItem(context.database, itemId),
    intake,
    context.clock.timeZone,
  );
  return applyCommand(context, { record, isStored: false }, intake, createUserResponder(context))
    .id;
}

export function applySnooze(
  { database }: WriteContext,
  { record, hasSchedule }: FoundDose,
  remindAt: Instant,
): void {
  if (!hasSchedule || record.scheduleId === null || isAnsweredByPerson(record)) return;
  upsertSnooze(database, { scheduleId: record.scheduleId, localDate: record.localDate, remindAt });
}

export function snoozeDose(context: WriteContext, doseId: string, minutes: SnoozeMinutes): void {
  const dose = findDose(context, context.initialItems, doseId);
  if (dose) applySnooze(context, dose, context.clock.now + minutes * MINUTE_MS);
}
