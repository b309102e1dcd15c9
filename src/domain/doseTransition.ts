import type { DoseRecord, DoseSource } from './doseRecord';
import type { Item } from './item';
import { getOccurrenceInstant, type Occurrence } from './occurrence';
import type { Hundredths } from './quantity';
import type { StockChange } from './stockEvent';
import { HOUR_MS, type ClockReading, type LocalDateTime } from './time';
import { toInstant, toLocalDateTime } from './timeZone';

export type DoseAction = 'taken' | 'skip' | 'undo';

/** The amount that was really taken, and when. */
export interface Intake {
  amount: Hundredths;
  at: LocalDateTime;
}

export type DoseCommand = DoseAction | Intake;

export interface DoseTransition {
  record: DoseRecord;
  stockChanges: StockChange[];
}

type IntakeTime = Pick<DoseRecord, 'takenAt' | 'takenDate' | 'takenTime'>;

const UNKNOWN_INTAKE_TIME: IntakeTime = { takenAt: null, takenDate: null, takenTime: null };

/** A dose marked on another date and further than this from its time is a retroactive entry. */
const MAX_INTAKE_DELAY_MS = 6 * HOUR_MS;

type RecordSubject = Pick<
  DoseRecord,
  'id' | 'scheduleId' | 'localDate' | 'timeOfDay' | 'scheduledAt' | 'amount'
>;

function createRecord(item: Item, subject: RecordSubject): DoseRecord {
  return {
    id: subject.id,
    itemId: item.id,
    itemNameSnapshot: item.name,
    unit: item.unit,
    scheduleId: subject.scheduleId,
    localDate: subject.localDate,
    timeOfDay: subject.timeOfDay,
    scheduledAt: subject.scheduledAt,
    scheduledAmount: subject.amount,
    amount: subject.amount,
    status: 'unmarked',
    source: null,
    recordedAt: null,
    takenAt: null,
    takenDate: null,
    takenTime: null,
    autoBlocked: false,
    autoLogged: false,
  };
}

export function createUnmarkedRecord(
  id: string,
  item: Item,
  occurrence: Occurrence,
  timeZone: string,
): DoseRecord {
  const { schedule, localDate } = occurrence;
  return createRecord(item, {
    id,
    scheduleId: schedule.id,
    localDate,
    timeOfDay: schedule.timeOfDay,
    scheduledAt: getOccurrenceInstant(occurrence, timeZone),
    amount: schedule.amount,
  });
}

/** The record is unmarked until `intake` is applied to it with `applyDoseCommand`. */
export function createExtraRecord(
  id: string,
  item: Item,
  intake: Intake,
  timeZone: string,
): DoseRecord {
  return createRecord(item, { id, scheduleId: null, ...getExtraDoseFields(intake, timeZone) });
}

function getExtraDoseFields(
  { amount, at }: Intake,
  timeZone: string,
): Omit<RecordSubject, 'id' | 'scheduleId'> {
  return { amount, localDate: at.date, timeOfDay: at.time, scheduledAt: toInstant(at, timeZone) };
}

export function isIntakeInFuture(at: LocalDateTime, { now, timeZone }: ClockReading): boolean {
  return toInstant(at, timeZone) > now;
}

/** True once a person, rather than auto-dose, has marked the dose. */
export function isAnsweredByPerson({ source }: Pick<DoseRecord, 'source'>): boolean {
  return source === 'user' || source === 'notification';
}

function inferIntakeTime(record: DoseRecord, { now, timeZone }: ClockReading): IntakeTime {
  const { date, time } = toLocalDateTime(now, timeZone);
  const isPlausible =
    date === record.localDate || Math.abs(now - record.scheduledAt) <= MAX_INTAKE_DELAY_MS;
  return isPlausible ? { takenAt: now, takenDate: date, takenTime: time } : UNKNOWN_INTAKE_TIME;
}

function getNextRecord(
  record: DoseRecord,
  command: DoseCommand,
  source: DoseSource,
  clock: ClockReading,
): DoseRecord {
  const cleared = { ...record, ...UNKNOWN_INTAKE_TIME, amount: record.scheduledAmount };
  const answer = { source, recordedAt: clock.now };
  switch (command) {
    case 'undo':
      if (record.status === 'unmarked') return record;
      return { ...cleared, status: 'unmarked', source: null, recordedAt: null };
    case 'skip':
      return record.status === 'skipped' ? record : { ...cleared, ...answer, status: 'skipped' };
    case 'taken':
      if (record.status === 'taken' && isAnsweredByPerson(record)) return record;
      if (source === 'auto') return { ...record, ...answer, status: 'taken', autoLogged: true };
      return { ...record, ...answer, ...inferIntakeTime(record, clock), status: 'taken' };
    default:
      return {
        ...record,
        ...answer,
        ...(record.scheduleId === null && {
          ...getExtraDoseFields(command, clock.timeZone),
          scheduledAmount: command.amount,
        }),
        status: 'taken',
        amount: command.amount,
        takenAt: toInstant(command.at, clock.timeZone),
        takenDate: command.at.date,
        takenTime: command.at.time,
      };
  }
}

function getConsumedAmount({ status, amount }: DoseRecord): Hundredths {
  return status === 'taken' ? amount : 0;
}

/**
 * The one way in which a dose changes status. A record's net stock effect is always `-amount` while
 * it is taken and 0 otherwise. A command that changes nothing returns the same `record` object.
 */
export function applyDoseCommand(
  record: DoseRecord,
  command: DoseCommand,
  source: DoseSource,
  clock: ClockReading,
): DoseTransition {
  const nextRecord = getNextRecord(record, command, source, clock);
  const returned = getConsumedAmount(record);
  const consumed = getConsumedAmount(nextRecord);
  const stockChanges: StockChange[] = [];
  if (returned !== consumed) {
    if (returned > 0) stockChanges.push({ delta: returned, reason: 'undo' });
    if (consumed > 0) stockChanges.push({ delta: -consumed, reason: 'dose' });
  }
  return { record: nextRecord, stockChanges };
}

/** Decides an elapsed, unmarked dose of an auto-dose item, given the stock at its scheduled time. */
export function applyAutoDose(
  record: DoseRecord,
  stock: Hundredths,
  timeZone: string,
): DoseTransition {
  if (stock < record.amount) return { record: { ...record, autoBlocked: true }, stockChanges: [] };
  return applyDoseCommand(record, 'taken', 'auto', { now: record.scheduledAt, timeZone });
}
