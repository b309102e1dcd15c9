import type { NamedRow, SnapshotTable } from '../../db/snapshotTables';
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
    function throwRowError(problem: string): never {
      throw createSnapshotError(`${table.name} row ${rowIndex} ${problem}`);
    }

    if (!Array.isArray(values) || values.length !== columns.length) {
      throwRowError(`is not an array of ${columns.length} values`);
    }
    const row: NamedRow = {};
    columns.forEach(({ name, check }, index) => {
      if (!check(values[index])) throwRowError(`has an invalid ${name}`);
      row[name] = values[index];
    });
    if (table.isRowConsistent?.(row) === false) throwRowError('has contradicting columns');
    for (const { column, ids } of references) {
      if (!ids?.has(row[column])) throwRowError(`has an unknown ${column}`);
    }
    for (const { names, seen } of keys) {
      const parts = names.map((name) => row[name]);
      if (parts.includes(null)) continue;
      const key = parts.length === 1 ? parts[0] : parts.join();
      if (seen.has(key)) throwRowError(`has a duplicate ${names.join(' and ')}`);
      seen.add(key);
    }
    return row;
  };
}
