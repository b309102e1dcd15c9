import type { Database, SqlValue } from '../platform/database';

/** The stored form of `Model`, in which booleans are 0 or 1. */
export type Row<Model> = { [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key] };

type Columns<Model> = { [Key in keyof Model]: SqlValue | boolean };

/** Keeps a statement well below SQLite's limit of 32,766 bound variables. */
const ROWS_PER_INSERT = 200;

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

function runInsert<Model extends Columns<Model>>(
  database: Database,
  table: string,
  rows: readonly Model[],
  suffix = '',
): void {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Model & string)[];
  const tuple = `(${columns.map(() => '?').join(', ')})`;
  database.runSync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => tuple).join(', ')} ${suffix}`,
    rows.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
  );
}

/** `table` and the keys of the first row become SQL identifiers, so neither may come from input. */
export function insertRows<Model extends Columns<Model>>(
  database: Database,
  table: string,
  rows: readonly Model[],
): void {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    runInsert(database, table, rows.slice(offset, offset + ROWS_PER_INSERT));
  }
}

/** Inserts `row`, or updates the row that has the same `keyColumns`. */
export function upsertRow<Model extends Columns<Model>>(
  database: Database,
  table: string,
  row: Model,
  keyColumns: readonly string[] = ['id'],
): void {
  const assignments = Object.keys(row)
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  runInsert(
    database,
    table,
    [row],
    `ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
  );
}
