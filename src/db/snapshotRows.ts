import type { Database, SqlValue } from '../platform/database';
import { SNAPSHOT_TABLES, type SnapshotTable } from './snapshotTables';

// Rows cross the native boundary as one JSON text a page, not as one object or binding a value.
const ROWS_PER_PAGE = 2000;

const BULK_WRITE_CACHE_KIB = 32_000;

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

/** Materializing a page as `jsonb` parses each row once, rather than once a column. */
function insertPages(database: Database, table: SnapshotTable, rows: readonly SqlValue[][]): void {
  const columns = Object.keys(table.columns);
  const values = columns.map((_, index) => `value ->> ${index}`);
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_PAGE) {
    database.runSync(
      `INSERT INTO ${table.name} (${columns.join(', ')})
       WITH page AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
       SELECT ${values.join(', ')} FROM page`,
      [JSON.stringify(rows.slice(offset, offset + ROWS_PER_PAGE))],
    );
  }
}

/** Bulk writes to an index of random ids keep evicting pages from the default 2 MB cache. */
function runWithLargeCache(database: Database, task: () => void): void {
  const previous = database.getFirstSync<{ cache_size: number }>('PRAGMA cache_size', []);
  database.execSync(`PRAGMA cache_size = -${BULK_WRITE_CACHE_KIB}`);
  try {
    task();
  } finally {
    database.execSync(`PRAGMA cache_size = ${previous?.cache_size}`);
  }
}

/** Keeps the order of the rows, and recomputes the cached quantities. Call it in a transaction. */
export function replaceSnapshotTables(database: Database, rowsByTable: RowsByTable): void {
  runWithLargeCache(database, () => {
    for (const { name } of [...SNAPSHOT_TABLES].reverse()) {
      database.runSync(`DELETE FROM ${name}`, []);
    }
    for (const [table, rows] of rowsByTable) insertPages(database, table, rows);
  });
  database.runSync(
    `UPDATE items SET quantity =
       (SELECT coalesce(sum(delta), 0) FROM stock_events WHERE itemId = items.id)`,
    [],
  );
}
