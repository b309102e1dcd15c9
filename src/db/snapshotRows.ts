import type { Database, SqlValue } from '../platform/database';
import { SNAPSHOT_TABLES, type SnapshotTable } from './snapshotTables';

// Rows cross the native boundary as one JSON text a page, not as one object or binding a value.
const ROWS_PER_PAGE = 2000;

export type RowsByTable = ReadonlyMap<SnapshotTable, readonly SqlValue[][]>;

/** Yields the rows in `rowid` order. Each page is a comma-separated list of JSON arrays. */
export function* selectJsonPages(database: Database, table: SnapshotTable): Generator<string> {
  const columns = Object.keys(table.columns).join(', ');
  let afterRowid = 0;
  for (;;) {
    const page = database.getFirstSync<{ json: string; lastRowid: number | null }>(
      `SELECT json_group_array(json_array(${columns})) AS json, max(position) AS lastRowid
       FROM (SELECT rowid AS position, * FROM ${table.name} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
      [afterRowid, ROWS_PER_PAGE],
    );
    if (!page?.lastRowid) return;
    yield page.json.slice(1, -1);
    afterRowid = page.lastRowid;
  }
}

function insertPages(database: Database, table: SnapshotTable, rows: readonly SqlValue[][]): void {
  const columns = Object.keys(table.columns);
  const values = columns.map((_, index) => `value ->> ${index}`);
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_PAGE) {
    database.runSync(
      `INSERT INTO ${table.name} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
      [JSON.stringify(rows.slice(offset, offset + ROWS_PER_PAGE))],
    );
  }
}

/** Keeps the order of the rows, and recomputes the cached quantities. Call it in a transaction. */
export function replaceSnapshotTables(database: Database, rowsByTable: RowsByTable): void {
  for (const { name } of [...SNAPSHOT_TABLES].reverse())
    database.runSync(`DELETE FROM ${name}`, []);
  for (const [table, rows] of rowsByTable) insertPages(database, table, rows);
  database.runSync(
    `UPDATE items SET quantity =
       (SELECT coalesce(sum(delta), 0) FROM stock_events WHERE itemId = items.id)`,
    [],
  );
}
