import isEqual from 'fast-deep-equal';

import type { Snapshot } from '../../api/apiClient';
import type { RowsByTable } from '../../db/snapshotRows';
import { SNAPSHOT_TABLES, type SnapshotTable } from '../../db/snapshotTables';
import { RequestError } from '../../domain/requestError';
import { DAY_MS, type Instant } from '../../domain/time';
import type { SqlValue } from '../../platform/database';
import {
  SNAPSHOT_SCHEMA_VERSION,
  snapshotDataSchema,
  type SnapshotSettings,
} from './snapshotFormat';
import { createRowChecker, createSnapshotError } from './snapshotRowChecker';
import { createStockEffectChecker } from './stockEffectChecker';

const ROWS_PER_BATCH = 5000;

/** A local date starts less than this long before or after any instant on it, in every zone. */
const MAX_CATCH_UP_DISTANCE_MS = 2 * DAY_MS;

export interface ValidSnapshot {
  createdAt: Instant;
  settings: SnapshotSettings;
  rowsByTable: RowsByTable;
}

export function assertSupportedVersion(schemaVersion: number): void {
  if (schemaVersion > SNAPSHOT_SCHEMA_VERSION) {
    const message = `schemaVersion ${schemaVersion} is newer than ${SNAPSHOT_SCHEMA_VERSION}`;
    throw new RequestError('restoreRequiresUpdate', message);
  }
}

/** Catch-up runs right before every backup. A wrong cursor would skip or invent years of doses. */
function assertCaughtUp(catchUpRows: unknown[] | undefined, createdAt: Instant): void {
  const [[, lastDate] = []] = catchUpRows as [id: number, lastDate: string][];
  if (!lastDate || Math.abs(Date.parse(lastDate) - createdAt) > MAX_CATCH_UP_DISTANCE_MS) {
    throw createSnapshotError('catch_up_state does not hold the date of createdAt');
  }
}

/** Checks every value and relation. `onBatch` is awaited between batches, with the fraction done. */
export async function validateSnapshot(
  snapshot: Snapshot,
  onBatch: (fraction: number) => Promise<void>,
): Promise<ValidSnapshot> {
  assertSupportedVersion(snapshot.schemaVersion);
  const parsed = snapshotDataSchema.safeParse(snapshot.data);
  if (!parsed.success) {
    throw createSnapshotError(`data.${parsed.error.issues[0]?.path.join('.')} is malformed`);
  }
  const { settings, tables } = parsed.data;
  if (Object.keys(tables).length > SNAPSHOT_TABLES.length) {
    throw createSnapshotError('data.tables has an unknown table');
  }

  const totalRowCount = Object.values(tables).reduce((total, { rows }) => total + rows.length, 0);
  const rowsByTable = new Map<SnapshotTable, SqlValue[][]>();
  const idsByTable = new Map<string, Set<unknown>>();
  const stockEffects = createStockEffectChecker();
  let checkedRowCount = 0;

  for (const table of SNAPSHOT_TABLES) {
    const content = tables[table.name];
    if (!content || !isEqual(content.columns, Object.keys(table.columns))) {
      throw createSnapshotError(`${table.name} is missing or has other columns`);
    }
    const checkRow = createRowChecker(table, idsByTable);
    for (let rowIndex = 0; rowIndex < content.rows.length; rowIndex++) {
      stockEffects.addRow(table.name, checkRow(content.rows[rowIndex], rowIndex));
      checkedRowCount++;
      if (checkedRowCount % ROWS_PER_BATCH === 0) await onBatch(checkedRowCount / totalRowCount);
    }
    rowsByTable.set(table, content.rows as SqlValue[][]);
  }
  stockEffects.assertBalanced();

  const createdAt = Date.parse(snapshot.createdAt);
  assertCaughtUp(tables.catch_up_state?.rows, createdAt);
  return { createdAt, settings, rowsByTable };
}
