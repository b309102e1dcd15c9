import type { SqlValue } from '../../src/platform/database';
import type { TestPlatform } from './createTestPlatform';

export interface StatementHook {
  /** Runs before each statement, and fails it by throwing. */
  listener: ((sql: string, params: SqlValue[]) => void) | null;
}

/** Applies to the connections that `platform` opens from now on. */
export function installStatementHook(platform: TestPlatform): StatementHook {
  const hook: StatementHook = { listener: null };
  platform.openDatabase = () => {
    const database = platform.databaseFile.open();
    for (const method of ['execSync', 'runSync', 'getAllSync', 'getFirstSync'] as const) {
      const execute = database[method] as (sql: string, params: SqlValue[]) => never;
      database[method] = (sql: string, params: SqlValue[] = []) => {
        hook.listener?.(sql, params);
        return execute(sql, params);
      };
    }
    return database;
  };
  return hook;
}
