export type SqlValue = string | number | null;

/** The synchronous subset of expo-sqlite's `SQLiteDatabase`. */
export interface Database {
  execSync(source: string): void;
  runSync(source: string, params: SqlValue[]): { changes: number };
  getAllSync<Row>(source: string, params: SqlValue[]): Row[];
  getFirstSync<Row>(source: string, params: SqlValue[]): Row | null;
  /** Commits when `task` returns and rolls back when it throws. `task` must not be async. */
  withTransactionSync(task: () => void): void;
  closeSync(): void;
}
