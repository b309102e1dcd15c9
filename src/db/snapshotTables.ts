import { DOSE_SOURCES, DOSE_STATUSES } from '../domain/doseRecord';
import { INSTRUCTIONS, ITEM_KINDS, PALETTE_COLORS, UNITS } from '../domain/item';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_REFILL_THRESHOLD_DAYS,
} from '../domain/limits';
import { MAX_QUANTITY } from '../domain/quantity';
import { MAX_PATTERN_DAYS, TIME_PRESETS, type Pattern } from '../domain/schedule';
import { STOCK_REASONS } from '../domain/stockEvent';
import type { SqlValue } from '../platform/database';
import {
  allowIntegers,
  allowName,
  allowNull,
  allowValues,
  isFlag,
  isId,
  isInstant,
  isLocalDate,
  isText,
  isTimeOfDay,
  type ColumnCheck,
} from './columnChecks';

export type NamedRow = Record<string, SqlValue>;

export interface SnapshotTable {
  name: string;
  columns: Record<string, ColumnCheck>;
  /** As in SQL, a key that contains NULL is never a duplicate. */
  uniqueKeys: string[][];
  /** Maps a column to the earlier table whose `id` it holds. */
  references?: Record<string, string>;
  /** Checks the columns against each other. */
  isRowConsistent?(row: NamedRow): boolean;
}

const PATTERN_COLUMNS: Record<Pattern['type'], string[]> = {
  daily: [],
  weekdays: ['weekdayMask'],
  interval: ['intervalDays'],
  monthly: ['dayOfMonth'],
  cycle: ['daysOn', 'daysOff'],
};

const isAmount = allowIntegers(1, MAX_QUANTITY);
/** Stock has no lower limit, so a recount can add more than `MAX_QUANTITY`. */
const isSignedQuantity = allowIntegers(-(2 ** 40), 2 ** 40);
const isDayCount = allowIntegers(1, MAX_PATTERN_DAYS);

function isScheduleConsistent(row: NamedRow): boolean {
  const hasOnlyItsColumns = Object.entries(PATTERN_COLUMNS).every(([type, columns]) =>
    columns.every((column) => (row[column] !== null) === (row.pattern === type)),
  );
  return hasOnlyItsColumns && String(row.endDate ?? row.startDate) >= String(row.startDate);
}

/** The tables and columns of a snapshot, each table after those that it references. */
export const SNAPSHOT_TABLES: readonly SnapshotTable[] = [
  {
    name: 'items',
    columns: {
      id: isId,
      name: allowName(MAX_ITEM_NAME_LENGTH),
      kind: allowValues(ITEM_KINDS),
      unit: allowValues(UNITS),
      color: allowValues(PALETTE_COLORS),
      quantity: isSignedQuantity,
      refillThresholdDays: allowIntegers(0, MAX_REFILL_THRESHOLD_DAYS),
      lowStockQuantity: allowNull(allowIntegers(0, MAX_QUANTITY)),
      autoDose: isFlag,
      remindersEnabled: isFlag,
      instruction: allowNull(allowValues(INSTRUCTIONS)),
      instructionText: allowNull(isText),
      notes: allowNull(isText),
      sortIndex: allowIntegers(0, 2 ** 31),
      pausedAt: allowNull(isInstant),
      createdAt: isInstant,
      updatedAt: isInstant,
      deletedAt: allowNull(isInstant),
    },
    uniqueKeys: [['id']],
  },
  {
    name: 'schedules',
    columns: {
      id: isId,
      itemId: isText,
      timeOfDay: isTimeOfDay,
      amount: isAmount,
      pattern: allowValues(Object.keys(PATTERN_COLUMNS)),
      weekdayMask: allowNull(allowIntegers(1, 0b111_1111)),
      intervalDays: allowNull(isDayCount),
      dayOfMonth: allowNull(allowIntegers(1, 31)),
      daysOn: allowNull(isDayCount),
      daysOff: allowNull(isDayCount),
      startDate: isLocalDate,
      endDate: allowNull(isLocalDate),
      label: allowNull(allowValues(Object.keys(TIME_PRESETS))),
      effectiveFrom: isInstant,
    },
    uniqueKeys: [['id']],
    references: { itemId: 'items' },
    isRowConsistent: isScheduleConsistent,
  },
  {
    name: 'dose_records',
    columns: {
      id: isId,
      itemId: isText,
      itemNameSnapshot: allowName(MAX_ITEM_NAME_LENGTH),
      unit: allowValues(UNITS),
      scheduleId: allowNull(isId),
      localDate: isLocalDate,
      timeOfDay: isTimeOfDay,
      scheduledAt: isInstant,
      scheduledAmount: isAmount,
      amount: isAmount,
      status: allowValues(DOSE_STATUSES),
      source: allowNull(allowValues(DOSE_SOURCES)),
      recordedAt: allowNull(isInstant),
      takenAt: allowNull(isInstant),
      takenDate: allowNull(isLocalDate),
      takenTime: allowNull(isTimeOfDay),
      autoBlocked: isFlag,
      autoLogged: isFlag,
    },
    uniqueKeys: [['id'], ['localDate', 'scheduleId']],
    references: { itemId: 'items' },
    isRowConsistent: (row) =>
      (row.status === 'unmarked') === (row.source === null) &&
      (row.takenAt === null) === (row.takenDate === null) &&
      (row.takenAt === null) === (row.takenTime === null),
  },
  {
    name: 'stock_events',
    columns: {
      id: isId,
      itemId: isText,
      at: isInstant,
      delta: isSignedQuantity,
      reason: allowValues(STOCK_REASONS),
      doseRecordId: allowNull(isText),
    },
    uniqueKeys: [['id']],
    references: { itemId: 'items' },
    isRowConsistent: (row) =>
      (row.reason === 'dose' || row.reason === 'undo') === (row.doseRecordId !== null),
  },
  {
    name: 'categories',
    columns: {
      id: isId,
      name: allowName(MAX_CATEGORY_NAME_LENGTH),
      color: allowValues(PALETTE_COLORS),
    },
    uniqueKeys: [['id']],
  },
  {
    name: 'item_categories',
    columns: { itemId: isText, categoryId: isText },
    uniqueKeys: [['itemId', 'categoryId']],
    references: { itemId: 'items', categoryId: 'categories' },
  },
  {
    // Without `scheduledFor`: an alert scheduled on one phone is never shown on another.
    name: 'refill_alert_states',
    columns: { itemId: isText, lastAlertedAt: allowNull(isInstant) },
    uniqueKeys: [['itemId']],
    references: { itemId: 'items' },
  },
  {
    name: 'snoozes',
    columns: { scheduleId: isText, localDate: isLocalDate, remindAt: isInstant },
    uniqueKeys: [['scheduleId', 'localDate']],
    references: { scheduleId: 'schedules' },
  },
  {
    name: 'catch_up_state',
    columns: { id: allowValues([1]), lastDate: isLocalDate },
    uniqueKeys: [['id']],
  },
];
