import type { NamedRow, SnapshotTable } from '../../db/snapshotTables';
import type { Hundredths } from '../../domain/quantity';
import { RequestError } from '../../domain/requestError';

export function createSnapshotError(problem: string): RequestError {
  return new RequestError('invalidSnapshot', `Invalid snapshot: ${problem}`);
}

/** Throws an `invalidSnapshot` error for the first problem. Messages name no user data. */
export type RowChecker = (values: unknown, rowIndex: number) => NamedRow;

/** Adds the table's ids to `idsByTable`, where the checkers of later tables look them up. */
export function createRowChecker(
  table: SnapshotTable,
  idsByTable: Map<string, Set<unknown>>,
): RowChecker {
  const columns = Object.entries(table.columns).map(([name, check]) => ({ name, check }));
  const references = Object.entries(table.references ?? {}).map(([column, tableName]) => ({
    column,
    ids: idsByTable.get(tableName),
  }));
  const keys = table.uniqueKeys.map((names) => ({ names, seen: new Set<unknown>() }));
  const idKey = keys.find(({ names }) => names.join() === 'id');
  if (idKey) idsByTable.set(table.name, idKey.seen);

  return (values, rowIndex) => {
    function fail(problem: string): never {
      throw createSnapshotError(`${table.name} row ${rowIndex} ${problem}`);
    }

    if (!Array.isArray(values) || values.length !== columns.length) {
      fail(`is not an array of ${columns.length} values`);
    }
    const row: NamedRow = {};
    columns.forEach(({ name, check }, index) => {
      if (!check(values[index])) fail(`has an invalid ${name}`);
      row[name] = values[index];
    });
    if (table.isRowConsistent?.(row) === false) fail('has contradicting columns');
    for (const { column, ids } of references) {
      if (!ids?.has(row[column])) fail(`has an unknown ${column}`);
    }
    for (const { names, seen } of keys) {
      const parts = names.map((name) => row[name]);
      if (parts.includes(null)) continue;
      const key = parts.length === 1 ? parts[0] : parts.join();
      if (seen.has(key)) fail(`has a duplicate ${names.join(' and ')}`);
      seen.add(key);
    }
    return row;
  };
}

export interface StockEffectChecker {
  addRow(tableName: string, row: NamedRow): void;
  /** Throws unless each record's events sum to `-amount` if it is taken, and to 0 otherwise. */
  assertBalanced(): void;
}

export function createStockEffectChecker(): StockEffectChecker {
  const balancesByItem = new Map<unknown, Map<unknown, Hundredths>>();

  function addToBalance(itemId: unknown, recordId: unknown, delta: Hundredths): void {
    const balances = balancesByItem.get(itemId) ?? new Map<unknown, Hundredths>();
    balancesByItem.set(itemId, balances);
    const balance = (balances.get(recordId) ?? 0) + delta;
    if (balance === 0) balances.delete(recordId);
    else balances.set(recordId, balance);
  }

  return {
    addRow(tableName, row) {
      if (tableName === 'dose_records' && row.status === 'taken') {
        addToBalance(row.itemId, row.id, Number(row.amount));
      } else if (tableName === 'stock_events' && row.doseRecordId !== null) {
        addToBalance(row.itemId, row.doseRecordId, Number(row.delta));
      }
    },
    assertBalanced() {
      if ([...balancesByItem.values()].some(({ size }) => size > 0)) {
        throw createSnapshotError('the stock events of a dose record do not match its amount');
      }
    },
  };
}
