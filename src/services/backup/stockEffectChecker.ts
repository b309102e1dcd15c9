import type { NamedRow } from '../../db/snapshotTables';
import type { Hundredths } from '../../domain/quantity';
import { createSnapshotError } from './snapshotRowChecker';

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
