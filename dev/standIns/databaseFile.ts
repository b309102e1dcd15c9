import type { Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database, SqlValue } from '../../src/platform/database';
import type { Unsubscribe } from '../../src/platform/platform';
import { createEmitter } from './emitter';

/** An SQLite file in memory. Its content outlives the connections to it. */
export interface DatabaseFile {
  open(): Database;
  /** Must not be called inside a transaction. */
  exportBytes(): Uint8Array;
  /** While `isFailing` is true, `open` throws. */
  setOpenFailure(isFailing: boolean): void;
  onWrite(listener: () => void): Unsubscribe;
}

function readRows<Row>(statement: Statement, maxRowCount: number): Row[] {
  const rows: Row[] = [];
  let columnNames: string[] | undefined;
  while (rows.length < maxRowCount && statement.step()) {
    columnNames ??= statement.getColumnNames();
    const values = statement.get();
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => (row[name] = values[index]));
    rows.push(row as Row);
  }
  return rows;
}

export async function createDatabaseFile(bytes?: Uint8Array): Promise<DatabaseFile> {
  const sqlJs = await initSqlJs();
  // sql.js writes into the array that it is given.
  const sqlite = new sqlJs.Database(bytes?.slice());
  const statementsBySource = new Map<string, Statement>();
  const writes = createEmitter();
  let isOpenFailing = false;

  function query<Row>(source: string, params: SqlValue[], maxRowCount: number): Row[] {
    const statement = statementsBySource.get(source) ?? sqlite.prepare(source);
    statementsBySource.set(source, statement);
    try {
      statement.bind(params);
      return readRows<Row>(statement, maxRowCount);
    } finally {
      statement.reset();
    }
  }

  function open(): Database {
    if (isOpenFailing) throw new Error('unable to open database file');
    let isClosed = false;

    function assertOpen(): void {
      if (isClosed) throw new Error('Access to closed resource');
    }

    const connection: Database = {
      execSync(source) {
        assertOpen();
        sqlite.run(source);
        writes.emit();
      },
      runSync(source, params) {
        assertOpen();
        query(source, params, 1);
        writes.emit();
        return { changes: sqlite.getRowsModified() };
      },
      getAllSync<Row>(source: string, params: SqlValue[]) {
        assertOpen();
        return query<Row>(source, params, Infinity);
      },
      getFirstSync<Row>(source: string, params: SqlValue[]) {
        assertOpen();
        return query<Row>(source, params, 1)[0] ?? null;
      },
      // As in expo-sqlite, a nested call fails at BEGIN and rolls back the outer transaction.
      withTransactionSync(task) {
        try {
          connection.execSync('BEGIN');
          task();
          connection.execSync('COMMIT');
        } catch (error) {
          connection.execSync('ROLLBACK');
          throw error;
        }
      },
      closeSync() {
        isClosed = true;
      },
    };
    return connection;
  }

  function exportBytes(): Uint8Array {
    // `export` reopens the sql.js connection, which frees its statements and resets its pragmas.
    const [pragma] = query<{ foreign_keys: number }>('PRAGMA foreign_keys', [], 1);
    const exportedBytes = sqlite.export();
    statementsBySource.clear();
    sqlite.run(`PRAGMA foreign_keys = ${pragma?.foreign_keys}`);
    return exportedBytes;
  }

  return {
    open,
    exportBytes,
    setOpenFailure(isFailing) {
      isOpenFailing = isFailing;
    },
    onWrite: writes.subscribe,
  };
}
